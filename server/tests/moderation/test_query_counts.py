import pytest

from tests.support.accounts import create_brand_owner
from tests.support.factories import create_creator

QUEUE_NAMES = [
    "creators",
    "brands",
    "social-profiles",
    "reports",
    "suspended-accounts",
    "decisions",
]


@pytest.fixture
def fill_queues(create_client, reviewer_client):
    """Add at least one item to every queue."""

    def fill_queues():
        create_creator(status="pending")
        create_brand_owner(status="pending")
        report = {"targetType": "creator", "targetId": create_creator().id, "reason": "spam"}
        reporter = create_brand_owner()
        create_client(reporter).post("/reports", json=report)
        reviewer_client.post(f"/reviews/accounts/{reporter.id}/suspend", json={"note": "Spam."})

    return fill_queues


@pytest.mark.parametrize("queue_name", QUEUE_NAMES)
def test_query_count_does_not_depend_on_page_size(
    fill_queues, reviewer_client, count_page_queries, queue_name
):
    for _ in range(3):
        fill_queues()
    url = f"/reviews/{queue_name}"

    assert count_page_queries(reviewer_client, url, 3) == count_page_queries(
        reviewer_client, url, 1
    )
