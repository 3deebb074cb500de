"""Production entry of the periodic jobs: `python -m saff.worker`."""

import logging
import signal
from collections.abc import Callable
from datetime import UTC, datetime
from functools import partial

import structlog
from apscheduler.schedulers.background import BackgroundScheduler

from saff.config import Settings, load_settings
from saff.core.jobs import JOBS, Job
from saff.logs import configure_logging, describe_error
from saff.production import build_services

logger = structlog.get_logger()


def start_scheduler(run_job: Callable[[Job], None]) -> BackgroundScheduler:
    """Run every job now and then at its interval, each on its own thread."""

    def run_and_log_failure(job: Job) -> None:
        try:
            run_job(job)
        except Exception as error:
            logger.error("job_failed", job=job.run.__name__, **describe_error(error))

    # APScheduler warns whenever a run outlasts its interval, which a long queue does by design.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = BackgroundScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            partial(run_and_log_failure, job),
            "interval",
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    return scheduler


def main() -> None:
    configure_logging()
    services = build_services(load_settings(Settings))
    stop_signals = {signal.SIGINT, signal.SIGTERM}
    signal.pthread_sigmask(signal.SIG_BLOCK, stop_signals)
    scheduler = start_scheduler(lambda job: job.run(services))
    logger.info("worker_started")
    signal.sigwait(stop_signals)
    # Waits for running jobs, so that no claimed notification is lost.
    scheduler.shutdown()


if __name__ == "__main__":
    main()
