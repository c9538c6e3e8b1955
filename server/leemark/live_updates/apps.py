from django.apps import AppConfig


class LiveUpdatesConfig(AppConfig):
    name = "leemark.live_updates"

    def ready(self) -> None:
        from leemark.live_updates import receivers  # noqa: F401
