from uuid import UUID

from flask import Blueprint

from saff.api.context import RequestContext
from saff.api.permissions import Permission
from saff.api.schemas.sessions import (
    CopyWeekRequest,
    PrayerSession,
    SessionBatchResult,
    SessionCreate,
    SessionRepeat,
    SessionUpdate,
    TimetablePage,
    TimetableQuery,
)
from saff.api.view import route
from saff.core import access, queries, schedule, session_changes, timetable

blueprint = Blueprint("sessions", __name__)

SCHEDULE_PATH = "/mosques/<uuid:mosque_id>/sessions"
SESSION_PATH = "/sessions/<uuid:session_id>"


@route(blueprint, "GET", SCHEDULE_PATH, Permission.USER)
def get_timetable(context: RequestContext, mosque_id: UUID, query: TimetableQuery) -> TimetablePage:
    """The sessions of `days` days from `date` (default: the mosque's today), in one page.

    From today, it also lists yesterday's night prayers that have not started.
    """
    mosque = queries.get_mosque(context.connection, mosque_id)
    access.require_visible(context.connection, context.user.id, mosque)
    sessions = timetable.get_timetable(
        context.connection, mosque, context.user.id, query.date, query.days, context.now
    )
    return TimetablePage.model_validate({"items": sessions, "next_cursor": None})


@route(blueprint, "POST", SCHEDULE_PATH, Permission.MOSQUE_ADMIN, status=201)
def create_session(context: RequestContext, mosque_id: UUID, body: SessionCreate) -> PrayerSession:
    draft = schedule.SessionDraft(**dict(body))
    session = schedule.create_session(context.connection, mosque_id, draft, context.now)
    return PrayerSession.model_validate(session)


@route(blueprint, "POST", f"{SCHEDULE_PATH}/repeat", Permission.MOSQUE_ADMIN)
def repeat_session(
    context: RequestContext, mosque_id: UUID, body: SessionRepeat
) -> SessionBatchResult:
    """Skips each date on which the time is past, does not exist or is already scheduled."""
    drafts = [
        schedule.SessionDraft(body.prayer, date, body.local_time, body.capacity, body.note)
        for date in body.dates
    ]
    result = schedule.create_sessions(context.connection, mosque_id, drafts, context.now)
    return SessionBatchResult.model_validate(result)


@route(blueprint, "POST", f"{SCHEDULE_PATH}/copy-week", Permission.MOSQUE_ADMIN)
def copy_week(
    context: RequestContext, mosque_id: UUID, body: CopyWeekRequest
) -> SessionBatchResult:
    """Copies the local times of the seven days from `weekStart` into the following week."""
    result = schedule.copy_week(context.connection, mosque_id, body.week_start, context.now)
    return SessionBatchResult.model_validate(result)


@route(blueprint, "GET", SESSION_PATH, Permission.USER)
def get_session(context: RequestContext, session_id: UUID) -> PrayerSession:
    session = queries.get_session(context.connection, session_id)
    access.require_visible(context.connection, context.user.id, session.mosque)
    return PrayerSession.model_validate(session)


@route(blueprint, "PATCH", SESSION_PATH, Permission.MOSQUE_ADMIN)
def update_session(context: RequestContext, session_id: UUID, body: SessionUpdate) -> PrayerSession:
    changes = {name: getattr(body, name) for name in body.model_fields_set}
    session = session_changes.update_session(context.connection, session_id, changes, context.now)
    return PrayerSession.model_validate(session)


@route(blueprint, "DELETE", SESSION_PATH, Permission.MOSQUE_ADMIN)
def delete_session(context: RequestContext, session_id: UUID) -> None:
    session_changes.delete_session(context.connection, session_id)


@route(blueprint, "POST", f"{SESSION_PATH}/cancel", Permission.MOSQUE_ADMIN)
def cancel_session(context: RequestContext, session_id: UUID) -> PrayerSession:
    session = session_changes.cancel_session(context.connection, session_id, context.now)
    return PrayerSession.model_validate(session)
