"""Runs the production entry point in a child process, for tests and benchmarks."""

import json
import os
import signal
import subprocess
import sys
import time
from collections.abc import Callable, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self

import requests

from dev.network import find_free_port
from staytale.core.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 30) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate.__name__} was false for {timeout_seconds} s")
        time.sleep(0.05)


def format_variable(value: object) -> str:
    if value is None:
        return ""
    return value if isinstance(value, str) else json.dumps(value)


def build_environment(settings: Settings) -> dict[str, str]:
    """Return this process's environment with the variables that reproduce `settings`."""
    values = settings.model_dump(mode="json") | {
        "secret_key": settings.secret_key.get_secret_value()
    }
    return os.environ | {name.upper(): format_variable(value) for name, value in values.items()}


class ServerProcess:
    """Gunicorn on a free loopback port. It serves the database as it is, without migrating."""

    def __init__(
        self,
        settings: Settings,
        log_path: Path,
        arguments: Sequence[str] = (),
        directory: Path = SERVER_DIRECTORY,
    ) -> None:
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.settings = settings.model_copy(update={"public_url": self.url})
        self.log_path = log_path
        self.arguments = arguments
        self.directory = directory

    def start(self) -> None:
        config_arguments = ["--config", "python:staytale.gunicorn_config"]
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", *config_arguments, *self.arguments],
                cwd=self.directory,
                env=build_environment(self.settings) | {"PORT": str(self.port)},
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        wait_until(self.is_serving, timeout_seconds=60)

    def is_serving(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"gunicorn exited during start-up:\n{self.log_path.read_text()}")
        with suppress(requests.RequestException):
            return requests.get(f"{self.url}/health", timeout=5).ok
        return False

    def kill(self) -> None:
        """Kill the arbiter and its workers without a graceful shutdown."""
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()
