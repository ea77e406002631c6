"""Drives collaborations through the HTTP API."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from dev.dates import get_date
from tests.support.factories import CampaignFactory, create_creator

POST_URL = "https://www.instagram.com/reel/C8xYz_12aB/"

PATH_BY_ACTION = {
    "issue_brief": "brief-versions",
    "request_changes": "request-changes",
    "post_content": "post-content",
}

ACCEPTED = [("brand", "accept")]
BRIEFED = [*ACCEPTED, ("brand", "issue_brief")]
REPLIED = [*BRIEFED, ("creator", "reply")]
APPROVED = [*REPLIED, ("brand", "approve")]
CONTENT_POSTED = [*APPROVED, ("creator", "post_content")]
# The actions that lead from an application to each stage. "replied" is briefed, with a reply last.
STEPS_BY_STAGE = {
    "applied": [],
    "declined": [("brand", "decline")],
    "withdrawn": [("creator", "withdraw")],
    "accepted": ACCEPTED,
    "briefed": BRIEFED,
    "replied": REPLIED,
    "in_revision": [*BRIEFED, ("creator", "request_changes")],
    "approved": APPROVED,
    "content_posted": CONTENT_POSTED,
    "completed": [*CONTENT_POSTED, ("brand", "complete")],
    "cancelled": [*ACCEPTED, ("creator", "cancel")],
}


def format_date(days_from_today):
    return get_date(days_from_today).isoformat()


def build_body(action):
    return {
        "issue_brief": {"dos": ["Show the garden"], "deadline": format_date(30)},
        "reply": {
            "travelStart": format_date(20),
            "travelEnd": format_date(22),
            "contentPlan": "One reel at dusk.",
        },
        "request_changes": {"comment": "Could the deadline move?"},
        "post_content": {"postUrls": [POST_URL]},
        "cancel": {"reason": "Our plans changed."},
    }.get(action, {})


def post_application(client, campaign, **fields):
    body = {"proposedStart": format_date(20), "proposedEnd": format_date(22)} | fields
    return client.post(f"/campaigns/{campaign.id}/applications", json=body)


def post_request(client, campaign, creator):
    return client.post(f"/campaigns/{campaign.id}/requests", json={"creatorId": str(creator.id)})


class CollaborationDriver:
    """A collaboration in `stage`, with a signed-in client for each role."""

    def __init__(self, create_client, stage="applied", campaign=None, creator=None):
        self.campaign = campaign or CampaignFactory()
        self.users = {"creator": creator or create_creator(), "brand": self.campaign.brand.owner}
        self.clients = {role: create_client(user) for role, user in self.users.items()}
        if stage == "requested":
            response = post_request(self.clients["brand"], self.campaign, self.users["creator"])
        else:
            response = post_application(self.clients["creator"], self.campaign)
        assert response.status_code == 201, response.json
        self.id = response.json["id"]
        self.latest_entry_id = None
        for role, action in [] if stage == "requested" else STEPS_BY_STAGE[stage]:
            response = self.perform_action(role, action)
            assert response.status_code < 300, response.json

    def get_detail(self, role="creator"):
        return self.clients[role].get(f"/collaborations/{self.id}").json

    def perform_action(self, role, action, **fields):
        response = self.clients[role].post(
            f"/collaborations/{self.id}/{PATH_BY_ACTION.get(action, action)}",
            json={"latestEntryId": self.latest_entry_id} | build_body(action) | fields,
        )
        if entries := response.json.get("briefVersions"):
            self.latest_entry_id = entries[-1]["id"]
        return response

    def list_notifications(self, role):
        return self.clients[role].get("/notifications").json["items"]


def run_concurrently(requests):
    """Start every function of `requests` at once, and return the sorted status codes."""
    barrier = Barrier(len(requests))

    def send_request(request):
        barrier.wait()
        return request().status_code

    with ThreadPoolExecutor(len(requests)) as executor:
        return sorted(executor.map(send_request, requests))
