from datetime import timedelta

import pytest

from tests.carpools.support import (
    advance_clock_to,
    build_season,
    list_emails,
    parse_local_time,
    read_departure,
    send_answers,
    shift_occurrence,
)
from tests.support.account import generate_id
from tests.support.nudges import list_nudges

SEASON = build_season(3)
ALL_DAY_TIMES = {"allDay": True, "startAt": None, "endAt": None, "originalStart": None}


@pytest.fixture
def legs(team, sam):
    """The six legs of three weeks, all claimed by Sam."""
    team.create_series(SEASON)
    send_answers(sam, team.list_legs(), "claim")
    return team.list_legs()


def list_statuses(team):
    return [leg["status"] for leg in team.list_legs()]


def build_all_day_occurrence(start_date, end_date):
    return SEASON[0] | ALL_DAY_TIMES | {"startDate": start_date, "endDate": end_date}


def test_moving_one_occurrence_moves_only_its_legs(team, legs):
    team.import_feed([SEASON[0], shift_occurrence(SEASON[1], minutes=15), SEASON[2]])

    pairs = zip(team.list_legs(), legs, strict=True)
    shifts = [
        (read_departure(new) - read_departure(old)) / timedelta(minutes=1) for new, old in pairs
    ]
    assert shifts == [0, 0, 15, 15, 0, 0]
    assert list_statuses(team) == ["claimed"] * 6


def test_small_move_tells_the_driver_and_the_guardians_once(team, legs, dana, sam, priya):
    team.import_feed([shift_occurrence(SEASON[0], minutes=15), *SEASON[1:]])

    for account in (dana, sam, priya):
        assert len(list_nudges(account, "moved")) == len(list_emails(account, "New time")) == 1


def test_large_move_reopens_the_leg_and_asks_its_driver_first(team, legs, sam, priya):
    team.import_feed([SEASON[0] | {"endAt": parse_local_time("03-10 18:30")}, *SEASON[1:]])

    assert list_statuses(team)[:2] == ["claimed", "open"]
    assert team.list_legs()[1]["requestedDriverId"] == sam.id
    assert [len(list_emails(each, "Can you still drive?")) for each in (sam, priya)] == [1, 0]
    assert list_emails(sam, "New time") == []


def test_feed_that_changes_all_its_uids_cancels_nothing(team, legs):
    team.import_feed([each | {"seriesKey": generate_id()} for each in SEASON])

    assert team.list_legs() == legs


def test_removed_occurrence_cancels_its_legs_and_tells_everyone(team, legs, dana, sam, priya):
    team.import_feed(SEASON[1:])

    assert list_statuses(team) == ["cancelled"] * 2 + ["claimed"] * 4
    assert [len(list_emails(each, "Cancelled")) for each in (dana, sam, priya)] == [1, 1, 1]


def test_returning_occurrence_reopens_its_legs(team, legs):
    team.import_feed(SEASON[1:])
    team.import_feed(SEASON)

    assert list_statuses(team) == ["open"] * 2 + ["claimed"] * 4


def test_returning_occurrence_stays_skipped(team, legs, dana):
    dana.update_row("carpool", legs[0]["carpoolId"], isCancelled=True)

    team.import_feed(SEASON[1:])
    team.import_feed(SEASON)

    assert list_statuses(team)[:2] == ["cancelled"] * 2


def test_removed_past_occurrence_keeps_its_history(server, team, legs):
    advance_clock_to(server, "03-11 09:00")

    team.import_feed(SEASON[1:])

    assert list_statuses(team)[:2] == ["done"] * 2
    assert not team.list_carpools()[0]["isEventCancelled"]


def test_stale_upload_changes_nothing(team, legs):
    assert team.send_import([], team.get_import_version() - 1).status_code == 409
    assert team.list_legs() == legs


def test_failed_fetch_changes_nothing(team, legs, dana):
    body = {
        "importVersion": team.get_import_version(),
        "installationId": generate_id(),
        "cause": "timeout",
    }

    assert dana.send_request(
        "POST", f"/calendar-sources/{team.source_id}/failures", body
    ).is_success
    assert team.list_legs() == legs


