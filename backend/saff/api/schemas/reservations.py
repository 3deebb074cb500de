from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from saff.api.schemas.base import (
    MULTILINE,
    Latitude,
    ListPage,
    LocalTime,
    Longitude,
    Note,
    Omittable,
    RequestModel,
    ResponseModel,
    Spots,
)
from saff.api.schemas.mosques import MosqueSummary
from saff.api.schemas.sessions import PrayerSession
from saff.core.enums import CheckedInBy, ReservationStatus

# Longer than a code: typed codes contain spaces and hyphens, and a scanner reads any QR code.
EnteredCode = Annotated[str, StringConstraints(min_length=1, max_length=64), MULTILINE]


class ReservationFields(ResponseModel):
    id: UUID
    session_id: UUID
    spots: int
    attendee_note: str
    status: ReservationStatus
    check_in_code: str | None
    checked_in_at: datetime | None
    checked_in_local_time: LocalTime | None


class Reservation(ReservationFields):
    created_at: datetime
    updated_at: datetime
    checked_in_by: CheckedInBy | None
    waitlist_position: int | None
    session: PrayerSession
    mosque: MosqueSummary


class ReservationPage(ListPage[Reservation]):
    pass


class WaitlistJoin(RequestModel):
    spots: Spots
    attendee_note: Note = ""


class ReservationCreate(WaitlistJoin):
    session_id: UUID


class ReservationUpdate(RequestModel):
    spots: Omittable[Spots] = None
    attendee_note: Omittable[Note] = None
    session_id: Omittable[UUID] = None


class ReservationCheckIn(RequestModel):
    """Either `lat` and `lng` from the owner, or `code` from the mosque's staff."""

    lat: Omittable[Latitude] = None
    lng: Omittable[Longitude] = None
    code: Omittable[EnteredCode] = None
