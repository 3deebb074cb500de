import pytest

from saff.core.timetable_import.errors import TimetableFileError
from tests.timetable_import.helpers import list_dates, list_errors, list_times, read_text

HEADER = "Date Fajr Dhuhr Asr"
TIMES = "5:30 1:00 4:15"
PAIRED_TIMES = "5:05 5:30 12:15 1:00 3:40 4:15"


@pytest.mark.parametrize(
    ("header", "times"),
    [
        (HEADER, TIMES),
        (HEADER, "5:30 AM   1:00 PM   4:15 PM"),
        ("Date Sehri Ends Fajr Sunrise Dhuhr Asr", "5:00 5:30 6:45 1:00 4:15"),
        ("Date Fajr Iqamah Dhuhr Iqamah Asr Iqamah", PAIRED_TIMES),
        (
            "Date Fajr Begins Fajr Jamaat Zuhr Begins Zuhr Jamaat Asr Begins Asr Jamaat",
            PAIRED_TIMES,
        ),
        (f"{HEADER}\nBegins Jamaat Begins Jamaat Begins Jamaat", PAIRED_TIMES),
    ],
)
def test_assigns_each_time_to_its_label(header, times):
    assert list_times(read_text(f"{header}\n2026-03-02 {times}")) == ["05:30", "13:00", "16:15"]


@pytest.mark.parametrize(
    ("labels", "cells"),
    [
        ("Date", "Mon, Mar 2, 2026"),
        ("Day Date", "Mon 2 Mar"),
        ("Ramadan Day Date", "13 Mon 2"),
        ("Date Islamic Date", "2 Mar 13 Ramadan 1447"),
    ],
)
def test_reads_the_date_before_the_times(labels, cells):
    timetable = read_text(f"March 2026\n{labels} Fajr Dhuhr Asr\n{cells} {TIMES}")

    assert list_dates(timetable) == ["2026-03-02"]


def test_reports_a_row_that_lacks_a_time():
    timetable = read_text(f"{HEADER}\n2026-03-02 {TIMES}\n2026-03-03 5:30 4:15")

    assert list_errors(timetable) == [(3, "UNALIGNED_ROW", None)]


def test_rejects_more_times_than_labels():
    with pytest.raises(TimetableFileError) as raised:
        read_text(f"{HEADER}\n2026-03-02 {PAIRED_TIMES}")

    assert raised.value.file_error == "UNALIGNED_COLUMNS"
