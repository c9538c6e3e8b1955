from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from leemark.accounts.models import User
from leemark.billing.models import Subscription
from leemark.profiles.services import delete_account


class SubscriptionInline(admin.TabularInline[Subscription, User]):
    model = Subscription
    readonly_fields = ["store_id", "expires_at"]
    can_delete = False
    max_num = 0


@admin.register(User)
class UserAdmin(admin.ModelAdmin[User]):
    """Grants Pro through `pro_until`, disables accounts and deletes them."""

    list_display = ["__str__", "display_name", "tier", "pro_until", "is_active", "created_at"]
    list_filter = ["is_active", "trial_used", "language"]
    search_fields = ["email", "display_name", "=id"]
    ordering = ["-created_at"]
    readonly_fields = ["id", "email", "created_at", "trial_ends_at"]
    fields = [*readonly_fields, "display_name", "pro_until", "trial_used", "is_active"]
    inlines = [SubscriptionInline]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        delete_account(user=obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            delete_account(user=user)
