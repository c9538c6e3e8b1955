from django.contrib import admin
from django.http import HttpRequest

from leemark.maps.models import ChartSource


@admin.register(ChartSource)
class ChartSourceAdmin(admin.ModelAdmin[ChartSource]):
    """Lists the imported files. Deleting one removes its depth and seabed from the chart."""

    list_display = ["name", "imported_at"]
    search_fields = ["name"]
    readonly_fields = ["name", "imported_at", "footprint"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False
