"""The text of refill nudges. It can appear on a lock screen, so it never names the medication."""

from enum import StrEnum

from porchlight.accounts.models import Tone
from porchlight.nudges.models import NudgeActions
from porchlight.nudges.planner import Wording


class RefillStep(StrEnum):
    ORDER = "order"
    PICKUP = "pickup"


_FIRST_BODIES = {
    (RefillStep.ORDER, Tone.GENTLE): "Good moment to order it?",
    (RefillStep.ORDER, Tone.FIRM): "It’s due today. Order it or snooze it.",
    (RefillStep.PICKUP, Tone.GENTLE): "It may be ready to pick up.",
    (RefillStep.PICKUP, Tone.FIRM): "Check whether it’s ready, and pick it up.",
}
_LATER_BODIES = {
    (RefillStep.ORDER, Tone.GENTLE): "It’s here to order when you’re ready.",
    (RefillStep.ORDER, Tone.FIRM): "It’s still open. Order it or snooze it.",
    (RefillStep.PICKUP, Tone.GENTLE): "Passing the pharmacy today?",
    (RefillStep.PICKUP, Tone.FIRM): "It’s still open. Pick it up or snooze it.",
}


def compose_step_wording(title: str, step: RefillStep, tone: Tone, attempt: int) -> Wording:
    bodies = _FIRST_BODIES if attempt == 1 else _LATER_BODIES
    return Wording(title, bodies[step, tone], NudgeActions.DONE_OR_SNOOZE)


def compose_request_wording(title: str, requester_name: str) -> Wording:
    return Wording(title, f"{requester_name} asked if you can look after it.", NudgeActions.NONE)
