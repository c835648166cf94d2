import pytest

from tests.carpools.support import (
    advance_clock_to,
    answer_leg,
    list_emails,
    list_fire_times,
    parse_local_time,
)
from tests.support.nudges import list_nudges

RELEASE_HEADLINE = "Driver needed again"


def release_at_night(server, leg, driver):
    answer_leg(driver, leg, "claim")
    advance_clock_to(server, "03-09 22:00")
    answer_leg(driver, leg, "release")


@pytest.fixture
def released_leg(server, leg, sam):
    release_at_night(server, leg, sam)
    return leg


def test_status_changes_at_once(team, released_leg):
    assert team.reload_leg(released_leg)["status"] == "open"


def test_notice_and_email_wait_for_the_morning(server, released_leg, priya):
    assert list_fire_times(priya, "released") == [parse_local_time("03-10 07:00")]
    assert list_emails(priya, RELEASE_HEADLINE) == []

    advance_clock_to(server, "03-10 07:00")

    assert len(list_emails(priya, RELEASE_HEADLINE)) == 1


def test_only_the_email_goes_when_the_ride_leaves_before_the_morning(server, team, sam, priya):
    release_at_night(server, team.create_leg("03-10 06:30"), sam)

    assert list_nudges(priya, "released") == []
    assert len(list_emails(priya, RELEASE_HEADLINE)) == 1


def test_notice_that_became_false_overnight_is_withdrawn(server, released_leg, dana, priya):
    answer_leg(dana, released_leg, "claim")

    advance_clock_to(server, "03-10 07:00")

    assert list_nudges(priya, "released") + list_emails(priya, RELEASE_HEADLINE) == []


def test_waiting_email_follows_a_change_of_quiet_hours(released_leg, priya):
    priya.update_row("user", priya.id, quietStart="23:00")

    assert len(list_emails(priya, RELEASE_HEADLINE)) == 1


def test_waiting_email_is_dropped_when_its_recipient_leaves(server, team, released_leg, priya):
    priya.send_request("DELETE", f"/circles/{team.circle_id}/members/{priya.id}")

    advance_clock_to(server, "03-10 07:00")

    assert list_emails(priya, RELEASE_HEADLINE) == []


def test_planned_escalation_moves_to_the_end_of_quiet_hours(leg, dana):
    [nudge] = list_nudges(dana, "escalated")

    assert list_fire_times(dana, "escalated") == [parse_local_time("03-10 07:00")]
    assert "today at 4:10 PM" in nudge["body"]


def test_move_into_the_night_emails_the_driver_at_once(server, leg, dana, sam):
    answer_leg(sam, leg, "claim")
    advance_clock_to(server, "03-09 22:00")

    dana.update_row("leg", leg["id"], departAt=parse_local_time("03-10 06:00"))

    assert len(list_emails(sam, "Can you still drive?")) == 1


def test_move_out_of_the_night_emails_the_driver_before_the_old_departure(server, team, dana, sam):
    leg = team.create_leg("03-10 06:30")
    answer_leg(sam, leg, "claim")
    advance_clock_to(server, "03-09 22:00")

    dana.update_row("leg", leg["id"], departAt=parse_local_time("03-10 15:00"))

    assert len(list_emails(sam, "Can you still drive?")) == 1


def test_driver_who_lost_the_leg_overnight_is_told_although_it_was_claimed(server, leg, dana, sam):
    answer_leg(sam, leg, "claim")
    advance_clock_to(server, "03-09 22:00")
    dana.update_row("carpool", leg["carpoolId"], candidateIds=[dana.id])
    answer_leg(dana, leg, "claim")

    advance_clock_to(server, "03-10 07:00")

    assert len(list_emails(sam, RELEASE_HEADLINE)) == 1


def test_turning_ride_emails_off_drops_one_that_is_waiting(server, released_leg, priya):
    priya.update_row("user", priya.id, rideEmailsEnabled=False)

    advance_clock_to(server, "03-10 07:00")

    assert list_emails(priya, RELEASE_HEADLINE) == []
