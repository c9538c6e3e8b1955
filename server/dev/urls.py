import config.urls

urlpatterns = [*config.urls.urlpatterns]

handler404 = config.urls.handler404
handler500 = config.urls.handler500
