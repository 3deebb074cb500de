import pytest

from saff.core.enums import Prayer
from tests.timetable_import.helpers import (
    build_xlsx,
    list_dates,
    list_errors,
    list_times,
    read_bytes,
    read_text,
)

NAMES = "Fajr,Dhuhr,Asr"
MARCH = "5:30,1:00,4:15"
APRIL = "5:00,1:30,5:30"


@pytest.mark.parametrize(
    "text",
    [
        f"Date,{NAMES},,Date,{NAMES}\n1 Mar,{MARCH},,1 Apr,{APRIL}",
        f"March,,,,April\nDay,{NAMES},Day,{NAMES}\n1,{MARCH},1,{APRIL}",
        f"{NAMES},Date,{NAMES},Date\n{MARCH},1 Mar,{APRIL},1 Apr",
        f"Mar,{NAMES},Apr,{NAMES}\n1,{MARCH},1,{APRIL}",
        f",March,,,April\nDay,{NAMES},{NAMES}\n1,{MARCH},{APRIL}",
    ],
)
def test_reads_months_that_stand_side_by_side(text):
    timetable = read_text(text, year=2026)

    assert list_dates(timetable) == ["2026-03-01", "2026-04-01"]
    assert list_times(timetable, Prayer.FAJR) == ["05:30", "05:00"]


def test_shared_day_column_can_exceed_a_month():
    timetable = read_text(f",March,,,April\nDay,{NAMES},{NAMES}\n31,{MARCH}\n1,,,,{APRIL}", 2026)

    assert timetable.row_errors == []


def test_months_that_alternate_between_sides_stay_in_one_year():
    text = f"""
        Date,{NAMES},Date,{NAMES}
        1 Jan,{MARCH},1 Feb,{APRIL}
        1 Nov,{MARCH},1 Dec,{APRIL}
    """

    assert max(list_dates(read_text(text, year=2026))) == "2026-12-01"


def test_iqamah_table_replaces_the_table_of_start_times():
    timetable = read_text("Date,Fajr\n2026-03-02,5:05\nIqamah times\nDate,Fajr\n2026-03-02,5:30")

    assert (list_times(timetable), timetable.row_errors) == (["05:30"], [])


def test_iqamah_sheet_replaces_a_later_sheet_of_start_times():
    content = build_xlsx(
        {
            "Iqamah": [["Date", "Fajr"], ["2026-03-02", "5:30"]],
            "Adhan": [["Date", "Fajr"], ["2026-03-02", "5:05"]],
        }
    )

    timetable = read_bytes(content)

    assert (list_times(timetable), timetable.row_errors) == (["05:30"], [])


def test_mosque_name_does_not_mark_congregation_times():
    timetable = read_text("Jama Masjid\nDate,Fajr\n2026-03-02,5:05")

    assert timetable.prayer_columns[Prayer.FAJR].is_start_time


def test_reports_a_second_table_without_dates():
    timetable = read_text(f"Date,{NAMES}\n2026-03-02,{MARCH}\n{NAMES}\n{APRIL}")

    assert list_errors(timetable) == [(4, "UNDATED_TABLE", None)]


def test_reports_a_prayer_that_a_later_table_lacks():
    timetable = read_text(f"Date,{NAMES}\n2026-03-31,{MARCH}\nDate,{NAMES}\n2026-04-01,5:00,1:30")

    assert list_errors(timetable) == [(4, "MISSING_TIME", Prayer.ASR)]
