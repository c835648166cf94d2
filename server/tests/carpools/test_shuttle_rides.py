from dataclasses import replace
from functools import partial
from uuid import UUID, uuid4

import pytest

from porchlight.carpools.shuttles import ShuttleRide, create_shuttle_ride, update_shuttle_ride
from tests.carpools.support import Guest, answer_leg, parse_local_time
from tests.support.nudges import list_nudges


@pytest.fixture
def rosa_id(team, dana):
    return dana.add_tracked_person(team.circle_id, "Rosa")


@pytest.fixture
def ride(team, dana, sam, rosa_id):
    return ShuttleRide(
        title="Cardiology",
        appointment_at=parse_local_time("03-15 10:00"),
        patient_id=UUID(dana.add_tracked_person(team.circle_id, "Ruth")),
        candidate_ids=[UUID(sam.id), UUID(rosa_id)],
        pickup_at=parse_local_time("03-15 09:15"),
        pickup_text="Front door",
    )


@pytest.fixture
def leg(team, dana, ride):
    ids = {"circle_id": UUID(team.circle_id), "carpool_id": uuid4(), "leg_id": uuid4()}
    dana.run_transaction(partial(create_shuttle_ride, **ids, ride=ride))
    return team.list_legs()[0]


def test_carpool_edits_do_not_reach_a_shuttle(leg, dana):
    rider_path = f"/legs/{leg['id']}/riders/{leg['riderIds'][0]}"
    errors = [
        dana.try_mutation("carpool", "update", leg["carpoolId"], {"isCancelled": True}),
        dana.try_mutation("carpool", "delete", leg["carpoolId"]),
        dana.try_mutation("leg", "update", leg["id"], {"pickupText": "Garage"}),
        dana.send_request("PUT", rider_path, {"isRiding": False}).json(),
    ]

    assert [error["code"] for error in errors] == ["not_a_carpool"] * 4


def test_shuttle_is_named_by_its_patient_outside_the_app(server, leg, dana, sam, rosa_id):
    answer_leg(sam, leg, "claim")
    [email] = server.read_emails(sam.email)
    feed_url = sam.send_request("POST", "/ride-feed").json()["url"]

    for text in (
        str(sam.list_rows("nudge")),
        email.subject + email.html,
        Guest(dana, leg["carpoolId"], rosa_id).open_page().text,
        server.http.get(feed_url).text,
    ):
        assert "Ruth’s appointment" in text
        assert "Cardiology" not in text


def test_later_pickup_asks_the_driver_again(leg, ride, dana, sam):
    answer_leg(sam, leg, "claim")
    later_ride = replace(ride, pickup_at=parse_local_time("03-15 09:50"))

    dana.run_transaction(
        partial(update_shuttle_ride, carpool_id=UUID(leg["carpoolId"]), ride=later_ride)
    )

    assert len(list_nudges(sam, "reopened")) == 1
