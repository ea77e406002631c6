"""Writes openapi.json to the current directory: `python -m staytale.openapi`."""

import json
from pathlib import Path
from typing import Any

import filetype
from pydantic import BaseModel, TypeAdapter

from staytale.app import create_routed_app
from staytale.auth.events import SOCKET_EVENTS
from staytale.auth.models import RESUBMISSION_DELAY
from staytale.chat.schemas import MessageAckEvent, MessageView, ReadEvent, TypingEvent
from staytale.core.api import api
from staytale.core.countries import CountryCode
from staytale.discovery.distance import MATCH_RADIUS_KM
from staytale.notifications.schemas import NotificationView
from staytale.uploads.service import (
    DOCUMENT_EXTENSIONS,
    IMAGE_EXTENSIONS,
    MAX_NAME_INPUT_LENGTH,
    MAX_UPLOAD_BYTES,
)

JsonObject = dict[str, Any]

REF_TEMPLATE = "#/components/schemas/{model}"
ERROR_CONTENT = {"application/json": {"schema": {"$ref": REF_TEMPLATE.format(model="ErrorView")}}}
UPLOAD_INPUT_SCHEMA = {
    "type": "object",
    "properties": {
        "file": {"type": "string", "format": "binary", "maxLength": MAX_UPLOAD_BYTES},
        "name": {"type": "string", "maxLength": MAX_NAME_INPUT_LENGTH},
    },
    "required": ["file"],
    "x-file-types": [
        {"extension": extension, "mime": filetype.get_type(ext=extension).mime}
        for extension in sorted(IMAGE_EXTENSIONS | DOCUMENT_EXTENSIONS)
    ],
}
PRODUCT_RULES_SCHEMA = {
    "description": "Values that the server enforces and clients quote in their text.",
    "x-match-radius-km": MATCH_RADIUS_KM,
    "x-resubmission-delay-days": RESUBMISSION_DELAY.days,
}
SERVER_EVENT_MODELS: dict[str, type[BaseModel] | None] = {
    "message:ack": MessageAckEvent,
    "message:new": MessageView,
    "notification:new": NotificationView,
    "read": ReadEvent,
    "session:revoked": None,
    "typing": TypingEvent,
}


def add_error_responses(document: JsonObject) -> None:
    document["components"]["responses"] = {
        "Error": {"description": "A refusal or a temporary failure.", "content": ERROR_CONTENT}
    }
    error_response = {"$ref": "#/components/responses/Error"}
    for operations in document["paths"].values():
        for operation in operations.values():
            del operation["responses"]["422"]
            operation["responses"] |= {"4XX": error_response, "503": error_response}


def add_schema(document: JsonObject, model: type[BaseModel]) -> JsonObject:
    """Add the model and its nested models to the components; return a reference to it."""
    schema = model.model_json_schema(ref_template=REF_TEMPLATE)
    for name, definition in {**schema.pop("$defs", {}), model.__name__: schema}.items():
        document["components"]["schemas"].setdefault(name, definition)
    return {"$ref": REF_TEMPLATE.format(model=model.__name__)}


def add_socket_events(document: JsonObject) -> None:
    document["x-socket-events"] = {
        name: {
            "payload": add_schema(document, event.payload_model),
            "reply": add_schema(document, event.reply_model) if event.reply_model else None,
        }
        for name, event in SOCKET_EVENTS.items()
    }
    document["x-socket-server-events"] = {
        name: {"payload": add_schema(document, model) if model else None}
        for name, model in SERVER_EVENT_MODELS.items()
    }


def add_file_bodies(document: JsonObject) -> None:
    """Describe the two binary bodies, which have no pydantic model."""
    document["components"]["schemas"]["UploadInput"] = UPLOAD_INPUT_SCHEMA
    upload_schema = {"$ref": REF_TEMPLATE.format(model="UploadInput")}
    document["paths"]["/uploads"]["post"]["requestBody"] = {
        "required": True,
        "content": {"multipart/form-data": {"schema": upload_schema}},
    }
    document["paths"]["/files/{storage_key}"]["get"]["responses"]["200"]["content"] = {"*/*": {}}


def build_document() -> JsonObject:
    with create_routed_app().app_context():
        document: JsonObject = api.spec
    components = document["components"]
    components["securitySchemes"] = {"bearer": {"type": "http", "scheme": "bearer"}}
    components["schemas"]["CountryCode"] = TypeAdapter(CountryCode).json_schema()
    components["schemas"]["ProductRules"] = PRODUCT_RULES_SCHEMA
    add_error_responses(document)
    add_socket_events(document)
    add_file_bodies(document)
    return document


if __name__ == "__main__":
    text = json.dumps(build_document(), indent=2, ensure_ascii=False)
    Path("openapi.json").write_text(f"{text}\n", encoding="utf-8")
