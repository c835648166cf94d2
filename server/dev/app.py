"""The application with stand-ins for its outside services, and the dev panel's routes."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev import sample_feeds
from dev.clock import AdjustableClock
from dev.mailbox import Mailbox
from dev.openid_provider import LocalOpenIdProvider
from dev.panel_router import create_panel_router
from dev.receipts import FakeStoreReceiptVerifier
from porchlight.checklists.generator_factory import create_checklist_generator
from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.core.settings import Settings
from porchlight.main import Services, create_app
from porchlight.registry import JOBS

LOOPBACK_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


@dataclass(frozen=True)
class DevApp:
    app: FastAPI
    context: Context
    clock: AdjustableClock
    mailbox: Mailbox
    openid_provider: LocalOpenIdProvider


def create_dev_settings(database_url: str, port: int, **overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": database_url,
        "secret_key": SecretStr("development-only"),
        "public_url": f"http://127.0.0.1:{port}",
    }
    return Settings(**values | overrides)


def create_dev_app(settings: Settings, jobs: Sequence[Job] = JOBS, **overrides: Any) -> DevApp:
    """`overrides` replace fields of `Services`."""
    clock = AdjustableClock()
    mailbox = Mailbox()
    openid_provider = LocalOpenIdProvider(settings, clock)
    services = Services(
        clock=clock,
        email_sender=mailbox,
        checklist_generator=create_checklist_generator(settings),
        receipt_verifier=FakeStoreReceiptVerifier(),
        identity_providers=openid_provider.identity_providers,
    )
    app = create_app(settings, replace(services, **overrides), jobs)
    for router in (
        create_panel_router(clock, mailbox),
        openid_provider.router,
        sample_feeds.router,
    ):
        app.include_router(router, include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return DevApp(app, app.state.context, clock, mailbox, openid_provider)
