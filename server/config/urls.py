from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("leemark.accounts.urls")),
    path("", include("leemark.alerts.urls")),
    path("", include("leemark.areas.urls")),
    path("", include("leemark.assistant.urls")),
    path("", include("leemark.billing.urls")),
    path("", include("leemark.forecasts.urls")),
    path("", include("leemark.groups.urls")),
    path("", include("leemark.health.urls")),
    path("", include("leemark.identification.urls")),
    path("", include("leemark.logbook.urls")),
    path("", include("leemark.maps.urls")),
    path("", include("leemark.profiles.urls")),
    path("", include("leemark.regulations.urls")),
    path("", include("leemark.spots.urls")),
    path("", include("leemark.sync.urls")),
    path("", include("leemark.tide_tables.urls")),
]

handler400 = "leemark.core.error_responses.render_bad_request"
handler404 = "leemark.core.error_responses.render_not_found"
handler500 = "leemark.core.error_responses.render_server_error"
