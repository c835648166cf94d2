from uuid import UUID, uuid4

import pytest

from porchlight.calendars.lifecycle import return_shared_sources
from tests.calendars.support import (
    FEED_URL,
    build_occurrence,
    build_source_values,
    create_source,
    get_only_event,
    list_titles,
    report_failure,
    try_upload,
    upload_events,
)
from tests.circles.support import remove_member
from tests.support.account import generate_id


@pytest.fixture
def shared_source_id(dana, circle_id):
    source_id = create_source(dana, scopeId=circle_id)
    upload_events(dana, source_id, [build_occurrence()])
    return source_id


def try_create_source(account, source_type="ics", **overrides):
    values = build_source_values(account, source_type, **overrides)
    return account.try_mutation("calendarSource", "create", generate_id(), values)


def test_private_source_reaches_no_one_else(dana, sam, circle_id):
    upload_events(dana, create_source(dana), [build_occurrence()])

    assert sam.list_rows("calendarSource") + sam.list_rows("event") == []


def test_sharing_moves_the_events_to_the_circle(dana, sam, circle_id):
    source_id = create_source(dana)
    upload_events(dana, source_id, [build_occurrence()])

    dana.update_row("calendarSource", source_id, scopeId=circle_id)

    assert list_titles(sam) == ["Practice"]


def test_url_reaches_only_the_owner(dana, sam, shared_source_id):
    assert FEED_URL in str(dana.pull_changes())
    assert FEED_URL not in str(sam.pull_changes())


def test_unsharing_takes_the_events_from_the_circle(dana, sam, shared_source_id):
    dana.update_row("calendarSource", shared_source_id, scopeId=dana.id)

    assert (list_titles(sam), list_titles(dana)) == ([], ["Practice"])


@pytest.mark.parametrize(
    ("entity", "action", "values", "expected_code"),
    [
        ("calendarSource", "update", {"label": "Mine"}, "not_source_owner"),
        ("calendarSource", "delete", {}, "not_source_owner"),
        ("calendarConnection", "update", {"url": "https://example.org/a.ics"}, "not_found"),
    ],
)
def test_member_cannot_change_a_shared_source(
    sam, shared_source_id, entity, action, values, expected_code
):
    assert sam.try_mutation(entity, action, shared_source_id, values)["code"] == expected_code


def test_default_people_must_be_in_the_circle(dana, priya, shared_source_id):
    values = {"personIds": [priya.id]}

    error = dana.try_mutation("calendarSource", "update", shared_source_id, values)

    assert error["code"] == "not_a_member"


@pytest.mark.parametrize(
    ("source_type", "connection"),
    [("ics", None), ("device", {"url": FEED_URL}), ("manual", {"url": FEED_URL})],
)
def test_connection_must_fit_the_type(dana, source_type, connection):
    error = try_create_source(dana, source_type, connection=connection)

    assert error["code"] == "invalid_connection"


def test_21st_source_is_refused_with_the_limit(dana):
    for _ in range(20):
        create_source(dana)

    assert "20 calendars" in try_create_source(dana)["message"]


def test_deleting_a_source_deletes_its_events_and_url(dana, shared_source_id):
    upload_events(dana, shared_source_id, [build_occurrence("Replacement", 30)])

    dana.delete_row("calendarSource", shared_source_id)

    assert dana.list_rows("event") + dana.list_rows("calendarConnection") == []


def test_reconnecting_clears_the_error_and_keeps_the_events(dana, shared_source_id):
    report_failure(dana, shared_source_id, "not_found")

    dana.update_row("calendarConnection", shared_source_id, url="https://example.org/new.ics")

    assert dana.find_row("calendarSource", shared_source_id)["status"] == "ok"
    assert list_titles(dana) == ["Practice"]


def test_reconnecting_makes_a_running_import_stale(dana):
    source_id = create_source(dana)

    dana.update_row("calendarConnection", source_id, url="https://example.org/new.ics")

    assert try_upload(dana, source_id, [], importVersion=0).json()["code"] == "stale_import"


def test_reconnected_device_source_accepts_the_new_installation(dana):
    source_id, installation_id = create_source(dana, "device"), uuid4()

    dana.update_row("calendarConnection", source_id, installationId=installation_id)

    assert try_upload(dana, source_id, [], installationId=installation_id).status_code == 204


def test_departing_member_takes_their_source_with_them(dana, sam, circle_id):
    upload_events(sam, create_source(sam, scopeId=circle_id), [build_occurrence()])

    remove_member(dana, circle_id, sam.id)

    assert (list_titles(dana), list_titles(sam)) == ([], ["Practice"])


def test_removed_person_leaves_the_default_people_and_overrides(dana, circle_id, shared_source_id):
    leo_id = dana.add_tracked_person(circle_id, "Leo")
    dana.update_row("calendarSource", shared_source_id, personIds=[leo_id])
    dana.update_row("event", get_only_event(dana)["id"], personIds=[leo_id])

    remove_member(dana, circle_id, leo_id)

    assert dana.find_row("calendarSource", shared_source_id)["personIds"] == [dana.id]
    assert get_only_event(dana)["personIds"] is None


def test_event_that_comes_back_omits_a_person_removed_meanwhile(
    dana, sam, circle_id, shared_source_id
):
    dana.update_row("event", get_only_event(dana)["id"], personIds=[dana.id, sam.id])
    upload_events(dana, shared_source_id, [])
    remove_member(dana, circle_id, sam.id)

    upload_events(dana, shared_source_id, [build_occurrence()])

    assert get_only_event(dana)["personIds"] == [dana.id]


def test_shared_sources_can_be_returned_to_their_owners(dana, sam, circle_id):
    upload_events(sam, create_source(sam, scopeId=circle_id), [build_occurrence()])

    dana.run_transaction(lambda transaction: return_shared_sources(transaction, UUID(circle_id)))

    assert get_only_event(sam)["scopeId"] == sam.id
