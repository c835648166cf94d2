"""What only a circle's owner, or a tracked person's guardian, may do."""

from porchlight.circles.models import Circle, CircleMember
from porchlight.core.errors import ForbiddenError
from porchlight.sync.transaction import Transaction


def require_circle_owner(transaction: Transaction, circle: Circle) -> None:
    if circle.owner_id != transaction.user_id:
        raise ForbiddenError(
            "not_owner",
            detail=f"User {transaction.user_id} does not own circle {circle.id}",
            message="Only the circle’s owner can do that.",
        )


def require_member_manager(transaction: Transaction, member: CircleMember) -> None:
    """Checks that the user is `member`, their guardian, or the circle's owner."""
    circle = transaction.session.get_one(Circle, member.scope_id)
    if transaction.user_id not in (member.user_id, member.guardian_id, circle.owner_id):
        raise ForbiddenError(
            "not_owner",
            detail=f"User {transaction.user_id} is not the manager of member {member.id}",
            message=(
                f"Only {member.name} or the circle’s owner can do that."
                if member.user_id
                else f"Only {member.name}’s guardian or the circle’s owner can do that."
            ),
        )
