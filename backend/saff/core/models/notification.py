from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from saff.core.enums import NotificationChannel, NotificationKind
from saff.core.models.base import Base


class Notification(Base):
    """An unsent message to a reservation's holder or to a mosque's requester."""

    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint("num_nonnulls(reservation_id, mosque_id) = 1", name="one_subject"),
        Index(None, "channel", "due_at", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    kind: Mapped[NotificationKind]
    channel: Mapped[NotificationChannel]
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="CASCADE"), index=True
    )
    mosque_id: Mapped[UUID | None] = mapped_column(ForeignKey("mosques.id"))
    created_at: Mapped[datetime]
    due_at: Mapped[datetime]
