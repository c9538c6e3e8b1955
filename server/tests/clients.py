from rest_framework.test import APIClient


def create_api_client(user):
    client = APIClient()
    client.force_authenticate(user)
    return client
