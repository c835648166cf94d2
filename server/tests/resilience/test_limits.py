"""The limits, at and just past their values, where no domain's tests try both sides."""

import json

import pytest

from porchlight.checklists.assists import DRAFTS_PER_CLIENT
from porchlight.core.middleware import MAX_BODY_BYTES
from porchlight.core.rate_limits import enforce_rate_limit
from tests.accounts.test_email_sign_in import request_email, request_secrets, verify_secret
from tests.calendars.support import build_occurrence, create_source, try_upload, upload_events
from tests.checklists.support import request_draft
from tests.circles.support import list_members, try_adding_person


def build_occurrences(count):
    return [build_occurrence(f"Event {index}", index % 300) for index in range(count)]


def send_renames(account, count):
    mutations = [
        account.build_mutation("user", "update", account.id, {"displayName": f"Name {number}"})
        for number in range(1, count + 1)
    ]
    return account.send_request("POST", "/mutations", {"mutations": mutations})


def get_display_name(account):
    return account.find_row("user", account.id)["displayName"]


def test_a_request_of_200_mutations_is_applied(dana):
    send_renames(dana, 200)

    assert get_display_name(dana) == "Name 200"


def test_a_request_of_201_mutations_is_refused_whole(dana):
    response = send_renames(dana, 201)

    assert "200" in response.json()["message"]
    assert get_display_name(dana) == "Dana"


def test_a_body_of_exactly_4_mb_is_accepted(server):
    content = json.dumps({"email": "new@example.com"}).ljust(MAX_BODY_BYTES)

    response = server.http.post(
        "/auth/email", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 204


def test_two_sources_of_5000_occurrences_reach_the_limit_per_user(dana):
    for _ in range(2):
        upload_events(dana, create_source(dana), build_occurrences(5_000))

    response = try_upload(dana, create_source(dana), build_occurrences(1))

    assert "10,000" in response.json()["message"]
    assert len(dana.list_rows("event")) == 10_000


def test_the_60th_member_of_a_circle_is_accepted(dana, circle_id):
    for index in range(57):
        dana.add_tracked_person(circle_id, f"Player {index}")

    assert try_adding_person(dana, circle_id) is None
    assert len(list_members(dana, circle_id)) == 60


def test_the_right_code_is_accepted_after_four_wrong_ones(server):
    code, _ = request_secrets(server)
    for _ in range(4):
        verify_secret(server, "wrong")

    assert verify_secret(server, code).status_code == 200


def test_the_61st_sign_in_email_from_a_client_is_refused(server):
    responses = [request_email(server, f"user{index}@example.com") for index in range(61)]

    assert [response.status_code for response in responses] == [204] * 60 + [429]


@pytest.mark.parametrize(
    ("address_count", "limit"), [(1, 20), (10, 120)], ids=["per address", "per client"]
)
def test_the_wrong_code_past_the_limit_is_rate_limited(server, address_count, limit):
    addresses = [f"user{index % address_count}@example.com" for index in range(limit + 1)]

    responses = [verify_secret(server, "000000", address) for address in addresses]

    assert [response.status_code for response in responses] == [422] * limit + [429]


def test_the_601st_draft_from_a_client_is_refused(server, dana):
    for _ in range(599):
        enforce_rate_limit(server.context, DRAFTS_PER_CLIENT, "127.0.0.1")

    assert [request_draft(dana).status_code for _ in range(2)] == [200, 429]
