"""JSON logs with request ids. They contain no URL, header, body or exception message."""

import time
import traceback
import uuid

import structlog
from flask import Flask, Response, g, request

REQUEST_ID_HEADER = "X-Request-Id"

logger = structlog.get_logger()


def init_logging(app: Flask, log_level: str) -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        logger_factory=structlog.WriteLoggerFactory(),
    )
    app.before_request(start_request_log)
    app.after_request(finish_request_log)


def start_request_log() -> None:
    g.request_id = uuid.uuid4().hex
    g.start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def finish_request_log(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "request",
        method=request.method,
        # The route pattern omits storage keys, signatures and search text.
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.start_time) * 1000, 1),
    )
    return response


def log_exception(event: str, error: BaseException) -> None:
    """Log the type and stack. Messages are omitted because drivers quote row values in them."""
    logger.error(
        event,
        error_type=type(error).__name__,
        cause_type=type(error.__cause__).__name__ if error.__cause__ else None,
        stack="".join(traceback.format_tb(error.__traceback__)),
    )
