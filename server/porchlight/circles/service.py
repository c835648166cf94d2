"""Creates circles and adds account holders to them."""

from collections import Counter
from uuid import UUID

from porchlight.accounts.users import get_user
from porchlight.circles.limits import require_circle_capacity, require_no_household
from porchlight.circles.membership import list_members, list_memberships
from porchlight.circles.models import Circle, CircleMember, MemberColor, MemberKind, MemberRole
from porchlight.circles.schemas import CreateCircleRequest
from porchlight.sync.transaction import Transaction


def create_circle(transaction: Transaction, request: CreateCircleRequest) -> None:
    require_circle_capacity(transaction, transaction.user_id)
    if request.is_household:
        require_no_household(transaction, transaction.user_id)
    transaction.create_scope(request.id)
    transaction.session.add(
        Circle(
            id=request.id,
            scope_id=request.id,
            name=request.name,
            owner_id=transaction.user_id,
            is_household=request.is_household,
            created_at=transaction.now,
        )
    )
    add_account_member(
        transaction, request.id, transaction.user_id, request.member_id, MemberRole.OWNER
    )


def add_account_member(
    transaction: Transaction,
    circle_id: UUID,
    user_id: UUID,
    member_id: UUID,
    role: MemberRole = MemberRole.MEMBER,
) -> None:
    transaction.session.add(
        CircleMember(
            id=member_id,
            scope_id=circle_id,
            person_id=user_id,
            user_id=user_id,
            name=get_user(transaction, user_id).display_name,
            kind=MemberKind.ACCOUNT,
            role=role,
            color=choose_member_color(transaction, circle_id, user_id),
            created_at=transaction.now,
        )
    )
    transaction.touch_scope(user_id)


def choose_member_color(transaction: Transaction, circle_id: UUID, user_id: UUID) -> MemberColor:
    """Returns a color that the fewest members have, preferring one that the user has elsewhere."""
    color_counts = Counter(member.color for member in list_members(transaction, circle_id))
    own_colors = {member.color for member in list_memberships(transaction, user_id)}
    return min(MemberColor, key=lambda color: (color_counts[color], color not in own_colors))


def rename_memberships(transaction: Transaction, user_id: UUID, name: str) -> None:
    for member in list_memberships(transaction, user_id):
        member.name = name
