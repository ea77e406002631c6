"""The files in the upload directory."""

import os
from pathlib import Path

import gevent

from staytale.core.config import get_settings
from staytale.core.errors import UnavailableError
from staytale.core.logs import log_exception


def get_file_path(storage_key: str, variant: str) -> Path:
    # The key's prefix spreads files over 256 directories.
    directory = get_settings().upload_directory.absolute() / storage_key[:2]
    return directory / f"{storage_key}.{variant}"


def write_files(storage_key: str, content_by_variant: dict[str, bytes]) -> None:
    """Write and sync the files, so that they are durable before their row is committed."""
    try:
        for variant, content in content_by_variant.items():
            path = get_file_path(storage_key, variant)
            path.parent.mkdir(parents=True, exist_ok=True)
            with path.open("wb") as file:
                file.write(content)
                file.flush()
                # Syncing waits for the disk, which would hold up every other request.
                gevent.get_hub().threadpool.apply(os.fsync, (file.fileno(),))
    except OSError as error:
        log_exception("upload_write_failed", error)
        raise UnavailableError("We couldn’t store your file. Please try again shortly.") from error


def remove_files(storage_key: str) -> None:
    for variant in ("original", "thumbnail"):
        get_file_path(storage_key, variant).unlink(missing_ok=True)
