from functools import partial

import pytest

from porchlight.workflows.delete_account import delete_account
from tests.carpools.support import (
    advance_clock_to,
    answer_leg,
    build_season,
    dump_database,
    list_emails,
    parse_local_time,
    read_departure,
)
from tests.circles.support import remove_member
from tests.support.account import generate_id
from tests.support.nudges import list_nudges


@pytest.fixture
def values(team):
    team.import_feed(build_season(1))
    return team.build_carpool_values()


def try_creation(account, values):
    return account.try_mutation("carpool", "create", generate_id(), values)


def test_circle_sees_the_copy_but_not_the_private_event(leg, sam):
    [carpool] = sam.list_rows("carpool")

    assert (carpool["title"], carpool["location"]) == ("Soccer practice", "Riverside Field")
    assert sam.list_rows("event") == []


def test_creation_asks_every_candidate_but_the_organizer(leg, dana, sam, priya):
    assert [len(list_emails(each, "Can you drive?")) for each in (dana, sam, priya)] == [0, 1, 1]


def test_creation_needs_a_readable_event(values, sam):
    assert try_creation(sam, values)["code"] == "not_found"


def test_creation_needs_a_circle(values, dana):
    assert try_creation(dana, values | {"scopeId": dana.id})["code"] == "circle_required"


@pytest.mark.parametrize("field", ["riderIds", "candidateIds"])
@pytest.mark.parametrize("person_ids", [[], [generate_id()]], ids=["empty", "unknown"])
def test_creation_needs_members_of_the_circle(values, dana, field, person_ids):
    assert try_creation(dana, values | {field: person_ids})["field"] == field


def test_tracked_person_cannot_both_ride_and_drive(team, values, dana):
    error = try_creation(dana, values | {"candidateIds": [team.maya_id]})

    assert error["code"] == "rider_is_candidate"


@pytest.mark.parametrize(
    ("departure", "expected_code"),
    [("03-09 08:00", "departure_in_past"), ("03-20 08:00", "departure_out_of_range")],
)
def test_creation_refuses_an_impossible_departure(values, dana, departure, expected_code):
    values["legs"][0]["departAt"] = parse_local_time(departure)

    assert try_creation(dana, values)["code"] == expected_code


def test_creation_refuses_two_legs_in_one_direction(team, values, dana):
    assert try_creation(dana, team.build_carpool_values(("to", "to")))["code"] == "invalid_input"


def test_series_cannot_reuse_the_id_of_a_carpool(team, leg, dana):
    error = try_creation(dana, team.build_carpool_values(seriesId=leg["carpoolId"]))

    assert error["code"] == "duplicate_id"


def test_candidate_cannot_edit_or_delete(leg, sam):
    errors = [
        sam.try_mutation("carpool", "update", leg["carpoolId"], {"isCancelled": True}),
        sam.try_mutation("carpool", "delete", leg["carpoolId"]),
        sam.try_mutation("leg", "update", leg["id"], {"pickupText": "Elsewhere"}),
    ]

    assert [error["code"] for error in errors] == ["not_organizer"] * 3


def test_driver_cannot_be_set_by_a_mutation(leg, dana, sam):
    error = dana.try_mutation("leg", "update", leg["id"], {"driverId": sam.id})

    assert error["code"] == "invalid_input"


def test_changing_the_direction_adds_one_leg_and_cancels_the_other(team, leg, dana):
    dana.update_row("carpool", leg["carpoolId"], direction="from")

    there, home = team.list_legs()
    assert (there["status"], home["status"]) == ("cancelled", "open")
    assert read_departure(home) == parse_local_time("03-10 17:30")


def test_only_an_added_candidate_is_asked(team, dana, sam, priya):
    leg = team.create_leg(candidateIds=[sam.id])

    dana.update_row("carpool", leg["carpoolId"], candidateIds=[sam.id, priya.id])

    assert [len(list_nudges(each, "requested")) for each in (sam, priya)] == [1, 1]


def test_driver_who_is_removed_from_the_candidates_is_told(team, leg, dana, sam):
    answer_leg(sam, leg, "claim")

    dana.update_row("carpool", leg["carpoolId"], candidateIds=[dana.id])

    assert team.reload_leg(leg)["status"] == "open"
    assert len(list_emails(sam, "Driver needed again")) == 1


def test_cancellation_tells_the_driver_and_drops_their_reminder(leg, dana, sam):
    answer_leg(sam, leg, "claim")

    dana.update_row("carpool", leg["carpoolId"], isCancelled=True)

    assert len(list_emails(sam, "Cancelled")) == 1
    assert list_nudges(sam, "reminder") == []


def test_deletion_tells_the_driver(team, leg, dana, sam):
    answer_leg(sam, leg, "claim")

    dana.delete_row("carpool", leg["carpoolId"])

    assert team.list_legs() == []
    assert len(list_nudges(sam, "cancelled")) == len(list_emails(sam, "Cancelled")) == 1


def test_departed_driver_has_their_leg_reopened(team, leg, dana, sam):
    answer_leg(sam, leg, "claim")

    remove_member(dana, team.circle_id, sam.id)

    reopened = team.reload_leg(leg)
    assert reopened["status"] == "open"
    assert sam.id not in str([reopened, team.list_carpools()])
    assert [len(list_emails(each, "Driver needed again")) for each in (dana, sam)] == [1, 0]


def test_departed_member_is_not_a_candidate_of_later_dates(team, dana, sam):
    team.create_series(build_season(1))
    remove_member(dana, team.circle_id, sam.id)

    team.import_feed(build_season(2))

    assert sam.id not in team.list_legs()[-1]["candidateIds"]


def test_circle_owner_takes_over_from_a_departed_organizer(team, leg, dana, sam):
    dana.send_request("PUT", f"/circles/{team.circle_id}/owner", {"ownerId": sam.id})

    remove_member(dana, team.circle_id, dana.id)

    assert sam.list_rows("carpool")[0]["organizerId"] == sam.id
    assert len(list_nudges(sam, "escalated")) == 1


def test_removing_the_only_rider_cancels_the_leg(team, sam, priya):
    leg = team.create_leg(riderIds=[team.jonah_id])
    answer_leg(sam, leg, "claim")

    remove_member(priya, team.circle_id, team.jonah_id)

    assert team.reload_leg(leg)["status"] == "cancelled"
    assert len(list_emails(sam, "Cancelled")) == 1


def test_circle_with_a_series_can_be_deleted(team, dana):
    team.create_series(build_season(2))

    assert dana.send_request("DELETE", f"/circles/{team.circle_id}").status_code == 204
    assert team.list_legs() == []


def test_series_without_riders_still_syncs_and_adds_no_dates(team, dana, priya):
    team.create_series(build_season(1), riderIds=[team.jonah_id])
    remove_member(priya, team.circle_id, team.jonah_id)

    team.import_feed(build_season(2))

    assert dana.list_rows("carpoolSeries")[0]["riderIds"] == []
    assert len(team.list_carpools()) == 1


def test_deleted_account_leaves_no_trace_in_rides(server, team, dana, sam):
    team.create_series(build_season(2))
    answer_leg(sam, team.list_legs()[0], "claim")
    sam.send_request("POST", "/ride-feed")
    advance_clock_to(server, "03-11 22:00")
    dana.send_request("POST", f"/legs/{team.list_legs()[2]['id']}/nudges", {"personId": sam.id})

    sam.run_transaction(partial(delete_account, new_owner_ids={}))

    assert sam.id not in dump_database(server)
