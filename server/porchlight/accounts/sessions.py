"""Sliding, revocable sessions. A token is a signed reference to a session row."""

from datetime import timedelta
from functools import cache
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import col, delete, select, update

from porchlight.accounts.models import UserSession
from porchlight.accounts.schemas import SessionReply
from porchlight.core.context import Context, CurrentContext
from porchlight.core.crypto import derive_key
from porchlight.core.database import connect_autocommit
from porchlight.core.errors import UnauthenticatedError
from porchlight.sync.transaction import Transaction

SESSION_LIFETIME = timedelta(days=90)
EXTENSION_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"

_bearer_scheme = HTTPBearer(auto_error=False)
_SESSION_QUERY = select(UserSession.user_id, UserSession.expires_at).where(
    UserSession.id == bindparam("session_id")
)


def start_session(transaction: Transaction, user_id: UUID) -> SessionReply:
    session = UserSession(user_id=user_id, expires_at=transaction.now + SESSION_LIFETIME)
    transaction.session.add(session)
    key = _load_signing_key(transaction.context)
    token = jwt.encode({"sid": str(session.id)}, key, TOKEN_ALGORITHM)
    return SessionReply(token=token, user_id=user_id)


def authenticate_token(context: Context, token: str) -> UUID:
    """Returns the user id of a live session, and extends the session at most once a day."""
    session_id = _decode_session_id(context, token)
    now = context.clock.get_now()
    with connect_autocommit(context.engine) as connection:
        session = connection.execute(_SESSION_QUERY, {"session_id": session_id}).first()
        if session is None or session.expires_at <= now:
            raise _create_unauthenticated_error(f"Session {session_id} expired or was revoked")
        if session.expires_at < now + SESSION_LIFETIME - EXTENSION_INTERVAL:
            connection.execute(
                update(UserSession)
                .where(col(UserSession.id) == session_id)
                .values(expires_at=now + SESSION_LIFETIME)
            )
    user_id: UUID = session.user_id
    return user_id


def revoke_session(transaction: Transaction, token: str) -> None:
    session_id = _decode_session_id(transaction.context, token)
    transaction.session.exec(delete(UserSession).where(col(UserSession.id) == session_id))
    transaction.touch_scope(transaction.user_id)


def revoke_all_sessions(transaction: Transaction) -> None:
    user_id = transaction.user_id
    transaction.session.exec(delete(UserSession).where(col(UserSession.user_id) == user_id))
    transaction.touch_scope(user_id)


def purge_expired_sessions(context: Context) -> None:
    is_expired = col(UserSession.expires_at) <= context.clock.get_now()
    with connect_autocommit(context.engine) as connection:
        connection.execute(delete(UserSession).where(is_expired))


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise _create_unauthenticated_error("The Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_user_id(context: CurrentContext, token: BearerToken) -> UUID:
    return authenticate_token(context, token)


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


@cache
def _load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(derive_key(context.settings, "session"), TOKEN_ALGORITHM)


def _decode_session_id(context: Context, token: str) -> UUID:
    try:
        claims = jwt.decode(token, _load_signing_key(context), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise _create_unauthenticated_error("The bearer token is not valid") from error
    return UUID(claims["sid"])


def _create_unauthenticated_error(detail: str) -> UnauthenticatedError:
    return UnauthenticatedError("unauthenticated", detail=detail, message="Please sign in again.")
