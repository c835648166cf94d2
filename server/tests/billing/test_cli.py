import subprocess
import sys
from datetime import UTC, datetime, timedelta

import pytest

from porchlight.cli import main
from tests.billing.support import get_profile, purchase_plan


@pytest.fixture(autouse=True)
def environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SECRET_KEY", "development-only")
    monkeypatch.setenv("PUBLIC_URL", "http://127.0.0.1")


def test_the_module_grants_a_plan(dana):
    command = [
        sys.executable,
        "-m",
        "porchlight.cli",
        "grant-plan",
        " Dana@Example.com",
        "founders",
    ]

    output = subprocess.run(command, capture_output=True, text=True, check=True).stdout

    assert output.startswith("dana@example.com: founders until ")
    assert get_profile(dana)["plan"] == "founders"


def test_a_grant_covers_the_household_for_the_given_days(dana, sam):
    dana.create_circle("Home", members=[sam], is_household=True)

    main(["grant-plan", dana.email, "household", "--days", "14"])

    duration = datetime.fromisoformat(get_profile(sam)["entitledUntil"]) - datetime.now(UTC)
    assert timedelta(days=13) < duration <= timedelta(days=14)


def test_a_grant_replaces_the_previous_one(dana):
    main(["grant-plan", dana.email, "founders"])

    main(["grant-plan", dana.email, "household", "--days", "1"])

    assert get_profile(dana)["plan"] == "household"


def test_revoking_ends_the_grant(dana):
    main(["grant-plan", dana.email, "household"])

    main(["revoke-plan", dana.email])

    assert (get_profile(dana)["plan"], get_profile(dana)["entitledUntil"]) == ("solo", None)


def test_revoking_keeps_a_store_purchase(dana):
    purchase_plan(dana)
    main(["grant-plan", dana.email, "founders", "--days", "36500"])

    main(["revoke-plan", dana.email])

    assert get_profile(dana)["plan"] == "household"


def test_an_unknown_email_is_named(server):
    with pytest.raises(SystemExit, match="No account has the email 'nobody@example"):
        main(["grant-plan", "nobody@example.com", "household"])


def test_a_missing_setting_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    with pytest.raises(SystemExit, match="environment variables: DATABASE_URL"):
        main(["revoke-plan", "dana@example.com"])


@pytest.mark.parametrize("days", ["0", "-3", "1.5", "99999999"])
def test_an_invalid_day_count_is_refused(capsys, days):
    with pytest.raises(SystemExit):
        main(["grant-plan", "dana@example.com", "household", f"--days={days}"])

    assert "expected 1 to 36500" in capsys.readouterr().err
