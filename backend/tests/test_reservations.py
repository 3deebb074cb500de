import pytest

from saff.core import reservation_list
from tests.support.client import get_error, get_field_errors, get_json


@pytest.mark.parametrize(("spots", "expected_spots_left"), [(5, 5), (1, 9)])
def test_change_of_spots_updates_spots_left(worshipper, reservation, spots, expected_spots_left):
    changed = get_json(worshipper.try_change(reservation, spots=spots))

    assert (changed["spots"], changed["session"]["spotsLeft"]) == (spots, expected_spots_left)


def test_change_of_note_keeps_the_spots(worshipper, reservation):
    changed = get_json(worshipper.try_change(reservation, attendeeNote="With Yusuf"))

    assert (changed["attendeeNote"], changed["spots"]) == ("With Yusuf", 2)


def test_increase_needs_only_the_added_spots(harness, worshipper, session, reservation):
    harness.book_spots(session, 7)

    assert get_json(worshipper.try_change(reservation, spots=3))["session"]["spotsLeft"] == 0


def test_increase_above_spots_left_is_full(harness, worshipper, session, reservation):
    harness.book_spots(session, 7)

    response = worshipper.try_change(reservation, spots=4)

    assert get_error(response) == (409, "FULL")
    assert response.json["spotsLeft"] == 1


def test_increase_above_the_per_booking_limit_is_invalid(worshipper, reservation):
    assert get_field_errors(worshipper.try_change(reservation, spots=6)) == {
        "spots": "out_of_range"
    }


def test_decrease_succeeds_above_a_lowered_limit(admin, worshipper, mosque, session):
    reservation = worshipper.reserve_spots(session, 5)
    admin.patch(f"/mosques/{mosque['id']}", {"maxSpotsPerBooking": 2})

    assert get_json(worshipper.try_change(reservation, spots=4))["spots"] == 4


def test_suspended_mosque_takes_no_increases(harness, worshipper, mosque, reservation):
    harness.set_mosque_status(mosque, "suspend")

    assert get_error(worshipper.try_change(reservation, spots=3)) == (409, "MOSQUE_UNAVAILABLE")


def test_suspended_mosque_allows_decreases(harness, worshipper, mosque, reservation):
    harness.set_mosque_status(mosque, "suspend")

    assert get_json(worshipper.try_change(reservation, spots=1))["spots"] == 1


def test_cancelled_reservation_cannot_change(harness, worshipper, session, reservation):
    worshipper.cancel_reservation(reservation)

    assert get_error(worshipper.try_change(reservation, spots=3)) == (409, "RESERVATION_NOT_ACTIVE")
    assert harness.get_spots_left(session) == 10


def test_cancel_frees_the_spots(worshipper, reservation):
    cancelled = worshipper.cancel_reservation(reservation)

    assert (cancelled["status"], cancelled["session"]["spotsLeft"]) == ("cancelled", 10)


def test_second_cancel_is_refused(worshipper, reservation):
    worshipper.cancel_reservation(reservation)

    assert get_error(worshipper.try_cancel(reservation)) == (409, "RESERVATION_NOT_ACTIVE")


def test_checked_in_reservation_can_be_cancelled(harness, admin, worshipper, session, reservation):
    harness.set_minutes_from_start(session, -20)
    get_json(admin.try_scan(session, reservation["checkInCode"]))

    assert worshipper.cancel_reservation(reservation)["session"]["spotsLeft"] == 10


def test_change_is_locked_at_the_start(harness, worshipper, session, reservation):
    harness.set_minutes_from_start(session, 0)

    assert get_error(worshipper.try_change(reservation, spots=1)) == (409, "LOCKED")


def test_cancel_is_locked_at_the_start(harness, worshipper, session, reservation):
    harness.set_minutes_from_start(session, 0)

    assert get_error(worshipper.try_cancel(reservation)) == (409, "LOCKED")


def test_switch_moves_the_spots_and_keeps_the_code(
    harness, worshipper, session, second_session, reservation
):
    moved = get_json(worshipper.try_change(reservation, sessionId=second_session["id"]))

    assert moved["sessionId"] == second_session["id"]
    assert moved["checkInCode"] == reservation["checkInCode"]
    assert (harness.get_spots_left(session), harness.get_spots_left(second_session)) == (10, 8)


def test_switch_to_a_full_time_keeps_the_original(harness, worshipper, second_session, reservation):
    harness.book_spots(second_session, 9)

    response = worshipper.try_change(reservation, sessionId=second_session["id"])

    assert get_error(response) == (409, "FULL")
    assert worshipper.reload_reservation(reservation) == reservation


def test_switch_to_another_group_is_invalid(harness, worshipper, mosque, reservation):
    asr = harness.create_session(mosque, prayer="asr", localTime="15:00")

    response = worshipper.try_change(reservation, sessionId=asr["id"])

    assert get_field_errors(response) == {"sessionId": "invalid"}


def test_switch_to_a_started_time_is_locked(harness, worshipper, session, second_session):
    reservation = worshipper.reserve_spots(second_session)
    harness.set_minutes_from_start(session, 0)

    assert get_error(worshipper.try_change(reservation, sessionId=session["id"])) == (409, "LOCKED")


def test_switch_to_a_cancelled_time_is_refused(admin, worshipper, second_session, reservation):
    admin.cancel_session(second_session)

    response = worshipper.try_change(reservation, sessionId=second_session["id"])

    assert get_error(response) == (409, "SESSION_CANCELLED")


def test_checked_in_reservation_cannot_switch(
    harness, admin, worshipper, session, second_session, reservation
):
    harness.set_minutes_from_start(session, -20)
    get_json(admin.try_scan(session, reservation["checkInCode"]))

    response = worshipper.try_change(reservation, sessionId=second_session["id"])

    assert get_error(response) == (409, "RESERVATION_NOT_ACTIVE")


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"spots": 1}),
        ("POST", "/cancel", None),
        ("POST", "/checkin", {"lat": 52.47, "lng": -1.856}),
    ],
)
def test_another_users_reservation_is_not_found(admin, reservation, method, suffix, body):
    response = admin.request(method, f"/reservations/{reservation['id']}{suffix}", body)

    assert get_error(response) == (404, "NOT_FOUND")


@pytest.fixture
def week_of_reservations(harness, worshipper, mosque):
    for day in range(15, 21):
        worshipper.reserve_spots(
            harness.create_session(mosque, prayer="dhuhr", date=f"2027-01-{day}")
        )


def get_days(reservations):
    return [int(reservation["session"]["date"][-2:]) for reservation in reservations]


@pytest.mark.usefixtures("week_of_reservations")
def test_list_has_upcoming_soonest_first_then_past_latest_first(harness, worshipper, monkeypatch):
    monkeypatch.setattr(reservation_list, "PAST_PAGE_SIZE", 2)
    harness.set_time("2027-01-18T13:59Z")

    assert get_days(worshipper.list_all_pages("/reservations")) == [18, 19, 20, 17, 16, 15]


@pytest.mark.usefixtures("week_of_reservations")
def test_first_page_has_every_upcoming_reservation(worshipper, monkeypatch):
    monkeypatch.setattr(reservation_list, "PAST_PAGE_SIZE", 2)

    assert get_days(worshipper.list_items("/reservations")) == [15, 16, 17, 18, 19, 20]


@pytest.mark.usefixtures("week_of_reservations")
def test_cancelled_reservation_is_listed_after_upcoming_ones(worshipper):
    worshipper.cancel_reservation(worshipper.list_items("/reservations")[0])

    assert get_days(worshipper.list_items("/reservations")) == [16, 17, 18, 19, 20, 15]
