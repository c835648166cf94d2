"""Proves ownership of an email address with a link or a 6-digit code."""

import re
import secrets
import unicodedata
from datetime import timedelta

from sqlmodel import Session, col, delete, select

from porchlight.accounts.models import SignInChallenge
from porchlight.core.context import Context
from porchlight.core.crypto import hash_secret
from porchlight.core.database import connect_autocommit
from porchlight.core.email_outbox import QueuedEmail, queue_email
from porchlight.core.errors import InvalidInputError
from porchlight.core.rate_limits import RateLimit, enforce_rate_limit
from porchlight.core.templates import Link, compose_email

CHALLENGE_LIFETIME = timedelta(minutes=15)
MAX_FAILURES = 5

EMAILS_PER_ADDRESS = RateLimit("sign_in_emails_per_address", 5, timedelta(minutes=15))
EMAILS_PER_CLIENT = RateLimit("sign_in_emails_per_client", 60, timedelta(hours=1))
ATTEMPTS_PER_ADDRESS = RateLimit("sign_in_attempts_per_address", 20, timedelta(hours=1))
ATTEMPTS_PER_CLIENT = RateLimit("sign_in_attempts_per_client", 120, timedelta(hours=1))


def send_sign_in_email(context: Context, email: str, client_address: str) -> None:
    """Queues a new link and code. Earlier ones stay valid, because emails can arrive late."""
    enforce_rate_limit(context, EMAILS_PER_CLIENT, client_address)
    enforce_rate_limit(context, EMAILS_PER_ADDRESS, email)

    token = secrets.token_hex(32)
    code = f"{secrets.randbelow(1_000_000):06d}"
    message = compose_email(
        to=email,
        subject=f"{code} is your Porchlight code",
        heading="Welcome in",
        paragraphs=["Type this code in Porchlight, or open the link on your phone."],
        code=code,
        # A URL fragment reaches neither the server's logs nor a link scanner's request.
        link=Link("Sign in to Porchlight", f"{context.settings.public_url}/sign-in#{token}"),
        footer="It works once, for 15 minutes. If you didn’t ask for it, there’s nothing to do.",
    )
    challenge = SignInChallenge(
        id=message.id,
        email=email,
        token_hash=hash_secret(context.settings, token),
        code_hash=hash_secret(context.settings, code),
        expires_at=context.clock.get_now() + CHALLENGE_LIFETIME,
    )
    with Session(context.engine) as session, session.begin():
        session.add(challenge)
        queue_email(context, session, message, expires_at=challenge.expires_at)


def redeem_sign_in_secret(context: Context, email: str, secret: str, client_address: str) -> None:
    """Consumes the challenges of `email` if `secret` matches one, and raises otherwise."""
    enforce_rate_limit(context, ATTEMPTS_PER_CLIENT, client_address)
    enforce_rate_limit(context, ATTEMPTS_PER_ADDRESS, email)

    secret_hash = hash_secret(context.settings, _normalize_secret(secret))
    with Session(context.engine) as session, session.begin():
        challenges = session.exec(
            select(SignInChallenge)
            .where(
                SignInChallenge.email == email,
                SignInChallenge.expires_at > context.clock.get_now(),
                SignInChallenge.failure_count < MAX_FAILURES,
            )
            .order_by(col(SignInChallenge.id))
            .with_for_update()
        ).all()
        if any(secret_hash in (each.code_hash, each.token_hash) for each in challenges):
            session.exec(delete(SignInChallenge).where(col(SignInChallenge.email) == email))
            return
        for challenge in challenges:
            challenge.failure_count += 1
        can_retry = any(challenge.failure_count < MAX_FAILURES for challenge in challenges)

    # Raised after the commit, so that the failure counts.
    if can_retry:
        raise InvalidInputError(
            "wrong_code",
            detail="secret matches no challenge of this email",
            message="That code doesn’t match. Check the latest email and try again.",
            field="secret",
        )
    raise InvalidInputError(
        "code_expired",
        detail=f"This email has no unexpired challenge with fewer than {MAX_FAILURES} failures",
        message="That code or link no longer works. Send a new one.",
        field="secret",
    )


def delete_challenges(session: Session, email: str) -> None:
    """Deletes the challenges of `email`, and their emails if those are still queued."""
    challenge_ids = select(SignInChallenge.id).where(SignInChallenge.email == email)
    session.exec(delete(QueuedEmail).where(col(QueuedEmail.id).in_(challenge_ids)))
    session.exec(delete(SignInChallenge).where(col(SignInChallenge.email) == email))


def purge_expired_challenges(context: Context) -> None:
    is_expired = col(SignInChallenge.expires_at) <= context.clock.get_now()
    with connect_autocommit(context.engine) as connection:
        connection.execute(delete(SignInChallenge).where(is_expired))


def _normalize_secret(secret: str) -> str:
    """Drops spaces and dashes, and converts digits of any script to ASCII."""
    characters = re.findall(r"[^\W_]", secret)
    return "".join(str(unicodedata.decimal(character, character)) for character in characters)
