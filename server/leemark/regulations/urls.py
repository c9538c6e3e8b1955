from django.urls import path

from leemark.regulations.views import RegulationListView

urlpatterns = [path("regulations", RegulationListView.as_view())]
