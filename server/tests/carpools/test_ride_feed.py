import logging

import pytest
from icalendar import Calendar

from porchlight.carpools.ride_feed import WORD_JOINER
from tests.carpools.support import answer_leg, dump_database, parse_local_time
from tests.support.concurrency import wait_until


@pytest.fixture
def feed_url(sam):
    return create_feed(sam)


def create_feed(account):
    return account.send_request("POST", "/ride-feed").json()["url"]


def download_events(server, url):
    response = server.http.get(url)
    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"
    return Calendar.from_ical(response.content).events


def test_feed_lists_only_the_drives_of_its_owner(server, team, sam, priya, feed_url):
    there = team.create_leg(directions=("to", "from"))
    answer_leg(sam, there, "claim")
    answer_leg(priya, team.list_legs()[1], "claim")

    [event] = download_events(server, feed_url)

    assert event["UID"] == f"{there['id']}@rides.porchlight"
    assert event["SUMMARY"] == "Drive to Soccer practice"
    assert (event.start, event.end) == (
        parse_local_time("03-10 16:10"),
        parse_local_time("03-10 16:30"),
    )


def test_cancelled_drive_leaves_the_feed(server, leg, dana, sam, feed_url):
    answer_leg(sam, leg, "claim")

    dana.update_row("carpool", leg["carpoolId"], isCancelled=True)

    assert download_events(server, feed_url) == []


@pytest.mark.parametrize(
    "title",
    [
        "<b>U10</b>; A, B",
        "Game\r\nEND:VEVENT\r\nBEGIN:VEVENT",
        "⚽ 練習" * 20,
        r"Pitch A\B \n \N 50%2C",
    ],
)
def test_title_stays_text(server, team, sam, feed_url, title):
    answer_leg(sam, team.create_leg(title=title), "claim")

    [event] = download_events(server, feed_url)

    assert event["SUMMARY"].replace(WORD_JOINER, "") == f"Drive to {' '.join(title.split())}"


def test_url_stays_the_same_until_it_is_revoked(server, sam, feed_url):
    assert create_feed(sam) == feed_url

    sam.send_request("DELETE", "/ride-feed")

    assert create_feed(sam) != feed_url
    assert server.http.get(feed_url).status_code == 404


def test_token_is_neither_stored_nor_logged(server, feed_url, caplog):
    token = feed_url.rpartition("/")[2].removesuffix(".ics")

    with caplog.at_level(logging.DEBUG, logger="porchlight"):
        server.http.get(feed_url)
        wait_until(lambda: "GET /ride-feeds/{token}.ics 200" in caplog.text)

    assert token not in caplog.text + dump_database(server)
