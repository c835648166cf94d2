import pytest

from tests.carpools.support import Team


@pytest.fixture
def team(dana, sam, priya):
    return Team(dana, sam, priya)


@pytest.fixture
def leg(team):
    """An open leg that departs tomorrow at 16:10, in about 30 hours."""
    return team.create_leg()
