import { useApiMutation, useCompleteList, usePaginatedQuery } from '../../api';
import { CAMPAIGN_PATHS } from '../brandCampaigns';

const AFFECTED_PATHS = [...CAMPAIGN_PATHS, '/collaborations'];

export function useApplicantCampaigns() {
  return useCompleteList('/applicants/campaigns');
}

export function useApplicants(campaignId) {
  return usePaginatedQuery('/campaigns/{campaign_id}/applicants', {
    path: { campaign_id: campaignId },
  });
}

/** @param {'accept' | 'decline'} decision */
export function useDecisionMutation(decision) {
  return useApiMutation('post', `/collaborations/{collaboration_id}/${decision}`, {
    invalidates: AFFECTED_PATHS,
  });
}
