import pytest

from staytale.auth.models import User
from staytale.collaborations import cancellation
from staytale.core.database import commit_transaction, db
from tests.support.factories import CampaignFactory, create_creator


@pytest.fixture
def call_service(app):
    """Call `function` for `user` in a transaction of the application's own session."""

    def call_service(function, user, *arguments):
        with app.app_context():
            result = function(db.session.get(User, user.id), *arguments)
            commit_transaction()
        return result

    return call_service


def test_deletion_lists_non_final_collaborations(create_collaboration, call_service):
    creator = create_creator()
    for stage in ("applied", "content_posted", "completed"):
        create_collaboration(stage, creator=creator)

    summaries = call_service(cancellation.list_collaborations_for_deletion, creator)

    assert [summary.state for summary in summaries] == ["content_posted", "applied"]


def test_deletion_frees_every_slot(create_collaboration, call_service, session):
    campaign = CampaignFactory()
    for stage in ("applied", "accepted", "content_posted"):
        create_collaboration(stage, campaign=campaign)

    call_service(cancellation.cancel_collaborations_for_deletion, campaign.brand.owner)

    session.refresh(campaign)
    assert campaign.slots_used == 0


def test_deletion_erases_post_urls_of_creator(create_collaboration):
    collaboration = create_collaboration("completed")

    collaboration.clients["creator"].delete("/me")

    assert collaboration.get_detail("brand")["postUrls"] == []


def test_deletion_notification_outlives_account(create_collaboration):
    collaboration = create_collaboration("briefed")

    collaboration.clients["creator"].delete("/me")

    [notification] = collaboration.list_notifications("brand")
    assert notification["title"] == "Collaboration cancelled: the account was deleted"


@pytest.mark.parametrize(("role", "other_role"), [("creator", "brand"), ("brand", "creator")])
def test_block_cancels_only_shared_collaborations_before_content_posted(
    create_collaboration, call_service, role, other_role
):
    approved = create_collaboration("approved")
    creator, brand = approved.users["creator"], approved.campaign.brand
    others = [
        create_collaboration(
            "content_posted", creator=creator, campaign=CampaignFactory(brand=brand)
        ),
        create_collaboration("accepted", creator=creator),
        create_collaboration("accepted", campaign=approved.campaign),
    ]

    call_service(
        cancellation.cancel_collaborations_for_block,
        approved.users[role],
        approved.users[other_role].id,
    )

    states = [collaboration.get_detail()["state"] for collaboration in [approved, *others]]
    assert states == ["cancelled", "content_posted", "accepted", "accepted"]
