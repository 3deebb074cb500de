from datetime import UTC, date, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Connection, tuple_

from saff.core import queries
from saff.core.enums import LIVE_STATUSES
from saff.core.models import PrayerSession, Reservation
from saff.core.paging import Page, build_page, decode_cursor
from saff.core.records import CHECK_IN_GRACE, ReservationRecord

PAST_PAGE_SIZE = 30
# In any time zone, a session's check-in has closed this long after its date began in UTC.
MAX_DATE_AGE = timedelta(days=2)
# The start is a Unix timestamp, within the range that `datetime` can represent.
PAST_CURSOR: TypeAdapter[tuple[date, int, UUID]] = TypeAdapter(
    tuple[date, Annotated[int, Field(gt=-(2**35), lt=2**35)], UUID]
)
# The date comes first, so that the index on user and date serves a history of any length.
PAST_SORT_COLUMNS = (Reservation.date, PrayerSession.starts_at, Reservation.id)


def get_past_sort_key(reservation: ReservationRecord) -> tuple[date, int, UUID]:
    session = reservation.session
    return session.date, int(session.starts_at.timestamp()), reservation.id


def list_reservations(
    connection: Connection, user_id: UUID, cursor: str | None, now: datetime
) -> Page[ReservationRecord]:
    """List past reservations, latest first. The first page starts with every upcoming one."""
    is_own = Reservation.user_id == user_id
    is_upcoming = Reservation.status.in_(LIVE_STATUSES) & (
        PrayerSession.starts_at > now - CHECK_IN_GRACE
    )
    past_statement = (
        queries.SELECT_RESERVATIONS.where(is_own, ~is_upcoming)
        .order_by(*(column.desc() for column in PAST_SORT_COLUMNS))
        .limit(PAST_PAGE_SIZE + 1)
    )
    upcoming = []
    if cursor is None:
        is_recent = Reservation.date >= (now - MAX_DATE_AGE).date()
        upcoming = queries.find_reservations(connection, is_own, is_recent, is_upcoming)
        upcoming.sort(key=lambda reservation: (reservation.session.starts_at, reservation.id))
    else:
        last_date, timestamp, reservation_id = decode_cursor(cursor, PAST_CURSOR)
        last_key = (last_date, datetime.fromtimestamp(timestamp, UTC), reservation_id)
        past_statement = past_statement.where(
            Reservation.date <= last_date, tuple_(*PAST_SORT_COLUMNS) < last_key
        )
    past = list(map(queries.read_reservation, connection.execute(past_statement)))
    page = build_page(past, PAST_PAGE_SIZE, get_past_sort_key)
    return Page([*upcoming, *page.items], page.next_cursor)
