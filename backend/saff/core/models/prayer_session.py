import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from saff.core.enums import Prayer, SessionStatus
from saff.core.models.base import Base

SCHEDULED_TIME_INDEX = "uq_prayer_sessions_scheduled_time"


class PrayerSession(Base):
    __tablename__ = "prayer_sessions"
    __table_args__ = (
        CheckConstraint("booked_spots BETWEEN 0 AND capacity", name="not_oversold"),
        Index(None, "mosque_id", "date"),
        Index(None, "mosque_id", "starts_at"),
        Index(
            SCHEDULED_TIME_INDEX,
            "mosque_id",
            "date",
            "prayer",
            "local_time",
            unique=True,
            postgresql_where=text("status = 'scheduled'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    mosque_id: Mapped[UUID] = mapped_column(ForeignKey("mosques.id"))
    prayer: Mapped[Prayer]
    date: Mapped[dt.date]
    local_time: Mapped[dt.time]
    starts_at: Mapped[dt.datetime]
    capacity: Mapped[int]
    # Always equals the sum of the spots of the session's active reservations.
    booked_spots: Mapped[int] = mapped_column(default=0)
    status: Mapped[SessionStatus] = mapped_column(default=SessionStatus.SCHEDULED)
    note: Mapped[str] = mapped_column(default="")
    # Incremented by every change to the session or to one of its reservations.
    revision: Mapped[int] = mapped_column(default=0)
