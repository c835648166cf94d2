"""Turns every exception into a response with the one error shape."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DataError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from porchlight.core.errors import (
    ApiError,
    ErrorBody,
    InvalidInputError,
    UnavailableError,
    convert_validation_errors,
)

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(by_alias=True), status_code=error.status_code)


def create_unstorable_input_error() -> InvalidInputError:
    return InvalidInputError(
        "invalid_input",
        detail="The database rejected a value in the request",
        message="That couldn’t be saved as it is.",
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(DataError)
    async def handle_data_error(_request: Request, _error: DataError) -> JSONResponse:
        return create_error_response(create_unstorable_input_error())

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        is_too_large = error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        body = ErrorBody(
            code="body_too_large" if is_too_large else HTTPStatus(error.status_code).name.lower(),
            detail=error.detail,
            message=(
                "That’s more than the 4 MB we can take at once."
                if is_too_large
                else "That didn’t work. Updating Porchlight may help."
            ),
        )
        return JSONResponse(body.model_dump(by_alias=True), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", type(error).__name__)
        return create_error_response(
            UnavailableError(
                "database_unavailable",
                detail="The database did not complete the request",
                message="Porchlight is busy. Try again in a moment.",
            )
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        body = ErrorBody(
            code="internal_error",
            detail=f"Unhandled {type(error).__name__}",
            message="Something went wrong on our side. Try again in a moment.",
        )
        return JSONResponse(body.model_dump(by_alias=True), HTTPStatus.INTERNAL_SERVER_ERROR)
