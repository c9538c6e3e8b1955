from importlib import import_module

from django.apps import AppConfig


class SpotsConfig(AppConfig):
    name = "leemark.spots"

    def ready(self) -> None:
        # Connects the signal receiver.
        import_module("leemark.spots.catalogue_index")
