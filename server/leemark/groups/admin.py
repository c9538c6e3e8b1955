from base64 import b64encode

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html, format_html_join

from leemark.groups.feed import build_feed_items
from leemark.groups.models import Report
from leemark.groups.moderation import remove_reported_shares
from leemark.logbook.models import Catch


def render_photo(catch: Catch) -> str:
    """A data URI, because photos have no URL that an admin session can open."""
    if not catch.is_photo_uploaded:
        return ""
    with catch.photo.open() as file:
        content = b64encode(file.read()).decode()
    return format_html('<img src="data:image/jpeg;base64,{}" width="320" alt="">', content)


@admin.register(Report)
class ReportAdmin(admin.ModelAdmin[Report]):
    actions = ["remove_shares"]
    list_display = ["created_at", "reason", "author", "reporter", "share", "is_resolved"]
    list_filter = ["is_resolved", "reason"]
    list_select_related = ["author", "reporter", "share"]
    ordering = ["is_resolved", "-created_at"]
    readonly_fields = ["created_at", "reason", "author", "reporter", "render_content"]
    fields = [*readonly_fields, "is_resolved"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    @admin.display(description="Content")
    def render_content(self, report: Report) -> str:
        """Moderators see the redacted post, as the reporter did."""
        if report.share_id is None:
            return "No longer shared"
        post = build_feed_items([report.share_id])[0]["post"]
        catches = Catch.objects.filter(id__in=[catch["id"] for catch in post["catches"]])
        rows = (
            (post["author"]["displayName"], row.species, row.bait, row.technique, render_photo(row))
            for row in catches
        )
        return format_html_join("", "<p>{}: {}, bait {}, technique {}<br>{}</p>", rows)

    @admin.action(description="Remove the reported posts from all feeds", permissions=["change"])
    def remove_shares(self, request: HttpRequest, queryset: QuerySet[Report]) -> None:
        remove_reported_shares(reports=queryset)
