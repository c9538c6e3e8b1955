import logging
from datetime import timedelta

from django.core.mail import send_mail
from django.utils import translation
from django.utils.translation import gettext

from leemark.accounts.sign_in_codes import CODE_LIFETIME
from leemark.core.errors import ApiError

logger = logging.getLogger(__name__)


class EmailDeliveryError(ApiError):
    status_code = 503
    default_code = "email_unavailable"
    default_detail = "The SMTP server did not accept the message."


def send_code_email(*, email: str, code: str, language: str) -> None:
    with translation.override(language):
        subject = gettext("%(code)s is your Leemark code") % {"code": code}
        paragraphs = [
            gettext("Enter this code in Leemark to sign in:"),
            code,
            gettext("It works once and expires in %(minutes)d minutes.")
            % {"minutes": CODE_LIFETIME // timedelta(minutes=1)},
            gettext("If you did not ask for it, you can ignore this email."),
        ]
    try:
        send_mail(subject, "\n\n".join(paragraphs), from_email=None, recipient_list=[email])
    except OSError as error:
        logger.exception("Sending a sign-in code failed")
        raise EmailDeliveryError from error
