"""Decodes a CSV, XLSX or XLS file into rows of text."""

import io
import re
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from datetime import datetime, time, timedelta

import charset_normalizer
import openpyxl
import xlrd

from saff.core.errors import DomainError, ErrorCode
from saff.core.timetable_import.errors import FileErrorCode, TimetableFileError
from saff.core.timetable_import.text_records import split_records

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_UNPACKED_BYTES = 20 * 1024 * 1024
MAX_DATA_ROWS = 2000
# Leaves room for titles, repeated headers and footers.
_MAX_FILLED_ROWS = MAX_DATA_ROWS + 500
# Leaves room for rows of bare delimiters, and cells of several lines.
_MAX_FILLED_LINES = MAX_DATA_ROWS * 5
_MAX_SCANNED_ROWS = 100_000
# Twelve months side by side.
MAX_COLUMNS = 200
_MAX_FILLED_CELLS = 100_000
_MAX_SCANNED_CELLS = 600_000
_MAX_CELL_LENGTH = 200
_XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
_ZIP_SIGNATURE = b"PK\x03\x04"
_PDF_SIGNATURE = b"%PDF-"
# JPEG, PNG, GIF, WebP and HEIC.
_IMAGE_SIGNATURE = re.compile(rb"\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF....WEBP|....ftyp", re.DOTALL)
# An encrypted XLSX file is an XLS container with a stream of this name.
_ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
# Excel stores a time without a date as an offset from 1899, 1900 or 1904.
_LAST_EXCEL_EPOCH_YEAR = 1904

_RawSheet = tuple[str | None, Iterable[Sequence[object]]]


@dataclass(frozen=True)
class Row:
    number: int
    cells: Sequence[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    name: str | None
    rows: list[Row]


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the non-empty rows of each visible sheet, numbered as a spreadsheet shows them."""
    if len(content) > MAX_FILE_BYTES:
        message = f"The file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}."
        raise DomainError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    if content.startswith(_PDF_SIGNATURE):
        raise TimetableFileError(FileErrorCode.PDF_FILE, "The file is a PDF, not a spreadsheet.")
    if _IMAGE_SIGNATURE.match(content):
        raise TimetableFileError(
            FileErrorCode.IMAGE_FILE, "The file is an image, not a spreadsheet."
        )
    if not content.startswith((_ZIP_SIGNATURE, _XLS_SIGNATURE)):
        return _collect_sheets([(None, _read_csv(content))])
    read_workbook = _read_xlsx if content.startswith(_ZIP_SIGNATURE) else _read_xls
    try:
        return _collect_sheets(read_workbook(content))
    except TimetableFileError:
        raise
    except Exception as error:
        # Neither library has a common base class for its errors, nor one for encryption.
        if _ENCRYPTED_STREAM_NAME in content or str(error) == "Workbook is encrypted":
            code, message = FileErrorCode.ENCRYPTED_WORKBOOK, "The workbook has a password."
        else:
            code, message = FileErrorCode.UNREADABLE_FILE, "The file is damaged or not a workbook."
        raise TimetableFileError(code, message) from error


def create_row_limit_error() -> TimetableFileError:
    return TimetableFileError(
        FileErrorCode.TOO_MANY_ROWS, f"The file has more than {MAX_DATA_ROWS} rows."
    )


def _collect_sheets(raw_sheets: Iterable[_RawSheet]) -> list[Sheet]:
    sheets = []
    scanned_rows = scanned_cells = filled_rows = filled_cells = 0
    for name, raw_rows in raw_sheets:
        rows = []
        for number, values in enumerate(raw_rows, start=1):
            scanned_rows += 1
            scanned_cells += len(values)
            if cells := _format_row(values):
                rows.append(Row(number, cells))
                filled_rows += 1
                filled_cells += len(cells) - cells.count("")
            if filled_rows > _MAX_FILLED_ROWS or scanned_rows > _MAX_SCANNED_ROWS:
                raise create_row_limit_error()
            if filled_cells > _MAX_FILLED_CELLS or scanned_cells > _MAX_SCANNED_CELLS:
                raise TimetableFileError(
                    FileErrorCode.WORKBOOK_TOO_LARGE,
                    f"The file has over {_MAX_FILLED_CELLS} filled or {_MAX_SCANNED_CELLS} cells.",
                )
        sheets.append(Sheet(name, rows))
    return sheets


def _format_row(values: Sequence[object]) -> list[str]:
    """Return the text of each cell up to the last filled one."""
    if any(values[MAX_COLUMNS:]):
        message = f"The file has more than {MAX_COLUMNS} columns."
        raise TimetableFileError(FileErrorCode.TOO_MANY_COLUMNS, message)
    cells = [_format_cell(value) for value in values[:MAX_COLUMNS]] if any(values) else []
    while cells and not cells[-1]:
        cells.pop()
    return cells


def _format_cell(value: object) -> str:
    if isinstance(value, time):
        value = timedelta(
            hours=value.hour, minutes=value.minute, seconds=value.second + value.microsecond / 1e6
        )
    if isinstance(value, timedelta):
        hours, minutes = divmod(round(value.total_seconds()) // 60, 60)
        return f"{hours:02}:{minutes:02}"
    if isinstance(value, datetime):
        if value.year <= _LAST_EXCEL_EPOCH_YEAR:
            return _format_cell(value.time())
        return f"{value:%Y-%m-%d %H:%M}".removesuffix(" 00:00")
    if isinstance(value, float):
        return f"{value:.10g}"
    return "" if value is None else " ".join(str(value)[:_MAX_CELL_LENGTH].split())


def _read_csv(content: bytes) -> list[list[str]]:
    decoded = charset_normalizer.from_bytes(content).best()
    if decoded is None:
        raise TimetableFileError(
            FileErrorCode.UNREADABLE_FILE, "The file is not CSV text, XLSX or XLS."
        )
    lines = io.StringIO(str(decoded), newline=None).read().split("\n")
    if len(lines) > _MAX_SCANNED_ROWS or sum(map(bool, lines)) > _MAX_FILLED_LINES:
        raise create_row_limit_error()
    return split_records(lines)


def _read_xlsx(content: bytes) -> Iterator[_RawSheet]:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise TimetableFileError(
            FileErrorCode.WORKBOOK_TOO_LARGE,
            f"The workbook unpacks to {unpacked_bytes} bytes; the limit is {MAX_UNPACKED_BYTES}.",
        )
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    with closing(workbook):
        for sheet in workbook.worksheets:
            if sheet.sheet_state == "visible":
                # Some programs write a wrong size, at which openpyxl would stop reading.
                sheet.reset_dimensions()
                yield sheet.title, sheet.iter_rows(values_only=True)


def _read_xls(content: bytes) -> Iterator[_RawSheet]:
    with xlrd.open_workbook(
        file_contents=content, logfile=io.StringIO(), ragged_rows=True, on_demand=True
    ) as workbook:
        for sheet in workbook:
            if sheet.visibility == 0:
                rows = ([_get_xls_value(cell, workbook.datemode) for cell in row] for row in sheet)
                yield sheet.name, rows


def _get_xls_value(cell: xlrd.sheet.Cell, date_mode: int) -> object:
    if cell.ctype == xlrd.XL_CELL_DATE:
        return xlrd.xldate_as_datetime(cell.value, date_mode)
    if cell.ctype == xlrd.XL_CELL_ERROR:
        return xlrd.error_text_from_code[cell.value]
    return cell.value
