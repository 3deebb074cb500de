"""The dependencies that an entry point hands to the application and the jobs."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from sqlalchemy import Engine

# Returns the current instant in UTC.
Clock = Callable[[], datetime]


class DeliveryError(Exception):
    """A message was not accepted. The text is logged, so it holds no address or token."""


class EmailSender(Protocol):
    def send(self, to: str, subject: str, body: str) -> None:
        """Send a plain-text e-mail, or raise `DeliveryError`."""


class PushSender(Protocol):
    def send(self, token: str, title: str, body: str) -> None:
        """Send a push message, or raise `DeliveryError`."""


@dataclass(frozen=True)
class RateLimit:
    request_count: int
    window: timedelta


@dataclass(frozen=True)
class CodeRequestLimits:
    per_email: tuple[RateLimit, ...] = (
        RateLimit(5, timedelta(minutes=15)),
        RateLimit(20, timedelta(days=1)),
    )
    # A whole congregation can share one Wi-Fi network.
    per_ip_address: tuple[RateLimit, ...] = (RateLimit(1000, timedelta(hours=1)),)


@dataclass(frozen=True)
class Services:
    engine: Engine
    clock: Clock
    secret_key: str
    email_sender: EmailSender
    push_sender: PushSender | None
    code_request_limits: CodeRequestLimits = CodeRequestLimits()
