import io

import pytest

from saff.core.models import PrayerSession
from saff.core.timetable_import.sheets import MAX_FILE_BYTES
from tests.support.client import get_error, get_field_errors, get_json
from tests.timetable_import.helpers import build_csv

MAGHRIB_CSV = "Date,Maghrib\n2027-01-16,16:30"


@pytest.fixture
def try_preview(admin, mosque):
    def post_file(text, **fields):
        data = {"file": (io.BytesIO(text.encode()), "timetable.csv"), **fields}
        return admin.post(f"/mosques/{mosque['id']}/timetable/preview", data=data)

    return post_file


@pytest.fixture
def preview(try_preview):
    return lambda text, **fields: get_json(try_preview(text, **fields))


def list_values(items, *names):
    return [tuple(item[name] for name in names) for item in items]


def test_lists_a_new_session(preview):
    assert preview(MAGHRIB_CSV)["sessions"] == [
        {
            "date": "2027-01-16",
            "prayer": "maghrib",
            "localTime": "16:30",
            "isPast": False,
            "outcome": "new",
            "previousLocalTime": None,
            "skipReason": None,
        }
    ]


def test_saves_nothing(harness, preview):
    preview(MAGHRIB_CSV)

    assert harness.count_rows(PrayerSession) == 0


def test_changed_session_has_its_previous_time(harness, mosque, preview):
    harness.create_session(mosque, prayer="maghrib", date="2027-01-16", localTime="16:20")

    sessions = preview(MAGHRIB_CSV)["sessions"]

    assert list_values(sessions, "outcome", "previousLocalTime") == [("changed", "16:20")]


def test_marks_the_times_that_have_passed_today(preview):
    sessions = preview("Date,Fajr,Asr\n2027-01-15,7:00,2:45")["sessions"]

    assert list_values(sessions, "isPast", "outcome") == [(True, "skipped"), (False, "new")]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [("2029-02-01,6:30", "too_far_ahead"), ("2027-03-28,1:30", "nonexistent_time")],
)
def test_names_why_a_time_cannot_be_scheduled(preview, row, expected_reason):
    assert preview(f"Date,Fajr\n{row}")["sessions"][0]["skipReason"] == expected_reason


def test_names_a_prayer_that_has_several_sessions(preview, session, second_session):
    sessions = preview("Date,Jumuah\n2027-01-15,1:00")["sessions"]

    assert sessions[0]["skipReason"] == "several_sessions"


def test_names_a_prayer_that_has_a_cancelled_session(preview, admin, session):
    admin.cancel_session(session)

    sessions = preview("Date,Jumuah\n2027-01-15,1:00")["sessions"]

    assert sessions[0]["skipReason"] == "cancelled_session"


def test_names_a_session_that_has_started(harness, preview, session):
    harness.set_minutes_from_start(session, 5)

    sessions = preview("Date,Jumuah\n2027-01-15,2:00")["sessions"]

    assert sessions[0]["skipReason"] == "already_started"


def test_describes_the_columns_and_its_choice(preview):
    body = preview("Date,Sunset,Isha,Isha Jamaat\n2027-01-16,4:20,6:05,7:30")

    assert body["columns"][-1] == {"index": 3, "header": "Isha Jamaat", "samples": ["7:30"]}
    assert list_values(body["prayerColumns"], "prayer", "columnIndex", "isStartTime") == [
        ("maghrib", 1, True),
        ("isha", 3, False),
    ]


def test_applies_column_choices(preview):
    text = "Date,Fajr,Isha,Isha Jamaat\n2027-01-16,6:30,6:05,7:30"

    sessions = preview(text, fajrColumn="-1", ishaColumn="2")["sessions"]

    assert list_values(sessions, "prayer", "localTime") == [("isha", "18:05")]


def test_applies_added_minutes(preview):
    assert preview(MAGHRIB_CSV, maghribAddedMinutes="5")["sessions"][0]["localTime"] == "16:35"


def test_applies_jumuah_times(preview):
    sessions = preview("Date,Dhuhr\n2027-01-22,1:00", jumuahTimes="14:00,12:30")["sessions"]

    assert list_values(sessions, "prayer", "localTime") == [
        ("jumuah", "12:30"),
        ("jumuah", "14:00"),
    ]


@pytest.mark.parametrize(
    ("scheduled_prayer", "header", "expected_count"),
    [("dhuhr", "Jumuah", 1), ("jumuah", "Dhuhr", 1), ("dhuhr", "Dhuhr", 0)],
)
def test_counts_fridays_with_both_dhuhr_and_jumuah(
    harness, mosque, preview, scheduled_prayer, header, expected_count
):
    harness.create_session(mosque, prayer=scheduled_prayer)

    assert preview(f"Date,{header}\n2027-01-15,1:00")["middayOverlapCount"] == expected_count


def test_reports_row_errors(preview):
    row_errors = preview(build_csv("2027-02-28", "2027-02-29"))["rowErrors"]

    assert list_values(row_errors, "rowNumber", "code", "value") == [
        (3, "INVALID_DATE", "2027-02-29")
    ]


def test_names_the_missing_fields(try_preview):
    response = try_preview(build_csv(1, 2))

    assert get_field_errors(response) == {"year": "required", "month": "required"}


def test_returns_the_date_fields_that_it_used(preview):
    body = preview(build_csv("1 Feb"), year="2027", month="6")

    assert (body["year"], body["month"], body["dateOrder"]) == (2027, None, None)


@pytest.mark.parametrize(
    ("name", "value"),
    [("month", "13"), ("dateOrder", "DYM"), ("asrColumn", "-2"), ("asrAddedMinutes", "500")],
)
def test_rejects_an_invalid_field(try_preview, name, value):
    assert list(get_field_errors(try_preview(MAGHRIB_CSV, **{name: value}))) == [name]


def test_unusable_file_names_the_cause(try_preview):
    response = try_preview("Name,Amount\nAisha,10")

    assert get_field_errors(response) == {"file": "invalid"}
    assert response.json["fileError"] == "NO_PRAYER_COLUMNS"


@pytest.mark.parametrize("byte_count", [MAX_FILE_BYTES + 1, MAX_FILE_BYTES * 2])
def test_rejects_a_file_above_the_size_limit(try_preview, byte_count):
    assert get_error(try_preview(" " * byte_count)) == (413, "PAYLOAD_TOO_LARGE")
