"""An `EmailSender` that keeps emails in memory."""

from porchlight.core.email import Email


class Mailbox:
    def __init__(self) -> None:
        self.emails: list[Email] = []

    def send_email(self, email: Email) -> None:
        self.emails.append(email)
