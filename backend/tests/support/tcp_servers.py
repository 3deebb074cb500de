"""SMTP and HTTP peers on a free loopback port, some of which misbehave."""

from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Event, Thread

BYTE_INTERVAL_SECONDS = 0.05


class LoopbackServer(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 64

    def __init__(self, handler_type):
        super().__init__(("127.0.0.1", 0), handler_type)
        self.port = self.server_address[1]
        self.stopped = Event()
        self.connection_count = 0
        self.disconnection_count = 0

    def process_request(self, request, client_address):
        self.connection_count += 1
        super().process_request(request, client_address)

    def close_request(self, request):
        super().close_request(request)
        self.disconnection_count += 1


@contextmanager
def serve(handler_type, **attributes):
    with LoopbackServer(handler_type) as server:
        vars(server).update(attributes)
        Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.stopped.set()
            server.shutdown()


class SilentHandler(StreamRequestHandler):
    def handle(self):
        self.server.stopped.wait()


class SlowResponseHandler(StreamRequestHandler):
    def handle(self):
        with suppress(ConnectionError):
            self.wfile.write(self.server.prefix)
            while not self.server.stopped.wait(BYTE_INTERVAL_SECONDS):
                self.wfile.write(b"x")


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"DATA":
                self.wfile.write(b"354 Continue\r\n")
                source = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(source, policy=policy.default))
            if command in self.server.replies:
                self.wfile.write(self.server.replies[command].replace(b"{line}", line.strip()))
            else:
                self.wfile.write(b"250 OK\r\n")


def serve_silently():
    """Accept connections, and send nothing."""
    return serve(SilentHandler)


def serve_slow_response(prefix):
    """Send `prefix`, then endless single bytes, so that no per-read timeout expires."""
    return serve(SlowResponseHandler, prefix=prefix)


def serve_smtp(**replies):
    """Record messages. `replies` replaces the reply to a command; `{line}` quotes the command."""
    replies = {command.encode(): reply for command, reply in replies.items()}
    return serve(SmtpHandler, messages=[], replies={b"QUIT": b"221 Bye\r\n"} | replies)
