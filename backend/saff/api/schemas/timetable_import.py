import datetime as dt
from typing import Annotated

from pydantic import BeforeValidator, Field, WithJsonSchema

from saff.api.schemas.base import (
    Capacity,
    LocalDate,
    LocalTime,
    Omittable,
    RequestModel,
    ResponseModel,
)
from saff.core.enums import Prayer
from saff.core.timetable_import.date_cells import GREGORIAN_YEARS, DateOrder
from saff.core.timetable_import.errors import RowErrorCode
from saff.core.timetable_import.planning import ImportOutcome, SkipReason
from saff.core.timetable_import.sheets import MAX_COLUMNS, MAX_DATA_ROWS

NO_COLUMN = -1
MAX_JUMUAH_TIMES = 5
MAX_IMPORTED_SESSIONS = MAX_DATA_ROWS * 6

ColumnChoice = Omittable[Annotated[int, Field(ge=NO_COLUMN, lt=MAX_COLUMNS)]]
AddedMinutes = Annotated[int, Field(ge=0, le=90)]
JumuahTimes = Annotated[
    list[LocalTime],
    Field(max_length=MAX_JUMUAH_TIMES),
    BeforeValidator(lambda value: value.split(",")),
    WithJsonSchema({"type": "string", "examples": ["13:00,14:00"]}),
]


class TimetablePreviewForm(RequestModel):
    """`year` and `month` are those of the first row, and apply where the rows do not state them.

    A column field is a zero-based index, or -1 to leave the prayer out; without it, the server
    chooses. `jumuahTimes` replace Dhuhr on Fridays.
    """

    year: Omittable[Annotated[int, Field(ge=GREGORIAN_YEARS[0], le=GREGORIAN_YEARS[-1])]] = None
    month: Omittable[Annotated[int, Field(ge=1, le=12)]] = None
    date_order: Omittable[DateOrder] = None
    fajr_column: ColumnChoice = None
    dhuhr_column: ColumnChoice = None
    asr_column: ColumnChoice = None
    maghrib_column: ColumnChoice = None
    isha_column: ColumnChoice = None
    fajr_added_minutes: AddedMinutes = 0
    dhuhr_added_minutes: AddedMinutes = 0
    asr_added_minutes: AddedMinutes = 0
    maghrib_added_minutes: AddedMinutes = 0
    isha_added_minutes: AddedMinutes = 0
    jumuah_times: Omittable[JumuahTimes] = None


class PreviewSession(ResponseModel):
    date: dt.date
    prayer: Prayer
    local_time: LocalTime
    is_past: bool
    outcome: ImportOutcome
    previous_local_time: LocalTime | None
    skip_reason: SkipReason | None


class TimetableRowError(ResponseModel):
    """With `prayer`, only that prayer's cell was not read. `value` is the text of the cell."""

    sheet_name: str | None
    row_number: int
    code: RowErrorCode
    prayer: Prayer | None
    value: str


class TimetableColumn(ResponseModel):
    index: int
    header: str
    samples: list[str]


class PrayerColumnChoice(ResponseModel):
    """With `listsChangesOnly`, each empty cell was read as the time above it."""

    prayer: Prayer
    column_index: int
    is_start_time: bool
    lists_changes_only: bool


class TimetablePreview(ResponseModel):
    """`year`, `month` and `dateOrder` are null where the rows themselves determine them.

    `middayOverlapCount` counts the Fridays that would get both Dhuhr and Jumu'ah.
    """

    sessions: list[PreviewSession]
    row_errors: list[TimetableRowError]
    columns: list[TimetableColumn]
    prayer_columns: list[PrayerColumnChoice]
    year: int | None
    month: int | None
    date_order: DateOrder | None
    has_weekday_mismatch: bool
    midday_overlap_count: int


class ImportedSession(RequestModel):
    """With `isAdditional`, the time is added beside the prayer's one session and never moves it."""

    date: LocalDate
    prayer: Prayer
    local_time: LocalTime
    capacity: Capacity
    is_additional: bool = False


class TimetableImportRequest(RequestModel):
    sessions: Annotated[list[ImportedSession], Field(max_length=MAX_IMPORTED_SESSIONS)]


class TimetableImportResult(ResponseModel):
    created_count: int
    changed_count: int
    unchanged_count: int
    skipped_count: int
