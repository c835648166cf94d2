"""The files by which iOS and Android verify that this host's links belong to the app."""

from typing import Any

from fastapi import APIRouter

from porchlight.core.context import CurrentContext
from porchlight.core.errors import NotFoundError

APP_LINK_PATHS = ("/sign-in", "/join", "/oauth")
"""The path prefixes that `app.config.ts` claims on Android."""

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(context: CurrentContext) -> dict[str, Any]:
    settings = context.settings
    if not settings.apple_team_id:
        raise _create_unconfigured_error("APPLE_TEAM_ID")
    details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.application_id}"],
        "components": [{"/": f"{path}*"} for path in APP_LINK_PATHS],
    }
    return {"applinks": {"details": [details]}}


@router.get("/assetlinks.json")
async def get_android_association(context: CurrentContext) -> list[dict[str, Any]]:
    settings = context.settings
    if not settings.android_certificate_fingerprints:
        raise _create_unconfigured_error("ANDROID_CERTIFICATE_FINGERPRINTS")
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]


def _create_unconfigured_error(setting_name: str) -> NotFoundError:
    return NotFoundError(
        "not_found", detail=f"{setting_name} is not set", message="App links aren’t set up."
    )
