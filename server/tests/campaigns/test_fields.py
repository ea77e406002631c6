import pytest

from tests.support.campaigns import build_campaign_body
from tests.support.discovery import format_window
from tests.support.factories import UploadFactory, UserFactory


@pytest.fixture
def post_campaign(brand_client):
    return lambda **fields: brand_client.post("/campaigns", json=build_campaign_body(**fields))


def test_every_field_is_stored(post_campaign):
    fields = build_campaign_body(
        dos=["Show the terrace"],
        donts=["Film other guests"],
        hashtags=["alfama"],
        minFollowers=10_000,
        guestCount=2,
        excludedCosts="Flights",
        usageRights="organic",
    )

    campaign = post_campaign(**fields).json

    assert {name: campaign[name] for name in fields} == fields


@pytest.mark.parametrize(
    ("hashtags", "expected_hashtags"),
    [
        (["#Lisbon #visitportugal, lisbon  #東京"], ["Lisbon", "visitportugal", "東京"]),
        (["#a#b", "＃c、d", " ", "#"], ["a", "b", "c", "d"]),
        (["यात्रा", "slow_travel"], ["यात्रा", "slow_travel"]),
    ],
)
def test_hashtags_are_split_and_deduplicated(post_campaign, hashtags, expected_hashtags):
    assert post_campaign(hashtags=hashtags).json["hashtags"] == expected_hashtags


@pytest.mark.parametrize("hashtag", ["#slow-travel", "#d’azur", "#sunset…"])
def test_hashtag_with_punctuation_is_named_in_the_error(post_campaign, hashtag):
    response = post_campaign(hashtags=[hashtag])

    assert response.json["fieldErrors"] == {"hashtags": f"Remove the punctuation from {hashtag}."}


def test_city_is_stored_without_its_country(post_campaign):
    response = post_campaign(destinationCity="Lisbon, Portugal", country="PT")

    assert response.json["destinationCity"] == "Lisbon"


def test_blank_guidelines_are_dropped(post_campaign):
    assert post_campaign(dos=[" Tag us ", "  ", ""]).json["dos"] == ["Tag us"]


def test_repeated_service_is_stored_once(post_campaign):
    assert post_campaign(services=["stay", "stay"]).json["services"] == ["stay"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "  "}, "title"),
        ({"title": "a\x00b"}, "title"),
        ({"hashtags": ["a\x00b"]}, "hashtags.0"),
        ({"hashtags": [" ".join(f"tag{index}" for index in range(21))]}, "hashtags"),
        ({"hashtags": [1]}, "hashtags.0"),
        ({"dos": ["x"] * 11}, "dos"),
        ({"slots": 0}, "slots"),
        ({"minFollowers": -1}, "minFollowers"),
        ({"country": "XX"}, "country"),
        (format_window(10, 9), "endDate"),
        (
            {"deliverables": [{"platform": "youtube", "format": "reel", "count": 1}]},
            "deliverables.0.format",
        ),
        (
            {"deliverables": [{"platform": "tiktok", "format": "video", "count": 1}] * 2},
            "deliverables",
        ),
    ],
)
def test_invalid_field_is_refused(post_campaign, fields, expected_field):
    response = post_campaign(**fields)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [expected_field])


def test_city_of_emoji_can_be_published(post_campaign):
    city = "".join(chr(0x1F600 + index) for index in range(80))

    assert post_campaign(destinationCity=city, publish=True).status_code == 201


def test_own_upload_becomes_the_cover(post_campaign, brand):
    upload = UploadFactory(uploader_id=brand.owner_user_id)

    cover = post_campaign(coverKey=upload.storage_key).json["cover"]

    assert cover["storageKey"] == upload.storage_key


def test_upload_of_another_user_is_refused_as_cover(post_campaign):
    upload = UploadFactory(uploader_id=UserFactory().id)

    assert list(post_campaign(coverKey=upload.storage_key).json["fieldErrors"]) == ["coverKey"]
