from datetime import UTC, datetime

import pytest
import time_machine

from staytale.auth.models import AccountStatus
from staytale.campaigns.models import Campaign, CampaignState
from staytale.discovery.listing import MAX_EXACT_COUNT
from tests.support.discovery import build_window, format_window, get_ids, list_ids
from tests.support.factories import BlockFactory, CampaignFactory


@pytest.mark.parametrize(
    "fields",
    [
        {"state": CampaignState.DRAFT, "published_at": None},
        {"state": CampaignState.CLOSED},
        build_window(-9, -1),
        {"brand__owner__status": AccountStatus.SUSPENDED},
    ],
    ids=["draft", "closed", "ended", "suspended"],
)
def test_campaign_is_not_listed(creator_client, fields):
    CampaignFactory(**fields)

    assert list_ids(creator_client) == []


def test_block_hides_campaigns_in_both_directions(creator_client, creator):
    blocked, blocking, visible = CampaignFactory.create_batch(3)
    BlockFactory(blocker_id=creator.id, blocked_id=blocked.brand.owner_user_id)
    BlockFactory(blocker_id=blocking.brand.owner_user_id, blocked_id=creator.id)

    assert list_ids(creator_client) == get_ids(visible)


@pytest.mark.parametrize(
    ("time_zone", "expected_count"), [("America/Sao_Paulo", 1), ("Pacific/Auckland", 0)]
)
@time_machine.travel(datetime(2030, 3, 3, 20, tzinfo=UTC))
def test_last_day_follows_the_callers_time_zone(creator, create_client, time_zone, expected_count):
    CampaignFactory(start_date="2030-03-02", end_date="2030-03-03")

    response = create_client(creator).get("/campaigns", headers={"X-Time-Zone": time_zone})

    assert len(response.json["items"]) == expected_count


def test_campaign_published_between_pages_repeats_and_skips_nothing(creator_client):
    oldest, middle, _newest = CampaignFactory.create_batch(3)
    cursor = creator_client.get("/campaigns?limit=1").json["nextCursor"]
    CampaignFactory()

    page = creator_client.get("/campaigns", query_string={"cursor": cursor}).json

    assert [card["id"] for card in page["items"]] == get_ids(middle, oldest)


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        (format_window(5, 4), "endDate"),
        ({"cursor": "not a cursor"}, "cursor"),
        ({"limit": 51}, "limit"),
        ({"services": "spa"}, "services.0"),
        ({"destination": "a\x00"}, "destination"),
        ({"destination": "a" * 151}, "destination"),
    ],
)
def test_invalid_query_is_refused(creator_client, query, expected_field):
    response = creator_client.get("/campaigns", query_string=query)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [expected_field])


@pytest.mark.parametrize(("extra_count", "is_exact"), [(0, True), (1, False)])
def test_count_is_exact_up_to_the_limit(creator_client, session, extra_count, is_exact):
    template = CampaignFactory()
    names = "brand_id title destination_city country start_date end_date state published_at"
    values = {name: getattr(template, name) for name in names.split()}
    session.execute(Campaign.__table__.insert(), [values] * (MAX_EXACT_COUNT - 1 + extra_count))

    response = creator_client.get("/campaigns/count")

    assert response.json == {"count": MAX_EXACT_COUNT, "isExact": is_exact}
