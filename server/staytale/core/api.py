"""Validates requests against a view's annotations and records them for the OpenAPI file."""

from collections.abc import Callable
from typing import Any, get_type_hints

from flask import Request
from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from spectree import Response, SpecTree

from staytale.core.error_responses import ErrorView, convert_validation_error
from staytale.core.errors import ApiError, UnsupportedTypeError

MAX_JSON_BYTES = 256 * 1024

View = Callable[..., Any]


def raise_validation_error(
    _request: Request, _response: object, error: Exception | None, *_: object
) -> None:
    if isinstance(error, ValidationError):
        raise convert_validation_error(error)


api = SpecTree(
    "flask",
    title="Staytale API",
    version="1.0.0",
    mode="strict",
    before=raise_validation_error,
    validation_error_model=ErrorView,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
)


def require_json_object(request: Request) -> None:
    """Refuse the bodies that spectree would silently replace with an empty object."""
    if not request.is_json:
        raise UnsupportedTypeError()
    try:
        body = request.get_json()
    except RecursionError:
        raise ApiError() from None
    if not isinstance(body, dict):
        raise ApiError()


def add_validation(view: View, status: int, *, is_public: bool) -> View:
    """Validate the `json` and `query` parameters and serialize the returned model."""
    return_type = get_type_hints(view)["return"]
    response_model = return_type if issubclass(return_type, BaseModel) else None
    responses: dict[str, Any] = {f"HTTP_{status}": response_model}
    decorator = api.validate(
        resp=Response(**responses),
        tags=[view.__module__.split(".")[1]],
        security={} if is_public else {"bearer": []},
        operation_id=to_camel(view.__name__),
    )
    validated_view: View = decorator(view)
    return validated_view
