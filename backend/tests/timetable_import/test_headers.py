import pytest

from saff.core.enums import Prayer
from tests.timetable_import.helpers import (
    EXPECTED_TIMES,
    HEADER,
    TIMES,
    build_csv,
    list_dates,
    list_times,
    read_text,
)

PAIRED_ROW = "2026-03-02,5:05,5:30,12:15,1:00,3:40,4:15"
GROUPED_ROW = "2026-03-02,5:05,12:15,3:40,5:30,1:00,4:15"


@pytest.mark.parametrize(
    "names",
    [
        "Fajar,Zohr,Asar,Magrib,Esha",
        "Subuh,Dzuhur,Ashar,Maghrib,Isya'",
        "Sobh,Dhohr,'Asr,Maghreb,Icha",
        "Morgengebet,Mittagsgebet,Nachmittagsgebet,Abendgebet,Nachtgebet",
        "İmsak,Öğle,İkindi,Akşam,Yatsı",
        "الفَجْر,الظهر,العصر,المغرب,العشاء",
        "فجر,ظہر,عصر,مغرب,عشاء",
        "ফজর,যোহর,আসর,মাগরিব,এশা",
        "Fajr,Dhuhr/Jumu'ah,Al-Asr,Iftar,Isha (Taraweeh)",
    ],
)
def test_recognizes_prayer_spellings(names):
    assert list_times(read_text(f"Date,{names}\n2026-03-02,{TIMES}")) == EXPECTED_TIMES


@pytest.mark.parametrize(
    ("header", "row"),
    [
        ("d_date,fajr_begins,fajr_jamah,zuhr_begins,zuhr_jamah,asr_mithl_1,asr_jamah", PAIRED_ROW),
        ("Date,FajrAthan,FajrIqama,DuhrAthan,DuhrIqama,AsrAthan,AsrIqama", PAIRED_ROW),
        ("DATE,FAJRATHAN,FAJRIQAMA,DUHRATHAN,DUHRIQAMA,ASRATHAN,ASRIQAMA", PAIRED_ROW),
        ("Date,Fajr,Iqamah,Dhuhr,Iqamah,Asr,Iqamah", PAIRED_ROW),
        ("Date,Fajr,Salah,Dhuhr,Salah,Asr,Salah", PAIRED_ROW),
        ("Date,Fajr,,Dhuhr,,Asr,\n,Begins,Jama'at,Begins,Jama'at,Begins,Jama'at", PAIRED_ROW),
        (",Fajr,,Dhuhr,,Asr\nDate,Adhan,Salah,Adhan,Salah,Adhan,Salah", PAIRED_ROW),
        (",Iqamah times\nDate,Fajr,Iqamah,Dhuhr,Iqamah,Asr,Iqamah", PAIRED_ROW),
        ("Date,Fajr,Duhur,Asr,J-Fajr,J-Duhur,J-Asr", GROUPED_ROW),
        ("Date,Fajr,Zohr,Asr,Fajr Jama’at,Zohar Jama’at,Asr Jama’at", GROUPED_ROW),
        (",Beginning times,,,Jamaat times\nDate,Fajr,Zuhr,Asr,Fajr,Zuhr,Asr", GROUPED_ROW),
        (",,Beginning,,,Jamaat\nDate,Fajr,Zuhr,Asr,Fajr,Zuhr,Asr", GROUPED_ROW),
        ("Date,Fajr,Zuhr,Asr,Fajr,Zuhr,Asr", GROUPED_ROW),
        ("Iqamah,Asr,Iqamah,Zuhr,Iqamah,Fajr,Date", ",".join(reversed(PAIRED_ROW.split(",")))),
        (",Beginning times,,,Salah times\nDate,Fajr,Zuhr,Asr,Fajr,Zuhr,Asr", GROUPED_ROW),
    ],
)
def test_prefers_congregation_columns(header, row):
    assert list_times(read_text(f"{header}\n{row}")) == ["05:30", "13:00", "16:15"]


def test_iqamah_column_after_sunrise_belongs_to_fajr():
    timetable = read_text("Date,Fajr,Sunrise,Iqamah\n2026-03-02,5:05,6:45,5:30")

    assert list_times(timetable) == ["05:30"]


def test_iqamah_column_after_taraweeh_does_not_belong_to_isha():
    timetable = read_text("Date,Isha,Taraweeh,Iqamah\n2026-03-02,7:45,8:00,8:15")

    assert list_times(timetable) == ["19:45"]


def test_marks_columns_that_are_not_congregation_times():
    timetable = read_text("Date,Fajr Jamaat,Maghrib\n2026-03-02,5:30,5:50")

    assert [column.is_start_time for column in timetable.prayer_columns.values()] == [False, True]


def test_uses_the_start_column_when_the_congregation_column_has_no_times():
    timetable = read_text("Date,Maghrib,Maghrib Jamaat\n2026-03-02,5:50,After adhan")

    assert list_times(timetable) == ["17:50"]


def test_finds_the_header_below_a_title_and_instructions():
    timetable = read_text(f"Masjid an-Noor\nEnter Fajr,then Isha\n\n{build_csv('2026-03-02')}")

    assert list_times(timetable) == EXPECTED_TIMES


def test_ignores_a_footer():
    timetable = read_text(f"{build_csv('2026-03-02')}\nJumu'ah,1:00,2:00\nClocks change 29 March")

    assert (list_times(timetable), timetable.row_errors) == (EXPECTED_TIMES, [])


def test_repeated_header_can_reorder_the_columns():
    timetable = read_text(
        "Date,Asr,Isha\n2026-03-31,5:00,9:00\nDate,Isha,Asr\n2026-04-01,9:05,5:05"
    )

    assert list_times(timetable, Prayer.ASR) == ["17:00", "17:05"]


def test_repeated_header_names_the_month():
    timetable = read_text("March,Fajr\n5,5:30\nMay,Fajr\n5,4:30", year=2026)

    assert list_dates(timetable) == ["2026-03-05", "2026-05-05"]


def test_chosen_column_replaces_the_recognized_one():
    text = "Date,Asr Shafi,Asr Hanafi\n2026-03-02,3:10,4:00"

    assert list_times(read_text(text, column_indexes={Prayer.ASR: 2})) == ["16:00"]


def test_prayer_can_be_left_out():
    timetable = read_text(f"{HEADER}\n2026-03-02,{TIMES}", column_indexes={Prayer.FAJR: None})

    assert list_times(timetable) == EXPECTED_TIMES[1:]
