"""Queues emails in the transaction that causes them, and delivers them afterwards."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlmodel import Field, Session, SQLModel, col, delete, select

from porchlight.core.context import Context
from porchlight.core.crypto import decrypt_text, encrypt_text
from porchlight.core.email import Email, EmailDeliveryError, EmailRejectedError

DEFAULT_LIFETIME = timedelta(days=2)
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DOUBLINGS = 5

logger = logging.getLogger(__name__)


class QueuedEmail(SQLModel, table=True):
    __tablename__ = "queued_email"

    id: UUID = Field(primary_key=True)
    ciphertext: bytes
    """The encrypted `Email`, which can hold a sign-in code."""
    person_id: UUID | None = Field(index=True)
    scope_id: UUID | None
    send_at: datetime = Field(index=True)
    expires_at: datetime
    failure_count: int = 0


def queue_email(
    context: Context,
    session: Session,
    email: Email,
    *,
    send_at: datetime | None = None,
    expires_at: datetime | None = None,
    person_id: UUID | None = None,
    scope_id: UUID | None = None,
) -> None:
    """Queues `email`. It is dropped if it cannot be delivered by `expires_at`.

    `person_id` (the recipient) and `scope_id` (the circle that the email is about) let
    `cancel_queued_emails` find it.
    """
    send_at = send_at or context.clock.get_now()
    session.add(
        QueuedEmail(
            id=email.id,
            ciphertext=encrypt_text(context.settings, email.model_dump_json()),
            person_id=person_id,
            scope_id=scope_id,
            send_at=send_at,
            expires_at=expires_at or send_at + DEFAULT_LIFETIME,
        )
    )


def cancel_queued_emails(session: Session, person_id: UUID, scope_id: UUID | None = None) -> None:
    """Drops the waiting emails of `person_id`: those about `scope_id`, or all of them."""
    statement = delete(QueuedEmail).where(col(QueuedEmail.person_id) == person_id)
    if scope_id is not None:
        statement = statement.where(col(QueuedEmail.scope_id) == scope_id)
    session.exec(statement)


def deliver_queued_emails(context: Context) -> None:
    """Delivers every due email, and stops early when the SMTP server is unreachable."""
    while _deliver_next_email(context):
        pass


def _deliver_next_email(context: Context) -> bool:
    """Returns whether to continue. The row lock keeps other workers off the email meanwhile."""
    now = context.clock.get_now()
    with Session(context.engine) as session, session.begin():
        queued = session.exec(
            select(QueuedEmail)
            .where(QueuedEmail.send_at <= now)
            .order_by(col(QueuedEmail.send_at))
            .limit(1)
            .with_for_update(skip_locked=True)
        ).first()
        if queued is None:
            return False
        try:
            if queued.expires_at > now:
                payload = decrypt_text(context.settings, queued.ciphertext)
                context.email_sender.send_email(Email.model_validate_json(payload))
        except InvalidToken:
            logger.error("Dropped email %s: it was encrypted with another SECRET_KEY", queued.id)
        except EmailDeliveryError as error:
            logger.warning("Delivery of email %s failed: %s", queued.id, error)
            _schedule_retry(queued, now)
            return isinstance(error, EmailRejectedError)
        except Exception as error:
            # Left at the head of the queue, this email would block every later one.
            logger.error("Sending email %s raised %s", queued.id, type(error).__name__)
            _schedule_retry(queued, now)
            return True
        session.delete(queued)
        return True


def _schedule_retry(queued: QueuedEmail, now: datetime) -> None:
    queued.send_at = now + FIRST_RETRY_DELAY * 2 ** min(queued.failure_count, MAX_RETRY_DOUBLINGS)
    queued.failure_count += 1
