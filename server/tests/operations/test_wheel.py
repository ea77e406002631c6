"""The server as an operator installs it: from its wheel, outside the checkout."""

import re
import subprocess
import sys

import pytest

from dev.database import create_temporary_database
from dev.dates import get_date
from dev.process import SERVER_DIRECTORY, ServerProcess, build_environment
from tests.support.accounts import build_brand_body, build_creator_body
from tests.support.campaigns import build_campaign_body
from tests.support.live_clients import HttpClient
from tests.support.sign_in import build_authorize_url, sign_in_over_http


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("installed")
    options = ["--no-deps", "--no-index", "--no-build-isolation", "--target", directory]
    subprocess.run([sys.executable, "-m", "pip", "install", *options, SERVER_DIRECTORY], check=True)
    return directory


@pytest.fixture
def server(install_directory, settings, tmp_path):
    with create_temporary_database() as database_url:
        settings.database_url = database_url
        for command in (["db", "upgrade"], ["add-reviewer", "reviewer@example.com"]):
            subprocess.run(
                [sys.executable, "-m", "flask", "--app", "staytale.app", *command],
                cwd=install_directory,
                env=build_environment(settings),
                check=True,
            )
        with ServerProcess(settings, tmp_path / "log", directory=install_directory) as server:
            yield server


def test_wheel_contains_only_the_product_package(install_directory):
    names = [path.name for path in install_directory.iterdir() if path.suffix != ".dist-info"]

    assert names == ["staytale"]


def test_installed_server_has_no_test_login(server):
    response = HttpClient(server.url).post("/dev/session", json={"email": "brand@staytale.test"})

    assert response.status_code == 404


def test_installed_server_serves_the_fonts_of_the_sign_in_page(server):
    client = HttpClient(server.url)

    font_paths = re.findall(r"url\('(.+)'\)", client.get(build_authorize_url()).text)

    assert [client.get(path).content[:4] for path in font_paths] == [b"wOF2"] * 3


def test_installed_server_runs_the_journey_from_sign_up_to_acceptance(server, mailbox):
    reviewer, brand, creator = (
        sign_in_over_http(server.url, mailbox, f"{role}@example.com")
        for role in ("reviewer", "brand", "creator")
    )
    brand_account = brand.put("/me/brand", json=build_brand_body()).json()
    creator_account = creator.put("/me/creator-profile", json=build_creator_body()).json()
    for account in (brand_account, creator_account):
        reviewer.post(f"/reviews/accounts/{account['id']}/approve")
    campaign = brand.post("/campaigns", json=build_campaign_body()).json()
    brand.post(f"/campaigns/{campaign['id']}/publish")
    dates = {"proposedStart": str(get_date(20)), "proposedEnd": str(get_date(22))}
    application = creator.post(f"/campaigns/{campaign['id']}/applications", json=dates).json()

    accepted = brand.post(f"/collaborations/{application['id']}/accept").json()

    assert accepted["state"] == "accepted"
