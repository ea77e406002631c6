from datetime import UTC, date, datetime

import pytest
import time_machine

from staytale.core.clock import get_today
from staytale.core.pagination import encode_cursor
from tests.support.factories import create_creator


@pytest.fixture
def creator(create_client):
    return create_client(create_creator())


def test_unknown_path_uses_the_error_format(client):
    assert client.get("/unknown").json.keys() == {"code", "message", "fieldErrors"}


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("{", id="malformed"),
        pytest.param("[]", id="array"),
        pytest.param("[" * 100_000, id="deeply nested"),
        pytest.param(b"\xff\xfe\xfd", id="not UTF-8"),
    ],
)
def test_body_that_is_not_a_json_object_returns_400(creator, body):
    assert creator.patch("/me", data=body, content_type="application/json").status_code == 400


def test_form_body_returns_415(creator):
    assert creator.patch("/me", data={"theme": "dark"}).status_code == 415


def test_3_megabyte_body_returns_413(creator):
    assert creator.patch("/me", json={"theme": "x" * 3_000_000}).status_code == 413


@pytest.mark.parametrize("cursor", ["x", "é", encode_cursor([1]), encode_cursor(["a", "b"])])
def test_invalid_cursor_returns_a_field_error(creator, cursor):
    response = creator.get("/notifications", query_string={"cursor": cursor})

    assert list(response.json["fieldErrors"]) == ["cursor"]


def test_page_size_is_limited(creator):
    response = creator.get("/notifications?limit=51")

    assert response.json["fieldErrors"] == {"limit": "Enter 50 or less."}


def test_writes_beyond_the_rate_limit_return_429(creator, settings):
    settings.writes_per_minute = 1
    creator.post("/notifications/read")

    assert creator.post("/notifications/read").status_code == 429


def test_users_behind_one_ip_address_have_separate_rate_limits(creator, create_client, settings):
    settings.writes_per_minute = 1
    creator.post("/notifications/read")

    assert create_client(create_creator()).post("/notifications/read").status_code == 204


@pytest.mark.parametrize(
    ("headers", "expected_date"),
    [
        ({}, date(2030, 3, 2)),
        ({"X-Time-Zone": "Pacific/Auckland"}, date(2030, 3, 3)),
        ({"X-Time-Zone": "Nowhere/Unknown"}, date(2030, 3, 2)),
    ],
)
def test_today_follows_the_time_zone_header(app, headers, expected_date):
    with (
        time_machine.travel(datetime(2030, 3, 2, 20, tzinfo=UTC)),
        app.test_request_context(headers=headers),
    ):
        assert get_today() == expected_date
