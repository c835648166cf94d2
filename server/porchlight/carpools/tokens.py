"""The secret URLs of guest links and ride feeds.

Only a token's hash is stored. The token is derived from the row's id and `SECRET_KEY`, so a
guest's emails can carry their link while a copy of the database reveals none.
"""

import hmac
from uuid import UUID

from porchlight.core.crypto import derive_key, hash_secret
from porchlight.core.settings import Settings

TOKEN_BYTE_COUNT = 20


def derive_token(settings: Settings, row_id: UUID) -> str:
    digest = hmac.digest(derive_key(settings, "ride links"), row_id.bytes, "sha256")
    return digest[:TOKEN_BYTE_COUNT].hex()


def derive_token_hash(settings: Settings, row_id: UUID) -> str:
    return hash_secret(settings, derive_token(settings, row_id))


def build_guest_url(settings: Settings, link_id: UUID) -> str:
    return f"{settings.public_url}/guest/{derive_token(settings, link_id)}"


def build_feed_url(settings: Settings, feed_id: UUID) -> str:
    return f"{settings.public_url}/ride-feeds/{derive_token(settings, feed_id)}.ics"
