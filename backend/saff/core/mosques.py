"""A mosque's registration, profile and status."""

from collections.abc import Mapping
from dataclasses import asdict, dataclass, replace
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import Connection, insert, update

from saff.core import notifications, queries, session_changes, staff, waitlist
from saff.core.enums import MosqueStatus, NotificationKind, Role
from saff.core.errors import FieldError, FieldErrorReason
from saff.core.geography import Coordinates, compute_unit_vector
from saff.core.models import Mosque, PrayerSession
from saff.core.records import MosqueRecord
from saff.core.search import build_sort_name, list_fragments, normalize_text


@dataclass(frozen=True)
class MosqueProfile:
    name: str
    area: str
    address_text: str
    lat: float
    lng: float
    timezone: str
    max_spots_per_booking: int
    check_in_radius_m: int
    hijri_offset_days: int


def build_row_values(mosque: MosqueRecord) -> dict[str, Any]:
    search_text = normalize_text(f"{mosque.name} {mosque.area} {mosque.address_text}")
    return {
        **vars(mosque),
        "sort_name": build_sort_name(mosque.name),
        "search_text": search_text,
        "search_fragments": list_fragments(search_text),
        "unit_vector": compute_unit_vector(Coordinates(mosque.lat, mosque.lng)),
    }


def save_mosque(connection: Connection, mosque: MosqueRecord) -> MosqueRecord:
    connection.execute(
        update(Mosque).where(Mosque.id == mosque.id).values(build_row_values(mosque))
    )
    return mosque


def register_mosque(
    connection: Connection, requester_id: UUID, profile: MosqueProfile, now: datetime
) -> MosqueRecord:
    mosque = MosqueRecord(
        id=uuid4(),
        **asdict(profile),
        status=MosqueStatus.PENDING,
        rejection_reason=None,
        requester_id=requester_id,
        created_at=now,
    )
    connection.execute(insert(Mosque), build_row_values(mosque))
    return mosque


def update_profile(
    connection: Connection, mosque_id: UUID, changes: Mapping[str, Any], now: datetime
) -> MosqueRecord:
    mosque = queries.lock_mosque(connection, mosque_id)
    updated = replace(mosque, **changes)
    if updated.timezone != mosque.timezone:
        session_changes.change_zone(connection, mosque_id, ZoneInfo(updated.timezone), now)
    return save_mosque(connection, updated)


def require_status(mosque: MosqueRecord, *expected: MosqueStatus) -> None:
    if mosque.status not in expected:
        message = f"status is {mosque.status}; expected {' or '.join(expected)}."
        raise FieldError("status", FieldErrorReason.INVALID, message)


def approve_mosque(connection: Connection, mosque_id: UUID, now: datetime) -> MosqueRecord:
    mosque = queries.lock_mosque(connection, mosque_id)
    approved = replace(mosque, status=MosqueStatus.APPROVED, rejection_reason=None)
    save_mosque(connection, approved)
    if mosque.status is MosqueStatus.SUSPENDED:
        # Spots that were freed during the suspension have not been offered to the waitlists.
        sessions = queries.lock_sessions(
            connection,
            PrayerSession.mosque_id == mosque_id,
            PrayerSession.starts_at > now,
            waitlist.HAS_WAITLIST,
        )
        waitlist.promote_entries(connection, sessions, now)
    elif mosque.status is not MosqueStatus.APPROVED and mosque.requester_id is not None:
        staff.grant_role(connection, mosque.requester_id, mosque_id, Role.ADMIN)
        notifications.notify_requester(connection, NotificationKind.MOSQUE_APPROVED, mosque_id, now)
    return approved


def reject_mosque(
    connection: Connection, mosque_id: UUID, reason: str, now: datetime
) -> MosqueRecord:
    mosque = queries.lock_mosque(connection, mosque_id)
    require_status(mosque, MosqueStatus.PENDING, MosqueStatus.REJECTED)
    if mosque.status is MosqueStatus.PENDING:
        notifications.notify_requester(connection, NotificationKind.MOSQUE_REJECTED, mosque_id, now)
    return save_mosque(
        connection, replace(mosque, status=MosqueStatus.REJECTED, rejection_reason=reason)
    )


def suspend_mosque(connection: Connection, mosque_id: UUID) -> MosqueRecord:
    mosque = queries.lock_mosque(connection, mosque_id)
    require_status(mosque, MosqueStatus.APPROVED, MosqueStatus.SUSPENDED)
    return save_mosque(connection, replace(mosque, status=MosqueStatus.SUSPENDED))
