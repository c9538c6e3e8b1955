"""Keeps the last email to each recipient, so that an end-to-end test can read it."""

from django.core.cache import cache
from django.core.mail import EmailMessage
from django.core.mail.backends.console import EmailBackend

RETENTION_SECONDS = 600


class RecordingEmailBackend(EmailBackend):
    def write_message(self, message: EmailMessage) -> None:
        super().write_message(message)
        for recipient in message.to:
            cache.set(f"mailbox:{recipient}", message.body, RETENTION_SECONDS)


def get_last_email_body(recipient: str) -> str:
    return str(cache.get(f"mailbox:{recipient}", ""))
