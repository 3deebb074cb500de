"""Request ids, the headers of every response, and the access log."""

import secrets
import time

import structlog
from flask import Flask, Response, g, request

from saff.api.context import get_services

logger = structlog.get_logger()


def start_request() -> None:
    g.started_at = time.perf_counter()
    g.request_id = secrets.token_hex(8)
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def finish_request(response: Response) -> Response:
    response.headers.extend(
        {
            "X-Request-Id": g.request_id,
            "X-Server-Time": get_services().clock().isoformat().replace("+00:00", "Z"),
            "Cache-Control": "no-store",
            "X-Content-Type-Options": "nosniff",
        }
    )
    # The route's pattern is logged, because URLs hold ids, coordinates and search text.
    logger.info(
        "request",
        method=request.method,
        route=request.url_rule and request.url_rule.rule,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.started_at) * 1000, 1),
    )
    return response


def register_request_hooks(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(finish_request)
