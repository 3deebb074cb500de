import re

import pytest

from saff.core import reservation_store
from saff.core.models import Reservation
from tests.support.client import get_error, get_field_errors


def test_reservation_takes_its_spots(harness, worshipper, session):
    reservation = worshipper.reserve_spots(session, 2, attendeeNote="Maryam and Yusuf")

    assert (reservation["status"], reservation["spots"]) == ("reserved", 2)
    assert reservation["attendeeNote"] == "Maryam and Yusuf"
    assert harness.get_spots_left(session) == 8


def test_created_reservation_equals_the_stored_one(worshipper, reservation):
    assert worshipper.reload_reservation(reservation) == reservation


def test_check_in_code_has_eight_unambiguous_characters(reservation):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", reservation["checkInCode"])


def test_code_collision_draws_another_code(harness, session, reservation, monkeypatch):
    codes = iter([reservation["checkInCode"], "22223333"])
    monkeypatch.setattr(reservation_store, "generate_check_in_code", lambda: next(codes))

    assert harness.sign_in().reserve_spots(session)["checkInCode"] == "22223333"


def test_request_above_spots_left_is_full_and_saves_nothing(harness, worshipper, session):
    harness.book_spots(session, 9)

    response = worshipper.try_reserve(session, 2)

    assert get_error(response) == (409, "FULL")
    assert response.json["spotsLeft"] == 1
    assert worshipper.list_items("/reservations") == []


def test_last_spot_can_be_booked(harness, worshipper, session):
    harness.book_spots(session, 9)

    assert worshipper.reserve_spots(session, 1)["session"]["spotsLeft"] == 0


@pytest.mark.usefixtures("reservation")
def test_second_time_of_a_group_is_refused(worshipper, second_session):
    assert get_error(worshipper.try_reserve(second_session)) == (409, "DUPLICATE_GROUP")


@pytest.mark.usefixtures("reservation")
def test_same_prayer_at_another_mosque_is_allowed(harness, worshipper):
    other_session = harness.create_session(harness.create_mosque(name="Dar al-Huda"))

    assert worshipper.reserve_spots(other_session)["status"] == "reserved"


def test_cancelled_reservation_releases_its_group(worshipper, reservation, second_session):
    worshipper.cancel_reservation(reservation)

    assert worshipper.reserve_spots(second_session)["status"] == "reserved"


@pytest.mark.usefixtures("reservation")
def test_duplicate_group_takes_precedence_over_full(harness, worshipper, second_session):
    harness.book_spots(second_session, 10)

    assert get_error(worshipper.try_reserve(second_session)) == (409, "DUPLICATE_GROUP")


def test_locked_takes_precedence_over_duplicate_group_and_full(
    harness, worshipper, session, second_session
):
    worshipper.reserve_spots(second_session)
    harness.book_spots(session, 10)
    harness.set_minutes_from_start(session, 0)

    assert get_error(worshipper.try_reserve(session)) == (409, "LOCKED")


def test_same_weekday_of_next_week_can_be_booked(harness, worshipper, mosque):
    session = harness.create_session(mosque, date="2027-01-22", localTime="23:30")

    assert worshipper.reserve_spots(session)["status"] == "reserved"


def test_eighth_day_ahead_is_not_open(harness, worshipper, mosque):
    session = harness.create_session(mosque, date="2027-01-23", localTime="06:00")

    assert get_error(worshipper.try_reserve(session)) == (409, "BOOKING_NOT_OPEN")


def test_booking_range_counts_from_the_mosques_today(harness, worshipper):
    mosque = harness.create_mosque(timezone="Pacific/Kiritimati")
    session = harness.create_session(mosque, date="2027-01-23")

    assert worshipper.reserve_spots(session)["status"] == "reserved"


def test_spots_above_the_per_booking_limit_are_invalid(worshipper, session):
    assert get_field_errors(worshipper.try_reserve(session, 6)) == {"spots": "out_of_range"}


def test_cancelled_session_takes_no_bookings(admin, worshipper, session):
    admin.cancel_session(session)

    assert get_error(worshipper.try_reserve(session)) == (409, "SESSION_CANCELLED")


def test_suspended_mosque_takes_no_bookings(harness, worshipper, mosque, session):
    harness.set_mosque_status(mosque, "suspend")

    assert get_error(worshipper.try_reserve(session)) == (409, "MOSQUE_UNAVAILABLE")


def test_pending_mosque_takes_no_bookings(harness, worshipper):
    session = harness.create_session(harness.request_mosque(worshipper))

    assert get_error(worshipper.try_reserve(session)) == (409, "MOSQUE_UNAVAILABLE")


def test_unknown_session_is_not_found(worshipper, mosque):
    assert get_error(worshipper.try_reserve({"id": mosque["id"]})) == (404, "NOT_FOUND")


def test_same_idempotency_key_returns_the_first_reservation(harness, worshipper, session):
    first = worshipper.reserve_spots(session, 2, key="key")

    assert worshipper.reserve_spots(session, 2, key="key") == first
    assert harness.count_rows(Reservation) == 1


def test_replay_is_compared_with_the_original_request(worshipper, session):
    first = worshipper.reserve_spots(session, 2, key="key")
    worshipper.try_change(first, spots=3)

    assert worshipper.reserve_spots(session, 2, key="key")["id"] == first["id"]


def test_replay_succeeds_after_the_session_has_started(harness, worshipper, session):
    first = worshipper.reserve_spots(session, key="key")
    harness.set_minutes_from_start(session, 1)

    assert worshipper.reserve_spots(session, key="key")["id"] == first["id"]


def test_idempotency_key_with_another_party_size_is_refused(worshipper, session):
    worshipper.reserve_spots(session, 2, key="key")

    assert get_error(worshipper.try_reserve(session, 3, "key")) == (409, "IDEMPOTENCY_KEY_REUSED")


def test_idempotency_key_with_another_session_is_refused(worshipper, session, second_session):
    worshipper.reserve_spots(session, key="key")

    response = worshipper.try_reserve(second_session, key="key")

    assert get_error(response) == (409, "IDEMPOTENCY_KEY_REUSED")


def test_idempotency_keys_are_scoped_to_their_user(harness, worshipper, session):
    first = worshipper.reserve_spots(session, key="key")

    assert harness.sign_in().reserve_spots(session, key="key")["id"] != first["id"]
