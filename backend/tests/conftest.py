import socket

import pytest

from dev.database import migrate_database
from saff.core.database import create_database_engine
from tests.support import database
from tests.support.world import World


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
def world(engine):
    database.delete_all_rows(engine)
    yield World(engine)
    database.assert_counters_equal_sums(engine)


@pytest.fixture
def clock(world):
    return world.clock


@pytest.fixture
def mosque(world):
    return world.create_mosque()


@pytest.fixture
def session(world, mosque):
    """Today's Jumu'ah at 13:30, with 10 spots. The clock reads 10:00."""
    return world.create_session(mosque)


@pytest.fixture
def second_session(world, mosque):
    """The other time of `session`'s prayer group, at 14:30."""
    return world.create_session(mosque, localTime="14:30")


@pytest.fixture
def worshipper(world):
    return world.sign_in("Maryam Hussain")


@pytest.fixture
def reservation(worshipper, session):
    """The worshipper's 2 spots in `session`."""
    return worshipper.reserve(session, 2)


@pytest.fixture
def admin(world, mosque):
    return world.add_staff(mosque, "admin")


@pytest.fixture
def volunteer(world, mosque):
    return world.add_staff(mosque, "volunteer")
