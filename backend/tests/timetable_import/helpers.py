import io
from textwrap import dedent

import openpyxl

from saff.core.timetable_import.dates import DateOptions
from saff.core.timetable_import.reader import read_timetable
from saff.core.timetable_import.table_reader import ReadOptions

HEADER = "Date,Fajr,Dhuhr,Asr,Maghrib,Isha"
TIMES = "05:30,13:00,16:15,17:50,19:45"
EXPECTED_TIMES = TIMES.split(",")


def read_text(text, year=None, month=None, order=None, **options):
    """Read `text` as the app uploads pasted rows: UTF-8 with a byte order mark."""
    content = dedent(text).lstrip("\n").encode("utf-8-sig")
    return read_timetable(content, ReadOptions(DateOptions(year, month, order), **options))


def read_bytes(content):
    return read_timetable(content, ReadOptions())


def build_csv(*date_cells):
    return "\n".join([HEADER, *(f'"{cell}",{TIMES}' for cell in date_cells)])


def build_xlsx(rows_by_sheet):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def list_times(timetable, prayer=None):
    return [
        f"{entry.local_time:%H:%M}"
        for entry in timetable.prayer_times
        if prayer in (None, entry.prayer)
    ]


def list_dates(timetable):
    return list(dict.fromkeys(entry.date.isoformat() for entry in timetable.prayer_times))


def list_errors(timetable):
    return [(error.row_number, error.code, error.prayer) for error in timetable.row_errors]
