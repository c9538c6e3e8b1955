from rest_framework import serializers

from leemark.core.serializers import ApiSerializer


class ReceiptSerializer(ApiSerializer):
    receipt = serializers.CharField(max_length=100_000)
