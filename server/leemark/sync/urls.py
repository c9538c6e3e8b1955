from django.urls import path

from leemark.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
