import io
import zipfile
from datetime import date, time, timedelta
from pathlib import Path

import pytest

from saff.core.timetable_import.errors import TimetableFileError
from saff.core.timetable_import.sheets import MAX_COLUMNS, MAX_DATA_ROWS, MAX_UNPACKED_BYTES
from tests.timetable_import.helpers import (
    EXPECTED_TIMES,
    HEADER,
    TIMES,
    build_csv,
    build_xlsx,
    list_dates,
    list_times,
    read_bytes,
    read_text,
)

CLEAN_CSV = f"{HEADER}\n2026-03-02,{TIMES}\n2026-03-03,{TIMES}\n"
TIME_CELLS = [time.fromisoformat(value) for value in EXPECTED_TIMES]


def read_file_error(content):
    with pytest.raises(TimetableFileError) as raised:
        read_bytes(content)
    return raised.value.details["file_error"]


def build_days(day_count):
    return build_csv(*(date(2026, 1, 1) + timedelta(days=days) for days in range(day_count)))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_CSV.replace(",", ";").encode(), id="semicolons"),
        pytest.param(CLEAN_CSV.replace(",", "\t").encode(), id="tabs"),
        pytest.param(CLEAN_CSV.replace(",", " | ").encode(), id="pipes"),
        pytest.param(CLEAN_CSV.replace("\n", "\r\n").encode(), id="crlf"),
        pytest.param(CLEAN_CSV.replace("\n", "\r").encode(), id="bare-cr"),
        pytest.param(CLEAN_CSV.replace("\n", "\n,,,,,\n\n").encode(), id="empty-rows"),
        pytest.param(CLEAN_CSV.upper().encode(), id="upper-case"),
        pytest.param(CLEAN_CSV.encode("utf-8-sig"), id="byte-order-mark"),
        pytest.param(CLEAN_CSV.encode("utf-16"), id="utf-16"),
        pytest.param(f"Mosquée d'Évry\n{CLEAN_CSV}".encode("cp1252"), id="windows-1252"),
        pytest.param(f"A, b, c\n{CLEAN_CSV.replace(',', ';')}".encode(), id="commas-in-title"),
        pytest.param(f'"Unclosed title\n{CLEAN_CSV}'.encode(), id="unclosed-quote"),
        pytest.param((Path(__file__).parent / "fixtures/march.xls").read_bytes(), id="xls"),
    ],
)
def test_resaved_file_gives_the_same_times(content):
    assert read_bytes(content).prayer_times == read_text(CLEAN_CSV).prayer_times


@pytest.mark.parametrize("encoding", ["utf-8", "cp1256"])
def test_reads_an_arabic_header_without_a_byte_order_mark(encoding):
    content = CLEAN_CSV.replace(HEADER, "التاريخ,الفجر,الظهر,العصر,المغرب,العشاء").encode(encoding)

    assert read_bytes(content).prayer_times == read_text(CLEAN_CSV).prayer_times


def test_finds_the_delimiter_of_a_file_with_one_prayer():
    assert list_times(read_text("Date;Asr\n2026-03-02;4:30")) == ["16:30"]


def test_reads_excel_date_and_time_cells():
    content = build_xlsx({"Times": [HEADER.split(","), [date(2026, 3, 2), *TIME_CELLS]]})

    timetable = read_bytes(content)

    assert (list_dates(timetable), list_times(timetable)) == (["2026-03-02"], EXPECTED_TIMES)


def test_reads_times_that_excel_stored_as_decimal_numbers():
    rows = [["Date", "Fajr"], ["2026-03-02", 5.45], ["2026-03-03", 5.3], ["2026-03-04", 5]]

    assert list_times(read_bytes(build_xlsx({"Times": rows}))) == ["05:45", "05:30", "05:00"]


def test_reads_one_sheet_per_month_and_ignores_other_sheets():
    rows = [HEADER.split(","), [1, *TIME_CELLS]]
    content = build_xlsx({"Notes": [["Donations"]], "March 2026": rows, "May 2026": rows})

    assert list_dates(read_bytes(content)) == ["2026-03-01", "2026-05-01"]


def test_row_number_counts_a_multi_line_note_once():
    timetable = read_text(f'{HEADER},Notes\n2026-03-02,{TIMES},"a\nb"\n2026-02-30,{TIMES}')

    assert timetable.row_errors[0].row_number == 3


def test_accepts_the_maximum_row_count():
    assert len(list_dates(read_text(build_days(MAX_DATA_ROWS)))) == MAX_DATA_ROWS


@pytest.mark.parametrize("day_count", [MAX_DATA_ROWS + 1, MAX_DATA_ROWS * 10])
def test_rejects_more_rows(day_count):
    assert read_file_error(build_days(day_count).encode()) == "TOO_MANY_ROWS"


def test_rejects_ranges_that_cover_more_days():
    ranges = [f"{year}-01-01 to {year}-12-31" for year in range(2026, 2032)]

    assert read_file_error(build_csv(*ranges).encode()) == "TOO_MANY_ROWS"


def test_rejects_a_cell_beyond_the_last_column():
    assert read_file_error(f"{CLEAN_CSV}{',' * MAX_COLUMNS}5:30".encode()) == "TOO_MANY_COLUMNS"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"%PDF-1.7\nFajr Dhuhr Asr", "PDF_FILE"),
        (b"\xff\xd8\xff\xe0\x00\x10JFIF", "IMAGE_FILE"),
        (b"\x00\x00\x00\x18ftypheic", "IMAGE_FILE"),
        (b"\xd0\xcf\x11\xe0" + "EncryptedPackage".encode("utf-16-le"), "ENCRYPTED_WORKBOOK"),
    ],
)
def test_names_an_unsupported_format(content, expected_code):
    assert read_file_error(content) == expected_code


def test_rejects_a_workbook_that_unpacks_beyond_the_limit():
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * (MAX_UNPACKED_BYTES + 1))

    assert read_file_error(buffer.getvalue()) == "WORKBOOK_TOO_LARGE"


@pytest.mark.parametrize(
    "content", [b"PK\x03\x04truncated", b"\xd0\xcf\x11\xe0truncated", bytes(range(256)) * 4]
)
def test_rejects_a_damaged_or_binary_file(content):
    assert read_file_error(content) == "UNREADABLE_FILE"


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "NO_PRAYER_COLUMNS"),
        ("Name,Amount\nAisha,10", "NO_PRAYER_COLUMNS"),
        (HEADER, "NO_TIMES"),
        ("Fajr,Sunrise,Dhuhr\n5.30,7.05,1.00\n5.30,7.06,1.00", "NO_DATE_COLUMN"),
        (build_csv("1 Ramadan", "2 Ramadan"), "HIJRI_DATES_ONLY"),
        (build_csv("01/09/1447", "02/09/1447"), "HIJRI_DATES_ONLY"),
        (build_csv(1, 2).replace("Date", "Ramadan"), "HIJRI_DATES_ONLY"),
        (f"Ramadan 1447\n{build_csv(1, 2)}", "HIJRI_DATES_ONLY"),
        (
            f"Ramadan, February 2027\n{build_csv(*range(1, 31))}".replace("Date", "Day"),
            "HIJRI_DATES_ONLY",
        ),
        ("Ramadan, March 2027\nDay,Fajr\n1,5:30\n2,5:30", "HIJRI_DATES_ONLY"),
        ("Month,Day,Fajr\nShawwal,1,5:30\nShawwal,2,5:30", "HIJRI_DATES_ONLY"),
    ],
)
def test_file_without_a_timetable_names_what_is_missing(text, expected_code):
    assert read_file_error(text.encode()) == expected_code
