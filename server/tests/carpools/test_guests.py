import logging

import pytest

from tests.carpools.support import (
    Guest,
    advance_clock_to,
    answer_leg,
    build_season,
    dump_database,
    list_emails,
)
from tests.support.nudges import list_nudges

MARKUP = '<script>alert("hi")</script> {riders} & co'
ESCAPED_MARKUP = "&lt;script&gt;alert(&#34;hi&#34;)&lt;/script&gt; {riders} &amp; co"


@pytest.fixture
def rosa_id(team, dana):
    person_id = dana.add_tracked_person(team.circle_id, "Rosa Alvarez")
    team.candidate_ids.append(person_id)
    return person_id


@pytest.fixture
def guest(team, dana, rosa_id):
    team.create_series(build_season(2))
    return Guest(dana, team.list_carpools()[0]["id"], rosa_id)


def revoke_link(account, guest):
    return account.send_request("DELETE", f"/guest-links/{guest.link_id}")


def test_page_shows_first_names_times_and_pickup_text(guest):
    page = guest.open_page().text

    for text in ("Hi Rosa.", "Wed, Mar 17", "Leave 4:10 PM", "Maya and Jonah", "Pickup: Gate"):
        assert text in page


def test_page_shows_nothing_else(guest):
    page = guest.open_page().text

    for text in ("Alvarez", "Reyes", "Riverside", "Soccer families", "example.com", "<script"):
        assert text not in page


def test_guest_claims_a_leg(team, guest):
    page = guest.submit_answer(team.list_legs()[:1], "claim")

    assert "You’re driving" in page.text
    assert team.list_legs()[0]["driverId"] == guest.id


def test_guest_releases_a_leg(team, guest, dana):
    guest.submit_answer(team.list_legs()[:1], "claim")
    guest.submit_answer(team.list_legs()[:1], "release")

    assert team.list_legs()[0]["status"] == "open"
    assert len(list_nudges(dana, "released")) == 1


def test_guest_declines_a_leg(team, guest):
    guest.submit_answer(team.list_legs()[:1], "decline")

    assert team.list_legs()[0]["responses"][guest.id] == "declined"


def test_guest_who_claims_second_is_told_who_drives(team, guest, sam):
    leg = team.list_legs()[0]
    answer_leg(sam, leg, "claim")

    assert "Sam is already driving this one." in guest.submit_answer([leg], "claim").text


def test_page_offers_a_shared_out_season_in_one_form(team, guest, sam):
    team.share_out(team.list_carpools()[0]["seriesId"], [guest.id, sam.id])

    assert "Could you take 2 rides?" in guest.open_page().text


def test_guest_is_told_when_only_some_claims_apply(team, guest, sam):
    answer_leg(sam, team.list_legs()[0], "claim")

    assert "Saved for 3 of 4 rides." in guest.submit_answer(team.list_legs(), "claim").text


def test_link_does_not_answer_for_another_carpool(team, guest, dana):
    values = team.build_carpool_values()
    dana.create_row("carpool", **values)
    other_leg = team.reload_leg(values["legs"][0])

    assert guest.submit_answer([other_leg], "claim").status_code == 404
    assert team.reload_leg(other_leg)["driverId"] is None


@pytest.mark.parametrize("fields", [{}, {"action": "claim"}, {"action": "claim", "leg": "x y z"}])
def test_malformed_form_returns_the_page_with_a_message(guest, fields):
    response = guest.submit_form(**fields)

    assert response.status_code == 422
    assert "That didn’t go through." in response.text


def test_get_changes_nothing(server, team, guest):
    leg = team.list_legs()[0]
    before = dump_database(server)

    response = server.http.get(
        guest.url, params={"action": "claim", "leg": f"{leg['id']} {leg['departAt']}"}
    )

    assert response.status_code == 200
    assert dump_database(server) == before


def test_revoked_link_shows_nothing(guest, dana):
    revoke_link(dana, guest)

    response = guest.open_page()

    assert response.status_code == 404
    assert not any(text in response.text for text in ("Soccer", "Rosa", "Maya", "Dana"))


def test_revoked_link_cannot_answer(team, guest, dana):
    revoke_link(dana, guest)

    assert guest.submit_answer(team.list_legs()[:1], "claim").status_code == 404
    assert team.list_legs()[0]["driverId"] is None


def test_link_stays_the_same_until_it_is_revoked(team, guest, dana):
    second_date_id = team.list_carpools()[1]["id"]
    assert Guest(dana, second_date_id, guest.id).url == guest.url

    revoke_link(dana, guest)

    assert Guest(dana, second_date_id, guest.id).url != guest.url


