import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, timedelta

import pytest

from tests.checklists.support import (
    FIXED_ITEMS,
    TRIP,
    FailingGenerator,
    FixedGenerator,
    get_allowance,
    request_draft,
)
from tests.support.account import generate_id
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.server import START_TIME

LAST_EVENING_OF_MARCH = datetime(2027, 4, 1, 3, 30, tzinfo=UTC)


class BlockingGenerator(FixedGenerator):
    """Holds every request until `release` is set."""

    def __init__(self):
        super().__init__()
        self.waiting_count = 0
        self.release = threading.Event()

    async def generate_draft(self, request):
        self.waiting_count += 1
        while not self.release.is_set():
            await asyncio.sleep(0.01)
        return await super().generate_draft(request)


def create_account_with_usage(server, used_count, **fields):
    usage = {"ai_assists_used": used_count, "ai_period_start": date(2027, 3, 1)}
    return server.create_account("Noor", **usage, **fields)


def request_overlapping_drafts(account, generator, keys):
    """Lets every request pass the first allowance check before any of them is charged."""
    with ThreadPoolExecutor(len(keys)) as executor:
        futures = [executor.submit(request_draft, account, TRIP, key) for key in keys]
        wait_until(lambda: generator.waiting_count == len(keys))
        generator.release.set()
    return [future.result() for future in futures]


def test_a_new_account_has_20_assists_until_the_first_of_next_month(dana):
    assert get_allowance(dana) == {"used": 0, "limit": 20, "resetsOn": "2027-04-01"}


def test_a_draft_returns_the_generated_items_and_uses_one_assist(start_server, dana):
    reply = request_draft(
        dana.connect_to(start_server(checklist_generator=FixedGenerator()))
    ).json()

    assert reply["items"] == FIXED_ITEMS
    assert reply["allowance"]["used"] == get_allowance(dana)["used"] == 1


def test_a_draft_without_assists_is_refused_before_generating(server, start_server):
    generator = FixedGenerator()
    noor = create_account_with_usage(server, 20)

    response = request_draft(noor.connect_to(start_server(checklist_generator=generator)))

    assert (response.status_code, response.json()["message"]) == (403, "No assists left this month")
    assert generator.call_count == 0


def test_a_failed_draft_uses_no_assist(start_server, dana):
    response = request_draft(dana.connect_to(start_server(checklist_generator=FailingGenerator())))

    assert (response.status_code, response.json()["code"]) == (503, "draft_failed")
    assert get_allowance(dana)["used"] == 0


def test_a_retry_returns_the_draft_that_used_the_last_assist(server):
    noor, key = create_account_with_usage(server, 19), generate_id()

    first, retry = (request_draft(noor, TRIP, key) for _ in range(2))

    assert (retry.status_code, retry.json()) == (200, first.json())


def test_another_account_gets_its_own_draft_for_the_same_key(dana, sam):
    key = generate_id()
    trip_draft = request_draft(dana, TRIP, key).json()

    assert request_draft(sam, {"title": "Halloween"}, key).json()["items"] != trip_draft["items"]


def test_ten_simultaneous_drafts_with_one_assist_left_give_one_draft(server, start_server):
    generator = BlockingGenerator()
    noor = create_account_with_usage(server, 19)
    noor = noor.connect_to(start_server(checklist_generator=generator))

    responses = request_overlapping_drafts(noor, generator, [generate_id() for _ in range(10)])

    assert sorted(response.status_code for response in responses) == [200] + [403] * 9
    assert get_allowance(noor)["used"] == 20


def test_simultaneous_retries_use_one_assist(start_server, dana):
    generator = BlockingGenerator()
    dana = dana.connect_to(start_server(checklist_generator=generator))

    responses = request_overlapping_drafts(dana, generator, [generate_id()] * 5)

    assert [response.status_code for response in responses] == [200] * 5
    assert get_allowance(dana)["used"] == 1


def test_no_connection_is_held_while_the_generator_runs(start_server, dana):
    generator = BlockingGenerator()
    draft_server = start_server(checklist_generator=generator)

    def count_connections_during_wait():
        wait_until(lambda: generator.waiting_count)
        connection_count = draft_server.context.engine.pool.checkedout()
        generator.release.set()
        return connection_count

    response, connection_count = run_concurrently(
        [lambda: request_draft(dana.connect_to(draft_server)), count_connections_during_wait]
    )

    assert (response.status_code, connection_count) == (200, 0)


def test_the_month_turns_in_the_users_zone(server):
    noor = create_account_with_usage(server, 20)

    server.clock.set_now(LAST_EVENING_OF_MARCH)
    assert get_allowance(noor)["used"] == 20
    server.clock.advance_by(timedelta(minutes=31))
    assert get_allowance(noor) == {"used": 0, "limit": 20, "resetsOn": "2027-05-01"}


def test_alternating_time_zones_does_not_refill_the_allowance(server, dana):
    server.clock.set_now(LAST_EVENING_OF_MARCH)

    for zone in ["Asia/Tokyo", "America/New_York"] * 2:
        dana.update_row("user", dana.id, timeZone=zone)
        request_draft(dana)

    assert get_allowance(dana)["used"] == 4


def test_an_entitled_user_drafts_30_times_in_a_row(server):
    noor = create_account_with_usage(server, 20, entitled_until=START_TIME + timedelta(days=1))

    assert {request_draft(noor).status_code for _ in range(30)} == {200}
    assert get_allowance(noor)["limit"] is None


def test_drafts_made_while_entitled_do_not_count_after_a_lapse(server):
    noor = create_account_with_usage(server, 3, entitled_until=START_TIME + timedelta(days=1))
    request_draft(noor)

    server.advance_clock(days=2)

    assert get_allowance(noor) == {"used": 3, "limit": 20, "resetsOn": "2027-04-01"}


def test_the_61st_draft_of_an_hour_is_rate_limited(server):
    noor = create_account_with_usage(server, 0, entitled_until=START_TIME + timedelta(days=1))

    assert [request_draft(noor).status_code for _ in range(61)] == [200] * 60 + [429]


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"title": "  "}, "The title can’t be empty."),
        ({"note": "x" * 201}, "The note can be up to 200 characters."),
        ({"endDate": "2027-04-09"}, "The last day can’t be before the first day."),
    ],
)
def test_an_invalid_request_names_the_cause(dana, changes, expected_message):
    assert request_draft(dana, TRIP | changes).json()["message"] == expected_message
