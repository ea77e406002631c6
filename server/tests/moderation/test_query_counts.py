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
def test_query_count_does_not_depend_on_page_size(fill_queues, list_queue, statements, queue_name):
    for _ in range(3):
        fill_queues()
    query_counts = []

    for limit in (1, 3):
        statements.clear()
        assert len(list_queue(queue_name, limit=limit)) == limit
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
