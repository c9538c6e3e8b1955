from django.urls import path

from leemark.maps.views import ChartTileView

urlpatterns = [path("chart-tiles/<int:zoom>/<int:x>/<int:y>", ChartTileView.as_view())]
