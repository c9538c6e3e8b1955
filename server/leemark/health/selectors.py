from dataclasses import dataclass
from datetime import datetime

from django.core.cache import cache
from django.db import DatabaseError, models
from django.utils import timezone
from redis import RedisError

from leemark.weather.selectors import get_newest_run_time


class ServiceStatus(models.TextChoices):
    OK = "ok"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class Health:
    database: ServiceStatus
    redis: ServiceStatus
    weather_run_time: datetime | None

    @property
    def is_available(self) -> bool:
        """Redis does not count: a load balancer must keep routing forecasts while it is down."""
        return self.database == ServiceStatus.OK

    @property
    def weather_age_hours(self) -> float | None:
        if self.weather_run_time is None:
            return None
        return round((timezone.now() - self.weather_run_time).total_seconds() / 3600, 1)


def get_health() -> Health:
    try:
        database, run_time = ServiceStatus.OK, get_newest_run_time()
    except DatabaseError:
        database, run_time = ServiceStatus.UNAVAILABLE, None
    return Health(database=database, redis=get_redis_status(), weather_run_time=run_time)


def get_redis_status() -> ServiceStatus:
    try:
        cache.get("health")
    except RedisError:
        return ServiceStatus.UNAVAILABLE
    return ServiceStatus.OK
