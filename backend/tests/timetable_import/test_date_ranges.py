import pytest

from tests.timetable_import.helpers import build_csv, list_dates, list_errors, read_text


@pytest.mark.parametrize(
    "cells",
    [
        ("1-2", "3-4"),
        ("1–3", "4"),
        ("1st to 2nd", "3rd to 4th"),
        ("1-2 March", "3-4 March"),
        ("Mar 1 - 2", "Mar 3 - 4"),
        ("01/03/2026 - 02/03/2026", "03/03/2026 - 04/03/2026"),
        ("1-4",),
    ],
)
def test_range_gives_each_of_its_days(cells):
    timetable = read_text(f"March 2026\n{build_csv(*cells)}")

    assert list_dates(timetable) == [f"2026-03-0{day}" for day in range(1, 5)]


@pytest.mark.parametrize("cell", ["27-31", "27-End", "27 to end of month"])
def test_range_ends_with_a_shorter_month(cell):
    timetable = read_text(f"February 2026\n{build_csv(cell)}")

    assert list_dates(timetable) == ["2026-02-27", "2026-02-28"]


def test_range_can_pass_the_end_of_the_year():
    assert list_dates(read_text(build_csv("31 Dec - 1 Jan 2027"))) == ["2026-12-31", "2027-01-01"]


def test_month_advances_when_the_ranges_restart():
    timetable = read_text(build_csv("21-29", "30-31", "1-2"), year=2026, month=3)

    assert list_dates(timetable)[-1] == "2026-04-02"


@pytest.mark.parametrize("header", ["From,To", "Start,End", "Start date,End date"])
def test_reads_a_range_from_two_columns(header):
    timetable = read_text(f"{header},Fajr\n2026-03-02,2026-03-03,5:30")

    assert list_dates(timetable) == ["2026-03-02", "2026-03-03"]


@pytest.mark.parametrize(
    "cells", [("03-04", "03-05"), ("04-03", "05-03"), ("Wed 04-03", "Thu 05-03")]
)
def test_dashed_day_and_month_is_not_a_range(cells):
    assert list_dates(read_text(f"March 2026\n{build_csv(*cells)}")) == ["2026-03-04", "2026-03-05"]


def test_reports_a_range_that_ends_before_it_starts():
    timetable = read_text(build_csv("1 to 10 March", "20 to 11 March"), year=2026)

    assert list_errors(timetable) == [(3, "INVALID_DATE", None)]


def test_reports_overlapping_ranges_once():
    timetable = read_text(build_csv("1 to 10 March", "8 to 20 March"), year=2026)

    assert list_errors(timetable) == [(3, "DUPLICATE_DATE", None)]
