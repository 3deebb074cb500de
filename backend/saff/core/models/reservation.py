import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from saff.core.enums import CheckedInBy, Prayer, ReservationStatus
from saff.core.models.base import Base

LIVE_GROUP_INDEX = "uq_reservations_live_group"


class Reservation(Base):
    __tablename__ = "reservations"
    __table_args__ = (
        CheckConstraint("spots >= 1", name="positive_spots"),
        Index(
            LIVE_GROUP_INDEX,
            "user_id",
            "mosque_id",
            "date",
            "prayer",
            unique=True,
            postgresql_where=text("status IN ('reserved', 'checked_in', 'waitlisted')"),
        ),
        Index(None, "user_id", "idempotency_key", unique=True),
        Index(None, "user_id", "date"),
        Index(None, "session_id", "sort_name", "id"),
        Index(
            "ix_reservations_waitlist",
            "session_id",
            "waitlist_order",
            postgresql_where=text("status = 'waitlisted'"),
        ),
        Index(
            "ix_reservations_reserved",
            "reminder_due_at",
            postgresql_include=["session_id"],
            postgresql_where=text("status = 'reserved'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("prayer_sessions.id"))
    # Null for a walk-in, and after the account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_walk_in: Mapped[bool] = mapped_column(default=False)
    spots: Mapped[int]
    attendee_note: Mapped[str] = mapped_column(default="")
    status: Mapped[ReservationStatus]
    code: Mapped[str] = mapped_column(unique=True)
    # The session's revision when the party joined its waitlist; null once it is promoted.
    waitlist_order: Mapped[int | None]
    idempotency_key: Mapped[str | None]
    # The session and party size of the creating request, which a replay must repeat.
    request_fingerprint: Mapped[str] = mapped_column(default="")
    # Null when no reminder is outstanding.
    reminder_due_at: Mapped[dt.datetime | None]
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]
    checked_in_at: Mapped[dt.datetime | None]
    checked_in_by: Mapped[CheckedInBy | None]

    # The session's prayer group, copied so that a unique index can enforce the group rule.
    mosque_id: Mapped[UUID]
    prayer: Mapped[Prayer]
    date: Mapped[dt.date]

    # The user's or guest's name, copied so that a roster page is one index range scan.
    display_name: Mapped[str | None]
    sort_name: Mapped[str] = mapped_column(default="")
