from uuid import UUID

from flask import Blueprint

from saff.api.context import RequestContext
from saff.api.permissions import Permission
from saff.api.schemas.base import IdempotencyHeaders, SearchQuery
from saff.api.schemas.door import DoorCheckIn, RosterEntry, RosterPage, RosterTotals, WalkInCreate
from saff.api.view import CsvResponse, route
from saff.core import check_in, queries, roster, roster_export, walk_ins

blueprint = Blueprint("door", __name__, url_prefix="/sessions/<uuid:session_id>")


@route(blueprint, "GET", "/roster", Permission.DOOR_STAFF)
def get_roster(context: RequestContext, session_id: UUID, query: SearchQuery) -> RosterPage:
    """Reservations of every status, by name. `q` matches names and check-in codes."""
    session = queries.get_session(context.connection, session_id)
    # Totals are read first, so that their revision is never newer than the rows.
    totals = roster.get_totals(context.connection, session_id)
    page = roster.list_entries(context.connection, session, query.q, query.cursor)
    return RosterPage.model_validate({**vars(page), "totals": totals})


@route(blueprint, "GET", "/roster/totals", Permission.DOOR_STAFF)
def get_roster_totals(context: RequestContext, session_id: UUID) -> RosterTotals:
    return RosterTotals.model_validate(roster.get_totals(context.connection, session_id))


@route(blueprint, "GET", "/roster.csv", Permission.MOSQUE_ADMIN)
def export_roster(context: RequestContext, session_id: UUID) -> CsvResponse:
    session = queries.get_session(context.connection, session_id)
    content = roster_export.export_roster(context.connection, session, context.user.language)
    file_name = f"roster-{session.date}-{session.prayer}-{session.local_time:%H%M}.csv"
    return CsvResponse(
        content, headers={"Content-Disposition": f"attachment; filename={file_name}"}
    )


@route(blueprint, "POST", "/checkin", Permission.DOOR_STAFF)
def check_in_by_code(context: RequestContext, session_id: UUID, body: DoorCheckIn) -> RosterEntry:
    reservation = check_in.check_in_by_code(context.connection, session_id, body.code, context.now)
    return RosterEntry.model_validate(reservation)


@route(blueprint, "POST", "/walk-ins", Permission.DOOR_STAFF, status=201)
def add_walk_in(
    context: RequestContext, session_id: UUID, body: WalkInCreate, headers: IdempotencyHeaders
) -> RosterEntry:
    reservation = walk_ins.add_walk_in(
        context.connection,
        session_id,
        body.spots,
        body.guest_name or None,
        headers.idempotency_key,
        context.now,
    )
    return RosterEntry.model_validate(reservation)


@route(blueprint, "DELETE", "/walk-ins/<uuid:reservation_id>", Permission.DOOR_STAFF)
def remove_walk_in(context: RequestContext, session_id: UUID, reservation_id: UUID) -> None:
    """Undoes a mistaken walk-in while check-in is open."""
    walk_ins.remove_walk_in(context.connection, session_id, reservation_id, context.now)
