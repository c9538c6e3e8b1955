from django.urls import path

from leemark.assistant import views

urlpatterns = [
    path("assistant", views.AssistantView.as_view()),
    path("assistant/usage", views.AssistantUsageView.as_view()),
    path("coach", views.CoachView.as_view()),
]
