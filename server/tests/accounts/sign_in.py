import re

from django.core import mail
from rest_framework.test import APIClient

EMAIL = "angler@example.com"


def request_code(email=EMAIL):
    APIClient().post("/auth/code", {"email": email})
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def create_device_account():
    return APIClient().post("/auth/device", {}).json()


def refresh_token(refresh):
    return APIClient().post("/auth/refresh", {"refresh": refresh})


def get_profile(access):
    return APIClient().get("/me", headers={"Authorization": f"Bearer {access}"})
