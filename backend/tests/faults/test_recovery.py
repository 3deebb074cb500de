"""Killed workers and dropped database connections. Each test ends with a check of the counters."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Lock
from uuid import UUID

import pytest

from saff.core import queries
from tests.faults.bookings import (
    THREAD_COUNT,
    find_answer,
    get_confirmed_ids,
    list_reservation_ids,
    try_until_answered,
)
from tests.support.client import get_outcomes, run_concurrently
from tests.support.waiting import count_lock_waiters, wait_until

USER_COUNT = 160
CAPACITY = 130
FAULT_INDEXES = (30, 60, 90, 120)


@pytest.fixture(params=["killed_workers", "dropped_connections"])
def inject_fault(request, server, engine):
    lock = Lock()

    def inject():
        with lock:
            if request.param == "killed_workers":
                server.kill_workers()
            else:
                wait_until(lambda: server.drop_connections(engine))

    return inject


@pytest.fixture
def bookings(harness, server, create_session):
    """One repeatable request for each user, for a session that cannot hold them all."""
    session = create_session(capacity=CAPACITY)
    clients = [server.build_client(harness.sign_in()) for _ in range(USER_COUNT)]
    return [partial(client.try_reserve, session, key="key") for client in clients]


def run_burst(requests, inject_fault):
    """Send each request once. A request whose outcome is unknown gives None."""

    def send_request(index):
        if index in FAULT_INDEXES:
            inject_fault()
        return find_answer(requests[index])

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(send_request, range(len(requests))))


def test_each_confirmed_reservation_exists(engine, bookings, inject_fault):
    confirmed_ids = get_confirmed_ids(run_burst(bookings, inject_fault))

    assert confirmed_ids
    assert confirmed_ids <= list_reservation_ids(engine)


def test_interrupted_bookings_cause_no_internal_error(bookings, inject_fault):
    responses = run_burst(bookings, inject_fault)

    assert set(get_outcomes(filter(None, responses))) <= {"OK", "FULL"}


def test_interrupted_reads_cause_no_internal_error(server, worshipper, mosque, inject_fault):
    read = partial(server.build_client(worshipper).get, f"/mosques/{mosque['id']}/sessions")

    responses = run_burst([read] * USER_COUNT, inject_fault)

    assert set(get_outcomes(filter(None, responses))) == {"OK"}


def test_retries_with_the_same_key_fill_the_session_exactly(engine, bookings, inject_fault):
    first_confirmed_ids = get_confirmed_ids(run_burst(bookings, inject_fault))

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        retries = list(executor.map(try_until_answered, bookings))

    assert get_outcomes(retries) == ["FULL"] * (USER_COUNT - CAPACITY) + ["OK"] * CAPACITY
    assert first_confirmed_ids <= get_confirmed_ids(retries) == list_reservation_ids(engine)


def test_interrupted_transaction_saves_nothing(engine, server, worshipper, session, inject_fault):
    booking = partial(server.build_client(worshipper).try_reserve, session)
    with ThreadPoolExecutor(1) as executor, engine.begin() as connection:
        queries.lock_session(connection, UUID(session["id"]))
        answer = executor.submit(find_answer, booking)
        wait_until(lambda: count_lock_waiters(engine) or answer.done())

        inject_fault()

        assert answer.result() is None
    assert list_reservation_ids(engine) == set()


def test_no_request_fails_after_idle_connections_are_dropped(engine, start_server, worshipper):
    with start_server() as server:
        requests = [partial(server.build_client(worshipper).get, "/me")] * THREAD_COUNT
        run_concurrently(*requests)
        server.drop_connections(engine)
        wait_until(lambda: server.count_connections(engine) == 0)

        assert get_outcomes(run_concurrently(*requests)) == ["OK"] * THREAD_COUNT
