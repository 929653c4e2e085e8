"""Keeps secrets out of uvicorn's access log."""

import logging
import re

# A mailed link holds its code and email in the query, and a proof link its token in the path.
QUERY_PATTERN = re.compile(r"\?.*")
PROOF_TOKEN_PATTERN = re.compile(r"(?<=/proof/)[^/]+")


def redact_url(url: str) -> str:
    return PROOF_TOKEN_PATTERN.sub("[token]", QUERY_PATTERN.sub("", url))


def redact_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            redact_url(value) if isinstance(value, str) and value.startswith("/") else value
            for value in record.args
        )
    return True


def install_access_log_filter() -> None:
    # uvicorn logs WebSocket requests to its error logger.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_record)
