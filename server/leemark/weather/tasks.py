from celery import shared_task
from django.conf import settings

from leemark.weather.import_directory import import_changed_files
from leemark.weather.retention import prune_store


@shared_task
def import_weather_files() -> None:
    import_changed_files(directory=settings.WEATHER_IMPORT_DIR)
    prune_store()
