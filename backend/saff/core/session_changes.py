"""Editing, cancelling and deleting prayer sessions."""

import datetime as dt
from collections.abc import Mapping, Sequence
from dataclasses import replace
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Connection, bindparam, delete, exists, select, update

from saff.core import booking_rules, notifications, queries, reservation_store, waitlist
from saff.core.enums import LIVE_STATUSES, NotificationKind, ReservationStatus, SessionStatus
from saff.core.errors import DomainError, ErrorCode, FieldError, FieldErrorReason
from saff.core.local_time import compute_future_start, compute_start
from saff.core.models import PrayerSession, Reservation
from saff.core.queries import is_any_of
from saff.core.records import REMINDER_LEAD, SessionRecord

EDITABLE_COLUMNS = ("prayer", "date", "local_time", "starts_at", "capacity", "note", "status")
UPDATE_SESSION = (
    update(PrayerSession)
    .where(PrayerSession.id == bindparam("session_id"))
    .values(revision=PrayerSession.revision + 1)
)
IS_LIVE = Reservation.status.in_(LIVE_STATUSES)


def has_reservations(connection: Connection, *conditions: ColumnElement[bool]) -> bool:
    return bool(connection.scalar(select(exists().where(*conditions))))


def require_no_reservations(connection: Connection, session: SessionRecord, action: str) -> None:
    if has_reservations(connection, Reservation.session_id == session.id):
        message = f"A session that has reservations cannot {action}."
        raise DomainError(ErrorCode.SESSION_HAS_RESERVATIONS, message)


def save_sessions(connection: Connection, sessions: Sequence[SessionRecord]) -> None:
    rows = [
        {"session_id": session.id, **{name: getattr(session, name) for name in EDITABLE_COLUMNS}}
        for session in sessions
    ]
    if rows:
        connection.execute(UPDATE_SESSION, rows)


def revise_session(
    connection: Connection, session: SessionRecord, changes: Mapping[str, Any], now: dt.datetime
) -> SessionRecord:
    """Return the locked `session` with `changes` applied, if the editing rules allow them."""
    booking_rules.require_scheduled(session)
    revised = replace(session, **changes)
    if revised.capacity < session.booked_spots:
        raise DomainError(
            ErrorCode.CAPACITY_BELOW_BOOKED,
            f"capacity {revised.capacity} is below the {session.booked_spots} booked spots.",
            booked_spots=session.booked_spots,
        )
    if revised.group_key != session.group_key:
        require_no_reservations(connection, session, "change its prayer or date")
    elif revised.local_time == session.local_time:
        return revised
    booking_rules.require_not_started(session, now)
    starts_at = compute_future_start(
        revised.prayer, revised.date, revised.local_time, session.mosque.zone, now
    )
    return replace(revised, starts_at=starts_at)


def update_sessions(
    connection: Connection,
    mosque_id: UUID,
    changes_by_id: Mapping[UUID, Mapping[str, Any]],
    now: dt.datetime,
) -> None:
    """Edit sessions of one mosque. Holders of a moved session are notified and reminded anew."""
    queries.lock_mosque(connection, mosque_id)
    sessions = queries.lock_sessions_by_id(connection, changes_by_id)
    revisions = [
        revise_session(connection, session, changes_by_id[session.id], now)
        for session in sessions.values()
    ]
    save_sessions(connection, revisions)
    moved_ids = [new.id for new in revisions if new.starts_at != sessions[new.id].starts_at]
    if moved_ids:
        is_affected = is_any_of(Reservation.session_id, moved_ids) & IS_LIVE
        notifications.notify_holders(connection, NotificationKind.TIME_CHANGED, is_affected, now)
        connection.execute(
            update(Reservation)
            .where(is_affected, Reservation.session_id == PrayerSession.id)
            .values(reminder_due_at=PrayerSession.starts_at - REMINDER_LEAD)
        )
    waitlist.promote_entries(connection, sessions, now)


def update_session(
    connection: Connection, session_id: UUID, changes: Mapping[str, Any], now: dt.datetime
) -> SessionRecord:
    mosque_id = queries.get_session(connection, session_id).mosque_id
    update_sessions(connection, mosque_id, {session_id: changes}, now)
    return queries.get_session(connection, session_id)


def move_sessions(
    connection: Connection, mosque_id: UUID, local_times: Mapping[UUID, dt.time], now: dt.datetime
) -> None:
    changes_by_id = {session_id: {"local_time": time} for session_id, time in local_times.items()}
    update_sessions(connection, mosque_id, changes_by_id, now)


def change_zone(connection: Connection, mosque_id: UUID, zone: ZoneInfo, now: dt.datetime) -> None:
    """Keep the local times of the locked mosque's future sessions in a new time zone."""
    sessions = queries.lock_sessions(
        connection, PrayerSession.mosque_id == mosque_id, PrayerSession.starts_at > now
    )
    if has_reservations(connection, is_any_of(Reservation.session_id, sessions), IS_LIVE):
        message = "timezone cannot change while future sessions have active reservations."
        raise FieldError("timezone", FieldErrorReason.HAS_RESERVATIONS, message)
    shifted = [
        replace(
            session, starts_at=compute_start(session.prayer, session.date, session.local_time, zone)
        )
        for session in sessions.values()
    ]
    save_sessions(connection, shifted)


def cancel_session(connection: Connection, session_id: UUID, now: dt.datetime) -> SessionRecord:
    session = queries.lock_session(connection, session_id)
    if session.status is SessionStatus.CANCELLED:
        return session
    if now >= session.check_in_closes_at:
        raise DomainError(ErrorCode.LOCKED, "A session cannot be cancelled after check-in closes.")
    save_sessions(connection, [replace(session, status=SessionStatus.CANCELLED)])
    is_affected = (Reservation.session_id == session_id) & IS_LIVE
    notifications.notify_holders(connection, NotificationKind.SESSION_CANCELLED, is_affected, now)
    reservation_store.update_reservations(
        connection,
        [session_id],
        IS_LIVE,
        status=ReservationStatus.SESSION_CANCELLED,
        updated_at=now,
    )
    return queries.get_session(connection, session_id)


def delete_session(connection: Connection, session_id: UUID) -> None:
    require_no_reservations(connection, queries.lock_session(connection, session_id), "be deleted")
    connection.execute(delete(PrayerSession).where(PrayerSession.id == session_id))
