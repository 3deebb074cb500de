import pytest

from saff.config import Settings, load_settings
from saff.production import build_services

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///saff",
    "SECRET_KEY": "k" * 32,
    "SMTP_HOST": "smtp.example.com",
    "MAIL_FROM": "Saff <saff@example.com>",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "k" * 31)

    with pytest.raises(SystemExit, match="SECRET_KEY") as error:
        load_settings(Settings)

    assert "kkk" not in str(error.value)


def test_smtp_defaults_to_starttls():
    settings = load_settings(Settings)

    assert (settings.smtp_security, settings.get_smtp_port()) == ("starttls", 587)


def test_push_is_disabled_without_a_relay_url():
    assert build_services(load_settings(Settings)).push_sender is None
