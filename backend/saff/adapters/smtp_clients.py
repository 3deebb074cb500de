"""smtplib clients whose `timeout` bounds the whole exchange, instead of each read."""

import io
import smtplib
import socket
import time
from typing import Any


class DeadlineReader(io.RawIOBase):
    def __init__(self, connection: socket.socket, deadline: float) -> None:
        self._connection = connection
        self._deadline = deadline

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: Any) -> int:
        remaining_seconds = self._deadline - time.monotonic()
        if remaining_seconds <= 0:
            raise TimeoutError("The SMTP exchange exceeded its timeout.")
        self._connection.settimeout(remaining_seconds)
        return self._connection.recv_into(buffer)


class DeadlineSmtp(smtplib.SMTP):
    def connect(self, *args: Any, **kwargs: Any) -> tuple[int, bytes]:
        self._deadline = time.monotonic() + self.timeout
        return super().connect(*args, **kwargs)

    def getreply(self) -> tuple[int, bytes]:
        # smtplib resets `file` whenever it replaces `sock`, as STARTTLS does.
        if self.file is None and self.sock is not None:
            self.file = io.BufferedReader(DeadlineReader(self.sock, self._deadline))
        return super().getreply()


class DeadlineSmtpSsl(DeadlineSmtp, smtplib.SMTP_SSL):
    pass
