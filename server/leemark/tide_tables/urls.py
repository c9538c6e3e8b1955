from django.urls import path

from leemark.tide_tables.views import TideStationListView, TideTableView

urlpatterns = [
    path("tides", TideTableView.as_view()),
    path("tide-stations", TideStationListView.as_view()),
]
