from functools import partial

import pytest

from dev.dates import get_date
from staytale.collaborations.models import Collaboration
from tests.support.collaborations import format_date, run_concurrently
from tests.support.factories import CampaignFactory

REPEATED_TAP_CASES = [
    ("applied", "brand", "accept"),
    ("accepted", "brand", "issue_brief"),
    ("briefed", "brand", "issue_brief"),
    ("briefed", "creator", "reply"),
    ("briefed", "creator", "request_changes"),
    ("replied", "brand", "approve"),
    ("approved", "creator", "post_content"),
    ("content_posted", "brand", "complete"),
    ("accepted", "creator", "cancel"),
]


def test_history_numbers_briefs_and_keeps_earlier_entries(create_collaboration):
    collaboration = create_collaboration("in_revision")

    entries = collaboration.perform_action("brand", "issue_brief", dos=["New"]).json[
        "briefVersions"
    ]

    assert [(entry["kind"], entry["version"], entry["dos"]) for entry in entries] == [
        ("brief", 1, ["Show the garden"]),
        ("change_request", 1, []),
        ("brief", 2, ["New"]),
    ]


def test_detail_offers_campaign_values_for_first_brief(create_collaboration):
    campaign = CampaignFactory(dos=["Tag us"], donts=["No drones"], hashtags=["oia"])

    detail = create_collaboration("accepted", campaign=campaign).get_detail("brand")

    assert detail["briefDefaults"] == {
        "dos": ["Tag us"],
        "donts": ["No drones"],
        "hashtags": ["oia"],
    }


def test_brief_normalizes_hashtags(create_collaboration):
    response = create_collaboration("accepted").perform_action(
        "brand", "issue_brief", hashtags=["#Lisbon #visitportugal, lisbon  #東京"]
    )

    assert response.json["briefVersions"][0]["hashtags"] == ["Lisbon", "visitportugal", "東京"]


@pytest.mark.parametrize(("deadline_day", "expected_status"), [(-1, 422), (0, 201)])
def test_deadline_must_not_be_in_past(create_collaboration, deadline_day, expected_status):
    response = create_collaboration("accepted").perform_action(
        "brand", "issue_brief", deadline=format_date(deadline_day)
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"travelEnd": format_date(19)}, "travelEnd"),
        ({"travelStart": format_date(-1)}, "travelStart"),
        ({"contentPlan": " "}, "contentPlan"),
        ({"contentPlan": "x" * 2001}, "contentPlan"),
    ],
)
def test_reply_refuses_invalid_field(create_collaboration, fields, expected_field):
    response = create_collaboration("briefed").perform_action("creator", "reply", **fields)

    assert list(response.json["fieldErrors"]) == [expected_field]


def test_reply_may_repeat_proposed_dates_that_have_passed(create_collaboration, session):
    collaboration = create_collaboration("briefed")
    session.get(Collaboration, collaboration.id).proposed_start = get_date(-2)
    session.commit()

    response = collaboration.perform_action("creator", "reply", travelStart=format_date(-2))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("role", "action"),
    [
        ("brand", "issue_brief"),
        ("brand", "approve"),
        ("brand", "request_changes"),
        ("creator", "reply"),
    ],
)
def test_write_against_older_entry_returns_409(create_collaboration, role, action):
    collaboration = create_collaboration("replied")
    older_entry_id = collaboration.latest_entry_id
    collaboration.perform_action("creator", "reply")

    response = collaboration.perform_action(role, action, latestEntryId=older_entry_id)

    assert (response.status_code, response.json["code"]) == (409, "stale_entry")


def test_revised_brief_needs_new_reply_before_approval(create_collaboration):
    collaboration = create_collaboration("replied")
    collaboration.perform_action("brand", "issue_brief")

    assert collaboration.perform_action("brand", "approve").status_code == 409


@pytest.mark.parametrize(("stage", "role", "action"), REPEATED_TAP_CASES)
def test_repeated_tap_changes_nothing(create_collaboration, stage, role, action):
    collaboration = create_collaboration(stage)
    entry_id = collaboration.latest_entry_id
    expected_detail = collaboration.perform_action(role, action).json

    collaboration.perform_action(role, action, latestEntryId=entry_id)

    assert collaboration.get_detail(role) == expected_detail


@pytest.mark.parametrize(("stage", "role", "action"), REPEATED_TAP_CASES)
def test_concurrent_taps_record_one_transition(create_collaboration, stage, role, action):
    collaboration = create_collaboration(stage)
    transition_count = len(collaboration.get_detail()["timeline"])
    tap = partial(
        collaboration.perform_action, role, action, latestEntryId=collaboration.latest_entry_id
    )

    statuses = run_concurrently([tap] * 5)

    assert set(statuses) <= {200, 201, 409}
    assert len(collaboration.get_detail()["timeline"]) == transition_count + 1
