import socket

import pytest

from dev.database import migrate_database
from saff.core.database import create_database_engine
from tests.support import database
from tests.support.harness import Harness


@pytest.fixture(scope="session")
def database_url():
    with database.create_temporary_database() as url:
        migrate_database(url)
        yield database.render_url(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def closed_port():
    """A loopback port that is bound but not listening, so it refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def harness(engine):
    database.delete_all_rows(engine)
    yield Harness(engine)
    database.assert_counters_equal_sums(engine)


@pytest.fixture
def clock(harness):
    return harness.clock


@pytest.fixture
def mosque(harness):
    return harness.create_mosque()


@pytest.fixture
def session(harness, mosque):
    """Today's Jumu'ah at 13:30, with 10 spots. The clock reads 10:00."""
    return harness.create_session(mosque)


@pytest.fixture
def second_session(harness, mosque):
    """The other time of `session`'s prayer group, at 14:30."""
    return harness.create_session(mosque, localTime="14:30")


@pytest.fixture
def worshipper(harness):
    return harness.sign_in("Maryam Hussain")


@pytest.fixture
def reservation(worshipper, session):
    """The worshipper's 2 spots in `session`."""
    return worshipper.reserve_spots(session, 2)


@pytest.fixture
def admin(harness, mosque):
    return harness.add_staff(mosque, "admin")


@pytest.fixture
def volunteer(harness, mosque):
    return harness.add_staff(mosque, "volunteer")
