from collections import Counter
from functools import partial

import pytest

from tests.carpools.support import (
    advance_clock_to,
    answer_leg,
    list_emails,
    parse_local_time,
    send_answer,
)
from tests.support.account import generate_id
from tests.support.concurrency import run_concurrently
from tests.support.nudges import list_nudges


def add_members(server, team, count):
    members = [server.create_account(f"Parent{index}") for index in range(count)]
    for member in members:
        member.join_circle(team.circle_id)
    return members


def send_nudge(account, leg, person_id):
    return account.send_request("POST", f"/legs/{leg['id']}/nudges", {"personId": person_id})


def set_rider(account, leg, rider_id, is_riding):
    path = f"/legs/{leg['id']}/riders/{rider_id}"
    return account.send_request("PUT", path, {"isRiding": is_riding})


def test_claim_makes_the_user_the_driver(team, leg, sam):
    answer_leg(sam, leg, "claim")

    claimed = team.reload_leg(leg)
    assert (claimed["status"], claimed["driverId"]) == ("claimed", sam.id)
    assert claimed["responses"][sam.id] == "accepted"


def test_one_decline_of_five_leaves_the_leg_open_with_four_unanswered(server, team, sam):
    other_ids = [member.id for member in add_members(server, team, 2)]
    leg = team.create_leg(candidateIds=team.candidate_ids + other_ids)

    answer_leg(sam, leg, "decline")

    leg = team.reload_leg(leg)
    assert leg["status"] == "open"
    assert Counter(leg["responses"].values()) == {"unanswered": 4, "declined": 1}


def test_last_decline_escalates_at_once(team, leg, dana, sam, priya):
    for account in (dana, sam, priya):
        answer_leg(account, leg, "decline")

    assert team.reload_leg(leg)["status"] == "declined"
    assert len(list_nudges(dana, "all_declined")) == 1
    assert len(list_emails(dana, "Time for another plan")) == 1


def test_retracted_decline_is_unanswered_again(team, leg, sam):
    answer_leg(sam, leg, "decline")
    answer_leg(sam, leg, "retract")

    assert team.reload_leg(leg)["responses"][sam.id] == "unanswered"


def test_twenty_simultaneous_claims_give_one_driver(server, team):
    members = add_members(server, team, 20)
    leg = team.create_leg(candidateIds=[member.id for member in members])

    responses = run_concurrently([partial(send_answer, each, leg, "claim") for each in members])

    status_codes = [response.status_code for response in responses]
    assert Counter(status_codes) == {204: 1, 409: 19}
    assert team.reload_leg(leg)["driverId"] == members[status_codes.index(204)].id


def test_second_of_two_offline_claims_is_told_who_drives(leg, sam, priya):
    answer_leg(sam, leg, "claim")

    error = send_answer(priya, leg, "claim").json()

    assert (error["code"], error["message"]) == ("leg_taken", "Sam is already driving this one.")


def test_replayed_claim_does_not_undo_a_later_release(team, leg, sam):
    key = generate_id()
    send_answer(sam, leg, "claim", idempotency_key=key)
    answer_leg(sam, leg, "release")

    assert send_answer(sam, leg, "claim", idempotency_key=key).status_code == 204
    assert team.reload_leg(leg)["driverId"] is None


def test_claim_of_a_changed_departure_is_refused(leg, dana, sam):
    dana.update_row("leg", leg["id"], departAt=parse_local_time("03-10 16:00"))

    assert send_answer(sam, leg, "claim").json()["code"] == "departure_changed"


def test_member_who_is_not_a_candidate_can_claim(team, sam, priya):
    leg = team.create_leg(candidateIds=[sam.id])

    answer_leg(priya, leg, "claim")

    assert team.reload_leg(leg)["driverId"] == priya.id


def test_user_outside_the_circle_cannot_answer(server, leg):
    assert send_answer(server.create_account("Kim"), leg, "claim").status_code == 404


def test_release_reopens_the_leg_and_tells_the_other_candidates(team, leg, dana, sam, priya):
    answer_leg(sam, leg, "claim")
    answer_leg(sam, leg, "release")

    assert team.reload_leg(leg)["status"] == "open"
    accounts = (dana, sam, priya)
    assert [len(list_nudges(each, "released")) for each in accounts] == [1, 0, 1]
    assert [len(list_emails(each, "Driver needed again")) for each in accounts] == [1, 0, 1]


def test_release_inside_twelve_hours_escalates(server, leg, dana, sam):
    answer_leg(sam, leg, "claim")
    advance_clock_to(server, "03-10 09:00")

    answer_leg(sam, leg, "release")

    assert len(list_nudges(dana, "escalated")) == 1
    assert len(list_emails(dana, "A ride is coming up")) == 1


def test_nudge_reaches_the_candidate_with_a_drive_action(leg, dana, sam):
    assert send_nudge(dana, leg, sam.id).status_code == 204

    [nudge] = list_nudges(sam, "nudged")
    assert nudge["title"] == "Ride to Soccer practice"
    assert nudge["body"] == "Dana is wondering: could you drive Maya and Jonah tomorrow at 4:10 PM?"
    assert nudge["actions"] == "drive"


@pytest.mark.parametrize(("minutes", "expected_status_code"), [(59, 409), (60, 204)])
def test_candidate_is_nudged_at_most_once_an_hour(
    server, leg, dana, sam, minutes, expected_status_code
):
    send_nudge(dana, leg, sam.id)
    server.advance_clock(minutes=minutes)

    assert send_nudge(dana, leg, sam.id).status_code == expected_status_code


def test_candidate_who_declined_cannot_be_nudged(leg, dana, sam):
    answer_leg(sam, leg, "decline")

    assert send_nudge(dana, leg, sam.id).json()["code"] == "already_answered"


def test_only_the_organizer_can_nudge(leg, sam, priya):
    assert send_nudge(sam, leg, priya.id).json()["code"] == "not_organizer"


def test_guardian_takes_a_rider_off_one_leg(team, priya):
    team.create_leg(directions=("to", "from"))

    set_rider(priya, team.list_legs()[0], team.jonah_id, False)

    rider_ids = [leg["riderIds"] for leg in team.list_legs()]
    assert rider_ids == [[team.maya_id], [team.maya_id, team.jonah_id]]


def test_driver_is_told_when_a_rider_is_taken_off(team, leg, sam, priya):
    answer_leg(sam, leg, "claim")

    set_rider(priya, leg, team.jonah_id, False)

    [nudge] = list_nudges(sam, "riders_changed")
    assert nudge["body"] == "Now riding tomorrow at 4:10 PM: Maya."


def test_other_parent_cannot_take_a_rider_off(team, leg, priya):
    assert set_rider(priya, leg, team.maya_id, False).status_code == 403


def test_leg_is_cancelled_while_it_has_no_riders(team, priya):
    leg = team.create_leg(riderIds=[team.jonah_id])

    set_rider(priya, leg, team.jonah_id, False)
    assert team.reload_leg(leg)["status"] == "cancelled"

    set_rider(priya, leg, team.jonah_id, True)
    assert team.reload_leg(leg)["status"] == "open"
