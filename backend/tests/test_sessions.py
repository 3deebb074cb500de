import pytest

from tests.support.client import get_error, get_field_errors, get_json

HAS_RESERVATIONS = (409, "SESSION_HAS_RESERVATIONS")


def test_capacity_below_the_booked_spots_is_refused(harness, admin, mosque):
    session = harness.create_session(mosque, capacity=50)
    harness.book_spots(session, 30)

    response = admin.try_edit_session(session, capacity=20)

    assert get_error(response) == (409, "CAPACITY_BELOW_BOOKED")
    assert response.json["bookedSpots"] == 30
    assert harness.reload_session(session)["capacity"] == 50


@pytest.mark.usefixtures("reservation")
def test_capacity_can_equal_the_booked_spots(admin, session):
    assert get_json(admin.try_edit_session(session, capacity=2))["spotsLeft"] == 0


def test_capacity_can_rise_after_the_start(harness, admin, session):
    harness.set_minutes_from_start(session, 5)

    response = admin.try_edit_session(session, capacity=20, localTime="13:30")

    assert get_json(response)["capacity"] == 20


def test_session_without_reservations_can_change_prayer_and_date(admin, session):
    edited = get_json(admin.try_edit_session(session, prayer="dhuhr", date="2027-01-16"))

    assert (edited["prayer"], edited["startsAt"]) == ("dhuhr", "2027-01-16T13:30:00Z")


@pytest.mark.parametrize("fields", [{"prayer": "dhuhr"}, {"date": "2027-01-16"}])
def test_any_reservation_fixes_prayer_and_date(admin, worshipper, session, reservation, fields):
    worshipper.cancel_reservation(reservation)

    assert get_error(admin.try_edit_session(session, **fields)) == HAS_RESERVATIONS


def test_reservation_moves_with_its_sessions_time(admin, worshipper, session, reservation):
    admin.try_edit_session(session, localTime="14:00")

    assert (
        worshipper.reload_reservation(reservation)["session"]["startsAt"] == "2027-01-15T14:00:00Z"
    )


def test_time_cannot_move_into_the_past(admin, session):
    response = admin.try_edit_session(session, localTime="09:00")

    assert get_field_errors(response) == {"localTime": "in_past"}


def test_time_cannot_move_after_the_start(harness, admin, session):
    harness.set_minutes_from_start(session, 0)

    assert get_error(admin.try_edit_session(session, localTime="15:00")) == (409, "LOCKED")


@pytest.mark.usefixtures("second_session")
def test_time_cannot_move_onto_another_session(admin, session):
    response = admin.try_edit_session(session, localTime="14:30")

    assert get_error(response) == (409, "DUPLICATE_SESSION")


def test_cancelled_session_cannot_be_edited(admin, session):
    admin.cancel_session(session)

    assert get_error(admin.try_edit_session(session, capacity=5)) == (409, "SESSION_CANCELLED")


def test_cancel_ends_the_sessions_reservations(admin, worshipper, session, reservation):
    assert admin.cancel_session(session)["status"] == "cancelled"
    assert worshipper.reload_reservation(reservation)["status"] == "session_cancelled"


def test_cancel_after_check_in_has_closed_is_locked(harness, admin, session):
    harness.set_minutes_from_start(session, 30)

    assert get_error(admin.post(f"/sessions/{session['id']}/cancel")) == (409, "LOCKED")


def test_session_without_reservations_can_be_deleted(admin, session):
    path = f"/sessions/{session['id']}"

    assert admin.delete(path).status_code == 204
    assert get_error(admin.get(path)) == (404, "NOT_FOUND")


def test_session_with_a_cancelled_reservation_cannot_be_deleted(
    admin, worshipper, session, reservation
):
    worshipper.cancel_reservation(reservation)

    assert get_error(admin.delete(f"/sessions/{session['id']}")) == HAS_RESERVATIONS
