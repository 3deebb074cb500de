from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Double, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from saff.core.enums import MosqueStatus, Role
from saff.core.models.base import Base


class Mosque(Base):
    __tablename__ = "mosques"
    __table_args__ = (
        Index(None, "sort_name", "id"),
        Index(None, "status", "sort_name", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(None, "search_fragments", postgresql_using="gin"),
        Index(
            "ix_mosques_nearest",
            text("cube(unit_vector)"),
            postgresql_using="gist",
            postgresql_where=text("status = 'approved'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    area: Mapped[str]
    address_text: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    timezone: Mapped[str]
    max_spots_per_booking: Mapped[int]
    check_in_radius_m: Mapped[int]
    hijri_offset_days: Mapped[int]
    status: Mapped[MosqueStatus]
    rejection_reason: Mapped[str | None]
    requester_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]

    # Derived from the profile by `mosques.build_row_values`.
    sort_name: Mapped[str]
    search_text: Mapped[str]
    search_fragments: Mapped[list[str]] = mapped_column(ARRAY(Text))
    unit_vector: Mapped[list[float]] = mapped_column(ARRAY(Double))


class RoleGrant(Base):
    """A user's role at one mosque. An operator's grant has no mosque."""

    __tablename__ = "role_grants"
    __table_args__ = (
        UniqueConstraint("user_id", "mosque_id", postgresql_nulls_not_distinct=True),
        CheckConstraint("(role = 'operator') = (mosque_id IS NULL)", name="operator_scope"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    mosque_id: Mapped[UUID | None] = mapped_column(ForeignKey("mosques.id"), index=True)
    role: Mapped[Role]
