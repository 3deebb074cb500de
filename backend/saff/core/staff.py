from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Connection, delete, select
from sqlalchemy.dialects.postgresql import insert

from saff.core import access, accounts, queries
from saff.core.enums import Role
from saff.core.errors import NotFoundError
from saff.core.models import RoleGrant, User


class StaffRecord(NamedTuple):
    user_id: UUID
    email: str
    role: Role


def list_staff(connection: Connection, mosque_id: UUID) -> list[StaffRecord]:
    statement = (
        select(User.id, User.email, RoleGrant.role)
        .join_from(RoleGrant, User)
        .where(RoleGrant.mosque_id == mosque_id)
        .order_by(RoleGrant.role.desc(), User.email)
    )
    return [StaffRecord(*row) for row in connection.execute(statement)]


def grant_role(connection: Connection, user_id: UUID, mosque_id: UUID | None, role: Role) -> None:
    connection.execute(
        insert(RoleGrant)
        .values(user_id=user_id, mosque_id=mosque_id, role=role)
        .on_conflict_do_update(
            index_elements=[RoleGrant.user_id, RoleGrant.mosque_id], set_={"role": role}
        )
    )


def grant_operator(connection: Connection, email: str, now: datetime) -> None:
    user = accounts.get_or_create_user(connection, email, now)
    grant_role(connection, user.id, None, Role.OPERATOR)


def get_granted_role(connection: Connection, user_id: UUID, mosque_id: UUID) -> Role | None:
    return dict(access.list_roles(connection, user_id)).get(mosque_id)


def assign_role(
    connection: Connection, actor_id: UUID, mosque_id: UUID, email: str, role: Role, now: datetime
) -> StaffRecord:
    """Grant `role` to the account of `email`, which is created if it has never signed in."""
    queries.lock_mosque(connection, mosque_id)
    user = accounts.get_or_create_user(connection, email, now)
    if Role.ADMIN in (role, get_granted_role(connection, user.id, mosque_id)):
        access.require_operator(connection, actor_id)
    grant_role(connection, user.id, mosque_id, role)
    return StaffRecord(user.id, user.email, role)


def remove_role(connection: Connection, actor_id: UUID, mosque_id: UUID, user_id: UUID) -> None:
    queries.lock_mosque(connection, mosque_id)
    role = get_granted_role(connection, user_id, mosque_id)
    if role is None:
        raise NotFoundError("staff member")
    if role is Role.ADMIN:
        access.require_operator(connection, actor_id)
    connection.execute(
        delete(RoleGrant).where(RoleGrant.user_id == user_id, RoleGrant.mosque_id == mosque_id)
    )
