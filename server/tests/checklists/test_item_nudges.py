from datetime import datetime, timedelta
from uuid import UUID

import pytest

from porchlight.circles.membership import find_member
from porchlight.workflows.remove_member import remove_member
from tests.checklists.support import TOMORROW, create_checklist, create_item
from tests.support.nudges import list_nudges


@pytest.fixture
def checklist_id(dana, circle_id):
    return create_checklist(dana, circle_id)


@pytest.fixture
def item_id(dana, sam, checklist_id):
    """Assigned to Sam and due tomorrow."""
    return create_item(dana, checklist_id, assigneeId=sam.id, dueAt=TOMORROW)


def find_first_nudge(account):
    return min(list_nudges(account, "due"), key=lambda nudge: nudge["fireAt"], default=None)


def remove_from_circle(account, circle_id):
    account.run_transaction(
        lambda each: remove_member(each, find_member(each, UUID(circle_id), UUID(account.id)))
    )


def test_a_due_item_nudges_only_its_assignee(dana, sam, item_id):
    nudge = find_first_nudge(sam)

    assert (nudge["targetId"], nudge["title"]) == (item_id, "Life jackets")
    assert datetime.fromisoformat(nudge["fireAt"]) == TOMORROW
    assert find_first_nudge(dana) is None


def test_an_unassigned_item_nudges_the_checklists_owner(dana, sam, checklist_id):
    item_id = create_item(sam, checklist_id, dueAt=TOMORROW)

    assert find_first_nudge(dana)["targetId"] == item_id


def test_a_tracked_persons_item_nudges_their_guardian(dana, sam, circle_id, checklist_id):
    leo_id = sam.add_tracked_person(circle_id, "Leo")

    item_id = create_item(dana, checklist_id, assigneeId=leo_id, dueAt=TOMORROW)

    assert find_first_nudge(sam)["targetId"] == item_id


def test_ticking_cancels_the_nudges(dana, sam, item_id):
    dana.update_row("checklistItem", item_id, done=True)

    assert find_first_nudge(sam) is None


def test_snoozing_restarts_the_series(sam, item_id):
    snoozed_until = TOMORROW + timedelta(days=1)

    sam.update_row("checklistItem", item_id, snoozedUntil=snoozed_until)

    assert datetime.fromisoformat(find_first_nudge(sam)["fireAt"]) == snoozed_until


def test_deleting_the_item_deletes_its_nudges(dana, sam, item_id):
    dana.delete_row("checklistItem", item_id)

    assert find_first_nudge(sam) is None


def test_deleting_the_checklist_deletes_its_nudges(dana, sam, checklist_id, item_id):
    dana.delete_row("checklist", checklist_id)

    assert find_first_nudge(sam) is None


def test_renaming_the_checklist_rewords_its_nudges(dana, sam, checklist_id, item_id):
    dana.update_row("checklist", checklist_id, title="Cabin")

    assert "Cabin" in find_first_nudge(sam)["body"]


def test_unsharing_passes_the_nudges_to_the_owner(dana, sam, checklist_id, item_id):
    dana.update_row("checklist", checklist_id, scopeId=dana.id)

    assert (find_first_nudge(dana)["targetId"], find_first_nudge(sam)) == (item_id, None)


def test_new_quiet_hours_move_the_nudges(sam, item_id):
    sam.update_row("user", sam.id, quietEnd="11:00")

    assert find_first_nudge(sam)["fireAt"] == "2027-03-10T16:00:00Z"


def test_a_departing_members_items_return_to_the_owner(dana, sam, circle_id, item_id):
    remove_from_circle(sam, circle_id)

    assert dana.find_row("checklistItem", item_id)["assigneeId"] is None
    assert find_first_nudge(dana)["targetId"] == item_id


def test_a_departing_members_checklist_passes_to_the_circles_owner(dana, sam, circle_id):
    checklist_id = create_checklist(sam, circle_id)
    item_id = create_item(sam, checklist_id, dueAt=TOMORROW)

    remove_from_circle(sam, circle_id)

    assert dana.find_row("checklist", checklist_id)["ownerId"] == dana.id
    assert find_first_nudge(dana)["targetId"] == item_id


def test_the_assignee_of_an_undated_item_is_told(dana, sam, checklist_id):
    create_item(dana, checklist_id, assigneeId=sam.id)

    [notice] = list_nudges(sam, "assigned")
    assert (notice["title"], notice["body"]) == (
        "Life jackets",
        "Dana asked you, for Lake weekend.",
    )


def test_taking_an_item_oneself_sends_no_notice(sam, checklist_id):
    create_item(sam, checklist_id, assigneeId=sam.id)

    assert list_nudges(sam, "assigned") == []


@pytest.mark.parametrize("changes", [{"assigneeId": None}, {"done": True}])
def test_a_request_is_withdrawn_when_it_no_longer_applies(dana, sam, item_id, changes):
    dana.update_row("checklistItem", item_id, **changes)

    assert list_nudges(sam, "assigned") == []
