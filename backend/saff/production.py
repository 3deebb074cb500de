from datetime import UTC, datetime

from saff.adapters.push import RelayPushSender
from saff.adapters.smtp import SmtpEmailSender
from saff.config import Settings
from saff.core.database import create_database_engine
from saff.core.services import Services


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def build_services(settings: Settings) -> Services:
    push_sender = None
    if settings.push_relay_url is not None:
        relay_token = settings.push_relay_token.get_secret_value()
        push_sender = RelayPushSender(str(settings.push_relay_url), relay_token)
    return Services(
        engine=create_database_engine(settings.database_url),
        clock=read_system_clock,
        secret_key=settings.secret_key.get_secret_value(),
        email_sender=SmtpEmailSender(settings),
        push_sender=push_sender,
    )
