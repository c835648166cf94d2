import pytest

from tests.billing.support import purchase_plan


@pytest.fixture
def ruth_id(dana, circle_id):
    """A tracked person in the circle. Dana has a paid plan, and Sam has none."""
    purchase_plan(dana, days=365)
    return dana.add_tracked_person(circle_id, "Ruth")


@pytest.fixture
def refill_values(circle_id, ruth_id):
    """The refill date is March 15, the day after the clocks go forward."""
    return {
        "scopeId": circle_id,
        "personId": ruth_id,
        "name": "Lisinopril",
        "supplyDays": 30,
        "leadDays": 7,
        "lastFilledAt": "2027-02-20",
    }


@pytest.fixture
def refill_id(dana, refill_values):
    return dana.create_row("medicationRefill", **refill_values)
