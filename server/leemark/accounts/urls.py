from django.urls import path

from leemark.accounts import views

urlpatterns = [
    path("auth/device", views.DeviceAccountView.as_view()),
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
