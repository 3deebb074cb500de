"""Compares prayer times with a mosque's schedule, and saves the differences."""

from collections import Counter
from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection

from saff.core import queries, schedule, session_changes, timetable
from saff.core.records import MosqueRecord
from saff.core.timetable_import.planning import ImportOutcome, PlannedTime, plan_import
from saff.core.timetable_import.table_reader import PrayerTime


def preview_import(
    connection: Connection,
    mosque: MosqueRecord,
    prayer_times: Collection[PrayerTime],
    now: datetime,
) -> list[PlannedTime]:
    dates = [prayer_time.date for prayer_time in prayer_times]
    sessions = timetable.list_sessions(connection, mosque, min(dates), max(dates)) if dates else []
    return plan_import(prayer_times, sessions, mosque.zone, now)


def apply_import(
    connection: Connection, mosque_id: UUID, capacities: Mapping[PrayerTime, int], now: datetime
) -> Counter[ImportOutcome]:
    """Create and move sessions under the normal editing rules. A moved one keeps its capacity."""
    mosque = queries.lock_mosque(connection, mosque_id)
    plan = preview_import(connection, mosque, capacities.keys(), now)
    moved_times = {
        entry.moved_session.id: entry.prayer_time.local_time
        for entry in plan
        if entry.moved_session
    }
    drafts = [
        schedule.SessionDraft(**vars(entry.prayer_time), capacity=capacities[entry.prayer_time])
        for entry in plan
        if entry.outcome is ImportOutcome.NEW
    ]
    session_changes.move_sessions(connection, mosque_id, moved_times, now)
    schedule.create_sessions(connection, mosque_id, drafts, now)
    return Counter(entry.outcome for entry in plan)
