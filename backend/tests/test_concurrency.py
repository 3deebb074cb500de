from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier
from uuid import UUID

import pytest
from sqlalchemy import text

from saff.core import access, accounts, queries, tokens
from saff.core.errors import DomainError
from saff.core.models import Reservation
from tests.support.client import get_error, get_json, get_outcomes, run_concurrently
from tests.support.harness import SECRET_KEY
from tests.support.waiting import count_lock_waiters, wait_until

# A race has several interleavings, so each is run more than once.
repeat = pytest.mark.parametrize("attempt", range(5))


def test_one_of_fifty_users_gets_the_last_spot(harness, session):
    harness.book_spots(session, 9)
    users = [harness.sign_in() for _ in range(50)]

    responses = run_concurrently(*(partial(user.try_reserve, session) for user in users))

    assert get_outcomes(responses) == ["FULL"] * 49 + ["OK"]


def race_after_unlocked_check(harness, session, monkeypatch, load_session):
    """Let two bookings of the last spot pass the unlocked check, then call `load_session`."""
    harness.book_spots(session, 9)
    users = [harness.sign_in(), harness.sign_in()]
    barrier = Barrier(2, timeout=10)
    monkeypatch.setattr(queries, "lock_session", partial(load_session, barrier))
    return get_outcomes(run_concurrently(*(partial(user.try_reserve, session) for user in users)))


def test_session_lock_refuses_the_second_concurrent_booking(harness, session, monkeypatch):
    lock_session = queries.lock_session

    def wait_then_lock(barrier, connection, session_id):
        barrier.wait()
        return lock_session(connection, session_id)

    assert race_after_unlocked_check(harness, session, monkeypatch, wait_then_lock) == [
        "FULL",
        "OK",
    ]


def test_without_the_lock_only_the_check_constraint_stops_the_race(harness, session, monkeypatch):
    def read_then_wait(barrier, connection, session_id):
        unlocked_session = queries.get_session(connection, session_id)
        barrier.wait()
        return unlocked_session

    outcomes = race_after_unlocked_check(harness, session, monkeypatch, read_then_wait)

    assert outcomes == ["INTERNAL_ERROR", "OK"]


@repeat
def test_user_racing_for_two_times_gets_one(worshipper, session, second_session, attempt):
    responses = run_concurrently(
        partial(worshipper.try_reserve, session), partial(worshipper.try_reserve, second_session)
    )

    assert get_outcomes(responses) == ["DUPLICATE_GROUP", "OK"]


def test_unique_index_enforces_the_group_rule(harness, worshipper, reservation, second_session):
    worshipper.cancel_reservation(reservation)
    worshipper.reserve_spots(second_session)

    with pytest.raises(DomainError) as error, harness.engine.begin() as connection:
        connection.execute(text("UPDATE reservations SET status = 'reserved'"))

    assert error.value.code == "DUPLICATE_GROUP"


def test_concurrent_replays_create_one_reservation(harness, worshipper, session):
    responses = run_concurrently(*[partial(worshipper.try_reserve, session, key="key")] * 6)

    assert len({get_json(response)["id"] for response in responses}) == 1
    assert harness.count_rows(Reservation) == 1


@repeat
def test_create_racing_an_increase_for_the_last_spot(
    harness, worshipper, session, reservation, attempt
):
    harness.book_spots(session, 7)

    responses = run_concurrently(
        partial(harness.sign_in().try_reserve, session),
        partial(worshipper.try_change, reservation, spots=3),
    )

    assert get_outcomes(responses) == ["FULL", "OK"]


@repeat
def test_capacity_lowered_while_a_booking_is_in_flight(
    harness, admin, worshipper, session, attempt
):
    harness.book_spots(session, 5)

    responses = run_concurrently(
        partial(worshipper.try_reserve, session, 3),
        partial(admin.try_edit_session, session, capacity=6),
    )

    assert get_outcomes(responses) in (["FULL", "OK"], ["CAPACITY_BELOW_BOOKED", "OK"])


