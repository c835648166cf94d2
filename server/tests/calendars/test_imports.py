from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from porchlight.calendars import imports
from porchlight.workflows import change_events
from tests.calendars.support import (
    build_all_day_occurrence,
    build_attempt,
    build_occurrence,
    create_source,
    get_only_event,
    list_titles,
    report_failure,
    try_upload,
    upload_events,
)
from tests.support.server import START_TIME


@pytest.fixture
def source_id(dana):
    return create_source(dana)


@pytest.fixture
def followed_ids(monkeypatch):
    """The `event_ids` of each call of `follow_events`."""
    calls = []
    monkeypatch.setattr(change_events, "follow_events", lambda *args: calls.append(args[2]))
    return calls


def test_timed_occurrence_is_stored_in_utc(dana, source_id):
    times = {"startAt": "2027-03-10T16:30:00-05:00", "endAt": "2027-03-10T17:30:00-05:00"}

    upload_events(dana, source_id, [build_occurrence(**times)])

    event = get_only_event(dana)
    assert (event["startAt"], event["endAt"]) == ("2027-03-10T21:30:00Z", "2027-03-10T22:30:00Z")


def test_all_day_occurrence_is_stored_as_dates(dana, source_id):
    upload_events(dana, source_id, [build_all_day_occurrence("Trip", "2027-03-19", "2027-03-22")])

    event = get_only_event(dana)
    assert (event["startDate"], event["endDate"]) == ("2027-03-19", "2027-03-22")
    assert event["startAt"] is None


@pytest.mark.parametrize(
    ("title", "expected"),
    [("  ", "Untitled event"), ("a\x00b\r\nc", "a b c"), ("é" * 500, "é" * 120)],
)
def test_feed_title_is_cleaned_instead_of_refused(dana, source_id, title, expected):
    upload_events(dana, source_id, [build_occurrence(title, seriesKey="a")])

    assert get_only_event(dana)["title"] == expected


def test_unchanged_feed_writes_no_event(dana, source_id, followed_ids):
    occurrences = [build_occurrence(), build_all_day_occurrence("Trip", "2027-03-19", "2027-03-20")]
    upload_events(dana, source_id, occurrences)
    cursor = dana.pull_changes()["cursor"]

    upload_events(dana, source_id, occurrences)

    changes = dana.pull_changes(cursor)
    assert (changes["rows"].get("event", []), changes["removals"]) == ([], [])
    assert len(followed_ids) == 1


def test_rides_follow_only_the_added_changed_and_deleted_events(dana, source_id, followed_ids):
    upload_events(dana, source_id, [build_occurrence(title) for title in ("Same", "Moved", "Gone")])
    previous_events = dana.list_rows("event")

    upload_events(
        dana,
        source_id,
        [build_occurrence("Same"), build_occurrence("Moved", 3), build_occurrence("New")],
    )

    events = previous_events + dana.list_rows("event")
    assert followed_ids[-1] == {UUID(each["id"]) for each in events if each["title"] != "Same"}


def test_moved_event_keeps_its_id_and_people(dana, sam, circle_id, source_id):
    upload_events(dana, source_id, [build_occurrence()])
    event_id = get_only_event(dana)["id"]
    dana.update_row("event", event_id, personIds=[sam.id])

    upload_events(dana, source_id, [build_occurrence(day_offset=2)])

    event = get_only_event(dana)
    assert (event["id"], event["personIds"]) == (event_id, [sam.id])
    assert event["startAt"] == "2027-03-11T14:41:00Z"


def test_event_that_comes_back_gets_its_id_and_people(dana, sam, circle_id, source_id):
    upload_events(dana, source_id, [build_occurrence()])
    event_id = get_only_event(dana)["id"]
    dana.update_row("event", event_id, personIds=[sam.id])

    for _ in range(2):
        upload_events(dana, source_id, [])
        assert list_titles(dana) == []
        upload_events(dana, source_id, [build_occurrence()])

    event = get_only_event(dana)
    assert (event["id"], event["personIds"]) == (event_id, [sam.id])


def test_manual_event_cannot_take_the_id_of_an_absent_event(dana, source_id):
    upload_events(dana, source_id, [build_occurrence()])
    event_id = get_only_event(dana)["id"]
    upload_events(dana, source_id, [])

    values = build_occurrence(sourceId=create_source(dana, "manual"))

    assert dana.try_mutation("event", "create", event_id, values)["code"] == "duplicate_id"


def test_absence_counts_only_inside_the_window(server, dana, source_id):
    upload_events(dana, source_id, [build_occurrence("Past", -13), build_occurrence("Future", 9)])
    server.clock.advance_by(timedelta(days=5))

    upload_events(dana, source_id, [])

    assert list_titles(dana) == ["Past"]


