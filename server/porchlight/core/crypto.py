"""Hashing and encryption with keys derived from `SECRET_KEY`."""

import base64
import hmac

from cryptography.fernet import Fernet

from porchlight.core.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Returns a 32-byte key that is independent of the key of every other `purpose`."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def hash_secret(settings: Settings, value: str) -> str:
    """Hashes a token or code with a key, so a database copy cannot be searched for short codes."""
    return hmac.digest(derive_key(settings, "hash"), value.encode(errors="replace"), "sha256").hex()


def encrypt_text(settings: Settings, text: str) -> bytes:
    return _create_cipher(settings).encrypt(text.encode())


def decrypt_text(settings: Settings, ciphertext: bytes) -> str:
    return _create_cipher(settings).decrypt(ciphertext).decode()


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(settings, "encryption")))
