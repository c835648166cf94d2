"""The opaque cursor: the commit that a phone has reached in each of its scopes."""

import base64
import struct
from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID

_ENTRY = struct.Struct(">16sqi")


class ScopePosition(NamedTuple):
    version: int
    commit_token: int


def encode_cursor(positions: Mapping[UUID, ScopePosition]) -> str:
    entries = (_ENTRY.pack(scope_id.bytes, *positions[scope_id]) for scope_id in sorted(positions))
    return base64.urlsafe_b64encode(b"".join(entries)).decode()


def decode_cursor(cursor: str) -> dict[UUID, ScopePosition]:
    """Returns no positions for a malformed `cursor`, which makes the sync a full reset."""
    try:
        entries = _ENTRY.iter_unpack(base64.urlsafe_b64decode(cursor))
    except (ValueError, struct.error):
        return {}
    return {UUID(bytes=raw_id): ScopePosition(version, token) for raw_id, version, token in entries}
