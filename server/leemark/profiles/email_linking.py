"""Adds an email to a device account, or merges that account into the email's account."""

from leemark.accounts.models import User
from leemark.accounts.services import require_active
from leemark.accounts.sign_in_codes import redeem_code
from leemark.accounts.tokens import Credentials, issue_credentials
from leemark.billing.services import move_entitlement
from leemark.core.errors import ApiError
from leemark.groups.merging import move_social_data
from leemark.revisions.services import lock_revision_counter
from leemark.sync.services import move_records


class EmailAlreadySetError(ApiError):
    status_code = 409
    default_code = "email_already_set"
    default_detail = "The account already has an email. Two email accounts never merge."


class MergeConfirmationRequiredError(ApiError):
    status_code = 409
    default_code = "merge_confirmation_required"
    default_detail = "The email has an account. Repeat the request with confirmMerge=true."


def add_email(*, user: User, email: str, code: str, confirm_merge: bool) -> Credentials:
    """Return credentials of the account that holds the data of `user` afterwards.

    The code is checked first, so only the owner of `email` learns that it has an account.
    """
    with redeem_code(email=email, code=code):
        # FOR UPDATE would block the commit of a sync, whose lock the merge then waits for.
        users = User.objects.select_for_update(no_key=True)
        user = users.get(pk=user.pk)
        if user.email is not None:
            raise EmailAlreadySetError

        target = users.filter(email=email).first()
        if target is None:
            user.email = email
            user.save(update_fields=["email"])
            return issue_credentials(user=user)

        require_active(target)
        if not confirm_merge:
            raise MergeConfirmationRequiredError
        merge_accounts(source=user, target=target)
        return issue_credentials(user=target)


def merge_accounts(*, source: User, target: User) -> None:
    """Move the data of `source`, then delete it. `target` keeps its own preferences."""
    # Sharing takes this lock before the locks of groups, so the merge must use the same order.
    lock_revision_counter(source)
    lock_revision_counter(target)
    move_social_data(source=source, target=target)
    move_records(source=source, target=target)
    move_entitlement(source=source, target=target)
    source.delete()
