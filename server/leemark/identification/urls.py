from django.urls import path

from leemark.identification.views import IdentifyView, TrainingConsentView

urlpatterns = [
    path("identify", IdentifyView.as_view()),
    path("identify/consent", TrainingConsentView.as_view()),
]
