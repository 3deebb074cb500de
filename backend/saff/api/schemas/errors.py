from saff.api.schemas.base import Omittable, ResponseModel
from saff.api.schemas.door import RosterEntry
from saff.api.schemas.sessions import PrayerSession
from saff.core.errors import ErrorCode, FieldErrorReason
from saff.core.timetable_import.errors import FileErrorCode


class ErrorBody(ResponseModel):
    """Optional fields by code.

    VALIDATION_FAILED: `fields`. FULL: `spotsLeft`. CAPACITY_BELOW_BOOKED: `bookedSpots`.
    EMAIL_LOCKED, RATE_LIMITED: `retryAfterSeconds`. WRONG_SESSION, CHECK_IN_CLOSED: `session`.
    ALREADY_CHECKED_IN, RESERVATION_NOT_ACTIVE at check-in: `entry`.
    VALIDATION_FAILED of a timetable file: `fileError`.
    """

    code: ErrorCode
    message: str
    fields: Omittable[dict[str, FieldErrorReason]] = None
    file_error: Omittable[FileErrorCode] = None
    spots_left: Omittable[int] = None
    booked_spots: Omittable[int] = None
    retry_after_seconds: Omittable[int] = None
    entry: Omittable[RosterEntry] = None
    session: Omittable[PrayerSession] = None
