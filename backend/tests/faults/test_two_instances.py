from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from tests.faults.bookings import (
    THREAD_COUNT,
    get_confirmed_ids,
    list_reservation_ids,
    try_until_answered,
)
from tests.support.client import get_error, get_json, get_outcomes


@pytest.fixture(scope="module")
def servers(start_server):
    with start_server() as first, start_server() as second:
        yield first, second


def send_concurrently(requests):
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(try_until_answered, requests))


def test_capacity_is_shared(harness, servers, create_session):
    session = create_session(capacity=40)
    clients = [server.build_client(harness.sign_in()) for server in servers * 40]

    responses = send_concurrently(partial(client.try_reserve, session) for client in clients)

    assert get_outcomes(responses) == ["FULL"] * 40 + ["OK"] * 40


def test_group_rule_is_shared(harness, servers, session, second_session):
    users = [harness.sign_in() for _ in range(10)]

    responses = send_concurrently(
        partial(server.build_client(user).try_reserve, target)
        for user in users
        for server, target in zip(servers, (session, second_session), strict=True)
    )

    assert get_outcomes(responses) == ["DUPLICATE_GROUP"] * 10 + ["OK"] * 10


def test_idempotency_key_is_shared(engine, servers, worshipper, session):
    responses = send_concurrently(
        partial(server.build_client(worshipper).try_reserve, session, key="key")
        for server in servers * 4
    )

    assert get_outcomes(responses) == ["OK"] * 8
    assert len(get_confirmed_ids(responses)) == len(list_reservation_ids(engine)) == 1


def test_sign_out_on_one_revokes_the_token_on_the_other(servers, worshipper):
    first, second = (server.build_client(worshipper) for server in servers)
    get_json(second.get("/me"))

    first.post("/auth/sign-out")

    assert get_error(second.get("/me")) == (401, "UNAUTHENTICATED")


@pytest.mark.usefixtures("harness")
def test_failed_codes_on_both_count_toward_one_lock_out(servers):
    email = "maryam@example.com"
    get_json(servers[0].anonymous.post("/auth/code", {"email": email}))

    responses = send_concurrently(
        partial(server.anonymous.post, "/auth/verify", {"email": email, "code": "wrong"})
        for server in servers * 4
    )

    assert get_outcomes(responses) == ["EMAIL_LOCKED"] * 3 + ["INVALID_SIGN_IN_CODE"] * 5
