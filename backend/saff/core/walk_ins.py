"""Parties without an account, which door staff add as already checked in."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection

from saff.core import booking_rules, queries, reservation_store, waitlist
from saff.core.enums import ReservationStatus
from saff.core.errors import NotFoundError
from saff.core.models import Reservation
from saff.core.records import ReservationRecord


def add_walk_in(
    connection: Connection,
    session_id: UUID,
    spots: int,
    guest_name: str | None,
    idempotency_key: str | None,
    now: datetime,
) -> ReservationRecord:
    """`idempotency_key` is scoped to the session."""
    session = queries.lock_session(connection, session_id)
    if idempotency_key is not None:
        originals = queries.find_reservations(
            connection,
            Reservation.session_id == session_id,
            Reservation.user_id.is_(None),
            Reservation.idempotency_key == idempotency_key,
        )
        if originals:
            booking_rules.require_same_request(originals[0], session_id, spots)
            return originals[0]
    booking_rules.require_available(session)
    booking_rules.require_check_in_open(session, now)
    booking_rules.require_spots_left(session, spots)
    return reservation_store.insert_reservation(
        connection,
        session,
        ReservationStatus.CHECKED_IN,
        spots,
        now,
        user_id=None,
        display_name=guest_name,
        attendee_note="",
        idempotency_key=idempotency_key,
    )


def remove_walk_in(
    connection: Connection, session_id: UUID, reservation_id: UUID, now: datetime
) -> None:
    session = queries.lock_session(connection, session_id)
    reservation = queries.get_reservation(connection, reservation_id)
    if reservation.session_id != session_id or not reservation.is_walk_in:
        raise NotFoundError("walk-in")
    booking_rules.require_check_in_open(session, now)
    reservation_store.delete_reservation(connection, reservation)
    waitlist.promote_entries(connection, [session_id], now)
