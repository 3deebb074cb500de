import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from saff.api.schemas.base import (
    MULTILINE,
    SINGLE_LINE,
    Email,
    Latitude,
    ListPage,
    Longitude,
    Omittable,
    RequestModel,
    ResponseModel,
    SearchQuery,
    Spots,
)
from saff.api.schemas.sessions import PrayerSession
from saff.core import local_time
from saff.core.enums import ManagedMosqueScope, MosqueStatus, Role
from saff.core.records import MosqueRecord


def require_known_timezone(value: str) -> str:
    if value not in local_time.get_timezone_names():
        raise ValueError("must be an IANA time zone name")
    return value


MosqueName = Annotated[str, StringConstraints(min_length=2, max_length=80), SINGLE_LINE]
Area = Annotated[str, StringConstraints(max_length=80), SINGLE_LINE]
AddressText = Annotated[str, StringConstraints(max_length=200), MULTILINE]
TimezoneName = Annotated[
    str, StringConstraints(min_length=1, max_length=64), AfterValidator(require_known_timezone)
]
CheckInRadius = Annotated[int, Field(ge=10, le=5000)]
HijriOffset = Annotated[int, Field(ge=-2, le=2)]


class MosqueSummary(ResponseModel):
    id: UUID
    name: str
    area: str
    address_text: str
    lat: float
    lng: float
    timezone: str
    max_spots_per_booking: int
    check_in_radius_m: int
    status: MosqueStatus


class Mosque(MosqueSummary):
    hijri_offset_days: int
    created_at: dt.datetime
    today: dt.date
    today_ends_at: dt.datetime
    utc_offset_minutes: int
    zone_label: str

    @classmethod
    def from_record(cls, mosque: MosqueRecord, now: dt.datetime, /, **extra_fields: object) -> Self:
        local_now = now.astimezone(mosque.zone)
        return cls.model_validate(
            {
                **vars(mosque),
                "today": local_now.date(),
                "today_ends_at": local_time.get_end_of_day(local_now.date(), mosque.zone),
                "utc_offset_minutes": local_time.get_utc_offset_minutes(local_now),
                "zone_label": local_time.get_zone_label(local_now),
                **extra_fields,
            }
        )


class MosqueListItem(Mosque):
    distance_m: int | None
    next_session: PrayerSession | None


class MosquePage(ListPage[MosqueListItem]):
    pass


class MosqueRequest(Mosque):
    rejection_reason: str | None


class MosqueRequestPage(ListPage[MosqueRequest]):
    pass


class ManagedMosque(Mosque):
    role: Role
    has_administrator: bool
    requester_name: str | None
    requester_email: str | None
    current_session: PrayerSession | None


class ManagedMosquePage(ListPage[ManagedMosque]):
    pass


class TimezonePage(ListPage[str]):
    pass


class MosqueQuery(SearchQuery):
    lat: Omittable[Latitude] = None
    lng: Omittable[Longitude] = None


class ManagedMosqueQuery(SearchQuery):
    scope: ManagedMosqueScope = ManagedMosqueScope.MINE


class MosqueCreate(RequestModel):
    name: MosqueName
    area: Area = ""
    address_text: AddressText
    lat: Latitude
    lng: Longitude
    timezone: TimezoneName
    max_spots_per_booking: Spots = 5
    check_in_radius_m: CheckInRadius = 300
    hijri_offset_days: HijriOffset = 0


class MosqueUpdate(RequestModel):
    name: Omittable[MosqueName] = None
    area: Omittable[Area] = None
    address_text: Omittable[AddressText] = None
    lat: Omittable[Latitude] = None
    lng: Omittable[Longitude] = None
    timezone: Omittable[TimezoneName] = None
    max_spots_per_booking: Omittable[Spots] = None
    check_in_radius_m: Omittable[CheckInRadius] = None
    hijri_offset_days: Omittable[HijriOffset] = None


class MosqueRejection(RequestModel):
    reason: Annotated[str, StringConstraints(min_length=1, max_length=300), MULTILINE]


class StaffMember(ResponseModel):
    """Has no profile field, which would tell an administrator who has an account."""

    user_id: UUID
    email: str
    role: Role


class StaffPage(ListPage[StaffMember]):
    pass


class StaffAssignment(RequestModel):
    email: Email
    role: Literal["admin", "volunteer"]
