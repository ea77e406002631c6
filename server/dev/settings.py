"""Settings for a server on this machine, which needs no secrets."""

from pathlib import Path
from typing import Any

from staytale.core.config import Settings


def build_local_settings(database_url: str, upload_directory: Path, **overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": database_url,
        "upload_directory": upload_directory,
        "secret_key": "development-key-that-protects-nothing",
        "public_url": "http://localhost:8000",
        "redis_url": None,
        "web_concurrency": 1,
        "mail_server": "127.0.0.1",
        "mail_security": "none",
        "mail_username": None,
        "mail_sender": "Staytale <hello@staytale.test>",
        "operator_name": "Staytale Ltd",
        "operator_address": "1 Example Street, London EC1A 1AA, United Kingdom",
        "support_email": "support@staytale.test",
        "log_level": "warning",
    }
    return Settings(**(values | overrides))
