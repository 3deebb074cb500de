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
from tests.support.waiting import count_lock_waiters, wait_until
from tests.support.world import SECRET_KEY

# A race has several interleavings, so each is run more than once.
repeat = pytest.mark.parametrize("attempt", range(5))


def test_one_of_fifty_users_gets_the_last_spot(world, session):
    world.book_spots(session, 9)
    users = [world.sign_in() for _ in range(50)]

    responses = run_concurrently(*(partial(user.try_reserve, session) for user in users))

    assert get_outcomes(responses) == ["FULL"] * 49 + ["OK"]


def race_after_unlocked_check(world, session, monkeypatch, load_session):
    """Let two bookings of the last spot pass the unlocked check, then call `load_session`."""
    world.book_spots(session, 9)
    users = [world.sign_in(), world.sign_in()]
    barrier = Barrier(2, timeout=10)
    monkeypatch.setattr(queries, "lock_session", partial(load_session, barrier))
    return get_outcomes(run_concurrently(*(partial(user.try_reserve, session) for user in users)))


def test_session_lock_refuses_the_loser_of_a_race(world, session, monkeypatch):
    lock_session = queries.lock_session

    def wait_then_lock(barrier, connection, session_id):
        barrier.wait()
        return lock_session(connection, session_id)

    assert race_after_unlocked_check(world, session, monkeypatch, wait_then_lock) == ["FULL", "OK"]


def test_without_the_lock_only_the_check_constraint_stops_the_race(world, session, monkeypatch):
    def read_then_wait(barrier, connection, session_id):
        unlocked_session = queries.get_session(connection, session_id)
        barrier.wait()
        return unlocked_session

    outcomes = race_after_unlocked_check(world, session, monkeypatch, read_then_wait)

    assert outcomes == ["INTERNAL_ERROR", "OK"]


@repeat
def test_user_racing_for_two_times_gets_one(worshipper, session, second_session, attempt):
    responses = run_concurrently(
        partial(worshipper.try_reserve, session), partial(worshipper.try_reserve, second_session)
    )

    assert get_outcomes(responses) == ["DUPLICATE_GROUP", "OK"]


def test_unique_index_enforces_the_group_rule(world, worshipper, reservation, second_session):
    worshipper.cancel(reservation)
    worshipper.reserve(second_session)

    with pytest.raises(DomainError) as error, world.engine.begin() as connection:
        connection.execute(text("UPDATE reservations SET status = 'reserved'"))

    assert error.value.code == "DUPLICATE_GROUP"


def test_concurrent_replays_create_one_reservation(world, worshipper, session):
    responses = run_concurrently(*[partial(worshipper.try_reserve, session, key="key")] * 6)

    assert len({get_json(response)["id"] for response in responses}) == 1
    assert world.count_rows(Reservation) == 1


@repeat
def test_create_racing_an_increase_for_the_last_spot(
    world, worshipper, session, reservation, attempt
):
    world.book_spots(session, 7)

    responses = run_concurrently(
        partial(world.sign_in().try_reserve, session),
        partial(worshipper.try_change, reservation, spots=3),
    )

    assert get_outcomes(responses) == ["FULL", "OK"]


@repeat
def test_capacity_lowered_while_a_booking_is_in_flight(world, admin, worshipper, session, attempt):
    world.book_spots(session, 5)

    responses = run_concurrently(
        partial(worshipper.try_reserve, session, 3),
        partial(admin.try_edit_session, session, capacity=6),
    )

    assert get_outcomes(responses) in (["FULL", "OK"], ["CAPACITY_BELOW_BOOKED", "OK"])


@repeat
def test_two_simultaneous_scans_check_in_once(
    world, admin, volunteer, session, reservation, attempt
):
    world.set_minutes_from_start(session, -20)
    code = reservation["checkInCode"]

    responses = run_concurrently(
        partial(admin.try_scan, session, code), partial(volunteer.try_scan, session, code)
    )

    assert get_outcomes(responses) == ["ALREADY_CHECKED_IN", "OK"]


@repeat
def test_promotion_racing_a_booking_leaves_one_active_reservation(
    world, worshipper, session, second_session, reservation, attempt
):
    world.book_spots(session, 8)
    user = world.sign_in()
    user.join_waitlist(session)

    run_concurrently(
        partial(worshipper.try_cancel, reservation), partial(user.try_reserve, second_session)
    )

    assert [item["status"] for item in user.list_items("/reservations")].count("reserved") == 1


def test_opposite_switches_do_not_deadlock(world, session, second_session):
    calls = []
    for source, target in [(session, second_session), (second_session, session)] * 4:
        user = world.sign_in()
        calls.append(partial(user.try_change, user.reserve(source), sessionId=target["id"]))

    assert get_outcomes(run_concurrently(*calls)) == ["OK"] * 8


@repeat
def test_booking_racing_account_deletion_holds_no_spots(world, worshipper, session, attempt):
    run_concurrently(partial(worshipper.try_reserve, session), partial(worshipper.delete, "/me"))

    assert world.get_spots_left(session) == 10


def test_sign_in_racing_account_deletion_does_not_deadlock(world, worshipper):
    get_json(world.anonymous.post("/auth/code", {"email": worshipper.email, "language": "ar"}))
    body = {"email": worshipper.email, "code": world.get_last_sign_in_code()}
    token_id = tokens.decode_token(worshipper.token, SECRET_KEY)

    with ThreadPoolExecutor(1) as executor, world.engine.begin() as connection:
        user = tokens.authenticate(connection, token_id, world.clock(), lock_user=True)
        verification = executor.submit(world.anonymous.post, "/auth/verify", body)
        wait_until(lambda: count_lock_waiters(world.engine))
        accounts.delete_account(connection, user, world.clock())

    assert get_error(verification.result()) == (401, "INVALID_SIGN_IN_CODE")


@repeat
def test_sign_ins_that_exchange_push_tokens_do_not_deadlock(world, attempt):
    users = [world.sign_in(pushToken=f"ios:{index}") for index in range(8)]

    responses = run_concurrently(
        *(
            partial(user.patch, "/me", {"pushToken": f"ios:{index ^ 1}"})
            for index, user in enumerate(users)
        )
    )

    assert get_outcomes(responses) == ["OK"] * 8


def test_role_granted_while_managed_mosques_are_listed(world, mosque, worshipper, monkeypatch):
    def list_roles_then_grant(connection, user_id):
        monkeypatch.undo()
        roles = access.list_roles(connection, user_id)
        body = {"email": worshipper.email, "role": "admin"}
        get_json(world.operator.post(f"/mosques/{mosque['id']}/admins", body))
        return roles

    monkeypatch.setattr(access, "list_roles", list_roles_then_grant)

    assert worshipper.get("/admin/mosques").status_code == 200


def test_lock_timeout_answers_service_unavailable(world, worshipper, session):
    with world.engine.begin() as connection:
        queries.lock_session(connection, UUID(session["id"]))

        response = worshipper.try_reserve(session)

    assert get_error(response) == (503, "SERVICE_UNAVAILABLE")


def test_full_session_is_refused_without_waiting_for_its_lock(world, worshipper, session):
    world.book_spots(session, 10)
    with world.engine.begin() as connection:
        queries.lock_session(connection, UUID(session["id"]))

        response = worshipper.try_reserve(session)

    assert get_error(response) == (409, "FULL")
