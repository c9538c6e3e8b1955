from datetime import timedelta

import numpy as np
from django.utils import timezone
from rest_framework.test import APIClient

from leemark.accounts.tokens import issue_credentials
from leemark.alerts.tasks import send_area_alerts
from tests.accounts.factories import UserFactory
from tests.weather.factories import CALM_WEATHER, store_weather

DAY_COUNT = 10


def store_good_days(*days_ahead, **series):
    """Store a gale, except on the given UTC days, which are calm with slowly falling pressure."""
    hours = np.arange(DAY_COUNT * 24)
    store_weather(
        start=timezone.now().replace(hour=0, minute=0, second=0, microsecond=0),
        run_time=series.pop("run_time", timezone.now() - timedelta(hours=1)),
        **{
            **CALM_WEATHER,
            "wind_kn": np.where(np.isin(hours // 24, days_ahead), 5, 40),
            "pressure_hpa": 1050 - hours / 3,
            **series,
        },
    )


def create_subscriber(area, **fields):
    return UserFactory(**{"home_area_id": area.id, "alerts_on": True, **fields})


def run_job(area):
    send_area_alerts(str(area.id))


class Device:
    """A phone that is signed in as `user`."""

    def __init__(self, user, platform=None, token="device-token"):
        self.credentials = issue_credentials(user=user)
        self.client = APIClient()
        self.client.credentials(HTTP_AUTHORIZATION=f"Bearer {self.credentials.access}")
        if platform:
            self.register_token(platform, token)

    def register_token(self, platform, token):
        return self.client.put("/push-token", {"platform": platform, "token": token})

    def fetch_alerts(self):
        return self.client.get("/alerts").json()["alerts"]

    def sign_out(self):
        self.client.post("/auth/sign-out", {"refresh": self.credentials.refresh})
