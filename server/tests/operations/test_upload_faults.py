import socket

import pytest
import requests

from dev.process import wait_until
from staytale.uploads.models import Upload
from tests.support.factories import create_creator
from tests.support.files import create_pdf
from tests.support.live_clients import HttpClient


@pytest.fixture
def server(start_server):
    return start_server(log_level="info")


@pytest.fixture
def uploader(server, create_token):
    return HttpClient(server.url, create_token(create_creator()))


def upload_pdf(uploader):
    return uploader.post("/uploads", files={"file": create_pdf()})


def make_unwritable(directory):
    """A regular file at the path fails for every user; permissions do not restrict root."""
    directory.touch()


def send_half_of_an_upload(server, uploader):
    request = uploader.prepare_request(
        requests.Request("POST", f"{server.url}/uploads", files={"file": create_pdf(1_000_000)})
    )
    headers = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
    with socket.create_connection(("127.0.0.1", server.port)) as connection:
        connection.sendall(f"POST /uploads HTTP/1.1\r\nHost: localhost\r\n{headers}\r\n".encode())
        connection.sendall(request.body[:500_000])
    wait_until(lambda: '"/uploads"' in server.log_path.read_text())


def test_unwritable_directory_returns_503_and_stores_no_row(uploader, settings, session):
    make_unwritable(settings.upload_directory)

    assert upload_pdf(uploader).status_code == 503
    assert session.query(Upload).count() == 0


def test_upload_succeeds_once_the_directory_is_writable(uploader, settings):
    make_unwritable(settings.upload_directory)
    upload_pdf(uploader)

    settings.upload_directory.unlink()

    assert upload_pdf(uploader).status_code == 201


def test_aborted_upload_stores_nothing(server, uploader, settings, session):
    send_half_of_an_upload(server, uploader)

    assert session.query(Upload).count() == 0
    assert not settings.upload_directory.exists()


def test_upload_succeeds_after_an_aborted_one(server, uploader):
    send_half_of_an_upload(server, uploader)

    assert upload_pdf(uploader).status_code == 201
