from datetime import timedelta

import pytest
from sqlalchemy import inspect, text

from dev import logins
from dev.app import DevEnvironment, create_dev_app
from dev.database import connect, drop_database, prepare_database
from dev.sample_data import add_sample_data
from saff.core.models import Mosque, Reservation
from tests.support.client import Client, get_field_errors, get_json
from tests.support.database import build_unique_url, create_temporary_database, render_url
from tests.support.harness import SECRET_KEY


@pytest.fixture
def client(harness):
    return Client(create_dev_app(DevEnvironment(harness.engine, SECRET_KEY)))


def test_missing_database_is_created_and_migrated():
    url = build_unique_url()

    prepare_database(render_url(url))

    with connect(url) as connection:
        table_names = inspect(connection).get_table_names()
    drop_database(url)
    assert "reservations" in table_names


def test_database_with_other_users_is_refused_unchanged():
    with create_temporary_database() as url, connect(url) as connection:
        connection.execute(text("CREATE TABLE users AS SELECT 'real@example.org' AS email"))
        connection.commit()

        with pytest.raises(SystemExit, match="has users but no test logins"):
            prepare_database(render_url(url))

        assert inspect(connection).get_table_names() == ["users"]


def test_unreachable_postgresql_is_reported_in_one_line(closed_port):
    with pytest.raises(SystemExit, match="set DATABASE_URL") as error:
        prepare_database(f"postgresql://127.0.0.1:{closed_port}/saff")

    assert "\n" not in str(error.value)


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:8081", True),
        ("https://example.com", False),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_only_loopback_origins(client, origin, is_allowed):
    response = client.request("GET", "/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_outbox_records_codes_without_a_request_limit(client):
    for _ in range(6):
        client.post("/auth/code", {"email": logins.WORSHIPPER})

    emails = get_json(client.get("/dev/outbox"))["emails"]
    assert [email["to"] for email in emails] == [logins.WORSHIPPER] * 6


def test_clock_can_be_frozen(client):
    client.request("PUT", "/dev/clock", {"now": "2020-01-01T01:00:00+01:00"})

    assert client.get("/health").headers["X-Server-Time"] == "2020-01-01T00:00:00Z"


def test_clock_refuses_a_time_without_an_offset(client):
    response = client.request("PUT", "/dev/clock", {"now": "2020-01-01T01:00:00"})

    assert get_field_errors(response) == {"now": "invalid"}


def test_jobs_route_runs_at_the_frozen_time(client, worshipper, reservation):
    client.request("PUT", "/dev/clock", {"now": "2027-01-15T14:01:00Z"})

    client.post("/dev/jobs")

    assert worshipper.reload_reservation(reservation)["status"] == "no_show"


def test_sample_data_is_extended_without_duplicates(harness):
    def seed(now):
        with harness.engine.begin() as connection:
            logins.create_test_users(connection, now)
            add_sample_data(connection, now)
        return harness.count_rows(Mosque), harness.count_rows(Reservation)

    seed(harness.clock() - timedelta(days=1))
    row_counts = seed(harness.clock())

    assert seed(harness.clock()) == row_counts
    worshipper = harness.sign_in(email=logins.WORSHIPPER)
    (mosque,) = worshipper.list_items("/mosques", q="noor")
    assert worshipper.list_items(f"/mosques/{mosque['id']}/sessions", date="2027-01-22") != []
