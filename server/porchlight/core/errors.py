"""The one error shape, and the exceptions that services raise to produce it."""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic.alias_generators import to_snake

from porchlight.core.schemas import USER_MESSAGE_ERROR_TYPE, ApiModel


class ErrorBody(ApiModel):
    code: str
    """A stable identifier for programs."""
    detail: str
    """A technical description. It holds ids and limits, never users' text."""
    message: str
    """A sentence for the user."""
    field: str | None = None
    """The camelCase name of the input that caused the error, if one did."""


class ApiError(Exception):
    """A refusal. Raising it rolls the transaction back."""

    status_code = 400

    def __init__(self, code: str, *, detail: str, message: str, field: str | None = None) -> None:
        super().__init__(detail)
        self.body = ErrorBody(code=code, detail=detail, message=message, field=field)


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Describes the first of Pydantic's `errors`, without repeating the rejected input."""
    error = errors[0]
    names = [part for part in error["loc"] if isinstance(part, str) and part != "body"]
    field = names[-1] if names else None
    return InvalidInputError(
        "invalid_input",
        detail=f"{'.'.join(map(str, error['loc']))} failed the check {error['type']}",
        message=_describe_validation_error(error, field),
        field=field,
    )


def _describe_validation_error(error: Mapping[str, Any], field: str | None) -> str:
    label = to_snake(field or "value").replace("_", " ")
    limits = error.get("ctx", {})
    match error["type"]:
        case error_type if error_type == USER_MESSAGE_ERROR_TYPE:
            return str(error["msg"])
        case "missing" | "string_too_short" | "too_short":
            return f"The {label} can’t be empty."
        case "string_too_long":
            return f"The {label} can be up to {limits['max_length']:,} characters."
        case "too_long":
            return f"That’s more than the limit of {limits['max_length']:,} {label}."
        case "greater_than_equal":
            return f"The {label} must be at least {limits['ge']}."
        case "less_than_equal":
            return f"The {label} can be at most {limits['le']}."
        case _:
            return f"That {label} doesn’t look right."
