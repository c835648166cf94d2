"""The routes behind the dev panel and the end-to-end tests. None of them authenticates."""

from datetime import datetime
from http import HTTPStatus

from fastapi import APIRouter

from dev.clock import AdjustableClock
from dev.databases import delete_all_rows
from dev.mailbox import Mailbox
from dev.seed.accounts import SAMPLE_ACCOUNTS, SampleAccount
from dev.seed.seed_database import seed_database
from porchlight.accounts.schemas import SessionReply, SignInEmailRequest
from porchlight.accounts.sessions import start_session
from porchlight.accounts.users import find_or_create_user
from porchlight.core.context import Context, CurrentContext
from porchlight.core.email import Email
from porchlight.core.email_outbox import deliver_queued_emails
from porchlight.core.schemas import ApiModel, Instant, TimeZoneName
from porchlight.registry import JOBS
from porchlight.sync.transaction import Transaction, run_transaction


class ClockState(ApiModel):
    now: Instant


class ResetRequest(ClockState):
    time_zone: TimeZoneName


def run_all_jobs(context: Context) -> None:
    for job in JOBS:
        job.run(context)


def create_panel_router(clock: AdjustableClock, mailbox: Mailbox) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/accounts")
    def list_sample_accounts() -> list[SampleAccount]:
        return SAMPLE_ACCOUNTS

    @router.post("/sessions")
    def start_dev_session(context: CurrentContext, body: SignInEmailRequest) -> SessionReply:
        def sign_in(transaction: Transaction) -> SessionReply:
            return start_session(transaction, find_or_create_user(transaction, body.email).id)

        return run_transaction(context, sign_in)

    @router.get("/mailbox")
    def list_emails(context: CurrentContext) -> list[Email]:
        deliver_queued_emails(context)
        return mailbox.emails[::-1]

    @router.get("/clock")
    def get_time() -> dict[str, datetime]:
        return {"now": clock.get_now()}

    @router.put("/clock", status_code=HTTPStatus.NO_CONTENT)
    def set_time(context: CurrentContext, body: ClockState) -> None:
        clock.set_now(body.now)
        run_all_jobs(context)

    @router.post("/reset", status_code=HTTPStatus.NO_CONTENT)
    def reset_database(context: CurrentContext, body: ResetRequest) -> None:
        delete_all_rows(context.engine)
        clock.set_now(body.now)
        seed_database(context, body.time_zone)
        mailbox.emails.clear()

    return router
