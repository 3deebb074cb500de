"""Immutable snapshots of rows. Unlike ORM entities, they are never stale after a lock."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from saff.core.enums import (
    ACTIVE_STATUSES,
    CheckedInBy,
    Language,
    MosqueStatus,
    Prayer,
    ReservationStatus,
    SessionStatus,
)
from saff.core.local_time import get_utc_offset_minutes, get_zone_label

CHECK_IN_LEAD = dt.timedelta(minutes=60)
CHECK_IN_GRACE = dt.timedelta(minutes=30)
WAITLIST_LEAD = dt.timedelta(minutes=30)
REMINDER_LEAD = dt.timedelta(minutes=60)


@dataclass(frozen=True)
class UserRecord:
    id: UUID
    email: str
    display_name: str | None
    reminders_on: bool
    language: Language
    created_at: dt.datetime


@dataclass(frozen=True)
class MosqueRecord:
    id: UUID
    name: str
    area: str
    address_text: str
    lat: float
    lng: float
    timezone: str
    max_spots_per_booking: int
    check_in_radius_m: int
    hijri_offset_days: int
    status: MosqueStatus
    rejection_reason: str | None
    requester_id: UUID | None
    created_at: dt.datetime

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_local_date(self, instant: dt.datetime) -> dt.date:
        return instant.astimezone(self.zone).date()

    def get_local_time(self, instant: dt.datetime) -> dt.time:
        return instant.astimezone(self.zone).time()


@dataclass(frozen=True)
class SessionRecord:
    id: UUID
    prayer: Prayer
    date: dt.date
    local_time: dt.time
    starts_at: dt.datetime
    capacity: int
    booked_spots: int
    status: SessionStatus
    note: str
    revision: int
    mosque: MosqueRecord

    @property
    def mosque_id(self) -> UUID:
        return self.mosque.id

    @property
    def group_key(self) -> tuple[UUID, Prayer, dt.date]:
        return self.mosque.id, self.prayer, self.date

    @property
    def spots_left(self) -> int:
        return self.capacity - self.booked_spots

    @property
    def utc_offset_minutes(self) -> int:
        return get_utc_offset_minutes(self.starts_at.astimezone(self.mosque.zone))

    @property
    def zone_label(self) -> str:
        return get_zone_label(self.starts_at.astimezone(self.mosque.zone))

    @property
    def locks_at(self) -> dt.datetime:
        return self.starts_at

    @property
    def waitlist_closes_at(self) -> dt.datetime:
        return self.starts_at - WAITLIST_LEAD

    @property
    def check_in_opens_at(self) -> dt.datetime:
        return self.starts_at - CHECK_IN_LEAD

    @property
    def check_in_closes_at(self) -> dt.datetime:
        return self.starts_at + CHECK_IN_GRACE

    @property
    def check_in_opens_local_time(self) -> dt.time:
        return self.mosque.get_local_time(self.check_in_opens_at)

    @property
    def check_in_closes_local_time(self) -> dt.time:
        return self.mosque.get_local_time(self.check_in_closes_at)

    def is_check_in_open(self, now: dt.datetime) -> bool:
        return self.check_in_opens_at <= now < self.check_in_closes_at

    def get_reminder_due_at(self, booked_at: dt.datetime) -> dt.datetime | None:
        """Return None for a booking that is made when its reminder would already be due."""
        due_at = self.starts_at - REMINDER_LEAD
        return due_at if booked_at < due_at else None


@dataclass(frozen=True)
class ReservationRecord:
    id: UUID
    user_id: UUID | None
    display_name: str | None
    is_walk_in: bool
    spots: int
    attendee_note: str
    status: ReservationStatus
    code: str
    waitlist_order: int | None
    idempotency_key: str | None
    request_fingerprint: str
    reminder_due_at: dt.datetime | None
    created_at: dt.datetime
    updated_at: dt.datetime
    checked_in_at: dt.datetime | None
    checked_in_by: CheckedInBy | None
    session: SessionRecord
    waitlist_position: int | None = None

    @property
    def session_id(self) -> UUID:
        return self.session.id

    @property
    def mosque(self) -> MosqueRecord:
        return self.session.mosque

    @property
    def held_spots(self) -> int:
        return self.spots if self.status in ACTIVE_STATUSES else 0

    @property
    def check_in_code(self) -> str | None:
        """The code, which a waitlist entry receives only when it is promoted."""
        return self.code if self.waitlist_order is None else None

    @property
    def checked_in_local_time(self) -> dt.time | None:
        return self.mosque.get_local_time(self.checked_in_at) if self.checked_in_at else None
