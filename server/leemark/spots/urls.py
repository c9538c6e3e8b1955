from django.urls import path

from leemark.spots.views import SpotListView, SpotView

urlpatterns = [
    path("spots", SpotListView.as_view()),
    path("spots/<uuid:id>", SpotView.as_view()),
]
