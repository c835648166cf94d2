import pytest

from tests.calendars.support import (
    build_all_day_occurrence,
    build_occurrence,
    create_source,
    get_only_event,
    list_titles,
    upload_events,
)
from tests.support.account import generate_id
from tests.support.server import START_TIME


@pytest.fixture
def source_id(dana, circle_id):
    return create_source(dana, "manual", scopeId=circle_id)


@pytest.fixture
def event_id(dana, source_id):
    return dana.create_row("event", sourceId=source_id, **build_occurrence())


@pytest.fixture
def imported_event(dana, circle_id):
    upload_events(dana, create_source(dana, scopeId=circle_id), [build_occurrence()])
    return get_only_event(dana)


def test_member_can_add_an_event_to_a_shared_manual_source(dana, sam, source_id):
    sam.create_row("event", sourceId=source_id, **build_occurrence("Dentist"))

    assert list_titles(dana) == ["Dentist"]


def test_member_can_delete_an_event_of_a_shared_manual_source(dana, sam, event_id):
    sam.delete_row("event", event_id)

    assert list_titles(dana) == []


def test_stranger_cannot_add_an_event(priya, source_id):
    values = build_occurrence(sourceId=source_id)

    assert priya.try_mutation("event", "create", generate_id(), values)["code"] == "not_found"


def test_timed_event_can_become_all_day(dana, event_id):
    dates = {"startDate": "2027-03-10", "endDate": "2027-03-11"}

    dana.update_row("event", event_id, allDay=True, startAt=None, endAt=None, **dates)

    assert get_only_event(dana).items() >= {"allDay": True, "startAt": None, **dates}.items()


@pytest.mark.parametrize(
    "values",
    [
        build_occurrence(endAt=START_TIME),
        build_occurrence(endAt=None),
        build_occurrence(allDay=True),
        build_all_day_occurrence("Trip", "2027-03-10", "2027-03-10"),
    ],
)
def test_inconsistent_times_are_refused(dana, source_id, values):
    error = dana.try_mutation("event", "create", generate_id(), values | {"sourceId": source_id})

    assert error["code"] == "invalid_event_times"


def test_edit_cannot_move_the_end_before_the_start(dana, event_id):
    error = dana.try_mutation("event", "update", event_id, {"endAt": START_TIME})

    assert (error["code"], error["field"]) == ("invalid_event_times", "endAt")


def test_moving_an_event_to_a_private_source_unshares_it(dana, sam, event_id):
    dana.update_row("event", event_id, sourceId=create_source(dana, "manual"))

    assert (list_titles(sam), list_titles(dana)) == ([], ["Practice"])


def test_only_the_source_owner_moves_an_event(sam, event_id):
    values = {"sourceId": create_source(sam, "manual")}

    assert sam.try_mutation("event", "update", event_id, values)["code"] == "not_source_owner"


def test_event_cannot_move_into_an_imported_source(dana, event_id):
    values = {"sourceId": create_source(dana)}

    assert dana.try_mutation("event", "update", event_id, values)["code"] == "imported_source"


@pytest.mark.parametrize(("action", "values"), [("update", {"title": "Other"}), ("delete", {})])
def test_imported_event_is_read_only(dana, imported_event, action, values):
    error = dana.try_mutation("event", action, imported_event["id"], values)

    assert error["code"] == "imported_source"


def test_member_can_override_the_people_of_an_imported_event(dana, sam, imported_event):
    sam.update_row("event", imported_event["id"], personIds=[sam.id])

    assert get_only_event(dana)["personIds"] == [sam.id]


def test_override_must_name_members_of_the_circle(dana, priya, event_id):
    error = dana.try_mutation("event", "update", event_id, {"personIds": [priya.id]})

    assert error["code"] == "not_a_member"
