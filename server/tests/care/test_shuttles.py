import pytest

from tests.billing.support import lapse_plan, purchase_plan
from tests.circles.support import remove_member
from tests.support.account import generate_id
from tests.support.nudges import list_nudges

SHUTTLE = "careShuttle"
PICKUP_AT = "2027-03-11T15:00:00Z"
"""48 hours and 19 minutes after the start of each test."""


@pytest.fixture
def shuttle_values(dana, sam, circle_id, ruth_id):
    return {
        "scopeId": circle_id,
        "legId": generate_id(),
        "patientId": ruth_id,
        "candidateIds": [dana.id, sam.id],
        "title": "Cardiology",
        "appointmentAt": "2027-03-11T15:45:00Z",
        "pickupAt": PICKUP_AT,
        "pickupText": "Front door",
    }


@pytest.fixture
def shuttle_id(dana, shuttle_values):
    return dana.create_row(SHUTTLE, **shuttle_values)


def get_leg(account):
    [leg] = account.list_rows("leg")
    return leg


def claim_leg(account):
    body = {"action": "claim", "departAt": PICKUP_AT}
    response = account.send_request("PATCH", f"/legs/{get_leg(account)['id']}", body)
    assert response.status_code == 204, response.text


def test_a_shuttle_opens_a_leg_for_its_patient(sam, ruth_id, shuttle_id):
    leg = get_leg(sam)

    assert leg["id"] == sam.find_row(SHUTTLE, shuttle_id)["legId"]
    assert (leg["status"], leg["departAt"], leg["riderIds"]) == ("open", PICKUP_AT, [ruth_id])


def test_a_free_user_cannot_create_a_shuttle(sam, shuttle_values):
    error = sam.try_mutation(SHUTTLE, "create", generate_id(), shuttle_values)

    assert error["code"] == "plan_required"


def test_a_shuttle_cannot_be_private(dana, shuttle_values):
    values = shuttle_values | {"scopeId": dana.id}

    assert dana.try_mutation(SHUTTLE, "create", generate_id(), values)["field"] == "scopeId"


def test_a_pickup_after_the_appointment_is_refused(dana, shuttle_id):
    error = dana.try_mutation(SHUTTLE, "update", shuttle_id, {"pickupAt": "2027-03-11T16:00:00Z"})

    assert error["field"] == "pickupAt"


def test_a_patient_outside_the_circle_is_refused(dana, priya, shuttle_id):
    error = dana.try_mutation(SHUTTLE, "update", shuttle_id, {"patientId": priya.id})

    assert error["code"] == "not_a_member"


def test_a_claimed_shuttle_is_confirmed_a_day_ahead(server, dana, sam, shuttle_id):
    claim_leg(sam)

    server.advance_clock(hours=25)

    assert get_leg(dana)["status"] == "confirmed"


def test_an_open_shuttle_escalates_to_its_organizer_after_a_lapse(server, dana, shuttle_id):
    dana.update_row("user", dana.id, quietStart="00:00", quietEnd="00:00")
    lapse_plan(dana)
    server.advance_clock(hours=36)
    email_count = len(server.read_emails(dana.email))

    server.advance_clock(hours=1)

    assert len(server.read_emails(dana.email)) == email_count + 1


def test_notices_and_emails_never_name_the_appointment(server, dana, sam, shuttle_id):
    claim_leg(sam)
    server.advance_clock(hours=25)

    text = str([list_nudges(dana), list_nudges(sam), server.read_emails(sam.email)])

    assert "Ruth" in text
    assert "Cardiology" not in text


def test_moving_the_pickup_by_an_hour_reopens_the_leg(dana, sam, shuttle_id):
    claim_leg(sam)

    dana.update_row(SHUTTLE, shuttle_id, pickupAt="2027-03-11T14:00:00Z")

    assert (get_leg(sam)["status"], get_leg(sam)["departAt"]) == ("open", "2027-03-11T14:00:00Z")


def test_cancelling_a_shuttle_cancels_its_leg(dana, shuttle_id):
    dana.update_row(SHUTTLE, shuttle_id, isCancelled=True)

    assert get_leg(dana)["status"] == "cancelled"


def test_deleting_a_shuttle_deletes_its_ride(dana, shuttle_id):
    dana.delete_row(SHUTTLE, shuttle_id)

    assert dana.list_rows(SHUTTLE) == dana.list_rows("carpool") == dana.list_rows("leg") == []


def test_a_free_member_can_answer_a_shuttle_after_a_lapse(dana, sam, shuttle_id):
    lapse_plan(dana)

    claim_leg(sam)

    assert get_leg(dana)["driverId"] == sam.id


@pytest.mark.parametrize(("action", "values"), [("update", {"title": "Eyes"}), ("delete", {})])
def test_a_shuttle_is_read_only_after_a_lapse(dana, shuttle_id, action, values):
    lapse_plan(dana)

    assert dana.try_mutation(SHUTTLE, action, shuttle_id, values)["code"] == "plan_required"


def test_carpool_mutations_cannot_edit_a_shuttle_after_a_lapse(dana, shuttle_id):
    lapse_plan(dana)
    leg = get_leg(dana)

    dana.try_mutation("leg", "update", leg["id"], {"pickupText": "Side door"})
    dana.try_mutation("carpool", "update", shuttle_id, {"isCancelled": True})
    dana.try_mutation("carpool", "delete", shuttle_id)

    assert get_leg(dana) == leg


def test_renewing_makes_a_shuttle_editable_again(dana, shuttle_id):
    lapse_plan(dana)
    purchase_plan(dana)

    dana.update_row(SHUTTLE, shuttle_id, pickupText="Side door")

    assert get_leg(dana)["pickupText"] == "Side door"


def test_a_shuttle_stays_editable_after_its_driver_leaves(dana, sam, circle_id, shuttle_id):
    claim_leg(sam)
    remove_member(dana, circle_id, sam.id)

    dana.update_row(SHUTTLE, shuttle_id, pickupText="Side door")

    assert (get_leg(dana)["status"], get_leg(dana)["candidateIds"]) == ("open", [dana.id])


def test_removing_the_patient_deletes_the_shuttle(dana, circle_id, ruth_id, shuttle_id):
    remove_member(dana, circle_id, ruth_id)

    assert dana.list_rows(SHUTTLE) == dana.list_rows("leg") == []
