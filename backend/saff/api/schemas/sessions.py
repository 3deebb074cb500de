import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from saff.api.schemas.base import (
    Capacity,
    ListPage,
    LocalDate,
    LocalTime,
    Note,
    Omittable,
    RequestModel,
    ResponseModel,
)
from saff.core.enums import Prayer, ReservationStatus, SessionStatus


class PrayerSession(ResponseModel):
    id: UUID
    mosque_id: UUID
    prayer: Prayer
    date: dt.date
    local_time: LocalTime
    starts_at: dt.datetime
    utc_offset_minutes: int
    zone_label: str
    capacity: int
    spots_left: int
    status: SessionStatus
    note: str
    locks_at: dt.datetime
    check_in_opens_at: dt.datetime
    check_in_closes_at: dt.datetime
    check_in_opens_local_time: LocalTime
    check_in_closes_local_time: LocalTime
    waitlist_closes_at: dt.datetime


class GroupReservation(ResponseModel):
    """The caller's active or waitlisted reservation in a prayer group."""

    id: UUID
    session_id: UUID
    status: ReservationStatus
    spots: int
    local_time: LocalTime


class TimetableSession(PrayerSession):
    group_held: bool
    group_reservation: GroupReservation | None


class TimetablePage(ListPage[TimetableSession]):
    pass


class TimetableQuery(RequestModel):
    date: Omittable[LocalDate] = None
    days: Annotated[int, Field(ge=1, le=8)] = 1


class SessionTemplate(RequestModel):
    prayer: Prayer
    local_time: LocalTime
    capacity: Capacity
    note: Note = ""


class SessionCreate(SessionTemplate):
    date: LocalDate


class SessionRepeat(SessionTemplate):
    dates: Annotated[list[LocalDate], Field(min_length=1, max_length=7)]


class SessionUpdate(RequestModel):
    prayer: Omittable[Prayer] = None
    date: Omittable[LocalDate] = None
    local_time: Omittable[LocalTime] = None
    capacity: Omittable[Capacity] = None
    note: Omittable[Note] = None


class CopyWeekRequest(RequestModel):
    week_start: LocalDate


class SessionBatchResult(ResponseModel):
    created_count: int
    skipped_count: int
