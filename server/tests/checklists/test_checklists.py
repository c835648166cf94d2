from datetime import timedelta

import pytest

from tests.checklists.support import build_item_values, create_checklist, create_item
from tests.support.account import generate_id
from tests.support.server import START_TIME


@pytest.fixture
def checklist_id(dana, circle_id):
    return create_checklist(dana, circle_id)


@pytest.fixture
def item_id(dana, checklist_id):
    return create_item(dana, checklist_id)


def try_create_item(account, checklist_id, **values):
    values = build_item_values(checklist_id, **values)
    return account.try_mutation("checklistItem", "create", generate_id(), values)


def test_a_private_checklist_reaches_no_other_member(dana, sam, circle_id):
    create_item(dana, create_checklist(dana))

    assert sam.list_rows("checklist") == sam.list_rows("checklistItem") == []


def test_a_members_tick_reaches_the_owner(dana, sam, item_id):
    sam.update_row("checklistItem", item_id, done=True)

    item = dana.find_row("checklistItem", item_id)
    assert item["done"] is True
    assert item["doneAt"] is not None


def test_unticking_clears_the_completion_time(dana, item_id):
    dana.update_row("checklistItem", item_id, done=True)
    dana.update_row("checklistItem", item_id, done=False)

    assert dana.find_row("checklistItem", item_id)["doneAt"] is None


def test_two_members_editing_different_fields_both_keep_their_edit(dana, sam, item_id):
    earlier_edit = sam.build_mutation("checklistItem", "update", item_id, {"assigneeId": sam.id})
    dana.update_row("checklistItem", item_id, text="Two life jackets")

    sam.push_mutations([earlier_edit])

    item = dana.find_row("checklistItem", item_id)
    assert (item["text"], item["assigneeId"]) == ("Two life jackets", sam.id)


def test_a_replayed_tick_does_not_override_a_later_untick(dana, sam, item_id):
    tick = sam.build_mutation("checklistItem", "update", item_id, {"done": True})
    sam.push_mutations([tick])
    dana.update_row("checklistItem", item_id, done=False)

    assert sam.push_mutations([tick]) == [None]
    assert dana.find_row("checklistItem", item_id)["done"] is False


def test_a_stranger_cannot_add_an_item(priya, checklist_id):
    assert try_create_item(priya, checklist_id)["code"] == "not_found"


def test_an_assignee_must_be_in_the_circle(dana, priya, checklist_id, item_id):
    values = {"assigneeId": priya.id}

    assert try_create_item(dana, checklist_id, **values)["code"] == "not_a_member"
    assert dana.try_mutation("checklistItem", "update", item_id, values)["code"] == "not_a_member"


def test_a_due_date_must_follow_the_items_creation(dana, checklist_id):
    error = try_create_item(dana, checklist_id, dueAt=START_TIME - timedelta(hours=1))

    assert error["field"] == "dueAt"


def test_the_501st_item_is_refused_with_the_limit(dana, checklist_id):
    values = build_item_values(checklist_id)
    for _ in range(4):
        dana.push_mutations(
            [
                dana.build_mutation("checklistItem", "create", generate_id(), values)
                for _ in range(125)
            ]
        )

    assert try_create_item(dana, checklist_id)["message"] == "A list can hold up to 500 items."
    assert len(dana.list_rows("checklistItem")) == 500


def test_a_checklist_whose_event_is_gone_is_saved_without_the_link(dana):
    checklist_id = create_checklist(dana, eventId=generate_id())

    assert dana.find_row("checklist", checklist_id)["eventId"] is None


def test_sharing_moves_the_items_too(dana, sam, circle_id):
    checklist_id = create_checklist(dana)
    item_id = create_item(dana, checklist_id, assigneeId=sam.id)

    dana.update_row("checklist", checklist_id, scopeId=circle_id)

    assert sam.find_row("checklistItem", item_id)["assigneeId"] == sam.id


def test_unsharing_removes_the_checklist_from_other_phones(dana, sam, checklist_id, item_id):
    cursor = sam.pull_changes()["cursor"]

    dana.update_row("checklist", checklist_id, scopeId=dana.id)

    removed_ids = {removal["id"] for removal in sam.pull_changes(cursor)["removals"]}
    assert removed_ids == {checklist_id, item_id}


def test_unsharing_unassigns_other_accounts_and_keeps_tracked_people(
    dana, sam, circle_id, checklist_id
):
    maya_id = dana.add_tracked_person(circle_id, "Maya")
    item_ids = [create_item(dana, checklist_id, assigneeId=each) for each in (sam.id, maya_id)]

    dana.update_row("checklist", checklist_id, scopeId=dana.id)

    assignee_ids = [dana.find_row("checklistItem", each)["assigneeId"] for each in item_ids]
    assert assignee_ids == [None, maya_id]


def test_a_member_can_rename_the_checklist(dana, sam, checklist_id):
    sam.update_row("checklist", checklist_id, title=" Cabin  weekend ")

    assert dana.find_row("checklist", checklist_id)["title"] == "Cabin weekend"


def test_only_the_owner_moves_the_checklist(sam, checklist_id):
    error = sam.try_mutation("checklist", "update", checklist_id, {"scopeId": sam.id})

    assert error["code"] == "not_owner"


def test_only_the_owner_deletes_the_checklist(sam, checklist_id):
    assert sam.try_mutation("checklist", "delete", checklist_id)["code"] == "not_owner"


def test_deleting_a_checklist_deletes_its_items(dana, sam, checklist_id, item_id):
    dana.delete_row("checklist", checklist_id)

    assert sam.list_rows("checklist") == sam.list_rows("checklistItem") == []
