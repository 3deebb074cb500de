import pytest

from tests.support.client import get_field_errors


@pytest.fixture
def path(mosque):
    return f"/mosques/{mosque['id']}/sessions"


def get_times(sessions):
    return [f"{session['date']} {session['localTime']}" for session in sessions]


def test_default_is_the_mosques_today_in_start_order(harness, worshipper, mosque, path):
    harness.create_session(mosque, prayer="isha", localTime="19:30")
    harness.create_session(mosque)
    harness.create_session(mosque, date="2027-01-16")

    assert get_times(worshipper.list_items(path)) == ["2027-01-15 13:30", "2027-01-15 19:30"]


def test_days_extends_the_range(harness, worshipper, mosque, path):
    for day in (15, 16, 17, 18):
        harness.create_session(mosque, date=f"2027-01-{day}")

    sessions = worshipper.list_items(path, date="2027-01-16", days=2)

    assert get_times(sessions) == ["2027-01-16 13:30", "2027-01-17 13:30"]


def test_cancelled_session_is_listed_with_its_status(admin, session, path):
    admin.cancel_session(session)

    assert [row["status"] for row in admin.list_items(path)] == ["cancelled"]


@pytest.mark.usefixtures("second_session", "reservation")
def test_reservation_holds_every_time_of_its_group(harness, worshipper, mosque, path):
    harness.create_session(mosque, prayer="asr", localTime="15:00")

    assert [row["groupHeld"] for row in worshipper.list_items(path)] == [True, True, False]


@pytest.mark.usefixtures("second_session")
def test_other_time_names_the_held_reservation(worshipper, session, reservation, path):
    assert worshipper.list_items(path)[1]["groupReservation"] == {
        "id": reservation["id"],
        "sessionId": session["id"],
        "status": "reserved",
        "spots": 2,
        "localTime": "13:30",
    }


@pytest.mark.usefixtures("reservation")
def test_another_users_reservation_only_lowers_spots_left(harness, path):
    (row,) = harness.sign_in().list_items(path)

    assert (row["spotsLeft"], row["groupHeld"], row["groupReservation"]) == (8, False, None)


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-01-16T00:29Z", ["2027-01-15 00:30"]), ("2027-01-16T00:30Z", [])]
)
def test_today_lists_yesterdays_night_prayer_until_it_starts(
    harness, worshipper, mosque, path, now, expected
):
    harness.create_session(mosque, prayer="taraweeh", localTime="00:30")
    harness.set_time(now)

    assert get_times(worshipper.list_items(path)) == expected


def test_tomorrow_does_not_list_todays_night_prayer(harness, worshipper, mosque, path):
    harness.create_session(mosque, prayer="taraweeh", localTime="00:30")

    assert worshipper.list_items(path, date="2027-01-16") == []


def test_date_beyond_two_years_is_invalid(worshipper, path):
    assert get_field_errors(worshipper.get(path, date="2029-01-16")) == {"date": "too_far_ahead"}
