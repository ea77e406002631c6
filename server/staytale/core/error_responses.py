"""Converts every exception to the one error format of HTTP responses and socket replies."""

from flask import Flask, Response
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from staytale.core import errors
from staytale.core.logs import log_exception
from staytale.core.schemas import ViewModel

ERROR_CLASS_BY_STATUS = {
    error_class.status: error_class for error_class in errors.ApiError.__subclasses__()
}

# Keyed by pydantic error type and formatted with the error's context.
FIELD_MESSAGES = {
    "missing": "This is required.",
    "string_too_short": "This is required.",
    "string_too_long": "Use {max_length:,} characters or fewer.",
    "string_pattern_mismatch": "This contains characters that we can’t accept.",
    "string_unicode": "This contains characters that we can’t accept.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Add no more than {max_length}.",
    "greater_than_equal": "Enter {ge:,} or more.",
    "less_than_equal": "Enter {le:,} or less.",
    "enum": "Choose one of the options.",
    "value_error": "{error}",
}


class ErrorView(ViewModel):
    code: str
    message: str
    field_errors: dict[str, str]


def format_field_error(detail: ErrorDetails) -> str:
    template = FIELD_MESSAGES.get(detail["type"], "This isn’t valid.")
    return template.format_map(detail.get("ctx", {}))


def convert_validation_error(error: ValidationError) -> errors.InvalidInputError:
    return errors.InvalidInputError(
        field_errors={
            ".".join(map(str, detail["loc"])): format_field_error(detail)
            for detail in error.errors(include_input=False, include_url=False)
        }
    )


def convert_exception(error: Exception) -> errors.ApiError:
    if isinstance(error, errors.ApiError):
        return error
    if isinstance(error, HTTPException):
        return ERROR_CLASS_BY_STATUS.get(error.code or 400, errors.ApiError)()
    log_exception("request_failed", error)
    if isinstance(error, exc.OperationalError | exc.TimeoutError):
        return errors.UnavailableError()
    return errors.InternalError()


def build_error_response(error: Exception) -> Response:
    api_error = convert_exception(error)
    body = ErrorView.model_validate(api_error).model_dump_json()
    response = Response(body, api_error.status, mimetype="application/json")
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def init_error_responses(app: Flask) -> None:
    app.register_error_handler(Exception, build_error_response)
