"""Changing, switching and cancelling a user's own reservation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection

from saff.core import booking_rules, queries, reservation_store, waitlist
from saff.core.enums import ACTIVE_STATUSES, ReservationStatus
from saff.core.errors import DomainError, ErrorCode, FieldError, FieldErrorReason
from saff.core.records import ReservationRecord, SessionRecord


def require_changeable(
    reservation: ReservationRecord, now: datetime, *expected: ReservationStatus
) -> None:
    booking_rules.require_not_started(reservation.session, now)
    if reservation.status not in expected:
        message = f"status is {reservation.status}; expected {' or '.join(expected)}."
        raise DomainError(ErrorCode.RESERVATION_NOT_ACTIVE, message)


def require_switchable(
    reservation: ReservationRecord, target: SessionRecord, now: datetime
) -> None:
    require_changeable(reservation, now, ReservationStatus.RESERVED)
    if target.group_key != reservation.session.group_key:
        message = "sessionId must have the reservation's mosque, prayer and date."
        raise FieldError("sessionId", FieldErrorReason.INVALID, message)
    booking_rules.require_not_started(target, now)


def change_reservation(
    connection: Connection,
    user_id: UUID,
    reservation_id: UUID,
    now: datetime,
    *,
    spots: int | None = None,
    attendee_note: str | None = None,
    session_id: UUID | None = None,
) -> ReservationRecord:
    """Change the fields that are not None. `session_id` switches to another time."""
    target_ids = [] if session_id is None else [session_id]
    reservation = queries.lock_own_reservation(connection, user_id, reservation_id, *target_ids)
    require_changeable(reservation, now, *ACTIVE_STATUSES)
    spots = reservation.spots if spots is None else spots

    target, added_spots = reservation.session, spots - reservation.spots
    reminder_due_at = reservation.reminder_due_at
    if session_id is not None and session_id != reservation.session_id:
        target, added_spots = queries.get_session(connection, session_id), spots
        require_switchable(reservation, target, now)
        reminder_due_at = target.get_reminder_due_at(now)
    if added_spots > 0:
        booking_rules.require_available(target)
        if spots > reservation.spots:
            booking_rules.require_within_booking_limit(target.mosque, spots)
        booking_rules.require_spots_left(target, added_spots)

    reservation_store.update_reservation(
        connection,
        reservation,
        now,
        spots=spots,
        attendee_note=reservation.attendee_note if attendee_note is None else attendee_note,
        session=target,
        reminder_due_at=reminder_due_at,
    )
    waitlist.promote_entries(connection, [reservation.session_id], now)
    return queries.get_reservation(connection, reservation_id)


def release_reservation(
    connection: Connection, reservation: ReservationRecord, now: datetime
) -> None:
    """Cancel a live reservation whose session is locked, and pass its spots to the waitlist."""
    reservation_store.update_reservation(
        connection, reservation, now, status=ReservationStatus.CANCELLED
    )
    waitlist.promote_entries(connection, [reservation.session_id], now)


def cancel_reservation(
    connection: Connection, user_id: UUID, reservation_id: UUID, now: datetime
) -> ReservationRecord:
    reservation = queries.lock_own_reservation(connection, user_id, reservation_id)
    if reservation.status is not ReservationStatus.WAITLISTED:
        require_changeable(reservation, now, *ACTIVE_STATUSES)
    release_reservation(connection, reservation, now)
    return queries.get_reservation(connection, reservation_id)
