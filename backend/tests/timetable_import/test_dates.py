import pytest

from saff.core.timetable_import.date_cells import DateOrder
from saff.core.timetable_import.errors import MissingOptionsError
from tests.timetable_import.helpers import (
    HEADER,
    TIMES,
    build_csv,
    list_dates,
    list_errors,
    read_text,
)

EXPECTED_DATES = ["2026-03-02", "2026-03-03"]


@pytest.mark.parametrize(
    "cells",
    [
        ("2026-03-02", "2026-03-03"),
        ("2026-03-02T00:00:00Z", "2026-03-03T00:00:00Z"),
        ("26-03-02", "26-03-03"),
        ("02/03/2026", "03/03/2026"),
        ("03-02-2026", "03-03-2026"),
        ("3/2/2026", "3/3/2026"),
        ("02.03.2026", "03.03.2026"),
        ("20260302", "20260303"),
        ("46083", "46084"),
        ("2 Mar-26", "3 Mar-26"),
        ("2-Mar-26", "3-Mar-26"),
        ("Monday, March 2nd, 2026", "Tuesday, March 3rd, 2026"),
        ("2 März 2026", "3 März 2026"),
        ("٢ مارس ٢٠٢٦", "٣ مارس ٢٠٢٦"),
        ("2 Mar 2026 / 13 Ramadan", "3 Mar 2026 (14 Ramadan)"),
    ],
)
def test_reads_date_spellings(cells):
    assert list_dates(read_text(build_csv(*cells))) == EXPECTED_DATES


@pytest.mark.parametrize(
    ("cells", "expected_fields"),
    [
        (("2 Mar", "3 Mar"), ["year"]),
        (("2", "3"), ["year", "month"]),
        (("02/03/2026", "09/03/2026"), ["dateOrder"]),
    ],
)
def test_asks_for_what_the_file_does_not_determine(cells, expected_fields):
    with pytest.raises(MissingOptionsError) as raised:
        read_text(build_csv(*cells))

    assert list(raised.value.details["fields"]) == expected_fields


def test_stated_order_resolves_an_ambiguous_column():
    timetable = read_text(build_csv("02/03/2026"), order=DateOrder.MDY)

    assert list_dates(timetable) == ["2026-02-03"]


@pytest.mark.parametrize(("month", "year"), [("3", 2026), ("Mar", 2026), ("March 2026", None)])
def test_reads_month_and_day_columns(month, year):
    timetable = read_text(f"Month,Day,Fajr\n{month},2,5:30\n,,\n{month},3,5:30", year=year)

    assert list_dates(timetable) == EXPECTED_DATES


def test_empty_month_cell_continues_the_month_above():
    timetable = read_text("Month,Day,Fajr\nMarch,2,5:30\n,3,5:30", year=2026)

    assert list_dates(timetable) == EXPECTED_DATES


def test_ignores_a_hijri_column_beside_the_dates():
    timetable = read_text("Ramadan,Date,Fajr\n13,2,5:30\n14,3,5:30", year=2026, month=3)

    assert list_dates(timetable) == EXPECTED_DATES


def test_takes_the_month_and_year_from_the_title():
    assert list_dates(read_text(f"Prayer times, March 2026\n{build_csv(2, 3)}")) == EXPECTED_DATES


def test_does_not_take_the_month_from_a_date_of_printing():
    with pytest.raises(MissingOptionsError):
        read_text(f"Printed 20 February 2026\n{build_csv(2, 3)}")


def test_stated_month_overrides_the_title():
    timetable = read_text(f"April 2025\n{build_csv(2, 3)}", year=2026, month=3)

    assert list_dates(timetable) == EXPECTED_DATES


def test_heading_between_rows_names_the_month():
    timetable = read_text(f"{HEADER}\nMarch\n5,{TIMES}\nMay\n5,{TIMES}", year=2026)

    assert list_dates(timetable) == ["2026-03-05", "2026-05-05"]


