from django.urls import path

from leemark.billing.views import ReceiptView

urlpatterns = [path("billing/receipts", ReceiptView.as_view())]
