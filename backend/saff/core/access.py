"""Role checks. Roles are read on each request, so a removal takes effect at once."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Connection, bindparam, select

from saff.core.enums import MosqueStatus, Role
from saff.core.errors import DomainError, ErrorCode, NotFoundError
from saff.core.models import RoleGrant
from saff.core.records import MosqueRecord, SessionRecord

LIST_ROLES = (
    select(RoleGrant.mosque_id, RoleGrant.role)
    .where(RoleGrant.user_id == bindparam("user_id"))
    .order_by(RoleGrant.mosque_id.nulls_first())
)
GET_EFFECTIVE_ROLE = LIST_ROLES.with_only_columns(RoleGrant.role).where(
    RoleGrant.mosque_id.is_(None) | (RoleGrant.mosque_id == bindparam("mosque_id"))
)


class RoleRecord(NamedTuple):
    mosque_id: UUID | None
    role: Role


def list_roles(connection: Connection, user_id: UUID) -> list[RoleRecord]:
    return [RoleRecord(*row) for row in connection.execute(LIST_ROLES, {"user_id": user_id})]


def get_role(connection: Connection, user_id: UUID, mosque_id: UUID | None) -> Role | None:
    """Return the user's role at the mosque. The operator role applies at every mosque."""
    return connection.scalar(GET_EFFECTIVE_ROLE, {"user_id": user_id, "mosque_id": mosque_id})


def is_operator(connection: Connection, user_id: UUID) -> bool:
    return get_role(connection, user_id, None) is Role.OPERATOR


def require_operator(connection: Connection, user_id: UUID) -> None:
    if not is_operator(connection, user_id):
        raise DomainError(ErrorCode.FORBIDDEN, "The operator role is required.")


def require_administrator(connection: Connection, user_id: UUID, mosque_id: UUID) -> None:
    if get_role(connection, user_id, mosque_id) not in (Role.ADMIN, Role.OPERATOR):
        raise DomainError(ErrorCode.FORBIDDEN, "The admin role at this mosque is required.")


def is_current(session: SessionRecord, now: datetime) -> bool:
    """Whether the session is today's, counting those whose check-in spans midnight."""
    today = session.mosque.get_local_date(now)
    dates = (session.date, session.mosque.get_local_date(session.starts_at))
    return today in dates or session.is_check_in_open(now)


def require_door_staff(
    connection: Connection, user_id: UUID, session: SessionRecord, now: datetime
) -> None:
    role = get_role(connection, user_id, session.mosque_id)
    if role is None:
        raise DomainError(ErrorCode.FORBIDDEN, "A role at this mosque is required.")
    if role is Role.VOLUNTEER and not is_current(session, now):
        raise DomainError(ErrorCode.FORBIDDEN, "A volunteer has access to today's sessions only.")


def require_visible(connection: Connection, user_id: UUID, mosque: MosqueRecord) -> None:
    """A suspended mosque stays visible, because its existing reservations stay usable."""
    is_published = mosque.status in (MosqueStatus.APPROVED, MosqueStatus.SUSPENDED)
    if is_published or mosque.requester_id == user_id:
        return
    if get_role(connection, user_id, mosque.id) is None:
        raise NotFoundError("mosque")
