from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, bindparam, func, select, tuple_

from saff.core.codes import normalize_code
from saff.core.enums import ReservationStatus
from saff.core.models import PrayerSession, Reservation
from saff.core.paging import NAME_CURSOR, Page, build_page, decode_cursor
from saff.core.queries import IS_RESERVED, IS_WAITLISTED, RESERVATION_COLUMNS, require_row
from saff.core.records import ReservationRecord, SessionRecord
from saff.core.search import build_sort_name, match_all_words

PAGE_SIZE = 100
# Shorter queries would match codes by chance while a name is being typed.
MIN_CODE_QUERY_LENGTH = 4
HAS_ISSUED_CODE = Reservation.waitlist_order.is_(None)


class RosterTotals(NamedTuple):
    capacity: int
    booked_spots: int
    spots_left: int
    revision: int
    checked_in_spots: int
    expected_spots: int
    waitlisted_spots: int
    reservation_count: int


def sum_spots(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(Reservation.spots).filter(condition), 0)


GET_TOTALS = (
    select(
        PrayerSession.capacity,
        PrayerSession.booked_spots,
        PrayerSession.capacity - PrayerSession.booked_spots,
        PrayerSession.revision,
        sum_spots(Reservation.status == ReservationStatus.CHECKED_IN),
        sum_spots(IS_RESERVED),
        sum_spots(IS_WAITLISTED),
        func.count(Reservation.id),
    )
    .outerjoin_from(PrayerSession, Reservation)
    .where(PrayerSession.id == bindparam("session_id"))
    .group_by(PrayerSession.id)
)
LIST_ENTRIES = (
    select(*RESERVATION_COLUMNS)
    .where(Reservation.session_id == bindparam("session_id"))
    .order_by(Reservation.sort_name, Reservation.id)
)


def get_totals(connection: Connection, session_id: UUID) -> RosterTotals:
    row = connection.execute(GET_TOTALS, {"session_id": session_id}).first()
    return RosterTotals(*require_row(row, "session"))


def match_name_or_code(query: str) -> ColumnElement[bool]:
    condition = match_all_words(Reservation.sort_name, query)
    code = normalize_code(query)
    if len(code) >= MIN_CODE_QUERY_LENGTH:
        condition |= Reservation.code.startswith(code) & HAS_ISSUED_CODE
    return condition


def list_entries(
    connection: Connection, session: SessionRecord, query: str, cursor: str | None
) -> Page[ReservationRecord]:
    condition = match_name_or_code(query)
    if cursor is not None:
        last_key = decode_cursor(cursor, NAME_CURSOR)
        condition &= tuple_(Reservation.sort_name, Reservation.id) > last_key
    statement = LIST_ENTRIES.where(condition).limit(PAGE_SIZE + 1)
    rows = connection.execute(statement, {"session_id": session.id}).all()
    entries = [ReservationRecord(*(*row, session)) for row in rows]
    return build_page(
        entries, PAGE_SIZE, lambda entry: (build_sort_name(entry.display_name), entry.id)
    )
