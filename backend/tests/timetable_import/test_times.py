from datetime import time

import pytest

from saff.core.enums import Prayer
from tests.timetable_import.helpers import list_errors, list_times, read_text

FRIDAY = "2026-03-06"
SATURDAY = "2026-03-07"


def read_column(header, *cells):
    rows = [f"2026-03-{day:02}\t{cell}\t5:30" for day, cell in enumerate(cells, start=7)]
    return read_text("\n".join([f"Date\t{header}\tFajr", *rows]))


@pytest.mark.parametrize(
    "cell",
    ["16:30", "4:30", "04:30", "4.30", "4,30", "16h30", "1630", "4:30 PM", "4.30p.m.", "16:30:00"],
)
def test_reads_time_spellings(cell):
    assert list_times(read_column("Asr", cell), Prayer.ASR) == ["16:30"]


@pytest.mark.parametrize(
    ("prayer", "cell", "expected_time"),
    [
        (Prayer.DHUHR, "11:45", "11:45"),
        (Prayer.DHUHR, "12:15", "12:15"),
        (Prayer.DHUHR, "1:30 AM", "13:30"),
        (Prayer.DHUHR, "0.5625", "13:30"),
        (Prayer.ASR, "٤:٣٠ م", "16:30"),
        (Prayer.ISHA, "8 pm", "20:00"),
        (Prayer.ISHA, "11:15", "23:15"),
        (Prayer.ISHA, "12:03", "00:03"),
        (Prayer.ISHA, "0.25", "00:25"),
        (Prayer.ISHA, "24:03", "00:03"),
    ],
)
def test_infers_the_hour_from_the_prayer(prayer, cell, expected_time):
    assert list_times(read_column(prayer, cell), prayer) == [expected_time]


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        ("", "MISSING_TIME"),
        ("--", "MISSING_TIME"),
        ("N/A", "MISSING_TIME"),
        ("TBC", "INVALID_TIME"),
        ("1:75", "INVALID_TIME"),
        ("1", "INVALID_TIME"),
        ("00:00", "IMPLAUSIBLE_TIME"),
        ("7:30", "IMPLAUSIBLE_TIME"),
        ("12:45/1:30", "MULTIPLE_TIMES"),
    ],
)
def test_reports_a_bad_cell_with_its_row_and_prayer(cell, expected_code):
    timetable = read_column("Dhuhr", "1:00", cell)

    assert list_errors(timetable) == [(3, expected_code, Prayer.DHUHR)]


def test_bad_cell_leaves_the_other_times_importable():
    assert list_times(read_column("Dhuhr", "1:00", "TBC")) == ["05:30", "13:00", "05:30"]


def test_ditto_mark_repeats_the_time_above():
    timetable = read_column("Isha", "8:00", '"', '"', "8:15")

    assert list_times(timetable, Prayer.ISHA) == ["20:00", "20:00", "20:00", "20:15"]


def test_column_that_lists_only_changes_repeats_each_time():
    timetable = read_column("Isha", "8:00", "", "", "8:15", "")

    assert list_times(timetable, Prayer.ISHA) == ["20:00", "20:00", "20:00", "20:15", "20:15"]


def test_column_that_stops_early_is_not_repeated():
    timetable = read_column("Isha", "8:00", "8:00", "", "", "")

    assert list_times(timetable, Prayer.ISHA) == ["20:00", "20:00"]


def test_unquoted_ditto_marks_do_not_quote_the_comma_between_them():
    timetable = read_text('Date,Fajr,Isha\n2026-03-02,5:30,8:00\n2026-03-03,","')

    assert list_times(timetable) == ["05:30", "20:00"] * 2


def test_reports_a_time_that_is_hours_from_its_neighbors():
    timetable = read_column("Isha", "7:45", "00:00", "7:45")

    assert list_errors(timetable) == [(3, "IMPLAUSIBLE_TIME", Prayer.ISHA)]


def test_reports_a_row_whose_cells_have_shifted():
    timetable = read_text("""
        Date,Dhuhr,Asr,Maghrib
        2026-03-02,1:00,4:15,6:50
        2026-03-03,4:15,6:50,8:00
        2026-03-04,1:00,4:15,6:50
    """)

    assert list_errors(timetable) == [(3, "UNALIGNED_ROW", None)]


def test_reports_a_column_whose_numbers_are_not_times():
    assert list_errors(read_column("Dhuhr", "1")) == [(2, "INVALID_TIME", Prayer.DHUHR)]


def test_cells_with_start_and_congregation_time_give_the_later_one():
    timetable = read_text(f"Date,Fajr,Dhuhr,Asr\n{FRIDAY},5:05/5:30,12:15/1:00,3:40/4:15")

    assert list_times(timetable) == ["05:30", "13:00", "16:15"]


@pytest.mark.parametrize("cell", ["1:15-1:45", "Khutbah 1:15 Salah 1:45"])
def test_span_of_one_jumuah_is_not_two_jumuah_times(cell):
    timetable = read_text(f"Date,Jumuah\n{FRIDAY},{cell}")

    assert list_errors(timetable) == [(2, "MULTIPLE_TIMES", Prayer.JUMUAH)]


def test_unreadable_jumuah_time_withholds_the_other_one():
    timetable = read_text(f"Date,Jumma 1,Jumma 2\n{FRIDAY},1:75,2:30")

    assert list_times(timetable) == []


@pytest.mark.parametrize("cell", ["+10", "10 min", "Sunset + 10", "10 mins after sunset"])
def test_relative_time_counts_from_the_start_column(cell):
    timetable = read_text(f"Date,Maghrib,Iqamah\n{SATURDAY},5:55,{cell}")

    assert list_times(timetable) == ["18:05"]


def test_weekend_column_applies_on_saturday():
    timetable = read_text(f"Date,Isha (Weekends),Isha\n{FRIDAY},8:30,8:00\n{SATURDAY},8:30,8:00")

    assert list_times(timetable) == ["20:00", "20:30"]


def test_added_minutes_can_pass_midnight():
    timetable = read_text(f"Date,Isha\n{SATURDAY},23:55", added_minutes={Prayer.ISHA: 10})

    assert list_times(timetable) == ["00:05"]


def test_friday_cell_with_two_times_gives_two_jumuah_times():
    timetable = read_text(f"Date,Dhuhr\n{FRIDAY},12:45/1:30")

    assert list_times(timetable, Prayer.JUMUAH) == list_times(timetable) == ["12:45", "13:30"]


def test_jumuah_columns_replace_dhuhr_on_friday_only():
    timetable = read_text(f"""
        Date,Dhuhr,Jumma 1,Jumma 2
        {FRIDAY},1:00,12:30,1:30
        {SATURDAY},1:00,12:30,1:30
    """)

    assert [entry.prayer for entry in timetable.prayer_times] == ["jumuah", "jumuah", "dhuhr"]


def test_second_jumuah_column_needs_no_iqamah_label():
    timetable = read_text(f"Date,Jumuah Iqamah,Jumuah 2\n{FRIDAY},12:30,1:30")

    assert list_times(timetable) == ["12:30", "13:30"]


def test_stated_jumuah_times_replace_those_of_the_file():
    timetable = read_text(f"Date,Dhuhr,Jumuah\n{FRIDAY},1:00,12:30", jumuah_times=[time(14)])

    assert list_times(timetable, Prayer.JUMUAH) == list_times(timetable) == ["14:00"]
