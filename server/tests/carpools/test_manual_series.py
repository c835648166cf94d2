"""A weekly event made in the app is edited with one mutation per week."""

import pytest

from tests.calendars.support import create_source
from tests.carpools.support import (
    advance_clock_to,
    build_season,
    list_emails,
    send_answers,
    shift_occurrence,
)
from tests.support.account import generate_id
from tests.support.nudges import list_nudges

SEASON = build_season(4)


@pytest.fixture
def event_ids(team, dana, sam):
    """The weeks of a series whose legs Sam drives."""
    source_id = create_source(dana, "manual")
    event_ids = [dana.create_row("event", sourceId=source_id, **week) for week in SEASON]
    dana.create_row("carpool", **team.build_carpool_values(seriesId=generate_id()))
    send_answers(sam, team.list_legs(), "claim")
    return event_ids


def move_events(account, event_ids, **duration):
    for event_id, week in zip(event_ids, SEASON, strict=False):
        moved = shift_occurrence(week, **duration)
        account.update_row("event", event_id, startAt=moved["startAt"], endAt=moved["endAt"])


def list_bodies(account, kind):
    return [nudge["body"] for nudge in list_nudges(account, kind)]


def test_moving_every_week_sends_one_notice_and_one_email(server, event_ids, dana, sam):
    move_events(dana, event_ids, minutes=15)
    assert list_emails(sam, "New time") == []

    server.advance_clock(seconds=10)

    assert list_bodies(sam, "moved") == [
        "4 rides have new times. The first leaves tomorrow at 4:25 PM."
    ]
    assert [email.subject for email in list_emails(sam, "New time")] == [
        "New time · Soccer practice, 4 rides"
    ]


def test_the_driver_is_asked_again_once(server, event_ids, dana, sam):
    move_events(dana, event_ids, hours=1)

    server.advance_clock(seconds=10)

    [body] = list_bodies(sam, "reopened")
    assert body.startswith("4 of your drives have new times")
    assert len(list_emails(sam, "Can you still drive?")) == 1


def test_deleting_every_week_sends_one_cancellation(server, event_ids, dana, sam):
    for event_id in event_ids:
        dana.delete_row("event", event_id)

    server.advance_clock(seconds=10)

    assert list_bodies(sam, "cancelled") == [
        "4 rides were cancelled, starting tomorrow at 4:10 PM."
    ]
    assert len(list_emails(sam, "Cancelled")) == 1


def test_a_later_edit_does_not_repeat_a_delivered_notice(server, event_ids, dana, sam):
    dana.delete_row("event", event_ids[0])
    server.advance_clock(seconds=10)

    dana.delete_row("event", event_ids[1])

    assert list_bodies(sam, "cancelled") == [
        "The ride tomorrow at 4:10 PM was cancelled.",
        "The ride on Wed, Mar 17 at 4:10 PM was cancelled.",
    ]


def test_the_merged_notice_waits_for_the_end_of_quiet_hours(server, event_ids, dana, sam):
    advance_clock_to(server, "03-09 22:00")
    move_events(dana, event_ids, minutes=15)
    server.advance_clock(minutes=1)
    assert list_emails(sam, "New time") == []

    advance_clock_to(server, "03-10 07:00")

    assert (len(list_bodies(sam, "moved")), len(list_emails(sam, "New time"))) == (1, 1)
