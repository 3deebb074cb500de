"""Periodic jobs. Each processes all that is due, so it catches up and can run on two workers."""

from collections.abc import Callable
from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import select, update

from saff.core import accounts, delivery, notifications, queries, reservation_store, sign_in, tokens
from saff.core.enums import NotificationChannel, NotificationKind, ReservationStatus
from saff.core.models import PrayerSession, Reservation, User
from saff.core.models.base import is_one_of
from saff.core.queries import IS_RESERVED, is_any_of
from saff.core.records import CHECK_IN_GRACE, WAITLIST_LEAD
from saff.core.services import Services

SESSION_BATCH_SIZE = 100


class Job(NamedTuple):
    run: Callable[[Services], None]
    interval: timedelta


def expire_reservations(
    services: Services,
    status: ReservationStatus,
    final_status: ReservationStatus,
    offset_from_start: timedelta,
) -> None:
    """Set `final_status` on reservations that still have `status` at `offset_from_start`."""
    now = services.clock()
    has_status = is_one_of(Reservation.status, status)
    is_due = PrayerSession.starts_at <= now - offset_from_start
    with services.engine.begin() as connection:
        session_ids = connection.scalars(
            select(PrayerSession.id).where(
                is_due, PrayerSession.id.in_(select(Reservation.session_id).where(has_status))
            )
        ).all()
    for index in range(0, len(session_ids), SESSION_BATCH_SIZE):
        batch = session_ids[index : index + SESSION_BATCH_SIZE]
        with services.engine.begin() as connection:
            sessions = queries.lock_sessions(connection, is_any_of(PrayerSession.id, batch), is_due)
            reservation_store.update_reservations(
                connection, sessions, has_status, status=final_status, updated_at=now
            )


def mark_no_shows(services: Services) -> None:
    expire_reservations(
        services, ReservationStatus.RESERVED, ReservationStatus.NO_SHOW, CHECK_IN_GRACE
    )


def expire_waitlists(services: Services) -> None:
    expire_reservations(
        services, ReservationStatus.WAITLISTED, ReservationStatus.WAITLIST_EXPIRED, -WAITLIST_LEAD
    )


def queue_reminders(services: Services) -> None:
    now = services.clock()
    # Skipping locked rows means that this job never waits, so it needs no session lock.
    due_ids = (
        select(Reservation.id)
        .join(User)
        .where(IS_RESERVED, Reservation.reminder_due_at <= now, User.reminders_on)
        .with_for_update(of=Reservation, key_share=True, skip_locked=True)
    )
    with services.engine.begin() as connection:
        is_due = is_any_of(Reservation.id, connection.scalars(due_ids).all())
        connection.execute(update(Reservation).where(is_due).values(reminder_due_at=None))
        notifications.notify_holders(
            connection, NotificationKind.REMINDER, is_due, now, (NotificationChannel.PUSH,)
        )


def delete_expired_data(services: Services) -> None:
    now = services.clock()
    with services.engine.begin() as connection:
        sign_in.delete_expired_codes(connection, now)
    with services.engine.begin() as connection:
        tokens.delete_expired_tokens(connection, now)
    with services.engine.begin() as connection:
        accounts.delete_unused_accounts(connection)


# In dependency order, so that one pass sends everything that the earlier jobs queue.
JOBS = (
    Job(mark_no_shows, timedelta(seconds=30)),
    Job(expire_waitlists, timedelta(seconds=30)),
    Job(queue_reminders, timedelta(seconds=15)),
    Job(delivery.send_pushes, timedelta(seconds=5)),
    Job(delivery.send_emails, timedelta(seconds=5)),
    Job(delete_expired_data, timedelta(hours=1)),
)
