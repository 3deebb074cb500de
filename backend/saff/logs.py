import logging
import sys
import traceback

import structlog


def configure_logging(level: int = logging.INFO) -> None:
    """Write one JSON object a line to standard output."""
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )


def describe_error(error: BaseException) -> dict[str, str]:
    """Return log fields for `error`, without its message, which can quote personal data."""
    return {
        "error_type": type(error).__name__,
        "stack": "".join(traceback.format_tb(error.__traceback__)),
    }
