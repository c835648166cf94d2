import pytest

from tests.support.nudges import list_nudges

REFILL = "medicationRefill"


def test_the_first_nudge_fires_at_nine_on_the_refill_date(dana, refill_id):
    assert list_nudges(dana)[0]["fireAt"] == "2027-03-15T13:00:00Z"


def test_the_nudge_follows_the_recipients_zone(dana, refill_id):
    dana.update_row("user", dana.id, timeZone="Asia/Kolkata")

    assert list_nudges(dana)[0]["fireAt"] == "2027-03-15T03:30:00Z"


def test_the_nudge_waits_for_the_end_of_quiet_hours(dana, refill_id):
    dana.update_row("user", dana.id, quietEnd="10:30")

    assert list_nudges(dana)[0]["fireAt"] == "2027-03-15T14:30:00Z"


@pytest.mark.parametrize("tone", ["gentle", "firm"])
@pytest.mark.parametrize("ordered_at", [None, "2027-03-09"])
def test_nudges_name_the_person_and_never_the_medication(dana, sam, refill_id, tone, ordered_at):
    sam.update_row("user", sam.id, tone=tone)

    dana.update_row(REFILL, refill_id, assigneeId=sam.id, orderedAt=ordered_at)

    assert {nudge["title"] for nudge in list_nudges(sam)} == {"Ruth’s refill"}
    assert "Lisinopril" not in str(list_nudges(sam))


def test_the_assignee_is_nudged_instead_of_the_owner(dana, sam, refill_id):
    dana.update_row(REFILL, refill_id, assigneeId=sam.id)

    assert len(list_nudges(sam, "order")) == 5
    assert list_nudges(dana) == []


def test_a_new_assignee_is_told_once(dana, sam, refill_id):
    dana.update_row(REFILL, refill_id, assigneeId=sam.id)
    dana.update_row(REFILL, refill_id, assigneeId=sam.id, pharmacyNote="Main St")

    [notice] = list_nudges(sam, "assigned")
    assert notice["body"] == "Dana asked if you can look after it."


def test_unassigning_withdraws_the_request(dana, sam, refill_id):
    dana.update_row(REFILL, refill_id, assigneeId=sam.id)

    dana.update_row(REFILL, refill_id, assigneeId=None)

    assert list_nudges(sam) == []


def test_ordering_replaces_the_series_with_a_pickup_series_on_the_next_day(dana, refill_id):
    dana.update_row(REFILL, refill_id, orderedAt="2027-03-09")

    assert {nudge["kind"] for nudge in list_nudges(dana)} == {"pickup"}
    assert list_nudges(dana)[0]["fireAt"] == "2027-03-10T14:00:00Z"


def test_a_pickup_moves_the_series_to_the_next_refill_date(dana, refill_id):
    dana.update_row(REFILL, refill_id, lastFilledAt="2027-03-09", orderedAt=None)

    assert list_nudges(dana)[0]["fireAt"] == "2027-04-01T13:00:00Z"


def test_a_snooze_restarts_the_series(dana, refill_id):
    dana.update_row(REFILL, refill_id, snoozedUntil="2027-03-17T18:00:00Z")

    assert list_nudges(dana)[0]["fireAt"] == "2027-03-17T18:00:00Z"


def test_deleting_a_refill_deletes_its_nudges(dana, refill_id):
    dana.delete_row(REFILL, refill_id)

    assert list_nudges(dana) == []
