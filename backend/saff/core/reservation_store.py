"""Every write that affects a roster, together with its session's counter and revision.

The caller holds the lock of each affected session.
"""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Connection, bindparam, delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert

from saff.core.booking_rules import build_fingerprint
from saff.core.codes import generate_check_in_code
from saff.core.enums import ACTIVE_STATUSES, CheckedInBy, ReservationStatus
from saff.core.models import PrayerSession, Reservation
from saff.core.queries import RESERVATION_COLUMNS, is_any_of
from saff.core.records import ReservationRecord, SessionRecord
from saff.core.search import build_sort_name

ADJUST_COUNTER = (
    update(PrayerSession)
    .where(PrayerSession.id == bindparam("counted_session_id"))
    .values(
        booked_spots=PrayerSession.booked_spots + bindparam("spot_delta"),
        revision=PrayerSession.revision + 1,
    )
)

# One statement inserts and counts, so that a booking holds its lock for one round trip less.
_inserted = (
    insert(Reservation)
    .values({name: bindparam(f"new_{name}") for name in Reservation.__table__.columns.keys()})  # noqa: SIM118
    .on_conflict_do_nothing(index_elements=[Reservation.code])
    .returning(Reservation.id)
    .cte()
)
INSERT_AND_COUNT = ADJUST_COUNTER.where(exists(_inserted.select()))

UPDATE_RESERVATION = update(Reservation).where(Reservation.id == bindparam("reservation_id"))

SUM_ACTIVE_SPOTS = (
    select(func.coalesce(func.sum(Reservation.spots), 0))
    .where(Reservation.session_id == PrayerSession.id, Reservation.status.in_(ACTIVE_STATUSES))
    .scalar_subquery()
)


def build_row_values(reservation: ReservationRecord) -> dict[str, Any]:
    return {
        **{column.name: getattr(reservation, column.name) for column in RESERVATION_COLUMNS},
        "session_id": reservation.session_id,
        "mosque_id": reservation.mosque.id,
        "prayer": reservation.session.prayer,
        "date": reservation.session.date,
        "sort_name": build_sort_name(reservation.display_name),
    }


def adjust_counter(connection: Connection, session_id: UUID, spot_delta: int) -> None:
    connection.execute(ADJUST_COUNTER, {"counted_session_id": session_id, "spot_delta": spot_delta})


def insert_reservation(
    connection: Connection,
    session: SessionRecord,
    status: ReservationStatus,
    spots: int,
    now: datetime,
    *,
    user_id: UUID | None,
    display_name: str | None,
    attendee_note: str,
    idempotency_key: str | None,
) -> ReservationRecord:
    """Insert a booking, a waitlist entry or, without `user_id`, a walk-in."""
    held_spots = spots if status in ACTIVE_STATUSES else 0
    is_checked_in = status is ReservationStatus.CHECKED_IN
    reservation = ReservationRecord(
        id=uuid4(),
        user_id=user_id,
        display_name=display_name,
        is_walk_in=user_id is None,
        spots=spots,
        attendee_note=attendee_note,
        status=status,
        code=generate_check_in_code(),
        waitlist_order=session.revision if status is ReservationStatus.WAITLISTED else None,
        idempotency_key=idempotency_key,
        request_fingerprint=build_fingerprint(session.id, spots),
        reminder_due_at=session.get_reminder_due_at(now),
        created_at=now,
        updated_at=now,
        checked_in_at=now if is_checked_in else None,
        checked_in_by=CheckedInBy.ADMIN if is_checked_in else None,
        session=replace(session, booked_spots=session.booked_spots + held_spots),
    )
    while True:
        parameters = {f"new_{name}": value for name, value in build_row_values(reservation).items()}
        parameters |= {"counted_session_id": session.id, "spot_delta": held_spots}
        if connection.execute(INSERT_AND_COUNT, parameters).rowcount:
            return reservation
        # The code is already in use.
        reservation = replace(reservation, code=generate_check_in_code())


def update_reservation(
    connection: Connection, reservation: ReservationRecord, now: datetime, **changes: Any
) -> ReservationRecord:
    """Apply `changes` to a record that was read under the lock."""
    updated = replace(reservation, **changes, updated_at=now)
    values = build_row_values(updated)
    # Writing only what changed keeps a concurrent update by the reminder job.
    original_values = build_row_values(reservation)
    changed_values = {
        name: value for name, value in values.items() if value != original_values[name]
    }
    connection.execute(
        UPDATE_RESERVATION, {"reservation_id": reservation.id, **changed_values, "updated_at": now}
    )
    adjust_counter(connection, reservation.session_id, -reservation.held_spots)
    adjust_counter(connection, updated.session_id, updated.held_spots)
    return updated


def update_reservations(
    connection: Connection,
    session_ids: Collection[UUID],
    condition: ColumnElement[bool],
    **values: Any,
) -> None:
    """Set `values` on the matching reservations of the sessions, and update their counters."""
    connection.execute(
        update(Reservation)
        .where(is_any_of(Reservation.session_id, session_ids), condition)
        .values(**values)
    )
    statement = (
        update(PrayerSession)
        .where(is_any_of(PrayerSession.id, session_ids))
        .values(revision=PrayerSession.revision + 1)
    )
    if values.keys() & {"spots", "status"}:
        statement = statement.values(booked_spots=SUM_ACTIVE_SPOTS)
    connection.execute(statement)


def delete_reservation(connection: Connection, reservation: ReservationRecord) -> None:
    connection.execute(delete(Reservation).where(Reservation.id == reservation.id))
    adjust_counter(connection, reservation.session_id, -reservation.held_spots)
