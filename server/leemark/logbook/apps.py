from django.apps import AppConfig


class LogbookConfig(AppConfig):
    name = "leemark.logbook"

    def ready(self) -> None:
        from leemark.logbook import receivers  # noqa: F401
