"""Emails, and their delivery over SMTP."""

import asyncio
from email.header import Header
from email.message import EmailMessage
from email.utils import formatdate, parseaddr
from typing import Protocol
from uuid import UUID, uuid4

import aiosmtplib
from pydantic import BaseModel, Field

from porchlight.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


class Email(BaseModel):
    id: UUID = Field(default_factory=uuid4)
    """Becomes the Message-ID, by which mail clients discard a repeated delivery."""
    to: str
    subject: str
    text: str
    html: str


class EmailDeliveryError(Exception):
    """The email was not accepted. The outbox retries it."""


class EmailRejectedError(EmailDeliveryError):
    """The SMTP server is working, but refused this email's recipient or content."""


class EmailSender(Protocol):
    def send_email(self, email: Email) -> None:
        """Delivers `email`, or raises `EmailDeliveryError`."""


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_email(self, email: Email) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            asyncio.run(
                aiosmtplib.send(
                    self._build_message(email),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                    timeout=SMTP_TIMEOUT_SECONDS,
                )
            )
        except (
            aiosmtplib.SMTPRecipientsRefused,
            aiosmtplib.SMTPDataError,
            aiosmtplib.SMTPNotSupported,
        ) as error:
            raise EmailRejectedError(type(error).__name__) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise EmailDeliveryError(type(error).__name__) from error

    def _build_message(self, email: Email) -> EmailMessage:
        sender_domain = parseaddr(self._settings.email_from)[1].partition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.email_from
        message["To"] = email.to
        # Assigning the header would decode RFC 2047 words in users' text, line breaks included.
        subject = Header(" ".join(email.subject.split()), "utf-8", header_name="Subject")
        message.set_raw("Subject", subject.encode(maxlinelen=76))
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = f"<{email.id}@{sender_domain}>"
        message.set_content(email.text)
        message.add_alternative(email.html, subtype="html")
        return message
