import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import text

from dev.database import create_database, drop_database
from saff.core.database import parse_database_url
from saff.core.models import Base

FIND_WRONG_COUNTERS = text(
    """
    SELECT id FROM prayer_sessions
    WHERE booked_spots > capacity OR booked_spots <> (
        SELECT coalesce(sum(spots), 0) FROM reservations
        WHERE session_id = prayer_sessions.id AND status IN ('reserved', 'checked_in')
    )
    """
)


def build_unique_url():
    """Name a new database on the server of DATABASE_URL, whose own database is not touched."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL") or "postgresql:///")
    return server_url.set(database=f"saff_test_{uuid4().hex}")


@contextmanager
def create_temporary_database():
    url = build_unique_url()
    create_database(url)
    try:
        yield url
    finally:
        drop_database(url)


def render_url(url):
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def delete_all_rows(engine):
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


def assert_counters_equal_sums(engine):
    with engine.begin() as connection:
        assert connection.execute(FIND_WRONG_COUNTERS).all() == []
