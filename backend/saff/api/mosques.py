from uuid import UUID

from flask import Blueprint

from saff.api.context import RequestContext
from saff.api.permissions import Permission
from saff.api.schemas.mosques import (
    ManagedMosque,
    ManagedMosquePage,
    ManagedMosqueQuery,
    Mosque,
    MosqueCreate,
    MosqueListItem,
    MosquePage,
    MosqueQuery,
    MosqueRejection,
    MosqueUpdate,
    TimezonePage,
)
from saff.api.view import route
from saff.core import access, geography, local_time, mosque_lists, mosques, queries

blueprint = Blueprint("mosques", __name__)


@route(blueprint, "GET", "/mosques", Permission.USER)
def list_mosques(context: RequestContext, query: MosqueQuery) -> MosquePage:
    """Approved mosques: nearest first with `lat` and `lng`, otherwise by name."""
    has_origin = query.lat is not None or query.lng is not None
    origin = geography.require_coordinates(query.lat, query.lng) if has_origin else None
    page = mosque_lists.list_approved(
        context.connection, query.q, origin, query.cursor, context.now
    )
    items = [
        MosqueListItem.from_record(item.mosque, context.now, **item._asdict())
        for item in page.items
    ]
    return MosquePage(items=items, next_cursor=page.next_cursor)


@route(blueprint, "GET", "/admin/mosques", Permission.USER)
def list_managed_mosques(context: RequestContext, query: ManagedMosqueQuery) -> ManagedMosquePage:
    """Mosques at which the caller has a role. The scopes `pending` and `all` are for operators."""
    page = mosque_lists.list_managed(
        context.connection, context.user.id, query.scope, query.q, query.cursor, context.now
    )
    items = [
        ManagedMosque.from_record(item.mosque, context.now, **item._asdict()) for item in page.items
    ]
    return ManagedMosquePage(items=items, next_cursor=page.next_cursor)


@route(blueprint, "POST", "/mosques", Permission.USER, status=201)
def register_mosque(context: RequestContext, body: MosqueCreate) -> Mosque:
    profile = mosques.MosqueProfile(**body.model_dump())
    mosque = mosques.register_mosque(context.connection, context.user.id, profile, context.now)
    return Mosque.from_record(mosque, context.now)


@route(blueprint, "GET", "/mosques/<uuid:mosque_id>", Permission.USER)
def get_mosque(context: RequestContext, mosque_id: UUID) -> Mosque:
    """A pending or rejected mosque is visible only to its requester, its staff and operators."""
    mosque = queries.get_mosque(context.connection, mosque_id)
    access.require_visible(context.connection, context.user.id, mosque)
    return Mosque.from_record(mosque, context.now)


@route(blueprint, "PATCH", "/mosques/<uuid:mosque_id>", Permission.MOSQUE_ADMIN)
def update_mosque(context: RequestContext, mosque_id: UUID, body: MosqueUpdate) -> Mosque:
    changes = body.model_dump(exclude_unset=True)
    mosque = mosques.update_profile(context.connection, mosque_id, changes, context.now)
    return Mosque.from_record(mosque, context.now)


@route(blueprint, "POST", "/mosques/<uuid:mosque_id>/approve", Permission.OPERATOR)
def approve_mosque(context: RequestContext, mosque_id: UUID) -> Mosque:
    """Approves a request, or restores a suspended mosque."""
    mosque = mosques.approve_mosque(context.connection, mosque_id, context.now)
    return Mosque.from_record(mosque, context.now)


@route(blueprint, "POST", "/mosques/<uuid:mosque_id>/reject", Permission.OPERATOR)
def reject_mosque(context: RequestContext, mosque_id: UUID, body: MosqueRejection) -> Mosque:
    mosque = mosques.reject_mosque(context.connection, mosque_id, body.reason, context.now)
    return Mosque.from_record(mosque, context.now)


@route(blueprint, "POST", "/mosques/<uuid:mosque_id>/suspend", Permission.OPERATOR)
def suspend_mosque(context: RequestContext, mosque_id: UUID) -> Mosque:
    return Mosque.from_record(mosques.suspend_mosque(context.connection, mosque_id), context.now)


@route(blueprint, "GET", "/timezones", Permission.USER)
def list_timezones(context: RequestContext) -> TimezonePage:
    return TimezonePage(items=sorted(local_time.get_timezone_names()), next_cursor=None)
