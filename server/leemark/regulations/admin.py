from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from leemark.regulations.forms import COLUMN_NAMES, RegulationForm
from leemark.regulations.models import Regulation


@admin.register(Regulation)
class RegulationAdmin(admin.ModelAdmin[Regulation]):
    form = RegulationForm
    fields = [*COLUMN_NAMES, "is_active"]
    list_display = [
        "species",
        "region_code",
        "scope",
        "min_size_cm",
        "bag_limit",
        "valid_until",
        "source_type",
        "is_active",
        "is_edited",
    ]
    list_filter = ["is_active", "is_edited", "source_type", "region_code"]
    search_fields = ["species", "region_code", "source"]

    def save_model(self, request: HttpRequest, obj: Regulation, form: Any, change: bool) -> None:
        obj.is_edited = True
        super().save_model(request, obj, form, change)

    def has_delete_permission(self, request: HttpRequest, obj: Regulation | None = None) -> bool:
        """Refuse to delete a bundled rule, which `load_regulations` would create again."""
        is_bundled = obj is not None and bool(obj.bundled_key)
        return not is_bundled and super().has_delete_permission(request, obj)
