"""Typed settings, read from the environment."""

from pathlib import Path
from typing import Annotated, Literal, Self

from flask import current_app
from pydantic import Field, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

HttpOrigin = Annotated[str, Field(pattern=r"^https?://[^/]+$")]


class Settings(BaseSettings):
    """Each field is set by the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: HttpOrigin
    upload_directory: Path

    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str

    operator_name: str
    operator_address: str
    support_email: str

    redis_url: Annotated[str | None, Field(pattern=r"^rediss?://", repr=False)] = None
    web_concurrency: Annotated[int, Field(ge=1)] = 1
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0
    redirect_uris: list[str] = ["staytale://sign-in-callback"]
    extra_socket_origins: list[str] = []
    upload_quota_bytes: Annotated[int, Field(ge=0)] = 2 * 1024**3
    writes_per_minute: Annotated[int, Field(ge=1)] = 600
    sign_in_codes_per_ip_per_hour: Annotated[int, Field(ge=1)] = 300
    log_level: Literal["debug", "info", "warning", "error"] = "info"

    @model_validator(mode="after")
    def require_redis_for_several_workers(self) -> Self:
        if self.web_concurrency > 1 and self.redis_url is None:
            raise ValueError(
                f"WEB_CONCURRENCY is {self.web_concurrency} but REDIS_URL is not set; "
                "set REDIS_URL or run one worker"
            )
        return self


def load_settings() -> Settings:
    """Read the environment; exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            f"{str(detail['loc'][0]).upper() if detail['loc'] else 'Settings'}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
