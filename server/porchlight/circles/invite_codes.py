"""Generates, displays and parses invite codes."""

import re
import secrets
import unicodedata

from porchlight.core.settings import Settings

CODE_LENGTH = 8
CODE_ALPHABET = "ACDEFHJKMNPQRTVWXY34679"
"""Holds at most one character of each look-alike group, such as 0/O, 1/I/L, 5/S and U/V."""

_CODE_IN_LINK = re.compile(r"/join#([\w-]+)", re.IGNORECASE)


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def format_code(code: str) -> str:
    return f"{code[: CODE_LENGTH // 2]}-{code[CODE_LENGTH // 2 :]}"


def build_invite_link(settings: Settings, code: str) -> str:
    # A URL fragment reaches neither the server's logs nor a link scanner's request.
    return f"{settings.public_url}/join#{code}"


def parse_code(text: str) -> str:
    """Extracts the code from `text`, ignoring letter case, character width, spaces and dashes."""
    text = unicodedata.normalize("NFKC", text)
    link_match = _CODE_IN_LINK.search(text)
    return re.sub(r"[\W_]", "", link_match[1] if link_match else text).upper()
