from django.urls import path, re_path

import config.urls
from dev.account_views import LastSignInCodeView, ProGrantView, TestLoginView
from dev.alert_views import AlertJobView
from dev.regulation_views import FixtureRegulationView
from dev.weather_views import FixedWeatherView

urlpatterns = [
    *config.urls.urlpatterns,
    re_path(r"^dev/test-logins/(?P<tier>free|pro)$", TestLoginView.as_view()),
    path("dev/alerts", AlertJobView.as_view()),
    path("dev/pro", ProGrantView.as_view()),
    path("dev/regulations", FixtureRegulationView.as_view()),
    path("dev/sign-in-code", LastSignInCodeView.as_view()),
    path("dev/weather", FixedWeatherView.as_view()),
]

handler404 = config.urls.handler404
handler500 = config.urls.handler500
