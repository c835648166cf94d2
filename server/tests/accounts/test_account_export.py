from dev.seed.accounts import DANA
from porchlight.registry import ENTITIES
from tests.accounts.deletion_support import sign_in_to_seed
from tests.accounts.provider_flow import create_provider_account


def request_export(account):
    return account.send_request("GET", "/account/export")


def test_the_export_holds_every_row_that_the_user_can_read(server):
    dana = sign_in_to_seed(server, DANA)
    synced_rows = dana.pull_changes()["rows"]

    records = request_export(dana).json()["records"]

    assert len(records["event"]) > 0
    assert records == {entity.name: synced_rows.get(entity.name, []) for entity in ENTITIES}


def test_the_export_holds_no_private_row_of_another_member(dana, sam, circle_id):
    sam.create_row("task", scopeId=sam.id, title="Buy the surprise")
    sam.create_row("task", scopeId=circle_id, title="Bins out")

    tasks = request_export(dana).json()["records"]["task"]

    assert [task["title"] for task in tasks] == ["Bins out"]


def test_the_export_keeps_non_ascii_text(dana):
    dana.create_row("task", scopeId=dana.id, title="Zoë’s 足球 ⚽")

    assert request_export(dana).json()["records"]["task"][0]["title"] == "Zoë’s 足球 ⚽"


def test_the_export_lists_provider_identities_without_their_tokens(server):
    account = create_provider_account(server, "apple")

    [identity] = request_export(account).json()["providerIdentities"]

    assert identity.keys() == {"provider", "subject"}


def test_the_export_requires_a_session(server):
    assert server.http.get("/account/export").status_code == 401
