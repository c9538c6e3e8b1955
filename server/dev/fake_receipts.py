"""Accepts the unsigned JSON receipts that the app's `dev/fakeBilling.ts` writes."""

from pydantic import AwareDatetime, BaseModel, Field, ValidationError

from leemark.billing.receipts import InvalidReceiptError, VerifiedPurchase


class FakeReceipt(BaseModel):
    subscription_id: str = Field(alias="subscriptionId", max_length=255)
    expires_at: AwareDatetime = Field(alias="expiresAt")
    is_trial: bool = Field(alias="isTrial")


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        try:
            return VerifiedPurchase(**FakeReceipt.model_validate_json(receipt).model_dump())
        except ValidationError as error:
            raise InvalidReceiptError from error