@repeat
def test_two_simultaneous_scans_check_in_once(
    harness, admin, volunteer, session, reservation, attempt
):
    harness.set_minutes_from_start(session, -20)
    code = reservation["checkInCode"]

    responses = run_concurrently(
        partial(admin.try_scan, session, code), partial(volunteer.try_scan, session, code)
    )

    assert get_outcomes(responses) == ["ALREADY_CHECKED_IN", "OK"]


@repeat
def test_promotion_racing_a_booking_leaves_one_active_reservation(
    harness, worshipper, session, second_session, reservation, attempt
):
    harness.book_spots(session, 8)
    user = harness.sign_in()
    user.join_waitlist(session)

    run_concurrently(
        partial(worshipper.try_cancel, reservation), partial(user.try_reserve, second_session)
    )

    assert [item["status"] for item in user.list_items("/reservations")].count("reserved") == 1


def test_opposite_switches_do_not_deadlock(harness, session, second_session):
    calls = []
    for source, target in [(session, second_session), (second_session, session)] * 4:
        user = harness.sign_in()
        calls.append(partial(user.try_change, user.reserve_spots(source), sessionId=target["id"]))

    assert get_outcomes(run_concurrently(*calls)) == ["OK"] * 8


@repeat
def test_booking_racing_account_deletion_holds_no_spots(harness, worshipper, session, attempt):
    run_concurrently(partial(worshipper.try_reserve, session), partial(worshipper.delete, "/me"))

    assert harness.get_spots_left(session) == 10


def test_sign_in_racing_account_deletion_does_not_deadlock(harness, worshipper):
    get_json(harness.anonymous.post("/auth/code", {"email": worshipper.email, "language": "ar"}))
    body = {"email": worshipper.email, "code": harness.get_last_sign_in_code()}
    token_id = tokens.decode_token(worshipper.token, SECRET_KEY)

    with ThreadPoolExecutor(1) as executor, harness.engine.begin() as connection:
        user = tokens.authenticate_token(connection, token_id, harness.clock(), lock_user=True)
        verification = executor.submit(harness.anonymous.post, "/auth/verify", body)
        wait_until(lambda: count_lock_waiters(harness.engine))
        accounts.delete_account(connection, user, harness.clock())

    assert get_error(verification.result()) == (401, "INVALID_SIGN_IN_CODE")


@repeat
def test_sign_ins_that_exchange_push_tokens_do_not_deadlock(harness, attempt):
    users = [harness.sign_in(pushToken=f"ios:{index}") for index in range(8)]

    responses = run_concurrently(
        *(
            partial(user.patch, "/me", {"pushToken": f"ios:{index ^ 1}"})
            for index, user in enumerate(users)
        )
    )

    assert get_outcomes(responses) == ["OK"] * 8


def test_role_granted_while_managed_mosques_are_listed(harness, mosque, worshipper, monkeypatch):
    def list_roles_then_grant(connection, user_id):
        monkeypatch.undo()
        roles = access.list_roles(connection, user_id)
        body = {"email": worshipper.email, "role": "admin"}
        get_json(harness.operator.post(f"/mosques/{mosque['id']}/admins", body))
        return roles

    monkeypatch.setattr(access, "list_roles", list_roles_then_grant)

    assert worshipper.get("/admin/mosques").status_code == 200


def test_lock_timeout_answers_service_unavailable(harness, worshipper, session):
    with harness.engine.begin() as connection:
        queries.lock_session(connection, UUID(session["id"]))

        response = worshipper.try_reserve(session)

    assert get_error(response) == (503, "SERVICE_UNAVAILABLE")


def test_full_session_is_refused_without_waiting_for_its_lock(harness, worshipper, session):
    harness.book_spots(session, 10)
    with harness.engine.begin() as connection:
        queries.lock_session(connection, UUID(session["id"]))

        response = worshipper.try_reserve(session)

    assert get_error(response) == (409, "FULL")
