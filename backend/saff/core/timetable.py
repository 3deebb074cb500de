import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Connection, Uuid, and_, bindparam, func, join, select, true
from sqlalchemy.orm import aliased

from saff.core.enums import ACTIVE_STATUSES, LIVE_STATUSES, ReservationStatus, SessionStatus
from saff.core.local_time import require_within_scheduling_range
from saff.core.models import PrayerSession, Reservation
from saff.core.models.base import is_one_of
from saff.core.queries import SESSION_COLUMNS
from saff.core.records import MosqueRecord, SessionRecord

# Joins a session to the live reservation that the user `user_id` has in its prayer group.
IS_USERS_GROUP_RESERVATION = and_(
    Reservation.user_id == bindparam("user_id"),
    Reservation.mosque_id == PrayerSession.mosque_id,
    Reservation.date == PrayerSession.date,
    Reservation.prayer == PrayerSession.prayer,
    is_one_of(Reservation.status, *LIVE_STATUSES),
)

LIST_SESSIONS = (
    select(*SESSION_COLUMNS)
    .where(
        PrayerSession.mosque_id == bindparam("mosque_id"),
        PrayerSession.date.between(bindparam("first_date"), bindparam("last_date")),
    )
    .order_by(PrayerSession.starts_at, PrayerSession.id)
)

_held_session = aliased(PrayerSession)
GET_TIMETABLE = (
    LIST_SESSIONS.add_columns(
        Reservation.id,
        Reservation.session_id,
        Reservation.status,
        Reservation.spots,
        _held_session.local_time,
    )
    .outerjoin_from(PrayerSession, Reservation, IS_USERS_GROUP_RESERVATION)
    .outerjoin(_held_session, _held_session.id == Reservation.session_id)
    .where(
        (PrayerSession.date >= bindparam("requested_date"))
        | (PrayerSession.starts_at > bindparam("now"))
    )
)

_mosque_ids = (
    func.unnest(bindparam("mosque_ids", type_=ARRAY(Uuid)))
    .table_valued("mosque_id")
    .render_derived()
)
_first_session = (
    select(*SESSION_COLUMNS)
    .where(
        PrayerSession.mosque_id == _mosque_ids.c.mosque_id,
        PrayerSession.starts_at > bindparam("after"),
        is_one_of(PrayerSession.status, SessionStatus.SCHEDULED),
    )
    .order_by(PrayerSession.starts_at)
    .limit(1)
    .lateral()
)
FIND_FIRST_SESSIONS = select(_mosque_ids.c.mosque_id, _first_session).select_from(
    join(_mosque_ids, _first_session, true())
)


class GroupReservation(NamedTuple):
    id: UUID
    session_id: UUID
    status: ReservationStatus
    spots: int
    local_time: dt.time


@dataclass(frozen=True)
class TimetableRecord(SessionRecord):
    group_reservation: GroupReservation | None

    @property
    def group_held(self) -> bool:
        reservation = self.group_reservation
        return reservation is not None and reservation.status in ACTIVE_STATUSES


def list_sessions(
    connection: Connection, mosque: MosqueRecord, first_date: dt.date, last_date: dt.date
) -> list[SessionRecord]:
    parameters = {"mosque_id": mosque.id, "first_date": first_date, "last_date": last_date}
    rows = connection.execute(LIST_SESSIONS, parameters).all()
    return [SessionRecord(*(*row, mosque)) for row in rows]


def get_timetable(
    connection: Connection,
    mosque: MosqueRecord,
    user_id: UUID,
    date: dt.date | None,
    day_count: int,
    now: dt.datetime,
) -> list[TimetableRecord]:
    today = mosque.get_local_date(now)
    date = date or today
    require_within_scheduling_range(date, today)
    parameters = {
        "mosque_id": mosque.id,
        "user_id": user_id,
        # Today's table also lists yesterday's night prayers until they start.
        "first_date": date - dt.timedelta(days=1) if date == today else date,
        "last_date": date + dt.timedelta(days=day_count - 1),
        "requested_date": date,
        "now": now,
    }
    index = len(SESSION_COLUMNS)
    return [
        TimetableRecord(*(*row[:index], mosque, row[index] and GroupReservation(*row[index:])))
        for row in connection.execute(GET_TIMETABLE, parameters).all()
    ]


def find_first_sessions(
    connection: Connection, mosques: Sequence[MosqueRecord], after: dt.datetime
) -> dict[UUID, SessionRecord]:
    """Return each mosque's first scheduled session that starts after `after`, by mosque id."""
    mosque_by_id = {mosque.id: mosque for mosque in mosques}
    rows = connection.execute(
        FIND_FIRST_SESSIONS, {"mosque_ids": list(mosque_by_id), "after": after}
    ).all()
    return {
        mosque_id: SessionRecord(*(*values, mosque_by_id[mosque_id])) for mosque_id, *values in rows
    }