def test_removing_the_source_cancels_nothing(team, legs, dana):
    dana.delete_row("calendarSource", team.source_id)

    assert team.list_legs() == legs


def test_renamed_event_renames_the_carpool_and_its_planned_nudges(team, leg, sam):
    team.import_feed([SEASON[0] | {"title": "Scrimmage", "location": "Hill Park"}])

    [carpool] = team.list_carpools()
    assert (carpool["title"], carpool["location"]) == ("Scrimmage", "Hill Park")
    assert list_nudges(sam, "unclaimed")[0]["title"] == "Ride to Scrimmage"


def test_carpool_stops_following_when_its_organizer_cannot_read_the_event(team, dana, sam):
    team.import_feed(SEASON)
    dana.update_row("calendarSource", team.source_id, scopeId=team.circle_id)
    sam.create_row("carpool", **team.build_carpool_values(seriesId=generate_id()))
    dana.update_row("calendarSource", team.source_id, scopeId=dana.id)
    legs = team.list_legs()

    team.import_feed([shift_occurrence(SEASON[0], hours=2), *build_season(5)[2:]])

    assert team.list_legs() == legs


def test_import_reaches_a_carpool_in_a_circle_that_the_source_owner_is_not_in(team, dana, sam):
    team.import_feed(SEASON)
    dana.update_row("calendarSource", team.source_id, scopeId=team.circle_id)
    people = {"riderIds": [sam.id], "candidateIds": [sam.id]}
    sam.create_row(
        "carpool", **team.build_carpool_values(scopeId=sam.create_circle("Block"), **people)
    )

    team.import_feed(SEASON[1:])

    assert [leg["status"] for leg in sam.list_rows("leg")] == ["cancelled"]


@pytest.mark.parametrize(
    ("occurrence", "expected_departure"),
    [
        (build_all_day_occurrence("2027-03-14", "2027-03-15"), "03-14 08:00"),
        (build_season(1, "03-13 14:00", originalStart=None)[0], "03-13 13:40"),
    ],
    ids=["keeps its wall-clock time across DST", "takes the default once the event has a time"],
)
def test_leg_of_an_all_day_event(team, dana, occurrence, expected_departure):
    team.import_feed([build_all_day_occurrence("2027-03-13", "2027-03-14")])
    [event] = dana.list_rows("event")
    new_leg = {
        "id": generate_id(),
        "direction": "to",
        "departAt": parse_local_time("03-13 08:00"),
        "pickupText": "",
    }
    dana.create_row(
        "carpool",
        scopeId=team.circle_id,
        eventId=event["id"],
        seriesId=None,
        riderIds=[team.maya_id],
        candidateIds=[dana.id],
        legs=[new_leg],
    )

    team.import_feed([occurrence])

    assert read_departure(team.list_legs()[0]) == parse_local_time(expected_departure)


def test_leg_keeps_its_time_when_the_event_becomes_all_day(team, dana):
    team.import_feed([SEASON[0] | {"originalStart": None}])
    dana.create_row("carpool", **team.build_carpool_values())

    team.import_feed([build_all_day_occurrence("2027-03-15", "2027-03-16")])

    assert read_departure(team.list_legs()[0]) == parse_local_time("03-15 16:10")


@pytest.fixture
def manual_event_id(team, dana):
    """An event made in the app, with a carpool."""
    source_values = {"label": "Home", "color": "#D97B8A", "icon": "home", "personIds": [dana.id]}
    source_id = dana.create_row("calendarSource", scopeId=dana.id, type="manual", **source_values)
    event_id = dana.create_row("event", sourceId=source_id, **SEASON[0])
    dana.create_row("carpool", **team.build_carpool_values())
    return event_id


def test_editing_a_manual_event_moves_its_leg(team, dana, manual_event_id):
    times = {"startAt": parse_local_time("03-11 10:00"), "endAt": parse_local_time("03-11 11:00")}

    dana.update_row("event", manual_event_id, allDay=False, startDate=None, endDate=None, **times)

    assert read_departure(team.list_legs()[0]) == parse_local_time("03-11 09:40")


def test_deleting_a_manual_event_cancels_its_leg(team, dana, manual_event_id):
    dana.delete_row("event", manual_event_id)

    assert list_statuses(team) == ["cancelled"]
