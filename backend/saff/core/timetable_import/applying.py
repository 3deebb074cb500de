"""Compares prayer times with a mosque's schedule, and saves the differences."""

from collections import Counter
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection

from saff.core import queries, schedule, session_changes, timetable
from saff.core.records import MosqueRecord, SessionRecord
from saff.core.timetable_import.planning import (
    ImportOutcome,
    PlannedTime,
    count_midday_overlaps,
    plan_import,
)
from saff.core.timetable_import.table_reader import PrayerTime


@dataclass(frozen=True)
class ImportPreview:
    plan: list[PlannedTime]
    midday_overlap_count: int


def preview_import(
    connection: Connection,
    mosque: MosqueRecord,
    prayer_times: Collection[PrayerTime],
    now: datetime,
) -> ImportPreview:
    sessions = _list_sessions(connection, mosque, prayer_times)
    plan = plan_import(prayer_times, sessions, mosque.zone, now)
    return ImportPreview(plan, count_midday_overlaps(plan, sessions))


def apply_import(
    connection: Connection,
    mosque_id: UUID,
    capacities: Mapping[PrayerTime, int],
    additional_times: Collection[PrayerTime],
    now: datetime,
) -> Counter[ImportOutcome]:
    """Create and move sessions under the normal editing rules. A moved one keeps its capacity."""
    mosque = queries.lock_mosque(connection, mosque_id)
    sessions = _list_sessions(connection, mosque, capacities)
    plan = plan_import(capacities, sessions, mosque.zone, now, additional_times)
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


def _list_sessions(
    connection: Connection, mosque: MosqueRecord, prayer_times: Collection[PrayerTime]
) -> list[SessionRecord]:
    dates = [prayer_time.date for prayer_time in prayer_times]
    return timetable.list_sessions(connection, mosque, min(dates), max(dates)) if dates else []
