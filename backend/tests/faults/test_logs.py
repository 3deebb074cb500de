"""Everything that the server and the worker write, including gunicorn's own messages."""

import re

import pytest

from tests.faults.processes import HttpClient, run_worker
from tests.support.client import get_json
from tests.support.tcp_servers import serve_smtp

EMAIL = "maryam.hussain@example.com"
POSITION = {"lat": 52.47013, "lng": -1.85617}
COORDINATES = [str(abs(value)) for value in POSITION.values()]


@pytest.fixture
def refusing_smtp_server():
    with serve_smtp(RCPT=b"550 Unknown mailbox in {line}\r\n") as server:
        yield server


def find_leaks(log, *values):
    """Match whole words only: six digits can occur by chance inside an id or a timestamp."""
    return [value for value in values if re.search(rf"(?<![\w.]){re.escape(value)}\b", log)]


def test_sign_in_booking_and_check_in_log_no_personal_data(server, smtp_server, session):
    get_json(server.anonymous.post("/auth/code", {"email": EMAIL}))
    (code,) = re.findall(r"\d{6}", smtp_server.messages[-1].get_content())
    server.anonymous.post("/auth/verify", {"email": EMAIL, "code": f"{code} wrong"})
    token = get_json(server.anonymous.post("/auth/verify", {"email": EMAIL, "code": code}))["token"]
    client = HttpClient(server.http, token)
    get_json(client.patch("/me", {"displayName": "Maryam", "pushToken": "ios:device"}))
    get_json(client.get("/mosques", **POSITION))
    reservation = client.reserve_spots(session)
    get_json(client.post(f"/reservations/{reservation['id']}/checkin", POSITION))

    log = server.read_log()

    assert "/checkin" in log
    personal_data = [EMAIL, code, token, "Maryam", "ios:device", reservation["checkInCode"]]
    assert find_leaks(log, *personal_data, *COORDINATES) == []


def test_malformed_request_line_is_not_logged(server):
    server.send_raw(f"GET /mosques?lat={COORDINATES[0]}&email={EMAIL}\r\n\r\n".encode())

    log = server.read_log()

    assert "InvalidRequestLine" in log
    assert find_leaks(log, EMAIL, COORDINATES[0]) == []


@pytest.mark.usefixtures("harness")
def test_refused_sign_in_email_logs_no_address(start_server, refusing_smtp_server):
    with start_server(SMTP_PORT=refusing_smtp_server.port) as server:
        server.anonymous.post("/auth/code", {"email": EMAIL})

        log = server.read_log()

    assert "SMTPRecipientsRefused" in log
    assert find_leaks(log, EMAIL) == []


def test_failed_notifications_log_no_address_or_token(
    harness, settings, session, refusing_smtp_server, closed_port
):
    harness.sign_in(email=EMAIL, pushToken="ios:device").reserve_spots(session)
    harness.operator.cancel_session(session)
    failing_senders = {
        "SMTP_PORT": refusing_smtp_server.port,
        "PUSH_RELAY_URL": f"http://127.0.0.1:{closed_port}",
        "PUSH_RELAY_TOKEN": "relay-secret",
    }

    with run_worker(**settings | failing_senders) as worker:
        worker.wait_for_log("email_failed")
        worker.wait_for_log("push_failed")
        log = worker.read_log()

    assert find_leaks(log, EMAIL, "ios:device", "relay-secret") == []
