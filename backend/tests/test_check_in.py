import pytest

from tests.support.client import get_error, get_field_errors, get_json

# 0.0009 degrees of latitude are 100 m.
NEARBY = {"lat": 52.4709, "lng": -1.856}
TWO_KILOMETERS_AWAY = {"lat": 52.488, "lng": -1.856}


@pytest.fixture(autouse=True)
def open_window(harness, session, reservation):
    harness.set_minutes_from_start(session, -20)


def try_check_in(client, reservation, body):
    return client.post(f"/reservations/{reservation['id']}/checkin", body)


def test_self_check_in_within_the_radius_records_the_time(worshipper, reservation):
    result = get_json(try_check_in(worshipper, reservation, NEARBY))

    assert (result["status"], result["checkedInBy"]) == ("checked_in", "self")
    assert (result["checkedInAt"], result["checkedInLocalTime"]) == (
        "2027-01-15T13:10:00Z",
        "13:10",
    )


def test_self_check_in_outside_the_radius_is_refused(worshipper, reservation):
    response = try_check_in(worshipper, reservation, TWO_KILOMETERS_AWAY)

    assert get_error(response) == (409, "OUTSIDE_CHECK_IN_RADIUS")
    assert worshipper.reload_reservation(reservation)["status"] == "reserved"


def test_self_check_in_uses_the_mosques_radius(admin, worshipper, mosque, reservation):
    admin.patch(f"/mosques/{mosque['id']}", {"checkInRadiusM": 95})

    response = try_check_in(worshipper, reservation, NEARBY)

    assert get_error(response) == (409, "OUTSIDE_CHECK_IN_RADIUS")


def test_self_check_in_needs_both_coordinates(worshipper, reservation):
    response = try_check_in(worshipper, reservation, {"lat": 52.47})

    assert get_field_errors(response) == {"lng": "required"}


@pytest.mark.parametrize(
    ("minutes", "expected"),
    [(-60.01, "CHECK_IN_CLOSED"), (-60, None), (29.99, None), (30, "CHECK_IN_CLOSED")],
)
def test_window_runs_from_an_hour_before_to_half_an_hour_after(
    harness, worshipper, session, reservation, minutes, expected
):
    harness.set_minutes_from_start(session, minutes)

    assert try_check_in(worshipper, reservation, NEARBY).json.get("code") == expected


def test_reservation_at_a_suspended_mosque_can_check_in(harness, worshipper, mosque, reservation):
    harness.set_mosque_status(mosque, "suspend")

    assert get_json(try_check_in(worshipper, reservation, NEARBY))["status"] == "checked_in"


def test_owner_cannot_check_in_with_the_code(worshipper, reservation):
    response = try_check_in(worshipper, reservation, {"code": reservation["checkInCode"]})

    assert get_error(response) == (403, "FORBIDDEN")


def test_other_user_with_the_code_finds_no_reservation(harness, reservation):
    response = try_check_in(harness.sign_in(), reservation, {"code": reservation["checkInCode"]})

    assert get_error(response) == (404, "NOT_FOUND")


def test_administrator_checks_in_by_reservation_id(admin, reservation):
    result = get_json(try_check_in(admin, reservation, {"code": reservation["checkInCode"]}))

    assert (result["status"], result["checkedInBy"]) == ("checked_in", "admin")


def test_code_of_another_reservation_checks_nobody_in(harness, admin, session, reservation):
    other_code = harness.sign_in().reserve_spots(session)["checkInCode"]

    assert get_error(try_check_in(admin, reservation, {"code": other_code})) == (404, "NOT_FOUND")


def test_scan_returns_the_name_and_spots(admin, session, reservation):
    entry = get_json(admin.try_scan(session, reservation["checkInCode"]))

    assert (entry["displayName"], entry["spots"]) == ("Maryam Hussain", 2)
    assert entry["status"] == "checked_in"


def test_second_scan_says_when_and_for_how_many(harness, admin, session, reservation):
    admin.try_scan(session, reservation["checkInCode"])
    harness.advance_time(minutes=5)

    response = admin.try_scan(session, reservation["checkInCode"])

    assert get_error(response) == (409, "ALREADY_CHECKED_IN")
    entry = response.json["entry"]
    assert (entry["checkedInLocalTime"], entry["spots"]) == ("13:10", 2)


def test_typed_code_ignores_case_spaces_and_hyphens(admin, session, reservation):
    code = reservation["checkInCode"].lower()

    assert get_json(admin.try_scan(session, f" {code[:4]} - {code[4:]}"))["id"] == reservation["id"]


def test_code_for_another_session_names_its_time(admin, second_session, reservation):
    response = admin.try_scan(second_session, reservation["checkInCode"])

    assert get_error(response) == (409, "WRONG_SESSION")
    assert response.json["session"]["localTime"] == "13:30"


def test_code_of_another_mosque_is_not_found(harness, reservation):
    other_session = harness.create_session(harness.create_mosque(name="Dar al-Huda"))

    response = harness.operator.try_scan(other_session, reservation["checkInCode"])

    assert get_error(response) == (404, "NOT_FOUND")


def test_scan_of_a_cancelled_reservation_returns_its_entry(admin, worshipper, session, reservation):
    worshipper.cancel_reservation(reservation)

    response = admin.try_scan(session, reservation["checkInCode"])

    assert get_error(response) == (409, "RESERVATION_NOT_ACTIVE")
    assert response.json["entry"]["status"] == "cancelled"


def test_scan_of_a_no_show_says_that_check_in_has_closed(harness, admin, session, reservation):
    harness.set_minutes_from_start(session, 31)
    harness.run_jobs()

    response = admin.try_scan(session, reservation["checkInCode"])

    assert get_error(response) == (409, "CHECK_IN_CLOSED")
    assert response.json["session"]["checkInClosesLocalTime"] == "14:00"
