"""The conditions under which a session accepts spots."""

from datetime import datetime, timedelta
from uuid import UUID

from saff.core.enums import MosqueStatus, SessionStatus
from saff.core.errors import DomainError, ErrorCode, FieldError, FieldErrorReason
from saff.core.records import MosqueRecord, ReservationRecord, SessionRecord

BOOKING_RANGE = timedelta(days=7)


def require_not_started(session: SessionRecord, now: datetime) -> None:
    if now >= session.locks_at:
        raise DomainError(ErrorCode.LOCKED, "The session has started.")


def require_scheduled(session: SessionRecord) -> None:
    if session.status is not SessionStatus.SCHEDULED:
        raise DomainError(ErrorCode.SESSION_CANCELLED, "The session is cancelled.")


def require_available(session: SessionRecord) -> None:
    require_scheduled(session)
    if session.mosque.status is not MosqueStatus.APPROVED:
        raise DomainError(ErrorCode.MOSQUE_UNAVAILABLE, f"The mosque is {session.mosque.status}.")


def require_bookable(session: SessionRecord, now: datetime) -> None:
    require_not_started(session, now)
    require_available(session)
    if session.date > session.mosque.get_local_date(now) + BOOKING_RANGE:
        message = f"date {session.date} is more than {BOOKING_RANGE.days} days ahead."
        raise DomainError(ErrorCode.BOOKING_NOT_OPEN, message)


def require_within_booking_limit(mosque: MosqueRecord, spots: int) -> None:
    if spots > mosque.max_spots_per_booking:
        message = f"spots {spots} exceeds maxSpotsPerBooking {mosque.max_spots_per_booking}."
        raise FieldError("spots", FieldErrorReason.OUT_OF_RANGE, message)


def require_spots_left(session: SessionRecord, spots: int) -> None:
    if spots > session.spots_left:
        raise DomainError(
            ErrorCode.FULL,
            f"The request needs {spots} spots, but spotsLeft is {session.spots_left}.",
            spots_left=session.spots_left,
        )


def require_check_in_open(session: SessionRecord, now: datetime) -> None:
    if not session.is_check_in_open(now):
        message = "The time is outside the session's check-in window."
        raise DomainError(ErrorCode.CHECK_IN_CLOSED, message, session=session)


def build_fingerprint(session_id: UUID, spots: int) -> str:
    return f"{session_id}:{spots}"


def require_same_request(original: ReservationRecord, session_id: UUID, spots: int) -> None:
    if original.request_fingerprint != build_fingerprint(session_id, spots):
        message = "Idempotency-Key was first used with another sessionId or spots."
        raise DomainError(ErrorCode.IDEMPOTENCY_KEY_REUSED, message)
