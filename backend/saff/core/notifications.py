"""Queues notifications in the transaction that causes them. `delivery` sends them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, cast, insert, literal, select

from saff.core.enums import NotificationChannel, NotificationKind
from saff.core.models import Notification, Reservation


def notify_holders(
    connection: Connection,
    kind: NotificationKind,
    condition: ColumnElement[bool],
    now: datetime,
    channels: tuple[NotificationChannel, ...] = tuple(NotificationChannel),
) -> None:
    """Queue `kind` for the user of each reservation that matches `condition`."""
    for channel in channels:
        rows = select(
            cast(kind, Notification.kind.type),
            cast(channel, Notification.channel.type),
            Reservation.id,
            literal(now),
            literal(now),
        ).where(condition, Reservation.user_id.is_not(None))
        columns = ["kind", "channel", "reservation_id", "created_at", "due_at"]
        connection.execute(insert(Notification).from_select(columns, rows))


def notify_requester(
    connection: Connection, kind: NotificationKind, mosque_id: UUID, now: datetime
) -> None:
    connection.execute(
        insert(Notification).values(
            kind=kind,
            channel=NotificationChannel.EMAIL,
            mosque_id=mosque_id,
            created_at=now,
            due_at=now,
        )
    )
