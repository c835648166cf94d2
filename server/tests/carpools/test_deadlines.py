"""The `leg` fixture departs on March 10 at 16:10."""

from functools import partial

from porchlight.carpools.jobs import advance_due_legs
from tests.carpools.support import (
    advance_clock_to,
    answer_leg,
    list_emails,
    list_fire_times,
    parse_local_time,
)
from tests.support.concurrency import run_concurrently
from tests.support.nudges import list_nudges


def test_claimed_leg_is_confirmed_a_day_ahead_and_both_parties_are_notified(
    server, team, leg, sam, priya
):
    advance_clock_to(server, "03-09 10:10")
    answer_leg(sam, leg, "claim")

    server.advance_clock(hours=6)

    confirmed = team.reload_leg(leg)
    assert confirmed["status"] == "confirmed"
    assert confirmed["confirmedAt"] is not None
    for account in (sam, priya):
        assert list_fire_times(account, "confirmed") == [parse_local_time("03-09 16:10")]
        assert len(list_emails(account, "Ride confirmed")) == 1


def test_confirmation_is_planned_ahead_for_a_closed_app(leg, sam, priya):
    answer_leg(sam, leg, "claim")

    [nudge] = list_nudges(priya, "confirmed")
    assert (
        nudge["body"]
        == "Confirmed. Last we heard, Sam is driving Maya and Jonah tomorrow at 4:10 PM."
    )


def test_claim_inside_a_day_confirms_at_once_with_one_notification(server, team, leg, sam, priya):
    advance_clock_to(server, "03-09 18:00")

    answer_leg(sam, leg, "claim")

    assert team.reload_leg(leg)["status"] == "confirmed"
    assert [len(list_nudges(each, "confirmed")) for each in (sam, priya)] == [1, 1]
    assert list_nudges(priya, "claimed") == []


def test_driver_is_reminded_half_an_hour_ahead(leg, dana, sam):
    answer_leg(sam, leg, "claim")

    assert list_fire_times(sam, "reminder") == [parse_local_time("03-10 15:40")]
    assert list_nudges(dana, "reminder") == []


def test_claim_drops_the_planned_requests_for_a_driver(leg, dana, sam):
    answer_leg(sam, leg, "claim")

    assert list_nudges(dana, "unclaimed") + list_nudges(dana, "escalated") == []


def test_open_leg_nudges_the_candidates_who_have_not_declined(server, leg, dana, sam, priya):
    answer_leg(priya, leg, "decline")

    advance_clock_to(server, "03-09 16:10")

    accounts = (dana, sam, priya)
    assert [len(list_nudges(each, "unclaimed")) for each in accounts] == [1, 1, 0]
    assert [len(list_emails(each, "Still looking")) for each in accounts] == [1, 1, 0]


def test_open_leg_escalates_to_the_organizer_twelve_hours_ahead(server, team, dana, sam):
    team.create_leg("03-10 20:20")

    advance_clock_to(server, "03-10 07:59")
    assert list_emails(dana, "A ride is coming up") == []

    advance_clock_to(server, "03-10 08:00")
    assert list_fire_times(dana, "escalated") == [parse_local_time("03-10 08:00")]
    assert [len(list_emails(each, "A ride is coming up")) for each in (dana, sam)] == [1, 0]


def test_leg_is_done_an_hour_after_departure(server, team, leg, sam):
    answer_leg(sam, leg, "claim")

    advance_clock_to(server, "03-10 17:10")

    done = team.reload_leg(leg)
    assert (done["status"], done["driverId"]) == ("done", sam.id)


def test_catch_up_sends_the_organizer_only_the_latest_deadline(server, leg, dana):
    advance_clock_to(server, "03-10 12:00")

    subjects = [email.subject for email in server.read_emails(dana.email)]
    assert subjects == ["A ride is coming up · Soccer practice, Wed, Mar 10"]


def test_catch_up_does_not_announce_a_ride_that_has_departed(server, leg, dana, sam):
    answer_leg(sam, leg, "claim")

    advance_clock_to(server, "03-10 16:15")

    assert list_emails(sam, "Ride confirmed") + list_emails(dana, "Ride confirmed") == []


def test_simultaneous_schedulers_confirm_once(server, leg, sam):
    answer_leg(sam, leg, "claim")
    server.clock.set_now(parse_local_time("03-09 16:11"))

    run_concurrently([partial(advance_due_legs, server.context)] * 4)

    assert len(list_emails(sam, "Ride confirmed")) == 1


def test_distant_leg_gets_its_nudges_two_weeks_ahead(server, team, sam):
    team.create_leg("04-14 16:30")
    assert list_nudges(sam, "unclaimed") == []

    advance_clock_to(server, "03-31 16:10")

    assert list_fire_times(sam, "unclaimed") == [parse_local_time("04-13 16:10")]


def test_profile_change_rewords_the_planned_nudges(leg, sam):
    sam.update_row("user", sam.id, tone="firm", uses24HourClock=True)

    [nudge] = list_nudges(sam, "unclaimed")
    assert nudge["body"] == "Check the ride tomorrow at 16:10: it may need a driver."


def test_unknown_locale_falls_back_to_english_dates(team, sam):
    sam.update_row("user", sam.id, locale="zz-ZZ")

    team.create_leg("03-17 16:30")

    assert "on Wed, Mar 17 at 4:10 PM" in list_nudges(sam, "requested")[0]["body"]


def test_ride_emails_can_be_turned_off(server, team, sam):
    sam.update_row("user", sam.id, rideEmailsEnabled=False)

    team.create_leg()

    assert server.read_emails(sam.email) == []
    assert len(list_nudges(sam, "requested")) == 1
