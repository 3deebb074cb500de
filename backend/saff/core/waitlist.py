from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, exists, select

from saff.core import notifications, queries, reservation_store
from saff.core.enums import MosqueStatus, NotificationKind, ReservationStatus
from saff.core.models import PrayerSession, Reservation
from saff.core.queries import IS_WAITLISTED, is_any_of
from saff.core.records import SessionRecord

HAS_WAITLIST = exists().where(Reservation.session_id == PrayerSession.id, IS_WAITLISTED)


def select_fitting_entries(connection: Connection, session: SessionRecord) -> list[UUID]:
    """Choose whole parties in joining order, passing over those that do not fit."""
    spots_left = session.spots_left
    entry_ids = []
    last_order = -1
    while spots_left:
        # A party takes at least one spot, so a batch need not be longer than `spots_left`.
        entries = connection.execute(
            select(Reservation.id, Reservation.spots, Reservation.waitlist_order)
            .where(
                Reservation.session_id == session.id,
                IS_WAITLISTED,
                Reservation.spots <= spots_left,
                Reservation.waitlist_order > last_order,
            )
            .order_by(Reservation.waitlist_order)
            .limit(spots_left)
        ).all()
        if not entries:
            break
        for entry_id, spots, _ in entries:
            if spots <= spots_left:
                entry_ids.append(entry_id)
                spots_left -= spots
        last_order = entries[-1].waitlist_order
    return entry_ids


def promote_entries(connection: Connection, session_ids: Collection[UUID], now: datetime) -> None:
    """Give the free spots of the locked sessions to their waitlists."""
    waitlisted_session_ids = connection.scalars(
        select(PrayerSession.id).where(is_any_of(PrayerSession.id, session_ids), HAS_WAITLIST)
    ).all()
    for session_id in waitlisted_session_ids:
        session = queries.get_session(connection, session_id)
        if now >= session.waitlist_closes_at or session.mosque.status is not MosqueStatus.APPROVED:
            continue
        if entry_ids := select_fitting_entries(connection, session):
            is_promoted = is_any_of(Reservation.id, entry_ids)
            reservation_store.update_reservations(
                connection,
                [session_id],
                is_promoted,
                status=ReservationStatus.RESERVED,
                waitlist_order=None,
                reminder_due_at=session.get_reminder_due_at(now),
                updated_at=now,
            )
            notifications.notify_holders(
                connection, NotificationKind.WAITLIST_PROMOTED, is_promoted, now
            )
