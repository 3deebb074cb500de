"""Dev entry: the production application with fakes, sample data and the scheduler."""

import argparse
import logging
import signal
import sys

from werkzeug.serving import make_server

from dev import database, sample_data
from dev.app import DevEnvironment, create_dev_app
from dev.logins import TEST_LOGINS, create_test_users
from saff.config import DatabaseSettings, ListenSettings, load_settings
from saff.core.database import create_database_engine
from saff.logs import configure_logging
from saff.worker import start_scheduler


class DevSettings(DatabaseSettings, ListenSettings):
    database_url: str = "postgresql:///saff_dev"
    secret_key: str = "dev-only-secret-key-that-protects-nothing"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--empty", action="store_true", help="create the test users only: no mosques, no roles"
    )
    is_empty = parser.parse_args().empty
    settings = load_settings(DevSettings)
    sys.stdout.reconfigure(line_buffering=True)  # type: ignore[union-attr]
    configure_logging(logging.WARNING)
    # Werkzeug's access log would print query strings, which hold coordinates.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)

    database.prepare_database(settings.database_url)
    environment = DevEnvironment(create_database_engine(settings.database_url), settings.secret_key)
    with environment.services.engine.begin() as connection:
        create_test_users(connection, environment.clock())
        if not is_empty:
            sample_data.add_sample_data(connection, environment.clock())

    server = make_server(settings.host, settings.port, create_dev_app(environment), threaded=True)
    scheduler = start_scheduler(environment.run_job)
    print(f"Saff dev server: http://{settings.host}:{server.port}")
    print(f"Test logins (the sign-in code is printed here): {', '.join(TEST_LOGINS)}")
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    server.serve_forever()
    scheduler.shutdown()


if __name__ == "__main__":
    main()