def test_upload_leaves_other_sources_alone(dana, source_id):
    upload_events(dana, create_source(dana), [build_occurrence()])

    upload_events(dana, source_id, [])

    assert list_titles(dana) == ["Practice"]


def test_stale_upload_is_refused_and_changes_nothing(dana, source_id):
    upload_events(dana, source_id, [build_occurrence()])

    response = try_upload(dana, source_id, [], importVersion=0)

    assert response.json()["code"] == "stale_import"
    assert list_titles(dana) == ["Practice"]


def test_confirmation_makes_an_older_upload_stale(dana, source_id):
    body = build_attempt(dana, source_id, feedDigest="abc")
    dana.send_request("POST", f"/calendar-sources/{source_id}/confirmations", body)

    assert try_upload(dana, source_id, [], importVersion=0).json()["code"] == "stale_import"


def test_confirmation_clears_the_error_and_records_the_sync(dana, source_id):
    report_failure(dana, source_id, "timeout")

    body = build_attempt(dana, source_id, feedDigest="abc")
    dana.send_request("POST", f"/calendar-sources/{source_id}/confirmations", body)

    source = dana.find_row("calendarSource", source_id)
    assert (source["status"], source["errorCause"]) == ("ok", None)
    assert source["lastSyncAt"].startswith("2027-03-09T14:4")
    assert dana.find_row("calendarConnection", source_id)["feedDigest"] == "abc"


def test_failure_marks_the_source_and_keeps_its_events(dana, source_id):
    upload_events(dana, source_id, [build_occurrence()])

    report_failure(dana, source_id, "html_page")

    source = dana.find_row("calendarSource", source_id)
    assert (source["status"], source["errorCause"]) == ("error", "html_page")
    assert list_titles(dana) == ["Practice"]


def test_stale_failure_does_not_mark_a_source_that_has_synced_since(dana, source_id):
    upload_events(dana, source_id, [])

    report_failure(dana, source_id, "timeout", importVersion=0)

    assert dana.find_row("calendarSource", source_id)["status"] == "ok"


def test_paused_source_refuses_an_upload(dana, source_id):
    dana.update_row("calendarSource", source_id, status="paused")

    assert try_upload(dana, source_id, []).json()["code"] == "source_paused"


def test_manual_source_refuses_an_upload(dana):
    assert try_upload(dana, create_source(dana, "manual"), []).json()["code"] == "manual_source"


def test_device_source_refuses_another_installation(dana):
    response = try_upload(dana, create_source(dana, "device"), [], installationId=uuid4())

    assert response.json()["code"] == "other_installation"


def test_member_cannot_upload_to_a_shared_source(dana, sam, circle_id):
    source_id = create_source(dana, scopeId=circle_id)

    assert try_upload(sam, source_id, []).status_code == 403


def test_stranger_cannot_report_a_failure(priya, source_id):
    assert report_failure(priya, source_id, "timeout").status_code == 404


def test_occurrence_that_ends_before_it_starts_is_refused(dana, source_id):
    response = try_upload(dana, source_id, [build_occurrence(endAt=START_TIME)])

    assert response.json()["message"] == "The end can’t be before the start."


def test_source_limit_is_named_and_keeps_the_events(dana, source_id):
    upload_events(dana, source_id, [build_occurrence()])

    response = try_upload(dana, source_id, [build_occurrence("Other")] * 5_001)

    assert "5,000" in response.json()["message"]
    assert list_titles(dana) == ["Practice"]


def test_user_limit_counts_the_other_sources(dana, source_id, monkeypatch):
    monkeypatch.setattr(imports, "MAX_IMPORTED_EVENTS_PER_USER", 3)
    upload_events(dana, create_source(dana), [build_occurrence()] * 2)

    response = try_upload(dana, source_id, [build_occurrence()] * 2)

    assert response.json()["code"] == "user_occurrence_limit"


def test_user_limit_ignores_events_before_the_window(server, dana, source_id, monkeypatch):
    monkeypatch.setattr(imports, "MAX_IMPORTED_EVENTS_PER_USER", 3)
    upload_events(dana, create_source(dana), [build_occurrence(day_offset=-13)] * 2)
    server.clock.advance_by(timedelta(days=3))

    assert try_upload(dana, source_id, [build_occurrence()] * 3).status_code == 204


def test_purge_deletes_old_imported_events_and_keeps_manual_ones(server, dana, source_id):
    old_trip = build_all_day_occurrence("Old trip", "2027-02-24", "2027-02-25")
    upload_events(
        dana, source_id, [build_occurrence("Old", -13), old_trip, build_occurrence("New")]
    )
    dana.create_row(
        "event", **build_occurrence("Mine", -99, sourceId=create_source(dana, "manual"))
    )

    server.advance_clock(days=50)

    assert list_titles(dana) == ["Mine", "New"]
