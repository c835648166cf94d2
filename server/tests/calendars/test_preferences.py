from datetime import timedelta

from tests.calendars.support import create_source
from tests.support.account import generate_id
from tests.support.server import START_TIME


def test_hiding_a_shared_source_affects_only_the_viewer(dana, sam, circle_id):
    sam.create_row("hiddenSource", sourceId=create_source(dana, scopeId=circle_id))

    assert (len(sam.list_rows("hiddenSource")), dana.list_rows("hiddenSource")) == (1, [])


def test_hiding_a_source_on_two_phones_leaves_one_row(dana):
    source_id = create_source(dana)

    for _ in range(2):
        dana.create_row("hiddenSource", sourceId=source_id)

    assert len(dana.list_rows("hiddenSource")) == 1


def test_unreadable_source_cannot_be_hidden(dana, priya):
    values = {"sourceId": create_source(dana)}

    assert (
        priya.try_mutation("hiddenSource", "create", generate_id(), values)["code"] == "not_found"
    )


def test_purge_deletes_only_the_preference_of_a_deleted_source(server, dana):
    kept_id, deleted_id = create_source(dana), create_source(dana)
    dana.create_row("hiddenSource", sourceId=kept_id)
    dana.create_row("hiddenSource", sourceId=deleted_id)
    dana.delete_row("calendarSource", deleted_id)

    server.advance_clock(hours=6)

    assert [row["sourceId"] for row in dana.list_rows("hiddenSource")] == [kept_id]


def test_purge_deletes_only_expired_dismissals(server, dana):
    dana.create_row("overlapDismissal", key="expired", expiresAt=START_TIME + timedelta(days=1))
    dana.create_row("overlapDismissal", key="current", expiresAt=START_TIME + timedelta(days=3))

    server.advance_clock(days=2)

    assert [row["key"] for row in dana.list_rows("overlapDismissal")] == ["current"]
