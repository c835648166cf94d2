import re
from pathlib import Path

import pytest

APP_CONFIG = (Path(__file__).parents[3] / "app.config.ts").read_text()
APPLICATION_ID = re.search(r"APPLICATION_ID = '(.+)'", APP_CONFIG)[1]
APP_LINK_PATHS = re.findall(r"'(.+?)'", re.search(r"APP_LINK_PATHS = \[(.+)\]", APP_CONFIG)[1])
FINGERPRINT = ":".join(["AB"] * 32)


def test_the_apple_association_lists_the_apps_id_and_paths(start_server):
    server = start_server(settings={"apple_team_id": "TEAM123456"})

    association = server.http.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {
            "appIDs": [f"TEAM123456.{APPLICATION_ID}"],
            "components": [{"/": f"{path}*"} for path in APP_LINK_PATHS],
        }
    ]


def test_the_android_association_lists_the_package_and_its_certificates(start_server):
    server = start_server(settings={"android_certificate_fingerprints": FINGERPRINT})

    [statement] = server.http.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": APPLICATION_ID,
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_an_unconfigured_association_is_not_found(server, name):
    assert server.http.get(f"/.well-known/{name}").status_code == 404


def test_no_provider_callback_is_under_a_path_that_the_app_claims(server):
    paths = [
        config["redirectUri"].removeprefix(server.url)
        for config in server.http.get("/auth/providers").json()
    ]

    assert len(paths) == 2
    assert not any(path.startswith(tuple(APP_LINK_PATHS)) for path in paths)
