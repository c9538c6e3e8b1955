from django.urls import path

from leemark.alerts import views

urlpatterns = [
    path("alerts", views.AlertListView.as_view()),
    path("push-token", views.PushTokenView.as_view()),
]
