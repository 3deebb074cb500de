from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from saff.adapters.smtp import MAX_CONCURRENT_SENDS
from saff.core.database import POOL_SIZE
from tests.support.client import get_error
from tests.support.tcp_servers import serve_silently, serve_slow_response
from tests.support.waiting import wait_until

APP_TIMEOUT_SECONDS = 10

pytestmark = pytest.mark.usefixtures("harness")


@pytest.mark.parametrize(
    "serve_stalled_smtp",
    [serve_silently, partial(serve_slow_response, b"220 ")],
    ids=["silent", "slow"],
)
def test_sign_in_fails_within_the_timeout_of_the_app(start_server, serve_stalled_smtp):
    with serve_stalled_smtp() as smtp_server, start_server(SMTP_PORT=smtp_server.port) as server:
        response = server.anonymous.post(
            "/auth/code", {"email": "maryam@example.com"}, timeout=APP_TIMEOUT_SECONDS
        )

    assert get_error(response) == (503, "SERVICE_UNAVAILABLE")


def test_bookings_continue_while_sign_ins_outnumber_the_threads(start_server, worshipper, session):
    with (
        serve_silently() as smtp_server,
        start_server(SMTP_PORT=smtp_server.port) as server,
        ThreadPoolExecutor(3 * POOL_SIZE) as executor,
    ):
        for index in range(3 * POOL_SIZE):
            executor.submit(server.anonymous.post, "/auth/code", {"email": f"{index}@example.com"})
        wait_until(lambda: smtp_server.connection_count >= MAX_CONCURRENT_SENDS)

        response = server.build_client(worshipper).post(
            "/reservations", {"sessionId": session["id"], "spots": 1}, timeout=APP_TIMEOUT_SECONDS
        )

        smtp_server.stopped.set()
    assert response.status_code == 201
