from datetime import timedelta

import pytest
from sqlmodel import Session, select

from porchlight.accounts.models import PendingRevocation
from porchlight.accounts.token_revocation import revoke_pending_tokens
from porchlight.core.crypto import decrypt_text, encrypt_text
from porchlight.core.errors import UnavailableError
from tests.accounts.deletion_support import delete_account, find_traces, request_deletion
from tests.accounts.provider_flow import create_provider_account, sign_in_with
from tests.billing.support import purchase_plan
from tests.calendars.support import build_occurrence, create_source, get_only_event, upload_events
from tests.checklists.support import create_checklist, create_item
from tests.circles.support import create_invite, list_member_names, remove_member
from tests.support.concurrency import run_concurrently, wait_until


def list_pending_revocations(server):
    with Session(server.context.engine) as session:
        return session.exec(select(PendingRevocation)).all()


def test_deletion_revokes_the_session(dana):
    delete_account(dana)

    assert dana.send_request("GET", "/sync").status_code == 401


def test_a_transferred_circle_stays_with_its_new_owner(dana, sam, circle_id):
    dana.add_tracked_person(circle_id, "Maya")

    delete_account(dana, {circle_id: sam.id})

    assert sam.find_row("circle", circle_id)["ownerId"] == sam.id
    assert list_member_names(sam, circle_id) == ["Maya", "Sam"]


def test_a_circle_chosen_for_deletion_leaves_its_members_phones(dana, sam, circle_id):
    delete_account(dana, {circle_id: None})

    assert sam.pull_changes()["scopeIds"] == [sam.id]


def test_a_circle_without_other_account_holders_needs_no_choice(server, dana):
    circle_id = dana.create_circle("Kids")
    dana.add_tracked_person(circle_id, "Maya")

    delete_account(dana)

    assert find_traces(server, circle_id, "Maya") == {}


def test_a_member_leaves_the_circle_without_a_choice(dana, sam, circle_id):
    delete_account(sam, {circle_id: None})

    assert list_member_names(dana, circle_id) == ["Dana"]


def test_a_missing_choice_deletes_nothing(dana, sam, circle_id):
    dana.create_circle("Kids")
    rows = dana.pull_changes()["rows"]

    response = request_deletion(dana)

    assert response.json()["code"] == "circle_choice_required"
    assert dana.pull_changes()["rows"] == rows


@pytest.mark.parametrize("new_owner", ["stranger", "self", "tracked"])
def test_the_new_owner_must_be_another_account_holder(dana, priya, circle_id, new_owner):
    person_ids = {
        "stranger": priya.id,
        "self": dana.id,
        "tracked": dana.add_tracked_person(circle_id, "Maya"),
    }

    response = request_deletion(dana, {circle_id: person_ids[new_owner]})

    assert response.json()["code"] == "circle_choice_required"


def test_an_owner_and_the_new_owner_deleting_at_once_leave_no_orphaned_circle(
    server, dana, sam, circle_id
):
    responses = run_concurrently(
        [lambda: request_deletion(dana, {circle_id: sam.id}), lambda: request_deletion(sam)]
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert find_traces(server, circle_id) == {}


def test_the_household_loses_the_deleted_owners_entitlement(dana, sam):
    circle_id = dana.create_circle("Home", members=[sam], is_household=True)
    purchase_plan(dana)

    delete_account(dana, {circle_id: sam.id})

    assert sam.find_row("user", sam.id)["entitledUntil"] is None


def test_invites_from_and_to_the_user_are_erased(server, dana, sam, priya, circle_id):
    create_invite(sam, circle_id, priya.email)
    create_invite(priya, priya.create_circle("Swim"), sam.email)
    server.advance_clock(seconds=2)

    delete_account(sam)

    assert find_traces(server, sam.id, sam.email, "Sam") == {}


def test_a_former_members_private_rows_forget_the_user(server, dana, sam, circle_id):
    values = {"type": "manual", "label": "Plans", "color": "#5B8DB8", "icon": "home"}
    source_id = dana.create_row("calendarSource", scopeId=dana.id, personIds=[sam.id], **values)
    remove_member(sam, circle_id, sam.id)

    delete_account(sam)

    assert dana.find_row("calendarSource", source_id)["personIds"] == [dana.id]


def test_private_assignments_to_the_user_are_cleared(server, dana, sam, circle_id):
    dana.create_row("task", scopeId=dana.id, title="Bins out", assigneeId=sam.id)
    create_item(dana, create_checklist(dana), assigneeId=sam.id)

    delete_account(sam)

    assert find_traces(server, sam.id) == {}


def test_an_event_that_comes_back_does_not_name_the_deleted_user(dana, sam, circle_id):
    source_id = create_source(dana)
    upload_events(dana, source_id, [build_occurrence()])
    dana.update_row("event", get_only_event(dana)["id"], personIds=[dana.id, sam.id])
    upload_events(dana, source_id, [])

    delete_account(sam)

    upload_events(dana, source_id, [build_occurrence()])
    assert get_only_event(dana)["personIds"] == [dana.id]


def test_a_waiting_sign_in_email_is_erased_and_not_sent(server, dana):
    server.http.post("/auth/email", json={"email": dana.email})

    delete_account(dana)

    assert find_traces(server, dana.email) == {}
    assert server.read_emails(dana.email) == []


def test_signing_in_again_starts_a_new_account(server):
    account = create_provider_account(server, "google")
    delete_account(account)

    assert sign_in_with(server, "google").json()["userId"] != account.id


def test_the_apple_token_is_revoked(server):
    account = create_provider_account(server, "apple")
    assert len(server.openid_provider.apple.refresh_tokens) == 1

    delete_account(account)

    wait_until(lambda: not list_pending_revocations(server))
    assert server.openid_provider.apple.refresh_tokens == set()


def test_deletion_succeeds_while_apple_is_down_and_revokes_later(server):
    provider = server.openid_provider
    account = create_provider_account(server, "apple")
    provider.apple.is_available = False
    delete_account(account)
    revoke_pending_tokens(server.context, provider.identity_providers)
    assert len(list_pending_revocations(server)) == 1

    provider.apple.is_available = True

    def retry_revocation():
        revoke_pending_tokens(server.context, provider.identity_providers)
        return not list_pending_revocations(server)

    wait_until(retry_revocation)
    assert provider.apple.refresh_tokens == set()


def test_a_token_that_the_provider_refuses_does_not_block_the_others(server):
    class SelectiveProvider:
        def revoke_refresh_token(self, refresh_token, now):
            if refresh_token == "refused":
                raise UnavailableError("provider_unavailable", detail="HTTP 400", message="")

    with Session(server.context.engine) as session, session.begin():
        for day_count, token in enumerate(["older", "refused", "newer"], start=1):
            session.add(
                PendingRevocation(
                    provider="apple",
                    refresh_token_ciphertext=encrypt_text(server.context.settings, token),
                    expires_at=server.clock.get_now() + timedelta(days=day_count),
                )
            )

    revoke_pending_tokens(server.context, {"apple": SelectiveProvider()})

    [pending] = list_pending_revocations(server)
    assert decrypt_text(server.context.settings, pending.refresh_token_ciphertext) == "refused"
