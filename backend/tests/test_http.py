import json
import select
from base64 import urlsafe_b64encode

import pytest
from sqlalchemy import text
from structlog.testing import capture_logs

from saff.api.openapi import DOCUMENT_PATH, build_document
from saff.core import accounts
from saff.core.database import create_database_engine
from tests.support.client import get_error, get_field_errors, get_json


def test_health_is_ok_with_the_database(harness):
    assert get_json(harness.anonymous.get("/health")) == {"status": "ok"}


def test_health_is_unavailable_without_the_database(harness, closed_port):
    engine = create_database_engine(f"postgresql://127.0.0.1:{closed_port}/saff")

    response = harness.build_client(engine=engine).get("/health")

    assert get_error(response) == (503, "SERVICE_UNAVAILABLE")


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
def test_every_response_has_the_server_time_and_a_request_id(harness, path):
    headers = harness.anonymous.get(path).headers

    assert headers["X-Server-Time"] == "2027-01-15T10:00:00Z"
    assert len(headers["X-Request-Id"]) == 16


@pytest.mark.parametrize(
    "path", ["/unknown", "/mosques/not-a-uuid", "/admin//mosques", "/dev/outbox"]
)
def test_unknown_path_is_a_json_error(worshipper, path):
    assert get_error(worshipper.get(path)) == (404, "NOT_FOUND")


def test_unsupported_method_is_a_json_error(worshipper):
    assert get_error(worshipper.delete("/mosques")) == (405, "METHOD_NOT_ALLOWED")


@pytest.mark.parametrize("data", [b"", b"{", b"[]", b"\xff", b"[" * 5000, b'{"a": "\\ud800"}'])
def test_malformed_body_is_invalid(worshipper, data):
    assert set(get_field_errors(worshipper.patch("/me", data=data))) == {"body"}


def test_oversized_body_is_refused(worshipper):
    response = worshipper.patch("/me", {"displayName": "x" * 20_000})

    assert get_error(response) == (413, "PAYLOAD_TOO_LARGE")


@pytest.mark.parametrize("spots", [0, 10**30, 1.5, "2", True, None, float("nan")])
def test_spots_must_be_an_integer_in_range(worshipper, session, spots):
    assert set(get_field_errors(worshipper.try_reserve(session, spots))) == {"spots"}


def test_nul_in_a_body_is_invalid(worshipper, session):
    response = worshipper.try_reserve(session, attendeeNote="a\0b")

    assert get_field_errors(response) == {"attendeeNote": "invalid"}


@pytest.mark.parametrize("query", [{"q": "a\0b"}, {"lat": "nan"}, {"lat": "1e999"}])
def test_unusable_query_parameter_is_invalid(worshipper, query):
    assert set(get_field_errors(worshipper.get("/mosques", **query))) == set(query)


def encode_cursor(*values):
    return urlsafe_b64encode(json.dumps([*values, "0" * 32]).encode()).decode()


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/mosques", {"cursor": "é"}),
        ("/mosques", {"cursor": encode_cursor("\0")}),
        ("/mosques", {"cursor": encode_cursor("noor"), "lat": 1, "lng": 1}),
        ("/reservations", {"cursor": encode_cursor("2027-01-15", 10**18)}),
    ],
)
def test_bad_cursor_is_invalid(worshipper, path, query):
    assert get_field_errors(worshipper.get(path, **query)) == {"cursor": "invalid"}


def test_access_log_has_no_query_string(worshipper):
    with capture_logs() as entries:
        worshipper.get("/mosques", lat=52.471, lng=-1.857, q="noor")

    (entry,) = entries
    assert entry["route"] == "/mosques"
    assert set(entry) == {"event", "log_level", "method", "route", "status", "duration_ms"}


def test_unexpected_error_discloses_its_message_nowhere(worshipper, monkeypatch):
    def raise_error(*_):
        raise RuntimeError(worshipper.email)

    monkeypatch.setattr(accounts, "update_profile", raise_error)

    with capture_logs() as entries:
        response = worshipper.patch("/me", {})

    assert get_error(response) == (500, "INTERNAL_ERROR")
    assert entries[0]["error_type"] == "RuntimeError"
    assert worshipper.email not in response.text + str(entries)


def test_transaction_that_postgresql_ends_is_service_unavailable(worshipper, monkeypatch):
    def idle_until_disconnected(connection, *_):
        connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = 1"))
        select.select([connection.connection.driver_connection], [], [], 60)
        connection.execute(text("SELECT 1"))

    monkeypatch.setattr(accounts, "update_profile", idle_until_disconnected)

    assert get_error(worshipper.patch("/me", {})) == (503, "SERVICE_UNAVAILABLE")


def test_openapi_file_is_current():
    assert json.loads(DOCUMENT_PATH.read_text()) == build_document()
