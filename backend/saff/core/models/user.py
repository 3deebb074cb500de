from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from saff.core.enums import Language
from saff.core.models.base import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    reminders_on: Mapped[bool] = mapped_column(default=True)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    created_at: Mapped[datetime]


class AuthToken(Base):
    """One sign-in on one device. Deleting the row revokes its bearer token and push token."""

    __tablename__ = "auth_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    """The current code of an e-mail address, and its lock-out state."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    language: Mapped[Language | None]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class SignInCodeRequest(Base):
    """A request that counts against the rate limits. Both addresses are stored as HMACs."""

    __tablename__ = "sign_in_code_requests"
    __table_args__ = (
        Index(None, "email_hash", "requested_at"),
        Index(None, "ip_address_hash", "requested_at"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    email_hash: Mapped[str]
    ip_address_hash: Mapped[str]
    requested_at: Mapped[datetime]
