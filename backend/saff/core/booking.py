"""The transaction that creates a reservation or a waitlist entry."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, bindparam, select
from sqlalchemy.orm import aliased

from saff.core import booking_rules, queries, reservation_store
from saff.core.enums import ACTIVE_STATUSES, LIVE_STATUSES, ReservationStatus
from saff.core.errors import DomainError, ErrorCode
from saff.core.models import Reservation
from saff.core.records import ReservationRecord, SessionRecord, UserRecord
from saff.core.timetable import IS_USERS_GROUP_RESERVATION

_original = aliased(Reservation)
GET_BOOKING_STATE = queries.GET_SESSION.outerjoin(
    Reservation, IS_USERS_GROUP_RESERVATION
).add_columns(
    Reservation.id,
    Reservation.status,
    select(_original.id)
    .where(
        _original.user_id == bindparam("user_id"),
        _original.idempotency_key == bindparam("idempotency_key"),
    )
    .scalar_subquery(),
)


@dataclass(frozen=True)
class BookingRequest:
    session_id: UUID
    spots: int
    attendee_note: str = ""
    idempotency_key: str | None = None
    allow_waitlist: bool = False


def decide_status(
    session: SessionRecord,
    request: BookingRequest,
    group_status: ReservationStatus | None,
    now: datetime,
) -> ReservationStatus:
    """Return the status that `request` gets, or raise the first error that applies.

    `group_status` is that of the user's live reservation in the session's prayer group.
    """
    booking_rules.require_bookable(session, now)
    booking_rules.require_within_booking_limit(session.mosque, request.spots)
    joins_waitlist = request.allow_waitlist and request.spots > session.spots_left
    if joins_waitlist and now >= session.waitlist_closes_at:
        raise DomainError(ErrorCode.LOCKED, "The session's waitlist has closed.")
    if group_status in ACTIVE_STATUSES or (joins_waitlist and group_status is not None):
        message = f"The user already has a {group_status} reservation in this prayer group."
        raise DomainError(ErrorCode.DUPLICATE_GROUP, message)
    if joins_waitlist:
        return ReservationStatus.WAITLISTED
    booking_rules.require_spots_left(session, request.spots)
    return ReservationStatus.RESERVED


def create_reservation(
    connection: Connection, user: UserRecord, request: BookingRequest, now: datetime
) -> ReservationRecord:
    """Book for `user`, whose row the caller has locked."""
    row = connection.execute(
        GET_BOOKING_STATE,
        {"id": request.session_id, "user_id": user.id, "idempotency_key": request.idempotency_key},
    ).first()
    *session_row, group_reservation_id, group_status, original_id = queries.require_row(
        row, "session"
    )
    if original_id is not None:
        original = queries.get_reservation(connection, original_id)
        booking_rules.require_same_request(original, request.session_id, request.spots)
        return original

    # Checked first without the lock, so that refusals do not queue behind bookings.
    decide_status(queries.read_session(session_row), request, group_status, now)

    entry = None
    if group_reservation_id is not None:
        # A waitlist entry, which can have been promoted or ended by the time it is locked.
        entry = queries.lock_own_reservation(
            connection, user.id, group_reservation_id, request.session_id
        )
        group_status = entry.status if entry.status in LIVE_STATUSES else None
    session = queries.lock_session(connection, request.session_id)
    status = decide_status(session, request, group_status, now)
    if entry is not None and entry.status is ReservationStatus.WAITLISTED:
        reservation_store.update_reservation(
            connection, entry, now, status=ReservationStatus.CANCELLED
        )

    reservation = reservation_store.insert_reservation(
        connection,
        session,
        status,
        request.spots,
        now,
        user_id=user.id,
        display_name=user.display_name,
        attendee_note=request.attendee_note,
        idempotency_key=request.idempotency_key,
    )
    if status is ReservationStatus.WAITLISTED:
        # Reading the entry back computes its position.
        return queries.get_reservation(connection, reservation.id)
    return reservation
