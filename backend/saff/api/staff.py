from uuid import UUID

from flask import Blueprint

from saff.api.context import RequestContext
from saff.api.permissions import Permission
from saff.api.schemas.mosques import StaffAssignment, StaffMember, StaffPage
from saff.api.view import route
from saff.core import staff
from saff.core.enums import Role

blueprint = Blueprint("staff", __name__, url_prefix="/mosques/<uuid:mosque_id>")


@route(blueprint, "GET", "/admins", Permission.MOSQUE_ADMIN)
def list_staff(context: RequestContext, mosque_id: UUID) -> StaffPage:
    members = staff.list_staff(context.connection, mosque_id)
    return StaffPage.model_validate({"items": members, "next_cursor": None})


@route(blueprint, "POST", "/admins", Permission.MOSQUE_ADMIN, status=201)
def assign_staff(context: RequestContext, mosque_id: UUID, body: StaffAssignment) -> StaffMember:
    """Only operators grant or replace the `admin` role."""
    member = staff.assign_role(
        context.connection, context.user.id, mosque_id, body.email, Role(body.role), context.now
    )
    return StaffMember.model_validate(member)


@route(blueprint, "DELETE", "/admins/<uuid:user_id>", Permission.MOSQUE_ADMIN)
def remove_staff(context: RequestContext, mosque_id: UUID, user_id: UUID) -> None:
    """Only operators remove the `admin` role."""
    staff.remove_role(context.connection, context.user.id, mosque_id, user_id)
