"""The monthly allowance of assists, and the drafts that are charged to it."""

import logging
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session, col, delete

from porchlight.accounts.models import User
from porchlight.accounts.users import get_user
from porchlight.checklists.generator import ChecklistGenerator, DraftGenerationError
from porchlight.checklists.models import ChargedDraft
from porchlight.checklists.schemas import Allowance, Draft, DraftReply, DraftRequest
from porchlight.core.context import Context
from porchlight.core.database import connect_autocommit
from porchlight.core.errors import ForbiddenError, UnavailableError
from porchlight.core.rate_limits import RateLimit, enforce_rate_limit
from porchlight.sync.transaction import Transaction, run_transaction

MONTHLY_ASSIST_LIMIT = 20
CHARGED_DRAFT_RETENTION = timedelta(days=1)
DRAFTS_PER_ACCOUNT = RateLimit("drafts_per_account", 60, timedelta(hours=1))
DRAFTS_PER_CLIENT = RateLimit("drafts_per_client", 600, timedelta(hours=1))

logger = logging.getLogger(__name__)


def get_period_start(user: User, now: datetime) -> date:
    """Returns the first day of the user's current month.

    The period never moves back, so no change of time zone grants a month's assists twice.
    """
    month_start = now.astimezone(ZoneInfo(user.time_zone)).date().replace(day=1)
    return max(month_start, user.ai_period_start or month_start)


def compute_allowance(user: User, now: datetime) -> Allowance:
    period_start = get_period_start(user, now)
    return Allowance(
        used=user.ai_assists_used if user.ai_period_start == period_start else 0,
        limit=None if user.is_entitled(now) else MONTHLY_ASSIST_LIMIT,
        resets_on=(period_start + timedelta(days=31)).replace(day=1),
    )


def load_allowance(context: Context, user_id: UUID) -> Allowance:
    with Session(context.engine) as session:
        return compute_allowance(session.get_one(User, user_id), context.clock.get_now())


def enforce_draft_rate_limits(context: Context, user_id: UUID, client_address: str) -> None:
    enforce_rate_limit(context, DRAFTS_PER_ACCOUNT, user_id)
    enforce_rate_limit(context, DRAFTS_PER_CLIENT, client_address)


async def draft_checklist(
    context: Context,
    generator: ChecklistGenerator,
    user_id: UUID,
    draft_id: UUID,
    request: DraftRequest,
) -> DraftReply:
    """Generates between two transactions, so no lock or connection is held during the wait."""

    def check_request(transaction: Transaction) -> DraftReply | None:
        reply = _find_charged_draft(transaction, draft_id)
        if reply is None:
            _require_assist(transaction)
        return reply

    if reply := await run_in_threadpool(run_transaction, context, check_request, user_id=user_id):
        return reply
    try:
        draft = await generator.generate_draft(request)
    except DraftGenerationError as error:
        logger.warning("Draft generation failed: %s", error)
        raise UnavailableError(
            "draft_failed",
            detail="The checklist generator produced no usable draft",
            message="The draft didn’t come through, and no assist was used. Try again in a moment.",
        ) from error

    def charge_unless_raced(transaction: Transaction) -> DraftReply:
        return check_request(transaction) or _charge_draft(transaction, draft_id, draft)

    return await run_in_threadpool(run_transaction, context, charge_unless_raced, user_id=user_id)


def purge_charged_drafts(context: Context) -> None:
    is_expired = col(ChargedDraft.created_at) <= context.clock.get_now() - CHARGED_DRAFT_RETENTION
    with connect_autocommit(context.engine) as connection:
        connection.execute(delete(ChargedDraft).where(is_expired))


def _get_allowance(transaction: Transaction) -> Allowance:
    return compute_allowance(get_user(transaction, transaction.user_id), transaction.now)


def _require_assist(transaction: Transaction) -> None:
    allowance = _get_allowance(transaction)
    if allowance.limit is not None and allowance.used >= allowance.limit:
        raise ForbiddenError(
            "no_assists_left",
            detail=f"All {allowance.limit} assists are used until {allowance.resets_on}",
            message="No assists left this month",
        )


def _find_charged_draft(transaction: Transaction, draft_id: UUID) -> DraftReply | None:
    stored = transaction.session.get(ChargedDraft, {"id": draft_id, "user_id": transaction.user_id})
    if stored is None:
        return None
    return DraftReply(**stored.draft, allowance=_get_allowance(transaction))


def _charge_draft(transaction: Transaction, draft_id: UUID, draft: Draft) -> DraftReply:
    user = get_user(transaction, transaction.user_id)
    # An entitled user's drafts are not counted, so a lapse leaves the free allowance whole.
    if not user.is_entitled(transaction.now):
        user.ai_assists_used = compute_allowance(user, transaction.now).used + 1
        user.ai_period_start = get_period_start(user, transaction.now)
    values = draft.model_dump(mode="json")
    transaction.session.add(
        ChargedDraft(id=draft_id, user_id=user.id, draft=values, created_at=transaction.now)
    )
    return DraftReply(**values, allowance=compute_allowance(user, transaction.now))
