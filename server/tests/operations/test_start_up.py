import subprocess
import sys

import pytest

from dev.process import SERVER_DIRECTORY, build_environment


def run_gunicorn(environment, *arguments):
    return subprocess.run(
        [sys.executable, "-m", "gunicorn", "-c", "python:staytale.gunicorn_config", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=60,
    )


@pytest.mark.parametrize("variable", ["SECRET_KEY", "DATABASE_URL", "MAIL_SERVER"])
def test_server_refuses_to_start_without_a_required_variable(settings, variable):
    result = run_gunicorn(build_environment(settings) | {variable: ""})

    assert (result.returncode, result.stderr) == (1, f"{variable}: Field required\n")


def test_server_refuses_a_short_secret_key(settings):
    result = run_gunicorn(build_environment(settings) | {"SECRET_KEY": "short"})

    assert result.returncode == 1
    assert "SECRET_KEY" in result.stderr


def test_server_refuses_several_workers_without_redis(settings):
    result = run_gunicorn(build_environment(settings), "--workers", "2")

    assert result.returncode == 1
    assert "set REDIS_URL or run one worker" in result.stderr
