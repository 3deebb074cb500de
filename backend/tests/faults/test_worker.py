import pytest

from saff.core.models import Notification
from tests.faults.processes import run_worker
from tests.support.tcp_servers import serve_slow_response
from tests.support.waiting import wait_until


@pytest.fixture
def messages(smtp_server):
    smtp_server.messages.clear()
    return smtp_server.messages


def cancel_booked_session(harness, session, user_count):
    """Queue a push message and an e-mail for each of `user_count` users, and return the users."""
    users = [harness.sign_in(pushToken=f"ios:{index}") for index in range(user_count)]
    for user in users:
        user.reserve_spots(session)
    harness.operator.cancel_session(session)
    return users


def test_two_workers_send_each_email_once(harness, settings, create_session, messages):
    with run_worker(**settings), run_worker(**settings):
        users = cancel_booked_session(harness, create_session(capacity=40), 40)

        wait_until(lambda: harness.count_rows(Notification) == 0)

    assert sorted(message["To"] for message in messages) == sorted(user.email for user in users)


def test_worker_resumes_after_its_connections_are_dropped(harness, settings, session, messages):
    with run_worker(**settings) as worker:
        wait_until(lambda: worker.drop_connections(harness.engine))
        (user,) = cancel_booked_session(harness, session, 1)

        wait_until(lambda: messages)

    assert messages[0]["To"] == user.email


def test_slow_relay_does_not_stop_the_queue(harness, settings, session, messages):
    cancel_booked_session(harness, session, 3)

    with (
        serve_slow_response(b"HTTP/1.1 200 OK\r\nX-Padding: ") as relay,
        run_worker(**settings, PUSH_RELAY_URL=f"http://127.0.0.1:{relay.port}") as worker,
    ):
        wait_until(lambda: worker.read_log().count("push_failed") == 3)
        wait_until(lambda: harness.count_rows(Notification) == 0)

    assert (relay.connection_count, len(messages)) == (3, 3)


@pytest.mark.usefixtures("harness")
def test_worker_exits_cleanly_on_sigterm(settings):
    with run_worker(**settings) as worker:
        worker.popen.terminate()

        wait_until(lambda: worker.popen.poll() is not None)

    assert worker.popen.returncode == 0
