from django.contrib import admin
from django.http import HttpRequest

from leemark.areas.models import Area


@admin.register(Area)
class AreaAdmin(admin.ModelAdmin[Area]):
    list_display = ("name", "subdivision", "region_code", "tide_station_id")
    search_fields = ("name",)

    def has_delete_permission(self, request: HttpRequest, obj: Area | None = None) -> bool:
        """A deletion would change spots and synced records without a new version or revision."""
        return False
