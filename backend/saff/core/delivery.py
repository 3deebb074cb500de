"""Sends queued notifications. Each is claimed and committed first, so no two workers send it."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import structlog
from sqlalchemy import Connection, bindparam, delete, select, update

from saff.core import messages, queries, tokens
from saff.core.enums import (
    ACTIVE_STATUSES,
    LIVE_STATUSES,
    MosqueStatus,
    NotificationChannel,
    NotificationKind,
    ReservationStatus,
)
from saff.core.models import Notification, User
from saff.core.records import UserRecord
from saff.core.services import DeliveryError, Services

logger = structlog.get_logger()

SENDER_THREAD_COUNT = 3
# An e-mail whose worker died is due again after the lease, which outlasts any SMTP exchange.
EMAIL_LEASE = timedelta(minutes=5)
EMAIL_RETRY_DELAY = timedelta(minutes=1)
MOSQUE_EMAIL_RETRY_PERIOD = timedelta(days=1)

# A notification is dropped if its subject has meanwhile left these statuses.
RELEVANT_STATUSES: dict[NotificationKind, tuple[ReservationStatus | MosqueStatus, ...]] = {
    NotificationKind.REMINDER: (ReservationStatus.RESERVED,),
    NotificationKind.SESSION_CANCELLED: (ReservationStatus.SESSION_CANCELLED,),
    NotificationKind.TIME_CHANGED: LIVE_STATUSES,
    NotificationKind.WAITLIST_PROMOTED: ACTIVE_STATUSES,
    NotificationKind.MOSQUE_APPROVED: (MosqueStatus.APPROVED,),
    NotificationKind.MOSQUE_REJECTED: (MosqueStatus.REJECTED,),
}


class Claim(NamedTuple):
    id: int
    kind: NotificationKind
    reservation_id: UUID | None
    mosque_id: UUID
    created_at: datetime


@dataclass(frozen=True)
class OutgoingMessage:
    user: UserRecord
    message: messages.Message
    retry_until: datetime


CLAIM_COLUMNS = [Notification.__table__.columns[name] for name in Claim._fields]
IS_NEXT_DUE = Notification.id == (
    select(Notification.id)
    .where(
        Notification.channel == bindparam("due_channel"), Notification.due_at <= bindparam("now")
    )
    .order_by(Notification.due_at, Notification.id)
    .limit(1)
    .with_for_update(skip_locked=True)
    .correlate(None)
    .scalar_subquery()
)
CLAIM_PUSH = delete(Notification).where(IS_NEXT_DUE).returning(*CLAIM_COLUMNS)
CLAIM_EMAIL = (
    update(Notification)
    .where(IS_NEXT_DUE)
    .values(due_at=bindparam("lease_end"))
    .returning(*CLAIM_COLUMNS)
)
GET_USER = select(*queries.USER_COLUMNS).where(User.id == bindparam("id"))


def find_user(connection: Connection, user_id: UUID | None) -> UserRecord | None:
    row = connection.execute(GET_USER, {"id": user_id}).first()
    return None if row is None else UserRecord(*row)


def build_outgoing_message(
    connection: Connection, claim: Claim, now: datetime
) -> OutgoingMessage | None:
    """Render the notification from the current state, or return None if it is obsolete."""
    if claim.reservation_id is None:
        mosque = queries.get_mosque(connection, claim.mosque_id)
        user = find_user(connection, mosque.requester_id)
        if user is None or mosque.status not in RELEVANT_STATUSES[claim.kind]:
            return None
        message = messages.render_mosque_decision(user.language, claim.kind, mosque)
        return OutgoingMessage(user, message, claim.created_at + MOSQUE_EMAIL_RETRY_PERIOD)

    reservation = queries.get_reservation(connection, claim.reservation_id)
    starts_at = reservation.session.starts_at
    user = find_user(connection, reservation.user_id)
    if user is None or reservation.status not in RELEVANT_STATUSES[claim.kind]:
        return None
    if claim.kind is NotificationKind.REMINDER and now >= starts_at:
        return None
    message = messages.render_session_notice(user.language, claim.kind, reservation.session)
    return OutgoingMessage(user, message, starts_at)


def send_next_push(services: Services) -> bool:
    """Send one push message to each of its user's devices. Return False if none was due."""
    now = services.clock()
    with services.engine.begin() as connection:
        parameters = {"due_channel": NotificationChannel.PUSH, "now": now}
        row = connection.execute(CLAIM_PUSH, parameters).first()
        if row is None:
            return False
        claim = Claim(*row)
        outgoing = build_outgoing_message(connection, claim, now)
        if outgoing is None or services.push_sender is None:
            return True
        push_tokens = tokens.list_push_tokens(connection, outgoing.user.id, now)
    for push_token in push_tokens:
        try:
            services.push_sender.send(push_token, *outgoing.message)
        except DeliveryError as error:
            logger.warning("push_failed", notification_id=claim.id, reason=str(error))
    return True


def send_next_email(services: Services) -> bool:
    """Send one e-mail, or schedule its retry. Return False if none was due."""
    now = services.clock()
    with services.engine.begin() as connection:
        row = connection.execute(
            CLAIM_EMAIL,
            {"due_channel": NotificationChannel.EMAIL, "now": now, "lease_end": now + EMAIL_LEASE},
        ).first()
        if row is None:
            return False
        claim = Claim(*row)
        outgoing = build_outgoing_message(connection, claim, now)

    retry_at = None
    # A session can be cancelled after its start; that e-mail gets one attempt.
    if outgoing is not None and not claim.created_at < outgoing.retry_until <= now:
        try:
            services.email_sender.send(outgoing.user.email, *outgoing.message)
        except DeliveryError as error:
            logger.warning("email_failed", notification_id=claim.id, reason=str(error))
            if now + EMAIL_RETRY_DELAY < outgoing.retry_until:
                retry_at = now + EMAIL_RETRY_DELAY
    is_claimed = Notification.id == claim.id
    with services.engine.begin() as connection:
        if retry_at is None:
            connection.execute(delete(Notification).where(is_claimed))
        else:
            connection.execute(update(Notification).where(is_claimed).values(due_at=retry_at))
    return True


def drain_queue(services: Services, send_next: Callable[[Services], bool]) -> None:
    """Send all that is due on several threads, so that one slow delivery delays no other."""

    def send_until_empty() -> None:
        while send_next(services):
            pass

    with ThreadPoolExecutor(SENDER_THREAD_COUNT) as executor:
        for future in [executor.submit(send_until_empty) for _ in range(SENDER_THREAD_COUNT)]:
            future.result()


def send_pushes(services: Services) -> None:
    drain_queue(services, send_next_push)


def send_emails(services: Services) -> None:
    drain_queue(services, send_next_email)
