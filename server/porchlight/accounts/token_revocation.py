"""Revokes the provider tokens of deleted accounts, and retries while a provider is down."""

import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlmodel import Session, col, select

from porchlight.accounts.identity_providers import IdentityProviders
from porchlight.accounts.models import PendingRevocation, ProviderIdentity
from porchlight.core.context import Context
from porchlight.core.crypto import decrypt_text
from porchlight.core.errors import UnavailableError
from porchlight.core.jobs import Job
from porchlight.sync.transaction import Transaction

RETRY_INTERVAL = timedelta(minutes=10)
RETRY_PERIOD = timedelta(days=30)

logger = logging.getLogger(__name__)


def queue_revocations(transaction: Transaction, user_id: UUID) -> None:
    statement = select(ProviderIdentity).where(ProviderIdentity.user_id == user_id)
    transaction.session.add_all(
        PendingRevocation(
            provider=identity.provider,
            refresh_token_ciphertext=identity.refresh_token_ciphertext,
            expires_at=transaction.now + RETRY_PERIOD,
        )
        for identity in transaction.session.exec(statement).all()
        if identity.refresh_token_ciphertext
    )


def create_revocation_job(providers: IdentityProviders) -> Job:
    return Job(partial(revoke_pending_tokens, providers=providers), RETRY_INTERVAL)


def revoke_pending_tokens(context: Context, providers: IdentityProviders) -> None:
    """Tries each token once, newest first. One that fails stays for the next run."""
    statement = select(PendingRevocation.id).order_by(col(PendingRevocation.expires_at).desc())
    with Session(context.engine) as session:
        revocation_ids = session.exec(statement).all()
    for revocation_id in revocation_ids:
        _revoke_token(context, providers, revocation_id)


def _revoke_token(context: Context, providers: IdentityProviders, revocation_id: UUID) -> None:
    """The row lock keeps other workers off the token meanwhile."""
    now = context.clock.get_now()
    with Session(context.engine) as session, session.begin():
        pending = session.get(
            PendingRevocation, revocation_id, with_for_update={"skip_locked": True}
        )
        if pending is None:
            return
        if pending.expires_at <= now:
            logger.error("Dropped revocation %s: it failed for %s", pending.id, RETRY_PERIOD)
        elif pending.provider not in providers:
            return
        else:
            try:
                refresh_token = decrypt_text(context.settings, pending.refresh_token_ciphertext)
                providers[pending.provider].revoke_refresh_token(refresh_token, now)
            except InvalidToken:
                logger.error("Dropped revocation %s: SECRET_KEY has changed", pending.id)
            except UnavailableError:
                return
        session.delete(pending)
