"""Turns an identity that a provider has verified into a session."""

from datetime import datetime, timedelta
from functools import partial

from cryptography.fernet import InvalidToken
from pydantic import BaseModel, TypeAdapter, ValidationError
from sqlmodel import func, select

from porchlight.accounts.email_sign_in import redeem_sign_in_secret, send_sign_in_email
from porchlight.accounts.models import ProviderIdentity
from porchlight.accounts.oauth_schemas import EmailCodeReply, SignedInReply
from porchlight.accounts.openid_client import VerifiedIdentity
from porchlight.accounts.sessions import start_session
from porchlight.accounts.users import find_or_create_user
from porchlight.core.context import Context
from porchlight.core.crypto import decrypt_text, encrypt_text
from porchlight.core.errors import ApiError
from porchlight.core.schemas import EmailAddress, Name
from porchlight.sync.transaction import Transaction, run_transaction

TICKET_LIFETIME = timedelta(hours=1)

_EMAIL_ADAPTER = TypeAdapter(EmailAddress)
_NAME_ADAPTER = TypeAdapter(Name)


class _Ticket(BaseModel):
    """An identity that waits for its email code. The app holds it, encrypted."""

    identity: VerifiedIdentity
    expires_at: datetime


def sign_in_with_identity(
    context: Context, identity: VerifiedIdentity, client_address: str
) -> SignedInReply | EmailCodeReply:
    """A new identity joins the account of its address only once that address is proven."""

    def sign_in_if_trusted(transaction: Transaction) -> SignedInReply | None:
        if identity.is_email_trusted or _find_stored_identity(transaction, identity):
            return _sign_in(transaction, identity)
        return None

    if reply := run_transaction(context, sign_in_if_trusted):
        return reply

    email = _parse_email(identity)
    send_sign_in_email(context, email, client_address)
    ticket = _Ticket(identity=identity, expires_at=context.clock.get_now() + TICKET_LIFETIME)
    ciphertext = encrypt_text(context.settings, ticket.model_dump_json())
    return EmailCodeReply(status="email_code_required", email=email, ticket=ciphertext.decode())


def redeem_ticket(context: Context, ticket: str, secret: str, client_address: str) -> SignedInReply:
    identity = _decrypt_ticket(context, ticket)
    redeem_sign_in_secret(context, _parse_email(identity), secret, client_address)
    return run_transaction(context, partial(_sign_in, identity=identity))


def _sign_in(transaction: Transaction, identity: VerifiedIdentity) -> SignedInReply:
    stored = _find_stored_identity(transaction, identity) or _link_identity(transaction, identity)
    transaction.require_scopes([stored.user_id])
    if identity.refresh_token:
        settings = transaction.context.settings
        stored.refresh_token_ciphertext = encrypt_text(settings, identity.refresh_token)
    session = start_session(transaction, stored.user_id)
    return SignedInReply(status="signed_in", token=session.token, user_id=session.user_id)


def _find_stored_identity(
    transaction: Transaction, identity: VerifiedIdentity
) -> ProviderIdentity | None:
    # A new identity has no row to lock, so its racing first sign-ins are serialized by subject.
    lock_key = func.hashtext(f"{identity.provider}:{identity.subject}")
    transaction.session.exec(select(func.pg_advisory_xact_lock(lock_key)))
    return transaction.session.exec(
        select(ProviderIdentity).where(
            ProviderIdentity.provider == identity.provider,
            ProviderIdentity.subject == identity.subject,
        )
    ).first()


def _link_identity(transaction: Transaction, identity: VerifiedIdentity) -> ProviderIdentity:
    user = find_or_create_user(transaction, _parse_email(identity))
    user.display_name = user.display_name or _parse_name(identity)
    stored = ProviderIdentity(provider=identity.provider, subject=identity.subject, user_id=user.id)
    transaction.session.add(stored)
    return stored


def _parse_email(identity: VerifiedIdentity) -> str:
    try:
        return _EMAIL_ADAPTER.validate_python(identity.email)
    except ValidationError:
        raise ApiError(
            "provider_email_missing",
            detail="The ID token has no valid email claim",
            message=(
                f"{identity.provider.capitalize()} didn’t share an email address. "
                "Continue with email instead."
            ),
        ) from None


def _parse_name(identity: VerifiedIdentity) -> str:
    """Returns "" for a missing or overlong name. Onboarding asks for the name in any case."""
    try:
        return _NAME_ADAPTER.validate_python(identity.name)
    except ValidationError:
        return ""


def _decrypt_ticket(context: Context, ciphertext: str) -> VerifiedIdentity:
    refusal = ApiError(
        "ticket_expired",
        detail=f"ticket is not valid, or is older than {TICKET_LIFETIME}",
        message="That sign-in has timed out. Please start again.",
    )
    try:
        ticket = _Ticket.model_validate_json(decrypt_text(context.settings, ciphertext.encode()))
    except (InvalidToken, ValidationError):
        raise refusal from None
    if ticket.expires_at <= context.clock.get_now():
        raise refusal
    return ticket.identity