def test_other_member_can_neither_read_nor_revoke_the_link(team, guest, sam):
    body = {"carpoolId": team.list_carpools()[0]["id"], "personId": guest.id}

    assert sam.send_request("POST", "/guest-links", body).status_code == 403
    assert revoke_link(sam, guest).status_code == 403


def test_account_holder_gets_no_guest_link(leg, dana, sam):
    body = {"carpoolId": leg["carpoolId"], "personId": sam.id}

    assert dana.send_request("POST", "/guest-links", body).json()["code"] == "not_a_guest_candidate"


def test_removing_the_guest_from_the_circle_revokes_the_link(team, guest, dana):
    dana.send_request("DELETE", f"/circles/{team.circle_id}/members/{guest.id}")

    assert guest.open_page().status_code == 404


def test_guest_who_is_no_longer_a_candidate_sees_no_rides(team, guest, dana):
    dana.update_row("carpoolSeries", team.list_carpools()[0]["seriesId"], candidateIds=[dana.id])

    page = guest.open_page().text

    assert "No rides coming up" in page
    assert "Soccer" not in page


def test_token_is_not_stored(server, team, guest, dana):
    guest.subscribe_to_emails()
    dana.update_row("carpool", team.list_carpools()[0]["id"], isCancelled=True)

    assert guest.link_id in dump_database(server)
    assert guest.token not in dump_database(server)


def test_token_stays_out_of_logs(team, guest, caplog):
    with caplog.at_level(logging.DEBUG, logger="porchlight"):
        guest.submit_answer(team.list_legs()[:1], "claim")

    assert "POST /guest/{token} 303" in caplog.text
    assert guest.token not in caplog.text


def test_token_stays_out_of_referrers_and_caches(guest):
    headers = guest.open_page().headers

    assert (headers["Referrer-Policy"], headers["Cache-Control"]) == ("no-referrer", "no-store")


def test_guest_with_an_address_gets_ride_emails_that_carry_their_link(server, team, guest):
    guest.submit_form(action="subscribe", email=" Rosa@Example.com ")
    guest.submit_answer(team.list_legs()[:1], "claim")

    advance_clock_to(server, "03-09 16:10")

    [email] = list_emails(guest, "Ride confirmed")
    assert guest.url in email.text


def test_address_of_the_guest_is_not_synced(guest, dana):
    guest.subscribe_to_emails()

    assert dana.list_rows("guestLink")[0]["hasEmail"]
    assert guest.email not in str(dana.pull_changes()) + guest.open_page().text


def test_unsubscribing_drops_the_waiting_emails(server, team, guest, dana):
    guest.subscribe_to_emails()
    advance_clock_to(server, "03-09 22:00")
    dana.update_row("carpool", team.list_carpools()[0]["id"], isCancelled=True)

    guest.submit_form(action="unsubscribe")
    advance_clock_to(server, "03-10 07:00")

    assert list_emails(guest, "Cancelled") == []


def test_invalid_address_is_kept_beside_its_error(guest):
    page = guest.submit_form(action="subscribe", email='rosa"@').text

    assert 'value="rosa&#34;@"' in page
    assert "That email address doesn’t look right." in page


def test_guest_without_an_address_cannot_be_nudged(team, guest, dana):
    path = f"/legs/{team.list_legs()[0]['id']}/nudges"

    assert (
        dana.send_request("POST", path, {"personId": guest.id}).json()["code"]
        == "guest_unreachable"
    )


def test_markup_stays_text_on_the_page(team, dana, rosa_id):
    leg = team.create_leg(title=MARKUP)
    dana.update_row("leg", leg["id"], pickupText=MARKUP)

    page = Guest(dana, leg["carpoolId"], rosa_id).open_page().text

    assert page.count(ESCAPED_MARKUP) == 2
    assert "<script" not in page


def test_markup_stays_text_in_the_email(server, team, sam):
    team.create_leg(title=MARKUP)

    [email] = server.read_emails(sam.email)

    assert MARKUP in email.subject
    assert MARKUP in email.text
    assert ESCAPED_MARKUP in email.html
    assert "<script" not in email.html


def test_email_button_leads_to_the_leg_in_the_app(server, leg, sam):
    url = f"{server.url}/rides/{leg['id']}"

    assert url in server.read_emails(sam.email)[0].text
    assert f"porchlight://legs/{leg['id']}" in server.http.get(url).text
