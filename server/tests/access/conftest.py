"""One target household and three outsiders, built once and restored before each test."""

from dataclasses import dataclass
from datetime import timedelta

import pytest

from dev.databases import delete_all_rows
from tests.access.database_snapshot import read_snapshot, restore_snapshot
from tests.access.household import Household, Id, create_household
from tests.circles.support import remove_member
from tests.support.server import START_TIME


@dataclass(frozen=True)
class Scenario:
    target: Household
    outsiders: dict[str, Household]
    """Each owns a household like `target`, whose records they can point at its ids."""
    cursor_before_removal: str
    """The removed member's last sync cursor, which still names the target's circle."""


@pytest.fixture(scope="session")
def scenario_with_snapshot(shared_server):
    server = shared_server
    delete_all_rows(server.context.engine)
    server.clock.set_now(START_TIME)
    coach = server.create_account("Coach")
    invited_circle_id = coach.create_circle("Swim team")
    target, stranger, removed, neighbor = (
        create_household(server, name, coach, invited_circle_id)
        for name in ("Dana", "Priya", "Alex", "Hana")
    )
    coach.create_circle("Soccer families", [target.owner, neighbor.owner])
    removed.owner.join_circle(target.ids[Id.CIRCLE])
    cursor = removed.owner.pull_changes()["cursor"]
    assert remove_member(target.owner, target.ids[Id.CIRCLE], removed.owner.id).is_success
    outsiders = {
        "stranger": stranger,
        "removed member": removed,
        "member of another circle": neighbor,
    }
    return Scenario(target, outsiders, cursor), read_snapshot(server)


@pytest.fixture
def scenario(server, scenario_with_snapshot):
    scenario, snapshot = scenario_with_snapshot
    restore_snapshot(server, snapshot)
    server.clock.set_now(START_TIME + timedelta(minutes=10))
    return scenario
