"""A provider's published signing keys, cached in the process."""

import re
import threading
from datetime import datetime, timedelta

import httpx2
from joserfc.jwk import KeySet

DEFAULT_LIFETIME = timedelta(hours=1)
MIN_FETCH_INTERVAL = timedelta(minutes=1)


class SigningKeyCache:
    def __init__(self, http: httpx2.Client, url: str) -> None:
        self._http = http
        self._url = url
        self._lock = threading.Lock()
        self._key_set = KeySet([])
        self._fetched_at: datetime | None = None
        self._lifetime = DEFAULT_LIFETIME

    def get_key_set(self, key_id: str | None, now: datetime) -> KeySet:
        """Fetches the keys again if they are stale or lack `key_id`, at most once a minute."""
        with self._lock:
            has_key = any(key.kid == key_id for key in self._key_set)
            max_age = max(self._lifetime, MIN_FETCH_INTERVAL) if has_key else MIN_FETCH_INTERVAL
            if self._fetched_at is None or abs(now - self._fetched_at) >= max_age:
                self._fetch_keys(now)
            return self._key_set

    def _fetch_keys(self, now: datetime) -> None:
        response = self._http.get(self._url).raise_for_status()
        self._key_set = KeySet.import_key_set(response.json())
        self._fetched_at = now
        max_age = re.search(r"max-age=(\d+)", response.headers.get("Cache-Control", ""))
        self._lifetime = timedelta(seconds=int(max_age[1])) if max_age else DEFAULT_LIFETIME
