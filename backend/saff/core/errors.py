from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_SIGN_IN_CODE = "INVALID_SIGN_IN_CODE"
    UNAUTHENTICATED = "UNAUTHENTICATED"
    FORBIDDEN = "FORBIDDEN"
    NOT_FOUND = "NOT_FOUND"
    METHOD_NOT_ALLOWED = "METHOD_NOT_ALLOWED"
    FULL = "FULL"
    DUPLICATE_GROUP = "DUPLICATE_GROUP"
    LOCKED = "LOCKED"
    RESERVATION_NOT_ACTIVE = "RESERVATION_NOT_ACTIVE"
    BOOKING_NOT_OPEN = "BOOKING_NOT_OPEN"
    SESSION_CANCELLED = "SESSION_CANCELLED"
    MOSQUE_UNAVAILABLE = "MOSQUE_UNAVAILABLE"
    CHECK_IN_CLOSED = "CHECK_IN_CLOSED"
    IDEMPOTENCY_KEY_REUSED = "IDEMPOTENCY_KEY_REUSED"
    OUTSIDE_CHECK_IN_RADIUS = "OUTSIDE_CHECK_IN_RADIUS"
    ALREADY_CHECKED_IN = "ALREADY_CHECKED_IN"
    WRONG_SESSION = "WRONG_SESSION"
    CAPACITY_BELOW_BOOKED = "CAPACITY_BELOW_BOOKED"
    SESSION_HAS_RESERVATIONS = "SESSION_HAS_RESERVATIONS"
    DUPLICATE_SESSION = "DUPLICATE_SESSION"
    PAYLOAD_TOO_LARGE = "PAYLOAD_TOO_LARGE"
    VALIDATION_FAILED = "VALIDATION_FAILED"
    EMAIL_LOCKED = "EMAIL_LOCKED"
    RATE_LIMITED = "RATE_LIMITED"
    INTERNAL_ERROR = "INTERNAL_ERROR"
    SERVICE_UNAVAILABLE = "SERVICE_UNAVAILABLE"


class FieldErrorReason(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    IN_PAST = "in_past"
    TOO_FAR_AHEAD = "too_far_ahead"
    NONEXISTENT_TIME = "nonexistent_time"
    HAS_RESERVATIONS = "has_reservations"


class DomainError(Exception):
    """A refused request. `details` are the optional fields of the API's `ErrorBody`."""

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class FieldError(DomainError):
    """A refused value. `field` is its camelCase name in the API."""

    def __init__(self, field: str, reason: FieldErrorReason, message: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, message, fields={field: reason})
        self.reason = reason


class NotFoundError(DomainError):
    def __init__(self, resource: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"The {resource} does not exist.")
