"""The synced invites. Circles and members are declared in `workflows.circle_entities`."""

from typing import Any

from porchlight.circles.models import Invite, ReceivedInvite
from porchlight.circles.received_invites import answer_received_invite
from porchlight.circles.schemas import InviteRow, ReceivedInviteFields, ReceivedInviteRow
from porchlight.sync.entity import Entity, UpdateHandler

ENTITIES: list[Entity[Any]] = [
    Entity("invite", Invite, InviteRow),
    Entity(
        "receivedInvite",
        ReceivedInvite,
        ReceivedInviteRow,
        update=UpdateHandler(ReceivedInviteFields, answer_received_invite),
    ),
]
