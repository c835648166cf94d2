"""Finds phrases and guest counts in titles and notes, as people type them."""

import re
import unicodedata
from collections.abc import Sequence

_NUMBER_WORDS = {
    "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8,
    "nine": 9, "ten": 10, "eleven": 11, "twelve": 12, "dozen": 12, "thirteen": 13, "fourteen": 14,
    "fifteen": 15, "sixteen": 16, "seventeen": 17, "eighteen": 18, "nineteen": 19, "twenty": 20,
    "thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90,
}  # fmt: skip
_NUMBER_WORD = re.compile(rf"\b({'|'.join(_NUMBER_WORDS)})\b")
_COMPOUND_NUMBER = re.compile(r"\b([2-9])0-([1-9])\b")
_WORD_HYPHEN = re.compile(r"(?<=\w)-(?=\w)")
_TRAILING_NEGATION = re.compile(
    r"(\bno|\bnot|\bwithout|n't)( (a|an|any|the|our|be|have|need|going|bringing|taking))* $"
)
_GUEST_COUNT = re.compile(
    r"\b(\d{1,3}) (?:\d{1,2} ?(?:(?:year|yr) olds|yos?)|kids|children|guests|people|adults|friends"
    r"|girls|boys|teens|toddlers|classmates|of us)\b"
)


def normalize_text(text: str) -> str:
    """Lowercases, drops accents and hyphens, spaces out emoji, and writes numbers as digits."""
    characters = (
        f" {character} " if unicodedata.category(character) == "So" else character
        for character in unicodedata.normalize("NFKD", text.replace("’", "'")).casefold()
        if unicodedata.category(character) != "Mn"
    )
    text = _NUMBER_WORD.sub(lambda match: str(_NUMBER_WORDS[match[0]]), "".join(characters))
    return " ".join(_WORD_HYPHEN.sub(" ", _COMPOUND_NUMBER.sub(r"\1\2", text)).split())


def compile_phrases(phrases: Sequence[str]) -> re.Pattern[str]:
    """Joins regular expressions into one that matches any of them as whole words."""
    return re.compile(rf"(?<!\w)(?:{'|'.join(phrases) or '(?!)'})(?!\w)")


def contains_phrase(phrases: re.Pattern[str], normalized_text: str) -> bool:
    """Ignores a negated match, such as "dog" in "not bringing the dog"."""
    return any(
        not _TRAILING_NEGATION.search(normalized_text, 0, match.start())
        for match in phrases.finditer(normalized_text)
    )


def parse_guest_count(normalized_text: str) -> int | None:
    """Adds up counts such as "10 kids and 4 adults". Returns None for a total under 2."""
    guest_count = sum(map(int, _GUEST_COUNT.findall(normalized_text)))
    return guest_count if guest_count > 1 else None
