from functools import partial

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from dev.dates import get_date
from staytale.auth.models import AccountStatus
from staytale.campaigns.models import CampaignState
from staytale.collaborations.models import Collaboration
from tests.support.collaborations import run_concurrently
from tests.support.factories import CampaignFactory

EXPECTED_SLOT_HOLDING_STATES = {
    "accepted",
    "briefed",
    "in_revision",
    "approved",
    "content_posted",
    "completed",
}


def test_twenty_concurrent_accepts_for_one_slot_give_one_success(create_collaboration, session):
    campaign = CampaignFactory(slots=1)
    applications = [create_collaboration(campaign=campaign) for _ in range(20)]

    statuses = run_concurrently(
        [partial(application.perform_action, "brand", "accept") for application in applications]
    )

    session.refresh(campaign)
    assert statuses == [200] + [409] * 19
    assert campaign.slots_used == 1


def test_accepting_last_slot_closes_campaign_and_keeps_other_applicants(create_collaboration):
    application = create_collaboration(campaign=CampaignFactory(slots=1))

    create_collaboration("accepted", campaign=application.campaign)

    detail = application.get_detail()
    assert (detail["state"], detail["campaign"]["state"]) == ("applied", "closed")


def test_cancelling_frees_slot_and_keeps_campaign_closed(create_collaboration, session):
    campaign = create_collaboration("cancelled", campaign=CampaignFactory(slots=1)).campaign

    session.refresh(campaign)

    assert (campaign.slots_used, campaign.state) == (0, CampaignState.CLOSED)


def test_brand_can_accept_after_closing_campaign_by_hand(create_collaboration, session):
    application = create_collaboration()
    application.campaign.state = CampaignState.CLOSED
    session.commit()

    assert application.perform_action("brand", "accept").status_code == 200


def test_accept_returns_409_after_end_date(create_collaboration, session):
    application = create_collaboration()
    application.campaign.start_date, application.campaign.end_date = get_date(-9), get_date(-1)
    session.commit()

    response = application.perform_action("brand", "accept")

    assert (response.status_code, response.json["message"]) == (409, "This campaign has ended.")


@pytest.mark.parametrize(
    ("stage", "role", "suspended_role"),
    [("applied", "brand", "creator"), ("requested", "creator", "brand")],
)
def test_suspended_account_can_be_cancelled_but_not_accepted(
    create_collaboration, session, stage, role, suspended_role
):
    collaboration = create_collaboration(stage)
    collaboration.users[suspended_role].status = AccountStatus.SUSPENDED
    session.commit()

    assert collaboration.perform_action(role, "accept").status_code == 409
    assert collaboration.perform_action(role, "cancel").status_code == 200


def test_slots_used_equals_slot_holding_collaborations(create_collaboration, session):
    class SlotsMachine(RuleBasedStateMachine):
        collaborations = Bundle("collaborations")

        def __init__(self):
            super().__init__()
            self.campaign = CampaignFactory(slots=2)

        @precondition(lambda self: self.campaign.state is CampaignState.OPEN)
        @rule(target=collaborations, stage=st.sampled_from(["applied", "requested", "approved"]))
        def start_collaboration(self, stage):
            return create_collaboration(stage, campaign=self.campaign)

        @rule(
            collaboration=collaborations, role=st.sampled_from(["creator", "brand"]), data=st.data()
        )
        def perform_allowed_action(self, collaboration, role, data):
            if actions := collaboration.get_detail(role)["allowedActions"]:
                response = collaboration.perform_action(role, data.draw(st.sampled_from(actions)))
                assert response.status_code in (200, 201, 409)

        @rule()
        def reopen_campaign(self):
            if self.campaign.slots_used < self.campaign.slots:
                self.campaign.state = CampaignState.OPEN
                session.commit()

        @invariant()
        def check_slots_used(self):
            session.refresh(self.campaign)
            states = session.scalars(select(Collaboration.state).filter_by(campaign=self.campaign))
            expected_count = sum(state in EXPECTED_SLOT_HOLDING_STATES for state in states)
            assert self.campaign.slots_used == expected_count <= self.campaign.slots

    run_state_machine_as_test(
        SlotsMachine, settings=settings(max_examples=15, stateful_step_count=40)
    )
