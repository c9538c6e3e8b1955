from django.urls import path

from leemark.health.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
