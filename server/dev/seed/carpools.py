"""A weekly soccer carpool whose next ride still needs a driver."""

from functools import partial
from uuid import UUID

from sqlmodel import col, delete, select

from dev.seed.accounts import DANA, PRIYA, SAM
from dev.seed.calendars import find_event_id
from dev.seed.circles import JONAH_ID, MAYA_ID, SOCCER_ID
from dev.seed.seeder import Seeder, derive_sample_id
from porchlight.carpools.answers import answer_own_legs
from porchlight.carpools.models import Carpool
from porchlight.carpools.queries import list_rides
from porchlight.carpools.schemas import LegAction, SeenLeg
from porchlight.core.email_outbox import QueuedEmail
from porchlight.nudges.models import Nudge, TargetType
from porchlight.nudges.planner import NOTICE_ATTEMPT
from porchlight.sync.transaction import Transaction

SERIES_ID = derive_sample_id("Soccer practice series")
CARPOOL_ID = derive_sample_id("Soccer practice carpool")
TO_LEG_ID = derive_sample_id("Soccer practice there")
FROM_LEG_ID = derive_sample_id("Soccer practice home")

ANSWERS = [
    (PRIYA, LegAction.DECLINE),
    (PRIYA, LegAction.CLAIM),
    (SAM, LegAction.CLAIM),
    (PRIYA, LegAction.CLAIM),
    (DANA, LegAction.CLAIM),
    (SAM, LegAction.CLAIM),
]
"""One answer for each of the first legs, in order of departure."""


def seed_carpools(seeder: Seeder) -> None:
    seeder.create_row(
        DANA.id,
        "carpool",
        CARPOOL_ID,
        scopeId=SOCCER_ID,
        eventId=find_event_id(seeder, "Soccer practice"),
        seriesId=SERIES_ID,
        riderIds=[MAYA_ID, JONAH_ID],
        candidateIds=[DANA.id, SAM.id, PRIYA.id],
        legs=[
            _build_leg(seeder, TO_LEG_ID, "to", "16:10", "Oak Hill School, front gate"),
            _build_leg(seeder, FROM_LEG_ID, "from", "17:45", "North parking lot"),
        ],
    )
    legs = seeder.run_as(DANA.id, _list_series_legs)
    for leg, (account, action) in zip(legs, ANSWERS, strict=False):
        seeder.run_as(account.id, partial(answer_own_legs, action=action, legs=[leg]))
    seeder.run_as(DANA.id, _discard_notices)


def _build_leg(
    seeder: Seeder, leg_id: UUID, direction: str, wall_time: str, pickup_text: str
) -> dict[str, object]:
    depart_at = seeder.get_instant(1, wall_time)
    return {"id": leg_id, "direction": direction, "departAt": depart_at, "pickupText": pickup_text}


def _list_series_legs(transaction: Transaction) -> list[SeenLeg]:
    rides = list_rides(transaction.session, col(Carpool.series_id) == SERIES_ID)
    return [SeenLeg(id=ride.leg.id, depart_at=ride.leg.depart_at) for ride in rides]


def _discard_notices(transaction: Transaction) -> None:
    """The sample answers stand for earlier days, so their notices are not delivered now."""
    session = transaction.session
    notices = select(Nudge).where(
        Nudge.scope_id == SOCCER_ID,
        Nudge.target_type == TargetType.LEG,
        Nudge.attempt == NOTICE_ATTEMPT,
    )
    for notice in session.exec(notices).all():
        session.delete(notice)
    session.exec(delete(QueuedEmail).where(col(QueuedEmail.scope_id) == SOCCER_ID))
