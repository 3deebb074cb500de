"""Loading and locking of records. Frequent statements are built once, at import."""

from collections.abc import Collection, Sequence
from dataclasses import fields
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Connection,
    Uuid,
    any_,
    bindparam,
    case,
    func,
    literal,
    select,
)
from sqlalchemy.orm import QueryableAttribute, aliased

from saff.core.enums import ReservationStatus
from saff.core.errors import NotFoundError
from saff.core.models import Base, Mosque, PrayerSession, Reservation, User
from saff.core.models.base import is_one_of
from saff.core.records import MosqueRecord, ReservationRecord, SessionRecord, UserRecord


def get_record_columns(record_type: type[Any], model: type[Base]) -> list[ColumnElement[Any]]:
    """Return the model's columns that the record has, in the order of the record's fields."""
    columns = model.__table__.columns
    return [columns[field.name] for field in fields(record_type) if field.name in columns]


USER_COLUMNS = get_record_columns(UserRecord, User)
MOSQUE_COLUMNS = get_record_columns(MosqueRecord, Mosque)
SESSION_COLUMNS = get_record_columns(SessionRecord, PrayerSession)
RESERVATION_COLUMNS = get_record_columns(ReservationRecord, Reservation)

IS_RESERVED = is_one_of(Reservation.status, ReservationStatus.RESERVED)
IS_WAITLISTED = is_one_of(Reservation.status, ReservationStatus.WAITLISTED)

_entry = aliased(Reservation)
WAITLIST_POSITION = case(
    (
        IS_WAITLISTED,
        select(func.count())
        .where(
            _entry.session_id == Reservation.session_id,
            is_one_of(_entry.status, ReservationStatus.WAITLISTED),
            _entry.waitlist_order <= Reservation.waitlist_order,
        )
        .scalar_subquery(),
    )
)

SELECT_SESSIONS = select(*SESSION_COLUMNS, *MOSQUE_COLUMNS).join_from(PrayerSession, Mosque)
SELECT_RESERVATIONS = (
    select(*RESERVATION_COLUMNS, *SESSION_COLUMNS, *MOSQUE_COLUMNS, WAITLIST_POSITION)
    .join_from(Reservation, PrayerSession)
    .join(Mosque)
)

GET_MOSQUE = select(*MOSQUE_COLUMNS).where(Mosque.id == bindparam("id"))
LOCK_MOSQUE = GET_MOSQUE.with_for_update(key_share=True)
GET_SESSION = SELECT_SESSIONS.where(PrayerSession.id == bindparam("id"))
LOCK_SESSION = GET_SESSION.with_for_update(of=PrayerSession)
LOCK_SESSIONS = SELECT_SESSIONS.order_by(PrayerSession.id).with_for_update(of=PrayerSession)
GET_RESERVATION = SELECT_RESERVATIONS.where(Reservation.id == bindparam("id"))


def is_any_of(column: QueryableAttribute[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Like `IN`, with one array parameter for any number of ids."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def read_session(row: Sequence[Any]) -> SessionRecord:
    """Read a row that starts with the columns of `SELECT_SESSIONS`."""
    mosque_index = len(SESSION_COLUMNS)
    mosque = MosqueRecord(*row[mosque_index : mosque_index + len(MOSQUE_COLUMNS)])
    return SessionRecord(*(*row[:mosque_index], mosque))


def read_reservation(row: Sequence[Any]) -> ReservationRecord:
    """Read a row of `SELECT_RESERVATIONS`."""
    session_index = len(RESERVATION_COLUMNS)
    session = read_session(row[session_index:])
    return ReservationRecord(*(*row[:session_index], session, row[-1]))


def require_row(row: Sequence[Any] | None, resource: str) -> Sequence[Any]:
    if row is None:
        raise NotFoundError(resource)
    return row


def get_mosque(connection: Connection, mosque_id: UUID) -> MosqueRecord:
    row = connection.execute(GET_MOSQUE, {"id": mosque_id}).first()
    return MosqueRecord(*require_row(row, "mosque"))


def lock_mosque(connection: Connection, mosque_id: UUID) -> MosqueRecord:
    """Serialize changes to the mosque's profile, staff and schedule. Bookings do not wait."""
    row = connection.execute(LOCK_MOSQUE, {"id": mosque_id}).first()
    return MosqueRecord(*require_row(row, "mosque"))


def get_session(connection: Connection, session_id: UUID) -> SessionRecord:
    row = connection.execute(GET_SESSION, {"id": session_id}).first()
    return read_session(require_row(row, "session"))


def lock_session(connection: Connection, session_id: UUID) -> SessionRecord:
    row = connection.execute(LOCK_SESSION, {"id": session_id}).first()
    return read_session(require_row(row, "session"))


def lock_sessions(
    connection: Connection, *conditions: ColumnElement[bool]
) -> dict[UUID, SessionRecord]:
    """Lock the matching sessions in ascending id order."""
    sessions = map(read_session, connection.execute(LOCK_SESSIONS.where(*conditions)))
    return {session.id: session for session in sessions}


def lock_sessions_by_id(connection: Connection, ids: Collection[UUID]) -> dict[UUID, SessionRecord]:
    sessions = lock_sessions(connection, is_any_of(PrayerSession.id, ids))
    if sessions.keys() != set(ids):
        raise NotFoundError("session")
    return sessions


def find_reservations(
    connection: Connection, *conditions: ColumnElement[bool]
) -> list[ReservationRecord]:
    return list(map(read_reservation, connection.execute(SELECT_RESERVATIONS.where(*conditions))))


def get_reservation(connection: Connection, reservation_id: UUID) -> ReservationRecord:
    row = connection.execute(GET_RESERVATION, {"id": reservation_id}).first()
    return read_reservation(require_row(row, "reservation"))


def get_own_reservation(
    connection: Connection, user_id: UUID, reservation_id: UUID
) -> ReservationRecord:
    reservation = get_reservation(connection, reservation_id)
    if reservation.user_id != user_id:
        raise NotFoundError("reservation")
    return reservation


def lock_own_reservation(
    connection: Connection, user_id: UUID, reservation_id: UUID, *other_session_ids: UUID
) -> ReservationRecord:
    """Lock the reservation's session with `other_session_ids`, then read its current state.

    Only the owner, whose row is locked, can move the reservation between the two reads.
    """
    session_id = get_own_reservation(connection, user_id, reservation_id).session_id
    lock_sessions_by_id(connection, {session_id, *other_session_ids})
    return get_reservation(connection, reservation_id)
