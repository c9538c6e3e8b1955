from django.urls import path

from leemark.logbook.views import CatchPhotoView

urlpatterns = [path("catches/<uuid:catchId>/photos/<uuid:photoId>", CatchPhotoView.as_view())]
