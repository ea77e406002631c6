import { usePaginatedQuery } from '../../api';

/** Campaigns with applicants come first. */
export function useApplicantCampaigns() {
  return usePaginatedQuery('/applicants/campaigns');
}

export function useApplicants(campaignId) {
  return usePaginatedQuery('/campaigns/{campaign_id}/applicants', {
    path: { campaign_id: campaignId },
  });
}
