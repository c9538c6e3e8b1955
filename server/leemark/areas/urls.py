from django.urls import path

from leemark.areas.views import AreaSearchView, AreaView, NearestAreaView

urlpatterns = [
    path("areas", AreaSearchView.as_view()),
    path("areas/nearest", NearestAreaView.as_view()),
    path("areas/<uuid:id>", AreaView.as_view()),
]
