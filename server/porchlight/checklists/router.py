"""Drafts, the assist allowance, and holidays to draft for."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.concurrency import run_in_threadpool

from porchlight.accounts.sessions import CurrentUserId, get_current_user_id
from porchlight.checklists import assists
from porchlight.checklists.generator import ChecklistGenerator
from porchlight.checklists.holiday_calendar import list_upcoming_holidays
from porchlight.checklists.schemas import Allowance, DraftReply, DraftRequest, Holiday
from porchlight.core.context import ClientAddress, CurrentContext
from porchlight.core.schemas import CalendarDate
from porchlight.sync.idempotency import IdempotencyKey

RegionCode = Annotated[str, Query(pattern="^[A-Za-z]{2}$", description="ISO 3166-1 alpha-2.")]


def create_checklists_router(generator: ChecklistGenerator) -> APIRouter:
    router = APIRouter()

    @router.post("/assists")
    def get_allowance(context: CurrentContext, user_id: CurrentUserId) -> Allowance:
        """Returns this month's allowance, and uses none of it."""
        return assists.load_allowance(context, user_id)

    @router.post("/assists/checklist")
    async def draft_checklist(
        context: CurrentContext,
        user_id: CurrentUserId,
        client_address: ClientAddress,
        draft_id: IdempotencyKey,
        body: DraftRequest,
    ) -> DraftReply:
        """Uses one assist on success. A repeated key returns the first draft, and uses none."""
        await run_in_threadpool(assists.enforce_draft_rate_limits, context, user_id, client_address)
        return await assists.draft_checklist(context, generator, user_id, draft_id, body)

    @router.get("/holidays", dependencies=[Depends(get_current_user_id)])
    def list_holidays(region: RegionCode, today: CalendarDate) -> list[Holiday]:
        """Returns the holidays of the 365 days that start with `today`."""
        return list_upcoming_holidays(region, today)

    return router
