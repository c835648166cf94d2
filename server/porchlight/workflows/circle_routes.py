"""Commands that change who is in a circle or who owns it."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from porchlight.accounts.sessions import CurrentUserId
from porchlight.billing.entitlements import refresh_entitlements
from porchlight.circles import redemption, service
from porchlight.circles.membership import find_member, list_account_holder_ids
from porchlight.circles.models import Circle
from porchlight.circles.permissions import require_circle_owner, require_member_manager
from porchlight.circles.schemas import (
    CreateCircleRequest,
    InviteCodeRequest,
    RedeemInviteReply,
    TransferOwnershipRequest,
)
from porchlight.core.context import ClientAddress, CurrentContext
from porchlight.sync.idempotency import IdempotencyKey, run_command
from porchlight.sync.transaction import Transaction, run_transaction
from porchlight.workflows import circle_lifecycle
from porchlight.workflows.remove_member import remove_member

router = APIRouter()


@router.post("/circles", status_code=HTTPStatus.NO_CONTENT)
def create_circle(
    context: CurrentContext,
    user_id: CurrentUserId,
    command_id: IdempotencyKey,
    body: CreateCircleRequest,
) -> None:
    def create_own_circle(transaction: Transaction) -> None:
        service.create_circle(transaction, body)
        if body.is_household:
            refresh_entitlements(transaction, [user_id])

    run_command(context, user_id, command_id, create_own_circle)


@router.delete("/circles/{circle_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_circle(context: CurrentContext, user_id: CurrentUserId, circle_id: UUID) -> None:
    def delete_own_circle(transaction: Transaction) -> None:
        circle_lifecycle.delete_circle(transaction, _get_own_circle(transaction, circle_id))

    run_transaction(context, delete_own_circle, user_id=user_id)


@router.put("/circles/{circle_id}/owner", status_code=HTTPStatus.NO_CONTENT)
def transfer_circle_ownership(
    context: CurrentContext, user_id: CurrentUserId, circle_id: UUID, body: TransferOwnershipRequest
) -> None:
    def transfer_own_circle(transaction: Transaction) -> None:
        circle = _get_own_circle(transaction, circle_id)
        circle_lifecycle.transfer_ownership(transaction, circle, body.owner_id)

    run_transaction(context, transfer_own_circle, user_id=user_id)


@router.delete("/circles/{circle_id}/members/{person_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_circle_member(
    context: CurrentContext, user_id: CurrentUserId, circle_id: UUID, person_id: UUID
) -> None:
    """Leaves the circle when `person_id` is the caller's. An absent member is not an error."""

    def remove_managed_member(transaction: Transaction) -> None:
        circle = transaction.get_readable_row(Circle, circle_id)
        if member := find_member(transaction, circle.id, person_id):
            require_member_manager(transaction, member)
            remove_member(transaction, member)

    run_transaction(context, remove_managed_member, user_id=user_id)


@router.post("/invites/redeem")
def redeem_invite(
    context: CurrentContext,
    user_id: CurrentUserId,
    client_address: ClientAddress,
    body: InviteCodeRequest,
) -> RedeemInviteReply:
    def join_circle(transaction: Transaction) -> RedeemInviteReply:
        circle = redemption.redeem_invite(transaction, body.code)
        if circle.is_household:
            refresh_entitlements(transaction, list_account_holder_ids(transaction, circle.id))
        return RedeemInviteReply(circle_id=circle.id, circle_name=circle.name)

    redemption.count_code_attempt(context, user_id, client_address)
    return run_transaction(context, join_circle, user_id=user_id)


def _get_own_circle(transaction: Transaction, circle_id: UUID) -> Circle:
    circle = transaction.get_readable_row(Circle, circle_id)
    require_circle_owner(transaction, circle)
    return circle
