from collections.abc import Iterator
from contextlib import contextmanager
from select import POLLIN, poll
from typing import Any

import psycopg
from sqlalchemy import URL, Connection, Engine, create_engine, event, func, make_url, select
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DisconnectionError

from saff.core.driver_cursor import DriverCursor
from saff.core.errors import DomainError, ErrorCode
from saff.core.models.prayer_session import SCHEDULED_TIME_INDEX
from saff.core.models.reservation import LIVE_GROUP_INDEX

# One connection for each gunicorn thread.
POOL_SIZE = 8
POOL_TIMEOUT_SECONDS = 5
CONNECT_ARGUMENTS = {
    "connect_timeout": 3,
    "cursor_factory": DriverCursor,
    # A database host that vanishes is detected in about 10 seconds, instead of minutes or hours.
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "keepalives_count": 3,
    "tcp_user_timeout": 10_000,
    # The idle timeout releases the locks of a host that vanished during a transaction.
    "options": "-c timezone=UTC -c lock_timeout=3s -c idle_in_transaction_session_timeout=30s",
}
ERROR_BY_CONSTRAINT = {
    LIVE_GROUP_INDEX: (
        ErrorCode.DUPLICATE_GROUP,
        "The user already has a reservation in this prayer group.",
    ),
    SCHEDULED_TIME_INDEX: (
        ErrorCode.DUPLICATE_SESSION,
        "A scheduled session already has this prayer, date and localTime.",
    ),
}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def translate_unique_violation(context: ExceptionContext) -> DomainError | None:
    error = context.original_exception
    if isinstance(error, psycopg.errors.UniqueViolation):
        code_and_message = ERROR_BY_CONSTRAINT.get(error.diag.constraint_name or "")
        if code_and_message:
            return DomainError(*code_and_message)
    return None


def require_open_connection(driver_connection: psycopg.Connection[Any], *_: object) -> None:
    """Have the pool replace a closed connection, without the round trip of a pre-ping.

    An idle connection has nothing to read, unless PostgreSQL or the network has ended it.
    """
    poller = poll()
    poller.register(driver_connection, POLLIN)
    if poller.poll(0):
        raise DisconnectionError("The connection was closed while it was idle.")


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        parse_database_url(database_url),
        connect_args=CONNECT_ARGUMENTS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    event.listen(engine, "handle_error", translate_unique_violation, retval=True)
    event.listen(engine, "checkout", require_open_connection)
    return engine


@contextmanager
def disable_prepared_statements(connection: Connection) -> Iterator[None]:
    """Have PostgreSQL plan each statement for its parameter values, never generically."""
    driver_connection: Any = connection.connection.driver_connection
    prepare_threshold = driver_connection.prepare_threshold
    driver_connection.prepare_threshold = None
    try:
        yield
    finally:
        driver_connection.prepare_threshold = prepare_threshold


def lock_key(connection: Connection, key: str) -> None:
    """Serialize the transactions that use `key`, which need not identify an existing row."""
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
