"""Decides what importing does with each prayer time, given the existing schedule."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from saff.core.enums import Prayer, SessionStatus
from saff.core.errors import FieldError
from saff.core.local_time import compute_future_start, compute_start
from saff.core.records import SessionRecord
from saff.core.timetable_import.table_reader import PrayerTime

_MIDDAY_PRAYERS = frozenset((Prayer.DHUHR, Prayer.JUMUAH))


class ImportOutcome(StrEnum):
    NEW = "new"
    CHANGED = "changed"
    UNCHANGED = "unchanged"
    SKIPPED = "skipped"


class SkipReason(StrEnum):
    IN_PAST = "in_past"
    TOO_FAR_AHEAD = "too_far_ahead"
    NONEXISTENT_TIME = "nonexistent_time"
    SEVERAL_SESSIONS = "several_sessions"
    CANCELLED_SESSION = "cancelled_session"
    ALREADY_STARTED = "already_started"


@dataclass(frozen=True)
class PlannedTime:
    prayer_time: PrayerTime
    outcome: ImportOutcome
    skip_reason: SkipReason | None = None
    moved_session: SessionRecord | None = None


def plan_import(
    prayer_times: Iterable[PrayerTime],
    sessions: Iterable[SessionRecord],
    zone: ZoneInfo,
    now: datetime,
    additional_times: Collection[PrayerTime] = (),
) -> list[PlannedTime]:
    """Return one entry for each different prayer time, by date.

    A time in `additional_times` never moves a session.
    """
    sessions_by_group: defaultdict[tuple[date, Prayer], list[SessionRecord]] = defaultdict(list)
    for session in sessions:
        sessions_by_group[session.date, session.prayer].append(session)
    times_by_group: defaultdict[tuple[date, Prayer], list[PrayerTime]] = defaultdict(list)
    for prayer_time in sorted(dict.fromkeys(prayer_times), key=lambda entry: entry.date):
        times_by_group[prayer_time.date, prayer_time.prayer].append(prayer_time)

    plan = []
    for group, group_times in times_by_group.items():
        group_sessions = sessions_by_group[group]
        candidates = [entry for entry in group_times if entry not in additional_times]
        replacement = _find_replacement(candidates, group_sessions, zone)
        plan += [
            _plan_time(prayer_time, group_sessions, prayer_time is replacement, zone, now)
            for prayer_time in group_times
        ]
    return plan


def count_midday_overlaps(plan: Iterable[PlannedTime], sessions: Iterable[SessionRecord]) -> int:
    """Count the dates on which `plan` adds Jumu'ah beside a scheduled Dhuhr, or the reverse."""
    scheduled = {(s.date, s.prayer) for s in sessions if s.status is SessionStatus.SCHEDULED}
    new_times = [entry.prayer_time for entry in plan if entry.outcome is ImportOutcome.NEW]
    return len(
        {
            entry.date
            for entry in new_times
            if entry.prayer in _MIDDAY_PRAYERS
            and any((entry.date, other) in scheduled for other in _MIDDAY_PRAYERS - {entry.prayer})
        }
    )


def _find_replacement(
    group_times: Sequence[PrayerTime], sessions: Sequence[SessionRecord], zone: ZoneInfo
) -> PrayerTime | None:
    """Return the time nearest to a prayer's only session. Any other time becomes a new session."""
    if len(sessions) != 1 or not group_times:
        return None
    return min(
        group_times,
        key=lambda entry: abs(
            compute_start(entry.prayer, entry.date, entry.local_time, zone) - sessions[0].starts_at
        ),
    )


def _plan_time(
    entry: PrayerTime,
    sessions: Sequence[SessionRecord],
    is_replacement: bool,
    zone: ZoneInfo,
    now: datetime,
) -> PlannedTime:
    try:
        compute_future_start(entry.prayer, entry.date, entry.local_time, zone, now)
    except FieldError as error:
        return PlannedTime(entry, ImportOutcome.SKIPPED, SkipReason(error.reason))

    scheduled = [session for session in sessions if session.status is SessionStatus.SCHEDULED]
    if any(session.local_time == entry.local_time for session in scheduled):
        return PlannedTime(entry, ImportOutcome.UNCHANGED)
    if len(scheduled) < len(sessions):
        return PlannedTime(entry, ImportOutcome.SKIPPED, SkipReason.CANCELLED_SESSION)
    if len(sessions) > 1:
        return PlannedTime(entry, ImportOutcome.SKIPPED, SkipReason.SEVERAL_SESSIONS)
    if not is_replacement:
        return PlannedTime(entry, ImportOutcome.NEW)
    if sessions[0].starts_at <= now:
        return PlannedTime(entry, ImportOutcome.SKIPPED, SkipReason.ALREADY_STARTED)
    return PlannedTime(entry, ImportOutcome.CHANGED, moved_session=sessions[0])
