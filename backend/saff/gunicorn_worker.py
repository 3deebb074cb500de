import socket
from contextlib import suppress
from http import HTTPStatus

import structlog
from gunicorn.http.errors import LimitRequestHeaders, LimitRequestLine, ParseException
from gunicorn.workers.gthread import ThreadWorker

from saff.api.errors import handle_domain_error, handle_unexpected_error
from saff.core.errors import DomainError, ErrorCode

logger = structlog.get_logger()


def convert_parse_error(error: Exception) -> DomainError:
    if isinstance(error, LimitRequestLine | LimitRequestHeaders):
        return DomainError(ErrorCode.PAYLOAD_TOO_LARGE, "The URL or the headers are too large.")
    return DomainError(ErrorCode.VALIDATION_FAILED, "The request is not valid HTTP.")


class JsonErrorWorker(ThreadWorker):  # type: ignore[misc]
    """Answers a request that never reaches Flask with the API's error format.

    gunicorn's own handler answers with HTML, and logs the client's address and the URL.
    """

    def handle_error(
        self, req: object, client: socket.socket, addr: object, exc: Exception
    ) -> None:
        # The thread still has the id of its previous request.
        structlog.contextvars.clear_contextvars()
        if isinstance(exc, ParseException):
            logger.warning("malformed_request", error_type=type(exc).__name__)
            response = handle_domain_error(convert_parse_error(exc))
        else:
            response = handle_unexpected_error(exc)
        response.headers["Connection"] = "close"
        status = HTTPStatus(response.status_code)
        head = f"HTTP/1.1 {status} {status.phrase}\r\n{response.headers}"
        with suppress(OSError):
            client.sendall(head.encode() + response.get_data())
