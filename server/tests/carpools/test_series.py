import pytest

from porchlight.carpools import series
from tests.carpools.support import (
    advance_clock_to,
    answer_leg,
    build_season,
    list_emails,
    parse_local_time,
    read_departure,
    send_answers,
)
from tests.support.nudges import list_nudges


@pytest.fixture
def series_id(team):
    return team.create_series(build_season(3))


def list_requested_legs(team, account):
    return [leg for leg in team.list_legs() if leg["requestedDriverId"] == account.id]


def test_two_practices_a_week_for_twelve_weeks_ask_each_candidate_once(server, team, sam):
    team.create_series(build_season(12) + build_season(12, "03-12 17:00", seriesKey="friday"))

    assert len(team.list_legs()) == 48
    assert [email.subject for email in server.read_emails(sam.email)] == [
        "Can you drive? · Soccer practice, 48 rides"
    ]
    assert len(list_nudges(sam, "requested")) == 1


def test_departures_keep_their_wall_clock_time_across_dst(team, series_id):
    departures = [read_departure(leg) for leg in team.list_legs()[2:4]]

    assert departures == [parse_local_time("03-17 16:10"), parse_local_time("03-17 17:30")]


@pytest.mark.parametrize(
    ("overrides", "expected_date_count"),
    [
        ({"title": "Soccer practice (indoors)"}, 2),
        ({"title": "SOCCER PRACTICE", "seriesKey": "other"}, 2),
        ({"title": "Team dinner", "seriesKey": "other"}, 1),
        ({"title": "Team dinner", "originalStart": None}, 1),
    ],
    ids=["same series", "same title", "unrelated", "reused key"],
)
def test_series_covers_the_same_series_or_title(team, overrides, expected_date_count):
    team.create_series(build_season(1) + build_season(1, "03-17 16:30", **overrides))

    assert len(team.list_carpools()) == expected_date_count


def test_series_covers_occurrences_that_the_feed_adds_later(team, series_id):
    team.import_feed(build_season(5))

    assert [leg["pickupText"] for leg in team.list_legs()] == ["Gate"] * 10


def test_series_skips_a_date_on_which_its_riders_have_a_carpool(team, dana):
    team.import_feed(build_season(3)[1:])
    dana.create_row("carpool", **team.build_carpool_values())

    series_id = team.create_series(build_season(3))

    assert [each["seriesId"] for each in team.list_carpools()] == [series_id, None, series_id]


def test_series_covers_only_its_earliest_dates_past_the_limit(team, monkeypatch):
    monkeypatch.setattr(series, "MAX_SERIES_DATE_COUNT", 2)

    team.create_series(build_season(4))

    assert read_departure(team.list_legs()[-1]) == parse_local_time("03-17 17:30")


def test_skipping_one_date_leaves_the_rest(team, series_id, dana):
    dana.update_row("carpool", team.list_carpools()[1]["id"], isCancelled=True)

    assert [leg["status"] for leg in team.list_legs()[::2]] == ["open", "cancelled", "open"]


def test_deleted_date_does_not_return(team, series_id, dana):
    dana.delete_row("carpool", team.list_carpools()[1]["id"])

    team.import_feed(build_season(4))

    assert len(team.list_carpools()) == 3


def test_series_edit_spares_what_was_changed_on_one_date(team, series_id, dana):
    changed_departure = parse_local_time("03-17 15:30")
    dana.update_row(
        "leg", team.list_legs()[2]["id"], departAt=changed_departure, pickupText="Library"
    )

    dana.update_row("carpoolSeries", series_id, toOffsetMinutes=-30, toPickupText="Corner")

    assert [(read_departure(leg), leg["pickupText"]) for leg in team.list_legs()[::2]] == [
        (parse_local_time("03-10 16:00"), "Corner"),
        (changed_departure, "Library"),
        (parse_local_time("03-24 16:00"), "Corner"),
    ]


def test_new_rider_joins_every_upcoming_leg(server, team, series_id, dana):
    leo_id = dana.add_tracked_person(team.circle_id, "Leo")
    advance_clock_to(server, "03-11 09:00")

    dana.update_row("carpoolSeries", series_id, riderIds=[team.maya_id, leo_id])

    expected_ids = [[team.maya_id, team.jonah_id]] * 2 + [[team.maya_id, leo_id]] * 4
    assert [leg["riderIds"] for leg in team.list_legs()] == expected_ids


def test_ending_the_series_removes_later_dates_and_tells_their_driver_once(
    team, series_id, dana, sam
):
    send_answers(sam, team.list_legs(), "claim")

    dana.update_row("carpoolSeries", series_id, endsAt=parse_local_time("03-11 00:00"))
    team.import_feed(build_season(5))

    assert len(team.list_legs()) == 2
    assert len(list_emails(sam, "Cancelled")) == 1


def test_deleting_the_series_removes_its_rows_and_planned_nudges(team, series_id, dana, sam):
    dana.delete_row("carpoolSeries", series_id)

    assert team.list_carpools() + team.list_legs() + list_nudges(sam, "unclaimed") == []


def test_share_out_asks_each_driver_once_and_makes_nobody_a_driver(team, series_id, sam, priya):
    team.share_out(series_id, [sam.id, priya.id])

    assert {leg["driverId"] for leg in team.list_legs()} == {None}
    for account in (sam, priya):
        assert len(list_requested_legs(team, account)) == 3
        assert len(list_nudges(account, "assigned")) == 1
        assert len(list_emails(account, "Does this work for you?")) == 1


def test_share_out_claims_the_legs_that_the_organizer_gave_themselves(team, series_id, dana, sam):
    team.share_out(series_id, [dana.id, sam.id])

    assert [leg["driverId"] for leg in team.list_legs()] == [dana.id, None] * 3


def test_share_out_skips_a_leg_that_was_claimed_meanwhile(team, series_id, sam, priya):
    answer_leg(priya, team.list_legs()[0], "claim")

    team.share_out(series_id, [sam.id])

    assert len(list_requested_legs(team, sam)) == 5


def test_only_the_organizer_can_share_out(team, series_id, sam):
    body = {"assignments": [{"legId": team.list_legs()[0]["id"], "driverId": sam.id}]}

    assert (
        sam.send_request("POST", f"/carpool-series/{series_id}/share-out", body).status_code == 403
    )


def test_driver_accepts_all_their_dates_in_one_command(team, series_id, dana, sam, priya):
    team.share_out(series_id, [sam.id, priya.id])

    send_answers(sam, list_requested_legs(team, sam), "claim")

    assert [leg["driverId"] for leg in team.list_legs()] == [sam.id, None] * 3
    [nudge] = list_nudges(dana, "claimed")
    assert nudge["body"] == "Sam said yes to 3 rides, starting tomorrow at 4:10 PM."


def test_driver_is_told_which_dates_were_taken_first(team, series_id, sam, priya):
    legs = team.list_legs()
    answer_leg(priya, legs[0], "claim")

    assert send_answers(sam, legs, "claim").status_code == 204

    assert [leg["driverId"] for leg in team.list_legs()] == [priya.id] + [sam.id] * 5
    assert [nudge["targetId"] for nudge in list_nudges(sam, "claim_refused")] == [legs[0]["id"]]


def test_declined_share_is_offered_to_the_others_once(team, series_id, dana, sam, priya):
    team.share_out(series_id, [sam.id])

    send_answers(sam, team.list_legs(), "decline")

    assert [len(list_nudges(each, "assignment_declined")) for each in (dana, sam, priya)] == [
        1,
        0,
        1,
    ]
