"""The sample circles, their people, and an invite that waits for Dana."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from dev.seed.accounts import ALEX, DANA, HANA, HANAS_RELATIVES, PRIYA, SAM, SampleAccount
from dev.seed.seeder import Seeder, derive_sample_id
from porchlight.circles.invites import create_invite
from porchlight.circles.membership import list_memberships
from porchlight.circles.models import MemberColor
from porchlight.circles.received_invites import deliver_addressed_invites
from porchlight.circles.schemas import CreateCircleRequest, CreateInviteRequest
from porchlight.circles.service import add_account_member, create_circle
from porchlight.sync.transaction import Transaction

HOME_ID = derive_sample_id("Home")
SOCCER_ID = derive_sample_id("Soccer families")
GRANDMA_ID = derive_sample_id("Grandma Ruth")
FULL_HOUSE_ID = derive_sample_id("Full house")
SWIM_TEAM_ID = derive_sample_id("Swim team parents")

MAYA_ID = derive_sample_id("Maya")
LEO_ID = derive_sample_id("Leo")
JONAH_ID = derive_sample_id("Jonah")
RUTH_ID = derive_sample_id("Ruth")


def seed_circles(seeder: Seeder) -> None:
    _seed_circle(seeder, "Home", DANA, [SAM], is_household=True)
    _seed_tracked_person(seeder, HOME_ID, "Maya", DANA, MemberColor.PINK)
    _seed_tracked_person(seeder, HOME_ID, "Leo", DANA, MemberColor.YELLOW)

    _seed_circle(seeder, "Soccer families", DANA, [SAM, PRIYA])
    _seed_tracked_person(seeder, SOCCER_ID, "Maya", DANA, MemberColor.PINK)
    _seed_tracked_person(seeder, SOCCER_ID, "Jonah", PRIYA, MemberColor.ORANGE)

    _seed_circle(seeder, "Grandma Ruth", ALEX, [DANA])
    _seed_tracked_person(seeder, GRANDMA_ID, "Ruth", ALEX, MemberColor.PURPLE)

    _seed_circle(seeder, "Full house", HANA, HANAS_RELATIVES, is_household=True)

    _seed_circle(seeder, "Swim team parents", PRIYA, [])
    request = CreateInviteRequest(circle_id=SWIM_TEAM_ID, email=DANA.email)
    seeder.run_as(PRIYA.id, lambda transaction: create_invite(transaction, request))
    deliver_addressed_invites(seeder.context)

    _seed_account_color(seeder, DANA, MemberColor.GREEN)
    _seed_account_color(seeder, ALEX, MemberColor.BLUE)
    _seed_account_color(seeder, PRIYA, MemberColor.PURPLE)


def _seed_circle(
    seeder: Seeder,
    name: str,
    owner: SampleAccount,
    members: Sequence[SampleAccount],
    *,
    is_household: bool = False,
) -> None:
    request = CreateCircleRequest(
        id=derive_sample_id(name), member_id=uuid4(), name=name, is_household=is_household
    )
    seeder.run_as(owner.id, lambda transaction: create_circle(transaction, request))
    for member in members:
        _seed_account_member(seeder, request.id, member)


def _seed_account_member(seeder: Seeder, circle_id: UUID, account: SampleAccount) -> None:
    def join_circle(transaction: Transaction) -> None:
        transaction.require_scopes([circle_id])
        add_account_member(transaction, circle_id, account.id, uuid4())

    seeder.run_as(account.id, join_circle)


def _seed_account_color(seeder: Seeder, account: SampleAccount, color: MemberColor) -> None:
    def set_color(transaction: Transaction) -> None:
        for member in list_memberships(transaction, account.id):
            member.color = color

    seeder.run_as(account.id, set_color)


def _seed_tracked_person(
    seeder: Seeder, circle_id: UUID, name: str, guardian: SampleAccount, color: MemberColor
) -> None:
    seeder.create_row(
        guardian.id,
        "circleMember",
        uuid4(),
        scopeId=circle_id,
        personId=derive_sample_id(name),
        name=name,
        color=color,
    )
