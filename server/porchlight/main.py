"""Assembles the application. `create_production_app` is the production entry point."""

import asyncio
import gc
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from porchlight.accounts.identity_providers import IdentityProviders, create_identity_providers
from porchlight.accounts.oauth_router import create_oauth_router
from porchlight.accounts.router import router as accounts_router
from porchlight.accounts.sessions import authenticate_token, get_current_user_id
from porchlight.accounts.token_revocation import create_revocation_job
from porchlight.billing.receipts import NoStoreReceiptVerifier, ReceiptVerifier
from porchlight.billing.router import create_billing_router
from porchlight.calendars.router import router as calendars_router
from porchlight.carpools.router import router as carpools_router
from porchlight.checklists.generator import ChecklistGenerator
from porchlight.checklists.generator_factory import create_checklist_generator
from porchlight.checklists.router import create_checklists_router
from porchlight.circles.membership import MEMBERSHIP_QUERY
from porchlight.circles.router import router as circles_router
from porchlight.core.clock import Clock, SystemClock
from porchlight.core.context import Context
from porchlight.core.database import create_database_engine
from porchlight.core.email import EmailSender, SmtpEmailSender
from porchlight.core.error_handlers import add_error_handlers
from porchlight.core.errors import ErrorBody
from porchlight.core.health import router as health_router
from porchlight.core.jobs import Job, start_scheduler
from porchlight.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from porchlight.core.settings import ProductionSettings, Settings
from porchlight.registry import ENTITIES, JOBS
from porchlight.sync.live import LiveUpdates
from porchlight.sync.router import create_sync_router
from porchlight.workflows.account_routes import create_account_router
from porchlight.workflows.calendar_routes import router as calendar_workflows_router
from porchlight.workflows.circle_routes import router as circle_workflows_router


@dataclass(frozen=True)
class Services:
    clock: Clock
    email_sender: EmailSender
    checklist_generator: ChecklistGenerator
    receipt_verifier: ReceiptVerifier
    identity_providers: IdentityProviders


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        checklist_generator=create_checklist_generator(settings),
        receipt_verifier=NoStoreReceiptVerifier(),
        identity_providers=create_identity_providers(settings),
    )


def create_context(settings: Settings, services: Services) -> Context:
    return Context(
        settings=settings,
        engine=create_database_engine(settings.database_url, settings.database_pool_size),
        clock=services.clock,
        email_sender=services.email_sender,
        membership_query=MEMBERSHIP_QUERY,
    )


def create_app(settings: Settings, services: Services, jobs: Sequence[Job] = JOBS) -> FastAPI:
    context = create_context(settings, services)
    live_updates = LiveUpdates(context, authenticate_token)

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        listener = asyncio.create_task(live_updates.listen_for_changes())
        revocation_job = create_revocation_job(services.identity_providers)
        scheduler = start_scheduler(context, [*jobs, revocation_job])
        # Otherwise each full collection pauses every request to scan the imported modules.
        gc.freeze()
        yield
        gc.unfreeze()
        listener.cancel()
        scheduler.shutdown()
        context.engine.dispose()

    app = FastAPI(
        title="Porchlight",
        version="1.0.0",
        lifespan=lifespan,
        # iOS drops the Authorization header when it follows a redirect.
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "Refused"}},
        openapi_url=None,
    )
    app.state.context = context
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1400, compresslevel=3)
    app.add_middleware(RequestLogMiddleware)

    for router in (
        create_sync_router(context, ENTITIES, get_current_user_id, live_updates),
        health_router,
        accounts_router,
        create_oauth_router(services.identity_providers),
        create_account_router(ENTITIES, services.identity_providers),
        circles_router,
        circle_workflows_router,
        create_billing_router(services.receipt_verifier),
        calendars_router,
        calendar_workflows_router,
        create_checklists_router(services.checklist_generator),
        carpools_router,
    ):
        app.include_router(router)
    return app


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("porchlight").setLevel(logging.INFO)
    # Uvicorn's access log prints whole URLs, which can hold tokens and invite codes.
    logging.getLogger("uvicorn.access").disabled = True


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ProductionSettings()
    return create_app(settings, create_production_services(settings))
