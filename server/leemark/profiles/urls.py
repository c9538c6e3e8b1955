from django.urls import path

from leemark.profiles.views import EmailView, ProfileView

urlpatterns = [
    path("me", ProfileView.as_view()),
    path("me/email", EmailView.as_view()),
]
