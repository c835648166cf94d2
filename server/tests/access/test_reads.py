"""What each kind of caller can read, through sync, the export, and the routes without a session."""

import pytest

from tests.access.database_snapshot import read_snapshot
from tests.access.endpoint_table import PUBLIC_ROUTES, TOKEN_ROUTES
from tests.access.entity_table import READERS
from tests.access.household import DEPART_AT, Id
from tests.access.operations import Audience

SECRETS = [
    Id.FEED_URL,
    Id.INVITE_CODE,
    Id.RECEIVED_CODE,
    Id.GUEST_EMAIL,
    Id.GUEST_TOKEN,
    Id.RIDE_FEED_TOKEN,
]
READ_ROUTES = [("/sync", "rows"), ("/account/export", "records")]


def list_readable_rows(account, path, key):
    rows_by_entity = account.send_request("GET", path).json()[key]
    return {(entity, row["id"]) for entity, rows in rows_by_entity.items() for row in rows}


def find_exposed_ids(household, response, names=Id):
    return {name for name in names if household.ids[name] in response.text}


def submit_guest_claim(server, token, leg_id):
    form = {"action": "claim", "leg": f"{leg_id} {DEPART_AT.isoformat()}"}
    return server.http.post(f"/guest/{token}", data=form, follow_redirects=True)


@pytest.mark.parametrize(("path", "key"), READ_ROUTES)
def test_each_row_reaches_exactly_its_audience(scenario, path, key):
    target = scenario.target
    accounts = {"owner": target.owner, "member": target.partner}
    accounts |= {role: outsider.owner for role, outsider in scenario.outsiders.items()}
    rows = {role: list_readable_rows(account, path, key) for role, account in accounts.items()}

    for entity, name, audience in READERS:
        readers = {role for role in accounts if (entity, target.ids[name]) in rows[role]}
        expected = {"owner", "member"} if audience is Audience.MEMBERS else {"owner"}
        assert readers == expected, (entity, name)


@pytest.mark.parametrize("path", dict(READ_ROUTES))
def test_an_outsiders_reply_holds_no_id_of_the_circle(scenario, path):
    exposed_ids = {
        role: find_exposed_ids(scenario.target, outsider.owner.send_request("GET", path))
        for role, outsider in scenario.outsiders.items()
    }

    assert exposed_ids == {
        "stranger": set(),
        "removed member": set(),
        "member of another circle": {Id.OWNER},
    }


@pytest.mark.parametrize("path", dict(READ_ROUTES))
def test_a_secret_reaches_no_other_member(scenario, path):
    target = scenario.target

    def find_secrets(account):
        return find_exposed_ids(target, account.send_request("GET", path), SECRETS)

    assert find_secrets(target.partner) == set()
    assert find_secrets(target.owner) == {Id.FEED_URL, Id.INVITE_CODE, Id.RECEIVED_CODE}


def test_a_cursor_that_names_the_circle_grants_nothing(scenario):
    target, query = scenario.target, {"since": scenario.cursor_before_removal}
    target.owner.update_row("task", target.ids[Id.TASK], title="Changed after the removal")

    def find_ids(account):
        response = account.send_request("GET", "/sync", params=query)
        return find_exposed_ids(target, response, [Id.CIRCLE, Id.TASK])

    for role, outsider in scenario.outsiders.items():
        assert find_ids(outsider.owner) == set(), role
    assert find_ids(target.partner) == {Id.CIRCLE, Id.TASK}


def test_the_removal_of_a_recipients_row_reaches_no_other_member(scenario):
    target = scenario.target
    cursors = {each: each.pull_changes()["cursor"] for each in (target.owner, target.partner)}

    target.owner.delete_row("task", target.ids[Id.TASK])

    def list_removed_entities(account):
        return {removal["entity"] for removal in account.pull_changes(cursors[account])["removals"]}

    assert list_removed_entities(target.partner) == {"task"}
    assert list_removed_entities(target.owner) == {"task", "nudge"}


@pytest.mark.parametrize(("route", "token", "row_id"), TOKEN_ROUTES)
def test_a_token_route_accepts_its_token_and_not_the_rows_id(
    server, scenario, route, token, row_id
):
    method, path = route.split()
    form = {"action": "unsubscribe"} if method == "POST" else None

    def get_status(name):
        url = path.format(token=scenario.target.ids[name])
        return server.http.request(method, url, data=form, follow_redirects=True).status_code

    assert (get_status(row_id), get_status(token)) == (404, 200)


def test_a_guest_cannot_answer_a_leg_that_their_link_does_not_cover(server, scenario):
    target, stranger = scenario.target, scenario.outsiders["stranger"]
    leg_id, snapshot = target.ids[Id.LEG], read_snapshot(server)
    shuttle_leg_id = target.owner.find_row("careShuttle", target.ids[Id.SHUTTLE])["legId"]

    foreign_response = submit_guest_claim(server, stranger.ids[Id.GUEST_TOKEN], leg_id)
    shuttle_response = submit_guest_claim(server, target.ids[Id.GUEST_TOKEN], shuttle_leg_id)

    assert (foreign_response.status_code, shuttle_response.status_code) == (404, 404)
    assert read_snapshot(server) == snapshot
    assert submit_guest_claim(server, target.ids[Id.GUEST_TOKEN], leg_id).is_success


def test_a_public_route_returns_no_record_and_changes_none(server, scenario):
    target, snapshot = scenario.target, read_snapshot(server)

    for route in PUBLIC_ROUTES:
        method, path = route.split()
        response = server.http.request(method, path.format(leg_id=target.ids[Id.LEG]))
        assert not response.is_server_error, route
        assert find_exposed_ids(target, response) <= {Id.LEG}, route
        assert "Recital" not in response.text, route

    assert read_snapshot(server) == snapshot
