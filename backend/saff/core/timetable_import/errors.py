"""Causes for rejecting a whole file or one of its rows."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from saff.core.enums import Prayer
from saff.core.errors import DomainError, ErrorCode, FieldErrorReason


class FileErrorCode(StrEnum):
    UNREADABLE_FILE = "UNREADABLE_FILE"
    PDF_FILE = "PDF_FILE"
    IMAGE_FILE = "IMAGE_FILE"
    ENCRYPTED_WORKBOOK = "ENCRYPTED_WORKBOOK"
    WORKBOOK_TOO_LARGE = "WORKBOOK_TOO_LARGE"
    TOO_MANY_ROWS = "TOO_MANY_ROWS"
    TOO_MANY_COLUMNS = "TOO_MANY_COLUMNS"
    UNALIGNED_COLUMNS = "UNALIGNED_COLUMNS"
    NO_PRAYER_COLUMNS = "NO_PRAYER_COLUMNS"
    NO_TIMES = "NO_TIMES"
    NO_DATE_COLUMN = "NO_DATE_COLUMN"
    HIJRI_DATES_ONLY = "HIJRI_DATES_ONLY"


class RowErrorCode(StrEnum):
    INVALID_DATE = "INVALID_DATE"
    DUPLICATE_DATE = "DUPLICATE_DATE"
    UNEXPECTED_DATE = "UNEXPECTED_DATE"
    UNDATED_TABLE = "UNDATED_TABLE"
    UNALIGNED_ROW = "UNALIGNED_ROW"
    MISSING_TIME = "MISSING_TIME"
    INVALID_TIME = "INVALID_TIME"
    IMPLAUSIBLE_TIME = "IMPLAUSIBLE_TIME"
    MULTIPLE_TIMES = "MULTIPLE_TIMES"


@dataclass(frozen=True)
class RowError:
    """A row that was not read or, when `prayer` is set, one cell of a row."""

    sheet_name: str | None
    row_number: int
    code: RowErrorCode
    value: str
    prayer: Prayer | None = None


class TimetableFileError(DomainError):
    """The file holds no usable timetable."""

    def __init__(self, code: FileErrorCode, message: str) -> None:
        fields = {"file": FieldErrorReason.INVALID}
        super().__init__(ErrorCode.VALIDATION_FAILED, message, fields=fields, file_error=code)
        self.file_error = code


class MissingOptionsError(DomainError):
    """The file's dates cannot be resolved without the request fields in `field_names`."""

    def __init__(self, field_names: Sequence[str]) -> None:
        super().__init__(
            ErrorCode.VALIDATION_FAILED,
            f"The file's dates do not determine: {', '.join(field_names)}.",
            fields=dict.fromkeys(field_names, FieldErrorReason.REQUIRED),
        )


class TimeCellError(Exception):
    """A cell holds no usable time for its prayer."""

    def __init__(self, code: RowErrorCode) -> None:
        super().__init__(code)
        self.code = code
