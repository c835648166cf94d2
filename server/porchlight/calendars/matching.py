"""Decides which stored event each uploaded occurrence is, so that rides and lists stay attached."""

from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

MAX_MOVE_DISTANCE = timedelta(days=7)


@dataclass(frozen=True, slots=True)
class Identity:
    series_key: str
    original_start: str | None
    title: str
    start: datetime
    is_expected: bool = True
    """False for a stored event that lies outside the uploaded window, or was already absent."""


KeyFunction = Callable[[Identity], Hashable | None]


def match_occurrences(stored: Sequence[Identity], uploaded: Sequence[Identity]) -> dict[int, int]:
    """Maps indexes of `uploaded` to indexes of `stored`, each used at most once.

    Among indistinguishable stored events, the lowest index is matched first.
    """
    reused_keys = _find_reused_keys(stored) | _find_reused_keys(uploaded)

    def get_unique_key(identity: Identity) -> Hashable | None:
        key = _get_occurrence_key(identity)
        return key if identity.series_key and key not in reused_keys else None

    def get_unique_key_and_title(identity: Identity) -> Hashable | None:
        key = get_unique_key(identity)
        return key and (key, identity.title)

    matcher = _Matcher(stored, uploaded)
    matcher.match_equal(lambda each: (_get_occurrence_key(each), each.title, each.start))
    matcher.match_equal(get_unique_key_and_title)
    # Before the key alone, because a feed that renumbers its UIDs gives one to another event.
    matcher.match_equal(lambda each: (each.title, each.start))
    matcher.match_equal(get_unique_key)
    matcher.match_nearest(_get_series)
    return matcher.matches


def _get_occurrence_key(identity: Identity) -> tuple[str, str | None]:
    return identity.series_key, identity.original_start


def _get_series(identity: Identity) -> Hashable | None:
    """Unrelated single events can share a missing or reused key, so their titles must agree."""
    if not identity.is_expected:
        return None
    is_series = identity.series_key and identity.original_start is not None
    return identity.series_key, None if is_series else identity.title


def _find_reused_keys(identities: Sequence[Identity]) -> set[tuple[str, str | None]]:
    key_counts = Counter(map(_get_occurrence_key, identities))
    return {key for key, count in key_counts.items() if count > 1}


class _Matcher:
    def __init__(self, stored: Sequence[Identity], uploaded: Sequence[Identity]) -> None:
        self.matches: dict[int, int] = {}
        self._unmatched_stored = dict(enumerate(stored))
        self._unmatched_uploaded = dict(enumerate(uploaded))

    def match_equal(self, get_key: KeyFunction) -> None:
        stored_groups = _group_indexes(self._unmatched_stored, get_key)
        for key, uploaded_indexes in _group_indexes(self._unmatched_uploaded, get_key).items():
            for pair in zip(uploaded_indexes, stored_groups.get(key, []), strict=False):
                self._record_match(*pair)

    def match_nearest(self, get_key: KeyFunction) -> None:
        """Within each group, matches two events that are each other's single nearest one."""
        stored_groups = _group_indexes(self._unmatched_stored, get_key)
        for key, uploaded_indexes in _group_indexes(self._unmatched_uploaded, get_key).items():
            stored = _Timeline(self._unmatched_stored, stored_groups.get(key, []))
            uploaded = _Timeline(self._unmatched_uploaded, uploaded_indexes)
            for uploaded_index in uploaded_indexes:
                stored_index = stored.find_nearest(uploaded.starts[uploaded_index])
                if stored_index is None:
                    continue
                if uploaded.find_nearest(stored.starts[stored_index]) == uploaded_index:
                    self._record_match(uploaded_index, stored_index)

    def _record_match(self, uploaded_index: int, stored_index: int) -> None:
        self.matches[uploaded_index] = stored_index
        del self._unmatched_uploaded[uploaded_index], self._unmatched_stored[stored_index]


class _Timeline:
    def __init__(self, identities: dict[int, Identity], indexes: Sequence[int]) -> None:
        self.starts = {index: identities[index].start for index in indexes}
        self._sorted_indexes = sorted(indexes, key=self.starts.__getitem__)

    def find_nearest(self, instant: datetime) -> int | None:
        """Returns None for a tie, or if nothing starts within `MAX_MOVE_DISTANCE`."""
        position = bisect_left(self._sorted_indexes, instant, key=self.starts.__getitem__)
        neighbors = self._sorted_indexes[max(position - 2, 0) : position + 2]
        distances = {index: abs(self.starts[index] - instant) for index in neighbors}
        min_distance = min([MAX_MOVE_DISTANCE, *distances.values()])
        nearest = [index for index, distance in distances.items() if distance == min_distance]
        return nearest[0] if len(nearest) == 1 else None


def _group_indexes(
    identities: dict[int, Identity], get_key: KeyFunction
) -> dict[Hashable, list[int]]:
    groups = defaultdict(list)
    for index, identity in identities.items():
        if (key := get_key(identity)) is not None:
            groups[key].append(index)
    return groups
