import re

from porchlight.accounts.models import Tone
from porchlight.nudges.wording import compose_due_wording

BODIES = [compose_due_wording("x", tone, index + 1).body for tone in Tone for index in range(5)]


def test_each_tone_and_attempt_has_its_own_sentence():
    assert len(set(BODIES)) == 10


def test_wording_has_no_count_blame_or_exclamation():
    pattern = re.compile(r"[\d!]|\b(late|overdue|missed|failed|forgot|again|should)\b", re.I)

    assert [body for body in BODIES if pattern.search(body)] == []


def test_labels_precede_the_sentence():
    wording = compose_due_wording("Maps", Tone.FIRM, 1, "Lake weekend", None)

    assert (wording.title, wording.body) == ("Maps", "Lake weekend · This is due now.")
