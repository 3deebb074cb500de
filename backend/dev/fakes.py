from dataclasses import dataclass, field
from datetime import datetime

from saff.production import read_system_clock


@dataclass
class SettableClock:
    frozen_at: datetime | None = None

    def __call__(self) -> datetime:
        return self.frozen_at or read_system_clock()


@dataclass
class RecordingEmailSender:
    sent: list[dict[str, str]] = field(default_factory=list)

    def send(self, to: str, subject: str, body: str) -> None:
        self.sent.append({"to": to, "subject": subject, "body": body})
        print(f"\nE-mail to {to}: {subject}\n{body}")


@dataclass
class RecordingPushSender:
    sent: list[dict[str, str]] = field(default_factory=list)

    def send(self, token: str, title: str, body: str) -> None:
        self.sent.append({"token": token, "title": title, "body": body})
