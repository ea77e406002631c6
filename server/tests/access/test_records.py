"""Checks every operation on a member's record against unrelated and blocked members."""

import uuid

import pytest

from tests.support.access_rules import ANYONE, MEMBER, RULES, SIGNED_IN
from tests.support.accounts import create_brand_owner
from tests.support.campaigns import build_campaign_body
from tests.support.collaborations import PATH_BY_ACTION, build_body, format_date
from tests.support.factories import create_creator
from tests.support.operations import call_operation
from tests.support.partnership import MESSAGE_TEXT, OTHER_ROLE

ACTION_BY_PATH = {path: action for action, path in PATH_BY_ACTION.items()}
MEMBER_CASES = [
    (operation, role) for operation, rule in RULES.items() for role in sorted(rule.callers & MEMBER)
]
RECORD_CASES = [(operation, role) for operation, role in MEMBER_CASES if RULES[operation].unrelated]


def build_valid_body(operation, partnership, role):
    """Return input that passes validation, so that a refusal is about access."""
    dates = {"startDate": format_date(20), "endDate": format_date(22)}
    if operation.startswith("SOCKET"):
        ids = {"conversationId": partnership.conversation_id, "clientId": str(uuid.uuid4())}
        return ids | {"text": "Hello", "sequenceNumber": 1}
    if operation.startswith("POST /collaborations/"):
        path = operation.rpartition("/")[2]
        return {"latestEntryId": str(uuid.uuid4())} | build_body(ACTION_BY_PATH.get(path, path))
    return {
        "GET /collaborations": {"segment": "applications"},
        "PUT /trips/{trip_id}": {"city": "Porto", "country": "PT", **dates},
        "PUT /campaigns/{campaign_id}": build_campaign_body(),
        "POST /campaigns/{campaign_id}/applications": {
            "proposedStart": dates["startDate"],
            "proposedEnd": dates["endDate"],
        },
        "POST /campaigns/{campaign_id}/requests": {"creatorId": partnership.users["creator"].id},
        "POST /reports": {
            "targetType": "message",
            "targetId": partnership.message_ids[OTHER_ROLE[role]],
            "reason": "spam",
        },
    }.get(operation, {})


@pytest.fixture
def partnership(create_partnership):
    return create_partnership()


@pytest.fixture
def call_as(app, create_token, partnership):
    """Call an operation on the partnership's records."""

    def call_as(user, operation):
        path_values = {
            "campaign_id": partnership.campaign.id,
            "brand_id": partnership.brand.id,
            "creator_id": partnership.users["creator"].id,
            "trip_id": partnership.trip.id,
            "collaboration_id": partnership.collaboration.id,
            "conversation_id": partnership.conversation_id,
            "user_id": partnership.users[OTHER_ROLE[user.role]].id,
        }
        body = build_valid_body(operation, partnership, user.role)
        return call_operation(app, create_token(user), operation, path_values, body)

    return call_as


def create_stranger(role):
    return create_creator() if role == "creator" else create_brand_owner()


def read_everything(call_as, user):
    return "".join(
        call_as(user, operation).text
        for operation, role in MEMBER_CASES
        if role == user.role and operation.startswith("GET") and RULES[operation].callers != ANYONE
    )


def test_every_operation_on_a_members_record_states_both_outcomes():
    incomplete_operations = {
        operation
        for operation, _role in MEMBER_CASES
        if ("{" in operation or operation.startswith("SOCKET"))
        and not RULES[operation].callers >= SIGNED_IN
        and None in (RULES[operation].unrelated, RULES[operation].blocked)
    }

    assert incomplete_operations == set()


@pytest.mark.parametrize(("operation", "role"), RECORD_CASES)
def test_unrelated_member(call_as, operation, role):
    rule = RULES[operation]
    expected_status = 404 if rule.is_for_creators and role == "brand" else rule.unrelated

    assert call_as(create_stranger(role), operation).status == expected_status


@pytest.mark.parametrize(("operation", "role"), RECORD_CASES)
def test_blocked_member(call_as, partnership, operation, role):
    rule = RULES[operation]
    expected_status = 200 if rule.is_for_creators and role == "brand" else rule.blocked

    partnership.block_other_side(OTHER_ROLE[role])

    assert call_as(partnership.users[role], operation).status == expected_status


@pytest.mark.parametrize("role", sorted(MEMBER))
def test_no_response_shows_private_data_to_an_unrelated_member(call_as, partnership, role):
    private_values = [MESSAGE_TEXT, partnership.conversation_id, partnership.collaboration.id]
    emails = [user.email for user in partnership.users.values()]

    own_text = read_everything(call_as, partnership.users[role])
    stranger_text = read_everything(call_as, create_stranger(role))

    assert [value for value in private_values if value in own_text] == private_values
    assert [value for value in private_values + emails if value in stranger_text] == []


@pytest.mark.parametrize("blocker_role", sorted(MEMBER))
@pytest.mark.parametrize("role", sorted(MEMBER))
def test_block_hides_campaigns_and_trips_from_every_response(
    call_as, partnership, role, blocker_role
):
    hidden_id = str(partnership.campaign.id if role == "creator" else partnership.trip.id)
    assert hidden_id in read_everything(call_as, partnership.users[role])

    partnership.block_other_side(blocker_role)

    assert hidden_id not in read_everything(call_as, partnership.users[role])
