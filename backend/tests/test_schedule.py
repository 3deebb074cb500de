import pytest

from tests.support.client import get_error, get_field_errors, get_json


def copy_week(client, mosque, week_start="2027-01-15"):
    path = f"/mosques/{mosque['id']}/sessions/copy-week"
    result = get_json(client.post(path, {"weekStart": week_start}))
    return result["createdCount"], result["skippedCount"]


def list_week(client, mosque, date):
    return client.list_items(f"/mosques/{mosque['id']}/sessions", date=date, days=7)


def test_session_has_the_mosques_local_times_and_its_deadlines(harness):
    session = harness.create_session(
        harness.create_mosque(timezone="Europe/Berlin"), localTime="18:00"
    )

    expected = {
        "localTime": "18:00",
        "startsAt": "2027-01-15T17:00:00Z",
        "utcOffsetMinutes": 60,
        "zoneLabel": "CET",
        "locksAt": "2027-01-15T17:00:00Z",
        "waitlistClosesAt": "2027-01-15T16:30:00Z",
        "checkInOpensAt": "2027-01-15T16:00:00Z",
        "checkInClosesAt": "2027-01-15T17:30:00Z",
        "checkInOpensLocalTime": "17:00",
        "checkInClosesLocalTime": "18:30",
    }
    assert {name: session[name] for name in expected} == expected


@pytest.mark.parametrize(
    ("prayer", "local_time", "expected_start"),
    [
        ("isha", "00:15", "2027-01-21T00:15:00Z"),
        ("taraweeh", "03:59", "2027-01-21T03:59:00Z"),
        ("taraweeh", "04:00", "2027-01-20T04:00:00Z"),
        ("fajr", "03:00", "2027-01-20T03:00:00Z"),
    ],
)
def test_night_prayer_before_four_falls_on_the_next_day(
    harness, mosque, prayer, local_time, expected_start
):
    session = harness.create_session(mosque, prayer=prayer, date="2027-01-20", localTime=local_time)

    assert (session["date"], session["startsAt"]) == ("2027-01-20", expected_start)


def test_time_that_daylight_saving_repeats_is_the_first(harness, mosque):
    session = harness.create_session(mosque, prayer="other", date="2027-10-31", localTime="01:30")

    assert session["startsAt"] == "2027-10-31T00:30:00Z"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"date": "2027-03-28", "localTime": "01:30"}, {"localTime": "nonexistent_time"}),
        ({"localTime": "10:00"}, {"localTime": "in_past"}),
        ({"date": "2027-01-14"}, {"date": "in_past"}),
        ({"date": "2029-01-16"}, {"date": "too_far_ahead"}),
        ({"date": "9999-12-31"}, {"date": "out_of_range"}),
        ({"localTime": "24:00"}, {"localTime": "invalid"}),
        ({"capacity": 5001}, {"capacity": "out_of_range"}),
    ],
)
def test_invalid_session_is_refused(harness, mosque, fields, expected):
    assert get_field_errors(harness.try_create_session(mosque, **fields)) == expected


@pytest.mark.usefixtures("session")
def test_duplicate_session_is_refused(harness, mosque):
    assert get_error(harness.try_create_session(mosque)) == (409, "DUPLICATE_SESSION")


def test_cancelled_time_can_be_scheduled_again(harness, admin, mosque, session):
    admin.cancel_session(session)

    assert harness.create_session(mosque)["status"] == "scheduled"


@pytest.mark.usefixtures("session")
def test_repeat_skips_past_and_existing_times(admin, mosque):
    dates = ["2027-01-14", "2027-01-15", "2027-01-16", "2027-01-17", "2027-01-17"]
    body = {"prayer": "jumuah", "dates": dates, "localTime": "13:30", "capacity": 10}

    response = admin.post(f"/mosques/{mosque['id']}/sessions/repeat", body)

    assert get_json(response) == {"createdCount": 2, "skippedCount": 3}


def test_repeat_with_a_far_future_date_creates_nothing(admin, mosque):
    dates = ["2027-01-16", "2030-01-01"]
    body = {"prayer": "dhuhr", "dates": dates, "localTime": "13:30", "capacity": 10}

    response = admin.post(f"/mosques/{mosque['id']}/sessions/repeat", body)

    assert get_field_errors(response) == {"date": "too_far_ahead"}
    assert list_week(admin, mosque, "2027-01-15") == []


def test_copy_keeps_the_local_time_across_a_clock_change(harness, admin, mosque):
    harness.create_session(mosque, date="2027-03-26")

    copy_week(admin, mosque, "2027-03-22")

    (copy,) = list_week(admin, mosque, "2027-03-29")
    assert (copy["localTime"], copy["startsAt"]) == ("13:30", "2027-04-02T12:30:00Z")


@pytest.mark.usefixtures("reservation")
def test_copy_has_the_capacity_but_no_reservations(admin, mosque):
    copy_week(admin, mosque)

    assert list_week(admin, mosque, "2027-01-22")[0]["spotsLeft"] == 10


def test_copy_skips_cancelled_sessions_and_eid(harness, admin, mosque, session):
    admin.cancel_session(session)
    harness.create_session(mosque, prayer="eid", date="2027-01-16")
    harness.create_session(mosque, prayer="dhuhr", date="2027-01-21")

    assert copy_week(admin, mosque) == (1, 2)


@pytest.mark.usefixtures("session")
def test_second_copy_creates_nothing(admin, mosque):
    copy_week(admin, mosque)

    assert copy_week(admin, mosque) == (0, 1)


@pytest.mark.usefixtures("session")
def test_copy_does_not_reinstate_a_cancelled_time(harness, admin, mosque):
    admin.cancel_session(harness.create_session(mosque, date="2027-01-22"))

    assert copy_week(admin, mosque) == (0, 1)


@pytest.mark.usefixtures("session")
def test_copy_skips_times_in_the_past(harness, admin, mosque):
    harness.set_time("2027-01-22T13:30Z")

    assert copy_week(admin, mosque) == (0, 1)
