"""Schemathesis sends valid and invalid requests for every operation to a server process."""

import subprocess
import sys

import pytest

from dev.process import SERVER_DIRECTORY
from staytale.moderation.models import Report
from staytale.profiles.models import SocialProfile
from tests.support.collaborations import CollaborationDriver
from tests.support.factories import BrandFactory, TripFactory, create_creator, create_reviewer

SEED = 20260101
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# These two take no input, and would revoke the token that the other requests use.
SESSION_ENDING_OPERATIONS = "^(deleteSession|deleteAccount)$"


@pytest.fixture
def collaboration(create_client):
    return CollaborationDriver(create_client, "briefed")


@pytest.fixture
def path_parameters(collaboration, session):
    """Ids of records that the users may see, so that requests get past the 404 checks."""
    creator, creator_client = collaboration.users["creator"], collaboration.clients["creator"]
    brand_id = collaboration.campaign.brand_id
    conversation = creator_client.post("/conversations", json={"brandId": brand_id}).json
    report = {"targetType": "brand", "targetId": BrandFactory().id, "reason": "spam"}
    creator_client.post("/reports", json=report)
    return {
        "brand_id": brand_id,
        "campaign_id": collaboration.campaign.id,
        "collaboration_id": collaboration.id,
        "conversation_id": conversation["id"],
        "creator_id": creator.id,
        "report_id": session.query(Report).one().id,
        "social_profile_id": session.query(SocialProfile).one().id,
        "trip_id": TripFactory(creator_id=creator.id).id,
        "user_id": create_creator(status="pending").id,
    }


@pytest.mark.parametrize("role", ["creator", "brand", "reviewer"])
def test_every_response_is_documented_and_none_is_a_server_error(
    role, collaboration, path_parameters, create_token, start_server, tmp_path
):
    user = create_reviewer() if role == "reviewer" else collaboration.users[role]
    overrides = [f'"path.{name}" = "{value}"' for name, value in path_parameters.items()]
    (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *overrides]))
    server = start_server(writes_per_minute=1_000_000)

    result = subprocess.run(
        [
            *(sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.json"),
            f"--url={server.url}",
            f"--header=Authorization: Bearer {create_token(user)}",
            f"--checks={','.join(CHECKS)}",
            f"--exclude-operation-id-regex={SESSION_ENDING_OPERATIONS}",
            f"--seed={SEED}",
            "--phases=coverage,fuzzing",
            "--max-examples=10",
            "--generation-database=none",
            "--suppress-health-check=all",
            "--warnings=off",
        ],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + server.log_path.read_text()
