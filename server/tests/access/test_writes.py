"""Sends every row of the access tables as each kind of caller.

Each test ends with the same request from someone entitled to it, which shows that the refusals
were about access.
"""

from http import HTTPStatus

import pytest

from tests.access.database_snapshot import read_snapshot, select_rows_containing
from tests.access.endpoint_table import ENDPOINTS
from tests.access.entity_table import MUTATIONS
from tests.access.household import Id
from tests.access.operations import Audience
from tests.support.account import Account

OPERATIONS = [*MUTATIONS, *ENDPOINTS]
SUCCESSES = {HTTPStatus.OK, HTTPStatus.CREATED, HTTPStatus.NO_CONTENT}
REFUSALS = {
    HTTPStatus.FORBIDDEN,
    HTTPStatus.NOT_FOUND,
    HTTPStatus.CONFLICT,
    HTTPStatus.UNPROCESSABLE_ENTITY,
}


def select_operations(*audiences):
    return [pytest.param(each, id=each.name) for each in OPERATIONS if each.audience in audiences]


def select_id_fields(is_ignored):
    return [
        pytest.param(operation, path, target_id, id=f"{operation.name} {path}")
        for operation in OPERATIONS
        for path, target_id in operation.list_id_fields().items()
        if (path in operation.ignored_fields) == is_ignored
    ]


def read_target_rows(server, target):
    """Returns the rows of the target's circle and of its owner's private scope and sessions."""
    snapshot = read_snapshot(server)
    owner_id = target.ids[Id.OWNER]
    values = [target.ids[Id.CIRCLE], f'"scope_id":"{owner_id}"', f'"user_id":"{owner_id}"']
    return [select_rows_containing(snapshot, value) for value in values]


@pytest.mark.parametrize("operation", select_operations(Audience.MEMBERS, Audience.OWNER))
def test_an_outsider_cannot_act_on_the_circles_records(server, scenario, operation):
    target, snapshot = scenario.target, read_snapshot(server)

    for role, outsider in scenario.outsiders.items():
        assert operation.send_with_ids(outsider.owner, target.ids) == HTTPStatus.NOT_FOUND, role

    assert read_snapshot(server) == snapshot
    entitled = target.partner if operation.audience is Audience.MEMBERS else target.owner
    assert operation.send_with_ids(entitled, target.ids) in SUCCESSES


@pytest.mark.parametrize("operation", select_operations(Audience.OWNER))
def test_a_member_cannot_do_what_only_the_owner_may(server, scenario, operation):
    target, snapshot = scenario.target, read_snapshot(server)

    status = operation.send_with_ids(target.partner, target.ids)

    assert status in (HTTPStatus.FORBIDDEN, HTTPStatus.NOT_FOUND)
    assert read_snapshot(server) == snapshot
    assert operation.send_with_ids(target.owner, target.ids) in SUCCESSES


@pytest.mark.parametrize(("operation", "path", "target_id"), select_id_fields(is_ignored=False))
def test_an_outsider_cannot_point_their_own_record_at_a_foreign_id(
    server, scenario, operation, path, target_id
):
    overrides, snapshot = {path: scenario.target.ids[target_id]}, read_snapshot(server)

    for role, outsider in scenario.outsiders.items():
        assert operation.send_with_ids(outsider.owner, outsider.ids, overrides) in REFUSALS, role

    assert read_snapshot(server) == snapshot
    for role, outsider in scenario.outsiders.items():
        assert operation.send_with_ids(outsider.owner, outsider.ids) in SUCCESSES, role


@pytest.mark.parametrize(("operation", "path", "target_id"), select_id_fields(is_ignored=True))
def test_an_ignored_foreign_id_is_not_stored_or_acted_on(
    server, scenario, operation, path, target_id
):
    foreign_id = scenario.target.ids[target_id]
    expected_rows = select_rows_containing(read_snapshot(server), foreign_id)

    for role, outsider in scenario.outsiders.items():
        status = operation.send_with_ids(outsider.owner, outsider.ids, {path: foreign_id})
        assert status in SUCCESSES, role

    assert select_rows_containing(read_snapshot(server), foreign_id) == expected_rows
    assert operation.send_with_ids(scenario.target.owner, scenario.target.ids) in SUCCESSES
    assert select_rows_containing(read_snapshot(server), foreign_id) != expected_rows


@pytest.mark.parametrize("operation", select_operations(Audience.CALLER))
def test_an_operation_on_the_callers_records_changes_no_others(server, scenario, operation):
    expected_rows = read_target_rows(server, scenario.target)

    for role, outsider in scenario.outsiders.items():
        assert operation.send_with_ids(outsider.owner, outsider.ids) in SUCCESSES, role

    assert read_target_rows(server, scenario.target) == expected_rows


def test_every_operation_needs_a_session(server, scenario):
    target, snapshot = scenario.target, read_snapshot(server)
    signed_out_owner = Account(server, target.owner.id, target.owner.email, token="invalid")

    statuses = {each.name: each.send_with_ids(signed_out_owner, target.ids) for each in OPERATIONS}

    assert statuses == dict.fromkeys(statuses, HTTPStatus.UNAUTHORIZED)
    assert read_snapshot(server) == snapshot
