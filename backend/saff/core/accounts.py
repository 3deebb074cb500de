from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, and_, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from saff.core import queries, reservation_changes, reservation_store
from saff.core.enums import ACTIVE_STATUSES
from saff.core.models import (
    AuthToken,
    Mosque,
    PrayerSession,
    Reservation,
    RoleGrant,
    SignInCode,
    User,
)
from saff.core.records import UserRecord
from saff.core.search import build_sort_name


def get_or_create_user(connection: Connection, email: str, now: datetime) -> UserRecord:
    connection.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
    # The key-share lock keeps the account from being deleted while the caller refers to it.
    statement = (
        select(*queries.USER_COLUMNS)
        .where(User.email == email)
        .with_for_update(read=True, key_share=True)
    )
    return UserRecord(*queries.require_row(connection.execute(statement).first(), "user"))


def lock_booked_sessions(connection: Connection, user_id: UUID) -> list[UUID]:
    session_ids = select(Reservation.session_id).where(Reservation.user_id == user_id)
    statement = queries.LOCK_SESSIONS.with_only_columns(PrayerSession.id)
    return list(connection.scalars(statement.where(PrayerSession.id.in_(session_ids))))


def update_profile(
    connection: Connection, user: UserRecord, changes: Mapping[str, Any]
) -> UserRecord:
    updated = replace(user, **changes)
    if changes:
        connection.execute(update(User).where(User.id == user.id).values(**changes))
    if updated.display_name != user.display_name:
        session_ids = lock_booked_sessions(connection, user.id)
        reservation_store.update_reservations(
            connection,
            session_ids,
            Reservation.user_id == user.id,
            display_name=updated.display_name,
            sort_name=build_sort_name(updated.display_name),
        )
    return updated


def delete_account(connection: Connection, user: UserRecord, now: datetime) -> None:
    """Cancel future reservations, anonymize all of them, and delete the user with its tokens."""
    connection.execute(
        update(Mosque).where(Mosque.requester_id == user.id).values(requester_id=None)
    )
    session_ids = lock_booked_sessions(connection, user.id)
    is_own = Reservation.user_id == user.id
    is_future = Reservation.status.in_(ACTIVE_STATUSES) & (PrayerSession.starts_at > now)
    for reservation in queries.find_reservations(
        connection, is_own, is_future | queries.IS_WAITLISTED
    ):
        reservation_changes.release_reservation(connection, reservation, now)
    reservation_store.update_reservations(
        connection,
        session_ids,
        is_own,
        user_id=None,
        display_name=None,
        sort_name="",
        attendee_note="",
        idempotency_key=None,
        reminder_due_at=None,
    )
    connection.execute(delete(SignInCode).where(SignInCode.email == user.email))
    connection.execute(delete(User).where(User.id == user.id))


def delete_unused_accounts(connection: Connection) -> None:
    """Delete accounts that hold nothing but an address, such as staff removed before signing in."""
    is_unused = and_(
        User.display_name.is_(None),
        ~exists().where(AuthToken.user_id == User.id),
        ~exists().where(RoleGrant.user_id == User.id),
        ~exists().where(Reservation.user_id == User.id),
        ~exists().where(Mosque.requester_id == User.id),
    )
    user_ids = connection.scalars(
        select(User.id).where(is_unused).with_for_update(skip_locked=True)
    ).all()
    # Checked again under the lock, because a sign-in can have committed during the first statement.
    connection.execute(delete(User).where(queries.is_any_of(User.id, user_ids), is_unused))
