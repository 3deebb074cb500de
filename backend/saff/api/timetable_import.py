from uuid import UUID

from flask import Blueprint
from werkzeug.datastructures import FileStorage

from saff.api.context import RequestContext
from saff.api.permissions import Permission
from saff.api.schemas.timetable_import import (
    NO_COLUMN,
    PrayerColumnChoice,
    PreviewSession,
    TimetableColumn,
    TimetableImportRequest,
    TimetableImportResult,
    TimetablePreview,
    TimetablePreviewForm,
    TimetableRowError,
)
from saff.api.view import DEFAULT_MAX_BODY_BYTES, route
from saff.core import queries
from saff.core.timetable_import import applying
from saff.core.timetable_import.dates import DateOptions
from saff.core.timetable_import.planning import ImportOutcome, PlannedTime, SkipReason
from saff.core.timetable_import.prayer_columns import DAILY_PRAYERS
from saff.core.timetable_import.reader import read_timetable
from saff.core.timetable_import.sheets import MAX_FILE_BYTES
from saff.core.timetable_import.table_reader import PrayerTime, ReadOptions

blueprint = Blueprint("timetable_import", __name__)

TIMETABLE_PATH = "/mosques/<uuid:mosque_id>/timetable"
# The file, plus the form fields and multipart headers.
MAX_BODY_BYTES = MAX_FILE_BYTES + DEFAULT_MAX_BODY_BYTES


@route(
    blueprint,
    "POST",
    f"{TIMETABLE_PATH}/preview",
    Permission.MOSQUE_ADMIN,
    max_body_bytes=MAX_BODY_BYTES,
)
def preview_timetable(
    context: RequestContext, mosque_id: UUID, form: TimetablePreviewForm, file: FileStorage
) -> TimetablePreview:
    """Reads a CSV, XLSX or XLS file and reports what importing it would do. Saves nothing."""
    timetable = read_timetable(file.read(), build_read_options(form))
    mosque = queries.get_mosque(context.connection, mosque_id)
    preview = applying.preview_import(
        context.connection, mosque, timetable.prayer_times, context.now
    )
    return TimetablePreview(
        sessions=[build_preview_session(entry) for entry in preview.plan],
        row_errors=[TimetableRowError.model_validate(error) for error in timetable.row_errors],
        columns=[TimetableColumn.model_validate(column) for column in timetable.time_columns],
        prayer_columns=[
            PrayerColumnChoice(
                prayer=prayer,
                column_index=choice.column.index,
                is_start_time=choice.is_start_time,
                lists_changes_only=choice.cells.lists_changes_only,
            )
            for prayer, choice in timetable.prayer_columns.items()
        ],
        year=timetable.assumed_dates.year,
        month=timetable.assumed_dates.month,
        date_order=timetable.assumed_dates.order,
        has_weekday_mismatch=timetable.has_weekday_mismatch,
        midday_overlap_count=preview.midday_overlap_count,
    )


@route(
    blueprint,
    "POST",
    f"{TIMETABLE_PATH}/import",
    Permission.MOSQUE_ADMIN,
    max_body_bytes=MAX_BODY_BYTES,
)
def import_timetable(
    context: RequestContext, mosque_id: UUID, body: TimetableImportRequest
) -> TimetableImportResult:
    """Applies sessions in one transaction, by the rules of the preview."""
    entries = {PrayerTime(s.date, s.prayer, s.local_time): s for s in body.sessions}
    capacities = {prayer_time: entry.capacity for prayer_time, entry in entries.items()}
    additional_times = {
        prayer_time for prayer_time, entry in entries.items() if entry.is_additional
    }
    counts = applying.apply_import(
        context.connection, mosque_id, capacities, additional_times, context.now
    )
    return TimetableImportResult(
        created_count=counts[ImportOutcome.NEW],
        changed_count=counts[ImportOutcome.CHANGED],
        unchanged_count=counts[ImportOutcome.UNCHANGED],
        skipped_count=counts[ImportOutcome.SKIPPED],
    )


def build_read_options(form: TimetablePreviewForm) -> ReadOptions:
    indexes = {prayer: getattr(form, f"{prayer}_column") for prayer in DAILY_PRAYERS}
    return ReadOptions(
        dates=DateOptions(form.year, form.month, form.date_order),
        column_indexes={
            prayer: None if index == NO_COLUMN else index
            for prayer, index in indexes.items()
            if index is not None
        },
        added_minutes={
            prayer: getattr(form, f"{prayer}_added_minutes") for prayer in DAILY_PRAYERS
        },
        jumuah_times=form.jumuah_times or (),
    )


def build_preview_session(entry: PlannedTime) -> PreviewSession:
    return PreviewSession(
        date=entry.prayer_time.date,
        prayer=entry.prayer_time.prayer,
        local_time=entry.prayer_time.local_time,
        is_past=entry.skip_reason is SkipReason.IN_PAST,
        outcome=entry.outcome,
        previous_local_time=entry.moved_session.local_time if entry.moved_session else None,
        skip_reason=entry.skip_reason,
    )
