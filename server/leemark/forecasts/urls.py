from django.urls import path

from leemark.forecasts import views

urlpatterns = [
    path("forecast", views.ForecastView.as_view()),
    path("verdicts", views.VerdictListView.as_view()),
    path("sheltered-spots", views.ShelteredSpotListView.as_view()),
    path("spot-windows", views.SpotWindowListView.as_view()),
]
