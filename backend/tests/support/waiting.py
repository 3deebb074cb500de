import time

from sqlalchemy import text

# Only reached by a failing test, so it is long enough for any loaded machine.
TIMEOUT_SECONDS = 60

COUNT_LOCK_WAITERS = text(
    """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
)


def wait_until(condition):
    """Poll `condition`, and return its first truthy result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s."
        time.sleep(0.02)
    return result


def count_lock_waiters(engine):
    with engine.begin() as connection:
        return connection.scalar(COUNT_LOCK_WAITERS)
