"""The terms, privacy notice and support page. Their text is in legal_documents/."""

import tomllib
from datetime import date
from functools import cache
from importlib.resources import files
from typing import Any

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.core.config import get_settings
from staytale.core.schemas import ViewModel

blueprint = Blueprint("legal", __name__)


class LegalSection(ViewModel):
    heading: str
    text: str = ""
    items: list[str] = []  # noqa: RUF012


class LegalDocument(ViewModel):
    title: str
    updated_on: date
    summary: str
    sections: list[LegalSection]
    operator_name: str
    operator_address: str
    support_email: str


@cache
def load_document(name: str) -> dict[str, Any]:
    path = files("staytale.account") / "legal_documents" / f"{name}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))


@blueprint.get("/legal/<any(terms, privacy, support):document>")
@define_endpoint(Access.PUBLIC)
def get_legal_document(document: str) -> LegalDocument:
    """Get the terms, the privacy notice or the support page, with the operator's details."""
    settings = get_settings()
    return LegalDocument(
        **load_document(document),
        operator_name=settings.operator_name,
        operator_address=settings.operator_address,
        support_email=settings.support_email,
    )
