"""Production settings. Each field is read from the environment variable of the same name."""

from enum import StrEnum
from typing import TypeVar

from pydantic import Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


DEFAULT_SMTP_PORTS = {SmtpSecurity.STARTTLS: 587, SmtpSecurity.TLS: 465, SmtpSecurity.NONE: 25}


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)


class ListenSettings(EnvironmentSettings):
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = Field(pattern=r"^.+@.+$")

    def get_smtp_port(self) -> int:
        return self.smtp_port or DEFAULT_SMTP_PORTS[self.smtp_security]


class Settings(DatabaseSettings, SmtpSettings):
    secret_key: SecretStr = Field(min_length=32)
    push_relay_url: HttpUrl | None = None
    push_relay_token: SecretStr = SecretStr("")
    # How many reverse proxies append to X-Forwarded-For. With 0, the header is ignored.
    trusted_proxy_count: int = Field(default=0, ge=0)


SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with a message that names each invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}.") from None
