from datetime import UTC, datetime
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
# A start as a Unix timestamp, within the range that `datetime` can represent.
START_CURSOR: TypeAdapter[tuple[int, UUID]] = TypeAdapter(
    tuple[Annotated[int, Field(gt=-(2**35), lt=2**35)], UUID]
)


def get_sort_key(reservation: ReservationRecord) -> tuple[int, UUID]:
    return int(reservation.session.starts_at.timestamp()), reservation.id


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
        .order_by(PrayerSession.starts_at.desc(), Reservation.id.desc())
        .limit(PAST_PAGE_SIZE + 1)
    )
    upcoming = []
    if cursor is None:
        upcoming = queries.find_reservations(connection, is_own, is_upcoming)
    else:
        timestamp, reservation_id = decode_cursor(cursor, START_CURSOR)
        last_key = (datetime.fromtimestamp(timestamp, UTC), reservation_id)
        past_statement = past_statement.where(
            tuple_(PrayerSession.starts_at, Reservation.id) < last_key
        )
    past = list(map(queries.read_reservation, connection.execute(past_statement)))
    page = build_page(past, PAST_PAGE_SIZE, get_sort_key)
    return Page([*sorted(upcoming, key=get_sort_key), *page.items], page.next_cursor)
