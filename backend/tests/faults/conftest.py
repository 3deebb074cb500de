"""The child processes read the system clock, so these fixtures arrange data around it."""

from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from sqlalchemy import text

from tests.faults.processes import run_server
from tests.support.tcp_servers import serve_smtp
from tests.support.waiting import wait_until

COUNT_OTHER_TRANSACTIONS = text(
    """
    SELECT count(xact_start) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()
    """
)


def count_other_transactions(engine):
    with engine.begin() as connection:
        return connection.scalar(COUNT_OTHER_TRANSACTIONS)


@pytest.fixture
def harness(harness):
    harness.set_time(datetime.now(UTC).isoformat())
    yield harness
    # A killed process's statement runs to its end, with locks that the next test's setup needs.
    wait_until(lambda: count_other_transactions(harness.engine) == 0)


@pytest.fixture
def mosque(harness):
    """A mosque at which it is about noon, so that no test crosses its midnight."""
    return harness.create_mosque(timezone=f"Etc/GMT{harness.clock().hour - 12:+d}")


@pytest.fixture
def create_session(harness, mosque):
    """By default a session starts in 50 minutes, with booking, waitlist and check-in all open."""

    def create(minutes=50, **fields):
        start = harness.clock() + timedelta(minutes=minutes + mosque["utcOffsetMinutes"])
        return harness.create_session(
            mosque, date=f"{start:%Y-%m-%d}", localTime=f"{start:%H:%M}", **fields
        )

    return create


@pytest.fixture
def session(create_session):
    return create_session()


@pytest.fixture
def second_session(create_session):
    return create_session(minutes=55)


@pytest.fixture(scope="module")
def smtp_server():
    with serve_smtp() as server:
        yield server


@pytest.fixture(scope="module")
def settings(database_url, smtp_server):
    return {"DATABASE_URL": database_url, "SMTP_PORT": smtp_server.port}


@pytest.fixture(scope="module")
def start_server(settings):
    return partial(run_server, **settings)


@pytest.fixture(scope="module")
def server(start_server):
    with start_server(WEB_CONCURRENCY=2) as server:
        yield server
