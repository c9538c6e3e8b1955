from django.contrib import admin

from leemark.areas.models import Area


@admin.register(Area)
class AreaAdmin(admin.ModelAdmin[Area]):
    list_display = ("name", "subdivision", "region_code", "tide_station_id")
    search_fields = ("name",)
