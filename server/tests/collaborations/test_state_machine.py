import pytest

from staytale.collaborations.models import CollaborationAction, CollaborationState

CANCEL = {"cancel": "cancelled"}
# The specification, written out independently: stage -> role -> action -> next state.
EXPECTED_TRANSITIONS = {
    "applied": {
        "creator": {"withdraw": "withdrawn", **CANCEL},
        "brand": {"accept": "accepted", "decline": "declined", **CANCEL},
    },
    "requested": {
        "creator": {"accept": "accepted", "decline": "declined", **CANCEL},
        "brand": CANCEL,
    },
    "accepted": {"creator": CANCEL, "brand": {"issue_brief": "briefed", **CANCEL}},
    "briefed": {
        "creator": {"reply": "briefed", "request_changes": "in_revision", **CANCEL},
        "brand": {"issue_brief": "briefed", "request_changes": "in_revision", **CANCEL},
    },
    "replied": {
        "creator": {"reply": "briefed", "request_changes": "in_revision", **CANCEL},
        "brand": {
            "issue_brief": "briefed",
            "request_changes": "in_revision",
            "approve": "approved",
            **CANCEL,
        },
    },
    "in_revision": {
        "creator": {"reply": "briefed", **CANCEL},
        "brand": {"issue_brief": "briefed", **CANCEL},
    },
    "approved": {"creator": {"post_content": "content_posted", **CANCEL}, "brand": CANCEL},
    "content_posted": {
        "creator": {"post_content": "content_posted"},
        "brand": {"complete": "completed"},
    },
    "declined": {"creator": {}, "brand": {}},
    "withdrawn": {"creator": {}, "brand": {}},
    "completed": {"creator": {}, "brand": {}},
    "cancelled": {"creator": {}, "brand": {}},
}
STAGES_AND_ROLES = [
    (stage, role) for stage, roles in EXPECTED_TRANSITIONS.items() for role in roles
]
ALLOWED_CASES = [
    (stage, role, action, next_state)
    for stage, role in STAGES_AND_ROLES
    for action, next_state in EXPECTED_TRANSITIONS[stage][role].items()
]


def test_expected_transitions_cover_every_state():
    assert set(CollaborationState) <= set(EXPECTED_TRANSITIONS)


@pytest.mark.parametrize(("stage", "role", "action", "next_state"), ALLOWED_CASES)
def test_allowed_action_moves_to_next_state(create_collaboration, stage, role, action, next_state):
    collaboration = create_collaboration(stage)

    response = collaboration.perform_action(role, action)

    assert response.status_code < 300
    assert collaboration.get_detail()["state"] == next_state


@pytest.mark.parametrize(("stage", "role"), STAGES_AND_ROLES)
def test_every_other_action_is_refused_and_changes_nothing(create_collaboration, stage, role):
    collaboration = create_collaboration(stage)
    detail = collaboration.get_detail()

    for action in set(CollaborationAction) - set(EXPECTED_TRANSITIONS[stage][role]):
        assert collaboration.perform_action(role, action).status_code in (403, 409), action

    assert collaboration.get_detail() == detail


@pytest.mark.parametrize(("stage", "role"), STAGES_AND_ROLES)
def test_detail_lists_allowed_actions(create_collaboration, stage, role):
    detail = create_collaboration(stage).get_detail(role)

    assert set(detail["allowedActions"]) == set(EXPECTED_TRANSITIONS[stage][role])


@pytest.mark.parametrize(
    ("stage", "expected_turn"),
    [
        ("applied", "brand"),
        ("requested", "creator"),
        ("accepted", "brand"),
        ("briefed", "creator"),
        ("replied", "brand"),
        ("in_revision", "brand"),
        ("approved", "creator"),
        ("content_posted", "brand"),
        ("completed", None),
        ("cancelled", None),
    ],
)
def test_turn_names_side_that_acts_next(create_collaboration, stage, expected_turn):
    assert create_collaboration(stage).get_detail()["turn"] == expected_turn


def test_timeline_records_actor_and_reason(create_collaboration):
    collaboration = create_collaboration("accepted")
    creator_id, brand_user_id = (str(user.id) for user in collaboration.users.values())

    timeline = collaboration.perform_action("brand", "cancel", reason="Flooded").json["timeline"]

    assert [(entry["state"], entry["actorUserId"], entry["reason"]) for entry in timeline] == [
        ("applied", creator_id, None),
        ("accepted", brand_user_id, None),
        ("cancelled", brand_user_id, "Flooded"),
    ]


def test_cancel_requires_reason(create_collaboration):
    response = create_collaboration("accepted").perform_action("brand", "cancel", reason="  ")

    assert list(response.json["fieldErrors"]) == ["reason"]


@pytest.mark.parametrize("role", ["creator", "brand"])
def test_unrelated_user_gets_404(create_collaboration, role):
    path = f"/collaborations/{create_collaboration().id}"
    unrelated_client = create_collaboration().clients[role]

    assert unrelated_client.get(path).status_code == 404
    assert unrelated_client.post(f"{path}/decline").status_code == 404


@pytest.mark.parametrize(
    ("stage", "role", "action", "expected_type"),
    [
        ("applied", "brand", "accept", "decision"),
        ("requested", "creator", "decline", "decision"),
        ("applied", "creator", "withdraw", "decision"),
        ("accepted", "brand", "issue_brief", "new_brief"),
        ("briefed", "creator", "reply", "new_brief"),
        ("briefed", "creator", "request_changes", "new_brief"),
        ("replied", "brand", "approve", "decision"),
        ("approved", "creator", "post_content", "decision"),
        ("content_posted", "brand", "complete", "decision"),
        ("approved", "creator", "cancel", "decision"),
    ],
)
def test_action_notifies_other_side(
    create_collaboration, connect_socket, stage, role, action, expected_type
):
    collaboration = create_collaboration(stage)
    socket = connect_socket(collaboration.users["brand" if role == "creator" else "creator"])

    collaboration.perform_action(role, action)

    notifications = [event["args"][0] for event in socket.get_received()]
    assert [(item["type"], item["refId"]) for item in notifications] == [
        (expected_type, collaboration.id)
    ]
