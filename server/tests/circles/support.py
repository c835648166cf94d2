"""Requests that the circle tests share."""

from tests.support.account import generate_id


def request_invite(account, circle_id, email=None):
    return account.send_request("POST", "/invites", {"circleId": circle_id, "email": email})


def create_invite(account, circle_id, email=None):
    response = request_invite(account, circle_id, email)
    assert response.status_code == 201, response.text
    return response.json()


def redeem_code(account, code):
    return account.send_request("POST", "/invites/redeem", {"code": code})


def request_circle(account, name="Book club", is_household=False):
    body = {"id": generate_id(), "memberId": generate_id(), "name": name}
    return account.send_request("POST", "/circles", body | {"isHousehold": is_household})


def remove_member(account, circle_id, person_id):
    return account.send_request("DELETE", f"/circles/{circle_id}/members/{person_id}")


def transfer_ownership(account, circle_id, owner_id):
    return account.send_request("PUT", f"/circles/{circle_id}/owner", {"ownerId": owner_id})


def try_adding_person(account, circle_id, person_id=None, name="Maya"):
    """Returns the mutation's error, which is None if it was applied."""
    values = {"scopeId": circle_id, "personId": person_id or generate_id(), "name": name}
    return account.try_mutation("circleMember", "create", generate_id(), values | {"color": "pink"})


def list_members(account, circle_id):
    return [row for row in account.list_rows("circleMember") if row["scopeId"] == circle_id]


def list_member_names(account, circle_id):
    return sorted(row["name"] for row in list_members(account, circle_id))


def get_member(account, circle_id, person_id):
    [member] = [row for row in list_members(account, circle_id) if row["personId"] == person_id]
    return member


def create_accounts(server, count):
    return [server.create_account(f"Relative{index}") for index in range(count)]


def get_error_code(response):
    assert response.is_client_error, response.text
    return response.json()["code"]
