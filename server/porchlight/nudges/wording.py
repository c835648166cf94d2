"""The text of a nudge for something that is due. It never counts attempts or elapsed time."""

from porchlight.accounts.models import Tone
from porchlight.nudges.models import NudgeActions
from porchlight.nudges.planner import Wording

# One sentence per attempt. The subject is the notification's title and not part of the sentence,
# because users type it as anything from a noun to a command, in any language.
_DUE_SENTENCES = {
    Tone.GENTLE: (
        "Good moment for this?",
        "It’s here when you’re ready.",
        "Would this fit into today?",
        "One small step is plenty. Snoozing is fine too.",
        "It will wait on your list until you’re ready.",
    ),
    Tone.FIRM: (
        "This is due now.",
        "Still open. Do it or snooze it.",
        "Still open. Pick a time for it today.",
        "Still open. Do it, snooze it or hand it over.",
        "It stays on your list until it’s done.",
    ),
}


def compose_due_wording(subject: str, tone: Tone, attempt: int, *labels: str | None) -> Wording:
    """`attempt` is 1 to 5. `labels`, such as a list's title, precede the sentence."""
    body = " · ".join([*filter(None, labels), _DUE_SENTENCES[tone][attempt - 1]])
    return Wording(subject, body, NudgeActions.DONE_OR_SNOOZE)
