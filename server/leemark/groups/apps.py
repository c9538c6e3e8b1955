from django.apps import AppConfig


class GroupsConfig(AppConfig):
    name = "leemark.groups"

    def ready(self) -> None:
        from leemark.groups import receivers  # noqa: F401
