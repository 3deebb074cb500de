from collections.abc import Mapping
from enum import StrEnum
from uuid import UUID

from saff.api.context import RequestContext
from saff.core import access, queries


class Permission(StrEnum):
    """Who can call a route. The mosque is that of the path's `mosque_id` or `session_id`."""

    PUBLIC = "public"
    USER = "user"
    DOOR_STAFF = "door_staff"
    MOSQUE_ADMIN = "mosque_admin"
    OPERATOR = "operator"


def enforce_permission(
    permission: Permission, context: RequestContext, path_ids: Mapping[str, UUID]
) -> None:
    connection, user_id = context.connection, context.user.id
    match permission:
        case Permission.OPERATOR:
            access.require_operator(connection, user_id)
        case Permission.MOSQUE_ADMIN if "mosque_id" in path_ids:
            mosque = queries.get_mosque(connection, path_ids["mosque_id"])
            access.require_administrator(connection, user_id, mosque.id)
        case Permission.MOSQUE_ADMIN:
            session = queries.get_session(connection, path_ids["session_id"])
            access.require_administrator(connection, user_id, session.mosque_id)
        case Permission.DOOR_STAFF:
            session = queries.get_session(connection, path_ids["session_id"])
            access.require_door_staff(connection, user_id, session, context.now)
