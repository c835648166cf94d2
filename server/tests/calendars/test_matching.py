from dataclasses import replace
from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from porchlight.calendars.matching import Identity, match_occurrences

FIRST_START = datetime(2027, 3, 10, 21, 30, tzinfo=UTC)


def build_single(series_key, title, day_offset):
    return Identity(series_key, None, title, FIRST_START + timedelta(days=day_offset))


def build_recurring(day_offset, series_key="practice"):
    start = FIRST_START + timedelta(days=day_offset)
    return Identity(series_key, start.isoformat(), "Practice", start)


# The alphabets are small, so that keys, titles and starts collide often.
identity_lists = st.lists(
    st.builds(
        Identity,
        series_key=st.sampled_from(["", "a", "b", "c"]),
        original_start=st.sampled_from([None, "1", "2"]),
        title=st.sampled_from(["Practice", "Game"]),
        start=st.integers(0, 30).map(lambda days: FIRST_START + timedelta(days=days)),
    ),
    max_size=12,
)


def test_key_survives_a_new_title_and_start():
    stored, uploaded = build_single("a", "Practice", 0), build_single("a", "Scrimmage", 40)

    assert match_occurrences([stored], [uploaded]) == {0: 0}


def test_occurrences_that_swap_starts_keep_their_keys():
    first, second = build_recurring(0), build_recurring(7)
    uploaded = [replace(first, start=second.start), replace(second, start=first.start)]

    assert match_occurrences([first, second], uploaded) == {0: 0, 1: 1}


def test_renumbered_uids_match_by_title_and_start():
    stored = [build_single("1", "Fair", 0), build_single("2", "Concert", 3)]

    assert match_occurrences(stored, [build_single("1", "Concert", 3)]) == {0: 1}


def test_reused_uid_does_not_join_unrelated_events():
    stored = [build_single("same", "Fair", 0), build_single("same", "Concert", 3)]
    uploaded = [build_single("same", "Concert", 3), build_single("same", "Bake sale", 1)]

    assert match_occurrences(stored, uploaded) == {0: 1}


def test_missing_uid_does_not_join_unrelated_events():
    assert match_occurrences([build_single("", "Fair", 0)], [build_single("", "Gala", 0)]) == {}


def test_occurrence_with_a_new_original_start_matches_within_7_days():
    assert match_occurrences([build_recurring(0)], [build_recurring(7)]) == {0: 0}


def test_occurrence_with_a_new_original_start_is_new_beyond_7_days():
    assert match_occurrences([build_recurring(0)], [build_recurring(7.1)]) == {}


def test_occurrence_equally_near_two_others_matches_neither():
    assert match_occurrences([build_recurring(0), build_recurring(2)], [build_recurring(1)]) == {}


def test_nearby_occurrence_of_another_series_is_new():
    assert match_occurrences([build_recurring(0)], [build_recurring(1, "game")]) == {}


def test_event_outside_the_window_is_not_taken_for_a_moved_one():
    stored = replace(build_recurring(0), is_expected=False)

    assert match_occurrences([stored], [build_recurring(7)]) == {}


@given(st.integers(1, 20), st.integers(-80, 80))
def test_weekly_series_shifted_as_a_whole_keeps_every_identity(week_count, hour_offset):
    stored = [build_recurring(7 * week) for week in range(week_count)]
    uploaded = [build_recurring(7 * week + hour_offset / 24) for week in range(week_count)]

    assert match_occurrences(stored, uploaded) == {index: index for index in range(week_count)}


@given(identity_lists, identity_lists)
def test_no_stored_event_is_matched_twice(stored, uploaded):
    matches = match_occurrences(stored, uploaded)

    assert len(set(matches.values())) == len(matches)


@given(identity_lists, st.data())
def test_reordered_feed_matches_every_occurrence_to_an_equal_one(stored, data):
    uploaded = data.draw(st.permutations(stored))

    matches = match_occurrences(stored, uploaded)

    assert [stored[matches[index]] for index in range(len(uploaded))] == uploaded


@given(identity_lists)
def test_feed_that_changes_every_uid_loses_no_event(stored):
    uploaded = [replace(each, series_key=f"new-{index}") for index, each in enumerate(stored)]

    matches = match_occurrences(stored, uploaded)

    assert len(matches) == len(stored)
    assert all(uploaded[new].start == stored[old].start for new, old in matches.items())


@given(st.sets(st.integers(0, 15), min_size=1), st.integers(-400, 400))
def test_cancelling_and_moving_occurrences_keeps_the_identity_of_the_rest(kept_weeks, day_offset):
    stored = [build_recurring(7 * week) for week in range(16)]
    uploaded = [stored[week] for week in sorted(kept_weeks)]
    uploaded[0] = replace(uploaded[0], start=uploaded[0].start + timedelta(days=day_offset))

    assert match_occurrences(stored, uploaded) == dict(enumerate(sorted(kept_weeks)))
