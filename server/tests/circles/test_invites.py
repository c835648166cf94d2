from functools import partial

from hypothesis import given
from hypothesis import strategies as st

from porchlight.circles.invite_codes import CODE_ALPHABET, generate_code, parse_code
from porchlight.circles.limits import MAX_CIRCLES_PER_USER
from porchlight.circles.redemption import ATTEMPTS_PER_USER
from tests.circles.support import (
    create_accounts,
    create_invite,
    get_error_code,
    list_member_names,
    redeem_code,
    request_invite,
)
from tests.support.concurrency import run_concurrently

codes = st.text(CODE_ALPHABET, min_size=8, max_size=8)


def preview_code(account, code):
    return account.send_request("POST", "/invites/preview", {"code": code})


def test_codes_have_8_characters_and_no_look_alikes():
    generated_codes = [generate_code() for _ in range(200)]

    assert {len(code) for code in generated_codes} == {8}
    assert set("".join(generated_codes)).isdisjoint("0O1IL2Z5S8B")


@given(codes, st.sampled_from(["", " ", "-", " – ", "\u200b"]), st.booleans())
def test_parsing_ignores_separators_and_letter_case(code, separator, is_lowercase):
    typed = f" {code[:4]}{separator}{code[4:]}\n"

    assert parse_code(typed.lower() if is_lowercase else typed) == code


@given(codes)
def test_parsing_finds_the_link_in_a_pasted_message(code):
    assert parse_code(f"Join Home: https://example.com/join#{code}. It lasts 7 days.") == code


def test_parsing_accepts_full_width_characters():
    assert parse_code("ＡＣＤＥ－３４６７") == "ACDE3467"


def test_redemption_shows_the_members_to_each_other(dana, priya):
    circle_id = dana.create_circle("Home")

    response = redeem_code(priya, create_invite(dana, circle_id)["code"].lower())

    assert response.json() == {"circleId": circle_id, "circleName": "Home"}
    assert list_member_names(dana, circle_id) == ["Dana", "Priya"]
    assert list_member_names(priya, circle_id) == ["Dana", "Priya"]


def test_preview_describes_the_circle_without_joining(sam, priya, circle_id):
    preview = preview_code(priya, create_invite(sam, circle_id)["code"]).json()

    assert preview == {
        "circleName": "Home",
        "inviterName": "Sam",
        "isHousehold": False,
        "memberCount": 2,
    }
    assert priya.list_rows("circle") == []


def test_code_syncs_only_to_its_creator(dana, sam, circle_id):
    invite = create_invite(sam, circle_id)

    assert sam.list_rows("invite") == [invite]
    assert invite["code"] not in str(dana.pull_changes())


def test_stranger_cannot_create_an_invite(priya, circle_id):
    assert get_error_code(request_invite(priya, circle_id)) == "not_found"


def test_code_works_until_the_seventh_day_ends(server, dana, priya, circle_id):
    invite = create_invite(dana, circle_id)
    server.advance_clock(days=6, hours=23)

    assert redeem_code(priya, invite["code"]).status_code == 200


def test_expired_code_is_refused(server, dana, priya, circle_id):
    invite = create_invite(dana, circle_id)
    server.advance_clock(days=7)

    assert get_error_code(redeem_code(priya, invite["code"])) == "invite_expired"


def test_used_code_is_refused(server, dana, priya, circle_id):
    invite = create_invite(dana, circle_id)
    redeem_code(priya, invite["code"])

    response = redeem_code(server.create_account("Kim"), invite["code"])

    assert get_error_code(response) == "invite_used"


def test_mistyped_code_is_refused(priya):
    assert get_error_code(redeem_code(priya, "ACDE\x003467")) == "invite_not_found"


def test_member_is_refused_without_consuming_the_code(dana, sam, priya, circle_id):
    invite = create_invite(dana, circle_id)

    assert redeem_code(sam, invite["code"]).json()["message"] == "You’re already in Home."
    assert redeem_code(priya, invite["code"]).status_code == 200


def test_revoked_code_is_refused(dana, priya, circle_id):
    invite = create_invite(dana, circle_id)

    dana.send_request("DELETE", f"/invites/{invite['id']}")

    assert get_error_code(redeem_code(priya, invite["code"])) == "invite_revoked"


def test_only_the_creator_revokes_an_invite(dana, sam, circle_id):
    invite = create_invite(dana, circle_id)

    assert get_error_code(sam.send_request("DELETE", f"/invites/{invite['id']}")) == "not_found"


def test_user_at_the_circle_limit_cannot_join(dana, priya, circle_id):
    for index in range(MAX_CIRCLES_PER_USER):
        priya.create_circle(f"Circle {index}")

    response = redeem_code(priya, create_invite(dana, circle_id)["code"])

    assert get_error_code(response) == "circle_limit"


def test_race_for_one_code_has_one_winner(server, dana, circle_id):
    code = create_invite(dana, circle_id)["code"]
    redemptions = [partial(redeem_code, account, code) for account in create_accounts(server, 4)]

    responses = run_concurrently(redemptions)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert len(list_member_names(dana, circle_id)) == 3


def test_wrong_previews_exhaust_the_redemption_attempts(dana, priya, circle_id):
    for _ in range(ATTEMPTS_PER_USER.max_count):
        preview_code(priya, "AAAAAAAA")

    response = redeem_code(priya, create_invite(dana, circle_id)["code"])

    assert get_error_code(response) == "rate_limited"


def test_invite_is_purged_30_days_after_it_expires(server, dana, circle_id):
    create_invite(dana, circle_id)
    server.advance_clock(days=20)
    assert len(dana.list_rows("invite")) == 1

    server.advance_clock(days=18)

    assert dana.list_rows("invite") == []


def test_landing_page_links_to_the_app(server):
    response = server.http.get("/join")

    assert response.status_code == 200
    assert 'href="porchlight://join"' in response.text
