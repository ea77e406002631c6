"""Keyed hashes of values that must be recognizable but not recoverable from the database."""

import hmac
from typing import Literal

from staytale.core.config import get_settings


def hash_value(purpose: Literal["email", "email-code", "authorization-code"], value: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
