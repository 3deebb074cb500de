import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest

from saff.adapters.push import RelayPushSender
from saff.core.services import DeliveryError
from tests.support.tcp_servers import serve_slow_response
from tests.support.waiting import wait_until


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((self.path, self.headers["Authorization"], body))
        self.server.may_respond.wait()
        self.send_response(self.server.status)
        self.end_headers()


@pytest.fixture
def relay():
    with ThreadingHTTPServer(("127.0.0.1", 0), RelayHandler) as server:
        server.requests, server.status, server.may_respond = [], 200, Event()
        server.url = f"http://127.0.0.1:{server.server_port}/push"
        server.may_respond.set()
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.may_respond.set()
        server.shutdown()


def test_message_is_posted_with_the_relay_token(relay):
    RelayPushSender(relay.url, "secret").send("ios:1", "صلاة الفجر", "Body")

    assert relay.requests == [
        ("/push", "Bearer secret", {"token": "ios:1", "title": "صلاة الفجر", "body": "Body"})
    ]


@pytest.mark.parametrize("status", [302, 401, 500])
def test_refusal_raises_without_a_retry(relay, status):
    relay.status = status

    with pytest.raises(DeliveryError, match=str(status)):
        RelayPushSender(relay.url, "secret").send("ios:1", "Title", "Body")

    assert len(relay.requests) == 1


def test_stalled_relay_times_out(relay):
    relay.may_respond.clear()

    with pytest.raises(DeliveryError, match="Timeout"):
        RelayPushSender(relay.url, "secret", timeout_seconds=0.2).send("ios:1", "Title", "Body")


def test_slow_response_headers_time_out():
    with serve_slow_response(b"HTTP/1.1 200 OK\r\nX-Padding: ") as relay:
        sender = RelayPushSender(f"http://127.0.0.1:{relay.port}", "secret", timeout_seconds=0.5)

        with pytest.raises(DeliveryError, match="Timeout"):
            sender.send("ios:1", "Title", "Body")


def test_slow_response_body_is_not_awaited():
    with serve_slow_response(b"HTTP/1.1 200 OK\r\n\r\n") as relay:
        RelayPushSender(f"http://127.0.0.1:{relay.port}", "secret").send("ios:1", "Title", "Body")

        wait_until(lambda: relay.disconnection_count == 1)


def test_refused_connection_raises(closed_port):
    with pytest.raises(DeliveryError, match="ConnectError"):
        RelayPushSender(f"http://127.0.0.1:{closed_port}", "secret").send("ios:1", "Title", "Body")
