import pytest

from tests.access.household import Id
from tests.support.live import subscribe_account


@pytest.mark.parametrize("role", ["stranger", "removed member", "member of another circle"])
def test_a_change_in_the_circle_signals_no_outsider(scenario, role):
    target = scenario.target
    with (
        subscribe_account(target.partner) as member_socket,
        subscribe_account(scenario.outsiders[role].owner) as outsider_socket,
    ):
        target.owner.update_row("task", target.ids[Id.TASK], title="Renamed")

        assert member_socket.recv(timeout=10) == "changed"
        with pytest.raises(TimeoutError):
            outsider_socket.recv(timeout=0.2)
