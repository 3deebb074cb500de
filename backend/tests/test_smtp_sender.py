import socket
from threading import Event

import pytest

from saff.adapters.smtp import SmtpEmailSender
from saff.config import SmtpSettings
from saff.core.services import DeliveryError
from tests.support.tcp_servers import serve_slow_response, serve_smtp
from tests.support.waiting import wait_until


def send_message(port, **options):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_security="none",
        smtp_username="",
        mail_from="saff@example.com",
    )
    SmtpEmailSender(settings, **options).send("maryam@example.com", "Subject", "Body")


@pytest.mark.parametrize("reply", [b"", b"421 Closing\r\n"], ids=["silence", "error"])
def test_accepted_message_is_delivered_whatever_the_reply_to_quit(reply):
    with serve_smtp(QUIT=reply) as server:
        send_message(server.port)

    assert [message["To"] for message in server.messages] == ["maryam@example.com"]


def test_slow_server_times_out_and_is_disconnected():
    with serve_slow_response(b"220 ") as server:
        with pytest.raises(DeliveryError):
            send_message(server.port, timeout_seconds=0.5)

        wait_until(lambda: server.disconnection_count == 1)


def test_stalled_name_resolution_times_out(monkeypatch, closed_port):
    may_resolve = Event()

    def resolve_late(*_):
        may_resolve.wait(timeout=60)
        raise socket.gaierror

    monkeypatch.setattr(socket, "getaddrinfo", resolve_late)

    with pytest.raises(DeliveryError, match="TimeoutError"):
        send_message(closed_port, timeout_seconds=0.2)
    may_resolve.set()
