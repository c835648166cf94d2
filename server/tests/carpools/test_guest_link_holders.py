"""A guest link opens the circle's rides, so it must not outlive the membership of its holder."""

import pytest

from tests.carpools.support import Guest
from tests.circles.support import remove_member


@pytest.fixture
def rosa_id(team, priya):
    """A guest driver whose guardian is Priya."""
    return priya.add_tracked_person(team.circle_id, "Rosa")


@pytest.fixture
def leg(team, rosa_id):
    return team.create_leg(candidateIds=[rosa_id])


def test_a_link_is_revoked_when_its_creator_leaves(team, leg, rosa_id, priya):
    guest = Guest(priya, leg["carpoolId"], rosa_id)

    remove_member(priya, team.circle_id, priya.id)

    assert guest.open_page().status_code == 404


def test_a_link_is_revoked_when_a_member_who_fetched_it_later_is_removed(
    team, leg, rosa_id, dana, priya
):
    guest = Guest(dana, leg["carpoolId"], rosa_id)
    Guest(priya, leg["carpoolId"], rosa_id)

    remove_member(dana, team.circle_id, priya.id)

    assert guest.open_page().status_code == 404


def test_a_link_outlives_a_member_who_never_fetched_it(team, leg, rosa_id, dana, priya):
    guest = Guest(dana, leg["carpoolId"], rosa_id)

    remove_member(dana, team.circle_id, priya.id)

    assert guest.open_page().status_code == 200


def test_the_guest_keeps_their_claim(team, leg, rosa_id, dana, priya):
    Guest(priya, leg["carpoolId"], rosa_id).submit_answer([leg], "claim")

    remove_member(dana, team.circle_id, priya.id)

    assert team.reload_leg(leg)["driverId"] == rosa_id
