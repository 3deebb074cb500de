import pytest

from tests.support.client import get_error, get_json


@pytest.fixture(autouse=True)
def open_window(harness, session):
    harness.set_minutes_from_start(session, -50)


def try_undo(client, session, entry):
    return client.delete(f"/sessions/{session['id']}/walk-ins/{entry['id']}")


def test_walk_in_is_checked_in_and_takes_spots(harness, volunteer, session):
    entry = get_json(volunteer.try_add_walk_in(session, 3, guestName="Hajji Karim"))

    assert (entry["status"], entry["isWalkIn"]) == ("checked_in", True)
    assert entry["displayName"] == "Hajji Karim"
    assert harness.get_spots_left(session) == 7


def test_session_takes_several_walk_ins(harness, volunteer, session):
    volunteer.try_add_walk_in(session)
    volunteer.try_add_walk_in(session)

    assert harness.get_spots_left(session) == 8


def test_walk_in_above_spots_left_is_full(volunteer, session):
    assert get_error(volunteer.try_add_walk_in(session, 11)) == (409, "FULL")


@pytest.mark.parametrize("minutes", [-61, 30])
def test_walk_in_outside_the_window_is_refused(harness, volunteer, session, minutes):
    harness.set_minutes_from_start(session, minutes)

    assert get_error(volunteer.try_add_walk_in(session)) == (409, "CHECK_IN_CLOSED")


def test_cancelled_session_takes_no_walk_ins(admin, session):
    admin.cancel_session(session)

    assert get_error(admin.try_add_walk_in(session)) == (409, "SESSION_CANCELLED")


def test_same_idempotency_key_returns_the_first_walk_in(volunteer, session):
    first = get_json(volunteer.try_add_walk_in(session, key="key"))

    assert get_json(volunteer.try_add_walk_in(session, key="key")) == first


def test_undo_frees_the_spots(harness, volunteer, session):
    entry = get_json(volunteer.try_add_walk_in(session, 3))

    assert try_undo(volunteer, session, entry).status_code == 204
    assert harness.get_spots_left(session) == 10


def test_undo_promotes_the_waitlist(volunteer, worshipper, session):
    walk_in = get_json(volunteer.try_add_walk_in(session, 10))
    entry = worshipper.join_waitlist(session)

    try_undo(volunteer, session, walk_in)

    assert worshipper.reload_reservation(entry)["status"] == "reserved"


def test_undo_after_the_window_is_refused(harness, volunteer, session):
    entry = get_json(volunteer.try_add_walk_in(session))
    harness.set_minutes_from_start(session, 30)

    assert get_error(try_undo(volunteer, session, entry)) == (409, "CHECK_IN_CLOSED")


def test_undo_cannot_remove_a_users_reservation(volunteer, session, reservation):
    assert get_error(try_undo(volunteer, session, reservation)) == (404, "NOT_FOUND")


def test_undo_cannot_reach_another_sessions_walk_in(volunteer, session, second_session):
    entry = get_json(volunteer.try_add_walk_in(session))

    assert get_error(try_undo(volunteer, second_session, entry)) == (404, "NOT_FOUND")
