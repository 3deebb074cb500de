"""Maps every exception to a JSON `ErrorBody`."""

import structlog
from flask import Flask, Response
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from saff.api.schemas.errors import ErrorBody
from saff.core.errors import DomainError, ErrorCode, FieldErrorReason
from saff.logs import describe_error

logger = structlog.get_logger()

# Every other code is a conflict with the current state.
CONFLICT_STATUS = 409
STATUS_BY_CODE = {
    ErrorCode.INVALID_SIGN_IN_CODE: 401,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.EMAIL_LOCKED: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}
CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
REASON_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorReason.REQUIRED,
    "string_too_short": FieldErrorReason.TOO_SHORT,
    "too_short": FieldErrorReason.TOO_SHORT,
    "string_too_long": FieldErrorReason.TOO_LONG,
    "too_long": FieldErrorReason.TOO_LONG,
    "greater_than_equal": FieldErrorReason.OUT_OF_RANGE,
    "less_than_equal": FieldErrorReason.OUT_OF_RANGE,
    "year_out_of_range": FieldErrorReason.OUT_OF_RANGE,
}
MAX_REPORTED_FIELDS = 20


def get_field_reason(details: ErrorDetails) -> FieldErrorReason:
    value = details["input"]
    if value is None or (isinstance(value, str) and not value.strip()):
        return FieldErrorReason.REQUIRED
    return REASON_BY_PYDANTIC_TYPE.get(details["type"], FieldErrorReason.INVALID)


def convert_validation_error(error: ValidationError) -> DomainError:
    details_by_field = {
        ".".join(map(str, details["loc"])) or "body": details
        for details in error.errors(include_url=False)[:MAX_REPORTED_FIELDS]
    }
    return DomainError(
        ErrorCode.VALIDATION_FAILED,
        "; ".join(f"{field}: {details['msg']}" for field, details in details_by_field.items()),
        fields={field: get_field_reason(details) for field, details in details_by_field.items()},
    )


def handle_domain_error(error: DomainError) -> Response:
    body = ErrorBody.model_validate({"code": error.code, "message": error.message, **error.details})
    response = Response(
        body.model_dump_json(exclude_unset=True),
        STATUS_BY_CODE.get(error.code, CONFLICT_STATUS),
        content_type="application/json",
    )
    if body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.retry_after_seconds)
    return response


def handle_http_error(error: HTTPException) -> Response:
    code = CODE_BY_HTTP_STATUS.get(error.code or 400, ErrorCode.VALIDATION_FAILED)
    response = handle_domain_error(DomainError(code, error.description or error.name))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or ())
    return response


def handle_database_outage(error: Exception) -> Response:
    logger.warning("database_unavailable", error_type=type(getattr(error, "orig", error)).__name__)
    message = "The database is unreachable, or a lock was not acquired in time."
    return handle_domain_error(DomainError(ErrorCode.SERVICE_UNAVAILABLE, message))


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("unexpected_error", **describe_error(error))
    return handle_domain_error(DomainError(ErrorCode.INTERNAL_ERROR, "Unexpected server error."))


def handle_driver_error(error: exc.DBAPIError) -> Response:
    # psycopg reports some disconnections, such as an idle timeout, as other error classes.
    if isinstance(error, exc.OperationalError) or error.connection_invalidated:
        return handle_database_outage(error)
    return handle_unexpected_error(error)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(DomainError, handle_domain_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(exc.DBAPIError, handle_driver_error)
    app.register_error_handler(exc.TimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)
