import pytest

from staytale.campaigns.models import CampaignState
from tests.support.discovery import build_window, list_items
from tests.support.factories import BlockFactory, BrandFactory, CampaignFactory

DESTINATIONS = [
    ("Lisbon", "PT"),
    ("Lisbon", "PT"),
    ("Porto", "PT"),
    ("Porto Santo", "PT"),
    ("São Paulo", "BR"),
    ("Tromsø", "NO"),
    ("New York", "US"),
    ("Lusaka", "ZM"),
    ("London", "GB"),
    ("Kyiv", "UA"),
    ("İstanbul", "TR"),
    ("St. John’s", "CA"),
    ("Aix-en-Provence", "FR"),
    ("Paris", "FR"),
    ("東京", "JP"),
]


@pytest.fixture(autouse=True)
def campaigns():
    brand = BrandFactory()
    for city, country in DESTINATIONS:
        CampaignFactory(brand=brand, destination_city=city, country=country)


def list_cities(client, text):
    return {card["destinationCity"] for card in list_items(client, "/campaigns", destination=text)}


def list_suggestions(client, text):
    items = client.get("/destinations", query_string={"text": text}).json["items"]
    return [(item["label"], item["count"]) for item in items]


@pytest.mark.parametrize(
    "expected_cities_by_text",
    [
        pytest.param(
            {"sao paulo": {"São Paulo"}, "TROMSO": {"Tromsø"}, "istanbul": {"İstanbul"}},
            id="case and accents",
        ),
        pytest.param(
            {
                " lisbon, portugal ": {"Lisbon"},
                "portugal lisbon": {"Lisbon"},
                "new york, usa": {"New York"},
            },
            id="city and country",
        ),
        pytest.param(
            {
                "lisb": {"Lisbon"},
                "york": {"New York"},
                "lisbon, port": {"Lisbon"},
                "norw": {"Tromsø"},
            },
            id="start of a word",
        ),
        pytest.param(
            {"USA": {"New York"}, "U.S.A.": {"New York"}, "UK": {"London"}, "Turkey": {"İstanbul"}},
            id="country alias",
        ),
        pytest.param(
            {
                "st johns": {"St. John’s"},
                "St John's": {"St. John’s"},
                "aix en provence": {"Aix-en-Provence"},
                "newyork": {"New York"},
            },
            id="punctuation",
        ),
        pytest.param({"東京": {"東京"}}, id="other script"),
        pytest.param(
            {"Porto, Portugal": {"Porto"}, "porto": {"Porto", "Porto Santo"}},
            id="whole label is exact",
        ),
        pytest.param(
            {text: set() for text in ("100%", "%", "_", "'", "\\", "a:* | b", "', Portugal", "😀")},
            id="query syntax is literal",
        ),
    ],
)
def test_destination_text(creator_client, expected_cities_by_text):
    cities_by_text = {text: list_cities(creator_client, text) for text in expected_cities_by_text}

    assert cities_by_text == expected_cities_by_text


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("Lisbn", "Lisbon, Portugal"),
        ("Pairs", "Paris, France"),
        ("lisb, portugal", "Lisbon, Portugal"),
        ("Lisbon, Spain", "Lisbon, Portugal"),
        ("Portgual", "Portugal"),
        ("Faro, Portugal", None),
        ("Germny", None),
        ("_", None),
    ],
)
def test_search_without_results_suggests_a_correction(creator_client, text, expected_label):
    page = creator_client.get("/campaigns", query_string={"destination": text}).json

    assert (page["items"], page["didYouMean"]) == ([], expected_label)


def test_no_correction_when_another_filter_empties_the_list(creator_client):
    page = creator_client.get("/campaigns?destination=Lisbon&services=dining").json

    assert (page["items"], page["didYouMean"]) == ([], None)


def test_suggestions_offer_a_correction(creator_client):
    assert creator_client.get("/destinations?text=lisbn").json["didYouMean"] == "Lisbon, Portugal"


def test_suggestions_rank_names_above_cities_of_a_matching_country(creator_client):
    first, *middle, last = list_suggestions(creator_client, "port")

    assert (first, last) == (("Portugal", 4), ("Lisbon, Portugal", 2))
    assert set(middle) == {("Porto, Portugal", 1), ("Porto Santo, Portugal", 1)}


def test_empty_text_suggests_the_most_popular_city_first(creator_client):
    assert list_suggestions(creator_client, "")[0] == ("Lisbon, Portugal", 2)


@pytest.mark.parametrize("text", ["p", "l", "u", ""])
def test_suggestion_count_equals_the_result_count_of_its_label(creator_client, text):
    suggestions = list_suggestions(creator_client, text)

    assert suggestions
    for label, count in suggestions:
        assert len(list_items(creator_client, "/campaigns", destination=label)) == count


def test_unlisted_campaigns_are_never_suggested(creator_client, creator):
    CampaignFactory(destination_city="Faro", state=CampaignState.CLOSED)
    CampaignFactory(destination_city="Faro", **build_window(-9, -1))
    blocked_brand = CampaignFactory(destination_city="Faro").brand
    BlockFactory(blocker_id=creator.id, blocked_id=blocked_brand.owner_user_id)

    response = creator_client.get("/destinations?text=faro")

    assert response.json == {"items": [], "didYouMean": None}
