from django.contrib import admin
from django.http import HttpRequest

from leemark.identification.models import ActiveClassifier, ReferencePhoto


class DeleteOnlyAdmin(admin.ModelAdmin[ActiveClassifier | ReferencePhoto]):
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False


@admin.register(ReferencePhoto)
class ReferencePhotoAdmin(DeleteOnlyAdmin):
    list_display = ["file_name", "species", "is_active"]
    search_fields = ["file_name", "species"]


@admin.register(ActiveClassifier)
class ActiveClassifierAdmin(DeleteOnlyAdmin):
    list_display = ["__str__", "trained_at", "held_out_accuracy", "min_reliable_probability"]
