"""The base class and the field types of request and response bodies."""

import re
import unicodedata
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MIN_YEAR = 1900
MAX_YEAR = 2200
USER_MESSAGE_ERROR_TYPE = "user_message"

_CONTROL_CHARACTERS_AND_SPACES = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")
_LONE_SURROGATES = re.compile(r"[\ud800-\udfff]")


class ApiModel(BaseModel):
    """A JSON object with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", from_attributes=True
    )


def create_field_error(message: str) -> PydanticCustomError:
    """Creates a validator's error whose `message` is shown to the user unchanged."""
    return PydanticCustomError(USER_MESSAGE_ERROR_TYPE, "{message}", {"message": message})


def normalize_line(value: object) -> object:
    """Trims a string, composes its accents, and collapses whitespace and control characters."""
    if not isinstance(value, str):
        return value
    line = _CONTROL_CHARACTERS_AND_SPACES.sub(" ", _LONE_SURROGATES.sub("", value))
    return unicodedata.normalize("NFC", line).strip()


def _normalize_email(address: str) -> str:
    # Mail libraries decode an RFC 2047 word here, and would deliver to a different mailbox.
    if "=?" in address:
        raise create_field_error("That email doesn’t look right.")
    return address.lower()


def _check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise create_field_error(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


@cache
def _get_time_zone_names() -> set[str]:
    return available_timezones()


def _check_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise create_field_error("That isn’t a time zone we know.")
    return name


SingleLine = BeforeValidator(normalize_line)
"""Place it after the length constraints, so that they measure the normalized text."""

Name = Annotated[str, Field(min_length=1, max_length=40), SingleLine]
Title = Annotated[str, Field(min_length=1, max_length=120), SingleLine]
Note = Annotated[str, Field(max_length=200), SingleLine]
EmailAddress = Annotated[EmailStr, AfterValidator(_normalize_email), SingleLine]
Instant = Annotated[AwareDatetime, AfterValidator(_check_year), AfterValidator(_convert_to_utc)]
CalendarDate = Annotated[date, AfterValidator(_check_year)]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimeZoneName = Annotated[str, AfterValidator(_check_time_zone)]