def test_french_tuesday_is_not_march():
    timetable = read_text(build_csv("lun. 1", "mar. 2", "mer. 3"), year=2026, month=6)

    assert list_dates(timetable) == ["2026-06-01", "2026-06-02", "2026-06-03"]


def test_month_advances_when_the_day_numbers_restart():
    timetable = read_text(build_csv(28, 1), year=2026, month=2)

    assert list_dates(timetable) == ["2026-02-28", "2026-03-01"]


def test_one_mistyped_day_number_does_not_advance_the_month():
    timetable = read_text(build_csv(27, 2, 29), year=2026, month=3)

    assert list_dates(timetable)[-1] == "2026-03-29"


def test_year_advances_after_december():
    timetable = read_text(build_csv("31 Dec", "1 Jan"), year=2026)

    assert list_dates(timetable) == ["2026-12-31", "2027-01-01"]


def test_year_goes_back_in_descending_dates():
    timetable = read_text(build_csv("2 Jan", "1 Jan", "31 Dec"), year=2027)

    assert list_dates(timetable)[-1] == "2026-12-31"


def test_december_row_below_a_january_title_is_in_the_year_before():
    timetable = read_text(f"January 2027\n{build_csv('31 Dec', '1 Jan')}")

    assert list_dates(timetable) == ["2026-12-31", "2027-01-01"]


def test_asks_for_the_month_when_days_precede_the_titled_month():
    with pytest.raises(MissingOptionsError):
        read_text(f"March 2026\n{build_csv(27, 28, *range(1, 32))}")


def test_later_heading_names_the_year():
    timetable = read_text(f"March 2026\n{build_csv(1)}\nMarch 2027\n{build_csv(1)}")

    assert list_dates(timetable) == ["2026-03-01", "2027-03-01"]


@pytest.mark.parametrize("title", ["2026-03-01", "Mar 26"])
def test_reads_the_month_of_a_title_in_date_form(title):
    assert list_dates(read_text(f"{title}\n{build_csv(2, 3)}", year=2026)) == EXPECTED_DATES


def test_prefers_the_column_headed_by_months_to_the_ramadan_day():
    timetable = read_text("Ramadan\nDay,Mar/Apr,Fajr\n1,2,5:30\n2,3,5:30", year=2026, month=3)

    assert list_dates(timetable) == EXPECTED_DATES


def test_reports_a_date_that_breaks_the_sequence():
    timetable = read_text(build_csv("2026-03-02", "2027-03-03", "2026-03-04"))

    assert list_errors(timetable) == [(3, "UNEXPECTED_DATE", None)]


def test_restores_dates_whose_day_and_month_excel_swapped():
    timetable = read_text(build_csv("2026-11-03", "2026-12-03", "13/03/2026"))

    assert list_dates(timetable) == ["2026-03-11", "2026-03-12", "2026-03-13"]


@pytest.mark.parametrize("cell", ["2026-02-29", "30 Feb", "soon", ""])
def test_reports_an_invalid_date_and_reads_the_other_rows(cell):
    timetable = read_text(build_csv("2026-03-02", cell, "2026-03-03"))

    assert list_errors(timetable) == [(3, "INVALID_DATE", None)]
    assert list_dates(timetable) == EXPECTED_DATES


def test_reports_a_repeated_date():
    timetable = read_text(build_csv("2026-03-02", "2026-03-02"))

    assert list_errors(timetable) == [(3, "DUPLICATE_DATE", None)]


@pytest.mark.parametrize(("year", "is_mismatch"), [(2026, False), (2027, True)])
def test_checks_the_year_against_the_weekday_column(year, is_mismatch):
    timetable = read_text("Date,Day,Fajr\n2 Mar,Mon,5:30\n3 Mar,Tue,5:30", year=year)

    assert timetable.has_weekday_mismatch is is_mismatch
