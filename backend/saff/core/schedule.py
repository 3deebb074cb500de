"""Creation of prayer sessions."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Connection
from sqlalchemy.dialects.postgresql import insert

from saff.core import queries, timetable
from saff.core.enums import Prayer, SessionStatus
from saff.core.errors import FieldError, FieldErrorReason
from saff.core.local_time import compute_future_start
from saff.core.models import PrayerSession
from saff.core.records import MosqueRecord, SessionRecord

WEEK = dt.timedelta(days=7)

INSERT_SESSION = insert(PrayerSession).returning(PrayerSession.id)
INSERT_NEW_SESSION = insert(PrayerSession).on_conflict_do_nothing().returning(PrayerSession.id)


@dataclass(frozen=True)
class SessionDraft:
    prayer: Prayer
    date: dt.date
    local_time: dt.time
    capacity: int
    note: str = ""


class BatchResult(NamedTuple):
    created_count: int
    skipped_count: int


def build_row_values(mosque: MosqueRecord, draft: SessionDraft, now: dt.datetime) -> dict[str, Any]:
    starts_at = compute_future_start(draft.prayer, draft.date, draft.local_time, mosque.zone, now)
    return {**vars(draft), "mosque_id": mosque.id, "starts_at": starts_at}


def create_session(
    connection: Connection, mosque_id: UUID, draft: SessionDraft, now: dt.datetime
) -> SessionRecord:
    values = build_row_values(queries.lock_mosque(connection, mosque_id), draft, now)
    return queries.get_session(connection, connection.execute(INSERT_SESSION, values).scalar_one())


def create_sessions(
    connection: Connection, mosque_id: UUID, drafts: Sequence[SessionDraft], now: dt.datetime
) -> BatchResult:
    """Create each draft, except those whose time is past, nonexistent or already scheduled."""
    mosque = queries.lock_mosque(connection, mosque_id)
    rows = []
    for draft in drafts:
        try:
            rows.append(build_row_values(mosque, draft, now))
        except FieldError as error:
            if error.reason is FieldErrorReason.TOO_FAR_AHEAD:
                raise
    created_count = len(connection.execute(INSERT_NEW_SESSION, rows).all()) if rows else 0
    return BatchResult(created_count, len(drafts) - created_count)


def copy_week(
    connection: Connection, mosque_id: UUID, week_start: dt.date, now: dt.datetime
) -> BatchResult:
    mosque = queries.lock_mosque(connection, mosque_id)
    week_end = week_start + WEEK - dt.timedelta(days=1)
    sources = timetable.list_sessions(connection, mosque, week_start, week_end)
    targets = timetable.list_sessions(connection, mosque, week_start + WEEK, week_end + WEEK)
    # A cancelled target counts as occupied: copying must not reinstate it.
    occupied = {(session.prayer, session.date, session.local_time) for session in targets}
    drafts = [
        SessionDraft(
            source.prayer, source.date + WEEK, source.local_time, source.capacity, source.note
        )
        for source in sources
        if source.status is SessionStatus.SCHEDULED
        and source.prayer is not Prayer.EID
        and (source.prayer, source.date + WEEK, source.local_time) not in occupied
    ]
    created_count = create_sessions(connection, mosque_id, drafts, now).created_count
    return BatchResult(created_count, len(sources) - created_count)
