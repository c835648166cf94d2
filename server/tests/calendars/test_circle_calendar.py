"""A manual source in a circle, which holds the events of every member."""

import pytest

from tests.accounts.deletion_support import delete_account
from tests.calendars.support import build_occurrence, create_source, list_titles
from tests.circles.support import remove_member


@pytest.fixture
def source_id(sam, circle_id):
    source_id = create_source(sam, "manual", scopeId=circle_id)
    sam.create_row("event", sourceId=source_id, **build_occurrence("Band night"))
    return source_id


def test_it_leaves_with_an_owner_who_added_all_of_its_events(dana, sam, circle_id, source_id):
    remove_member(sam, circle_id, sam.id)

    assert (list_titles(dana), list_titles(sam)) == ([], ["Band night"])


def test_it_stays_once_another_member_has_added_an_event(dana, sam, circle_id, source_id):
    dana.create_row("event", sourceId=source_id, **build_occurrence("Dentist"))

    remove_member(dana, circle_id, sam.id)

    assert (list_titles(dana), list_titles(sam)) == (["Band night", "Dentist"], [])
    source = dana.find_row("calendarSource", source_id)
    assert (source["ownerId"], source["personIds"]) == (dana.id, [dana.id])


def test_it_stays_once_another_member_has_moved_an_event_into_it(dana, sam, circle_id, source_id):
    values = build_occurrence("Dentist", sourceId=create_source(dana, "manual"))
    dana.update_row("event", dana.create_row("event", **values), sourceId=source_id)

    remove_member(dana, circle_id, sam.id)

    assert list_titles(dana) == ["Band night", "Dentist"]


def test_deleting_its_owners_account_keeps_other_members_events(dana, sam, source_id):
    dana.create_row("event", sourceId=source_id, **build_occurrence("Dentist"))

    delete_account(sam)

    assert list_titles(dana) == ["Band night", "Dentist"]
