import pytest

from tests.accounts.deletion_support import delete_account
from tests.carpools.support import (
    Guest,
    advance_clock_to,
    answer_leg,
    build_season,
    list_emails,
    list_fire_times,
    parse_local_time,
    send_answers,
)
from tests.support.nudges import list_nudges


def delete_circle(team):
    response = team.organizer.send_request("DELETE", f"/circles/{team.circle_id}")
    assert response.status_code == 204, response.text


@pytest.fixture
def claimed_leg(leg, sam):
    answer_leg(sam, leg, "claim")
    return leg


def test_the_driver_is_told_that_the_ride_is_cancelled(team, claimed_leg, sam):
    delete_circle(team)

    assert [(nudge["title"], nudge["body"]) for nudge in sam.list_rows("nudge")] == [
        ("Ride to Soccer practice", "The ride tomorrow at 4:10 PM was cancelled.")
    ]
    assert len(list_emails(sam, "Cancelled")) == 1


def test_the_owner_is_not_told_about_their_own_action(team, claimed_leg, dana):
    delete_circle(team)

    assert (dana.list_rows("nudge"), list_emails(dana, "Cancelled")) == ([], [])


def test_a_season_is_cancelled_in_one_notice(team, sam):
    team.create_series(build_season(4))
    send_answers(sam, team.list_legs(), "claim")

    delete_circle(team)

    assert (len(list_nudges(sam, "cancelled")), len(list_emails(sam, "Cancelled"))) == (1, 1)


def test_a_guest_driver_is_emailed(team, dana):
    rosa_id = dana.add_tracked_person(team.circle_id, "Rosa")
    leg = team.create_leg(candidateIds=[rosa_id])
    guest = Guest(dana, leg["carpoolId"], rosa_id)
    guest.subscribe_to_emails()
    guest.submit_answer([leg], "claim")

    delete_circle(team)

    assert len(list_emails(guest, "Cancelled")) == 1


def test_a_cancellation_that_waits_for_the_morning_is_still_delivered(
    server, team, claimed_leg, dana, sam
):
    advance_clock_to(server, "03-09 22:00")
    dana.delete_row("carpool", claimed_leg["carpoolId"])

    delete_circle(team)

    assert list_fire_times(sam, "cancelled") == [parse_local_time("03-10 07:00")]
    advance_clock_to(server, "03-10 07:00")
    assert len(list_emails(sam, "Cancelled")) == 1


def test_a_request_that_waits_for_the_morning_is_not_emailed(server, team, sam):
    advance_clock_to(server, "03-09 22:00")
    team.create_leg()

    delete_circle(team)

    advance_clock_to(server, "03-10 07:00")
    assert list_emails(sam, "Can you drive?") == []


def test_a_ride_that_has_departed_is_not_announced(server, team, claimed_leg, sam):
    advance_clock_to(server, "03-10 16:20")

    delete_circle(team)

    assert (sam.list_rows("nudge"), list_emails(sam, "Cancelled")) == ([], [])


def test_deleting_the_circle_with_the_owners_account_tells_the_driver(team, claimed_leg, dana, sam):
    delete_account(dana, {team.circle_id: None})

    assert (len(list_nudges(sam, "cancelled")), len(list_emails(sam, "Cancelled"))) == (1, 1)
