"""Domain errors. Each has a stable `code`, which the app translates."""

import logging
from typing import Any, ClassVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field

from siteattest.schemas import Schema

logger = logging.getLogger(__name__)


class DomainError(Exception):
    """Subclass it directly. The message is for developers and never shown in the app."""

    code: ClassVar[str]
    status_code: ClassVar[int] = 409


class InvalidInputError(DomainError):
    code = "invalid_input"
    status_code = 422


class UnauthenticatedError(DomainError):
    code = "unauthenticated"
    status_code = 401


class ForbiddenError(DomainError):
    code = "forbidden"
    status_code = 403


class NotFoundError(DomainError):
    """Also raised for a row outside the caller's scope, so that its existence stays hidden."""

    code = "not_found"
    status_code = 404


class IdConflictError(DomainError):
    code = "id_conflict"


class ServerUnavailableError(DomainError):
    code = "server_unavailable"
    status_code = 503


def add_error_code_enum(json_schema: dict[str, Any]) -> None:
    json_schema["enum"] = sorted(error_type.code for error_type in DomainError.__subclasses__())


class ErrorBody(Schema):
    code: str = Field(json_schema_extra=add_error_code_enum)
    message: str

    @classmethod
    def from_error(cls, error: DomainError) -> "ErrorBody":
        return cls(code=error.code, message=str(error))


async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
    return JSONResponse(ErrorBody.from_error(error).model_dump(), status_code=error.status_code)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # The input values are omitted because they can hold passwords.
    details = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()[:5]]
    return await handle_domain_error(request, InvalidInputError("; ".join(details)))


async def handle_pool_timeout(request: Request, error: Exception) -> JSONResponse:
    """A 500 would make phones resend their batches item by item, and so add to the load."""
    logger.warning("No database connection became free: %s", error)
    return await handle_domain_error(request, ServerUnavailableError("The server is overloaded"))
