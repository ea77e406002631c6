import { useCompleteList, usePaginatedQuery } from '../../api';

export function useApplicantCampaigns() {
  return useCompleteList('/applicants/campaigns');
}

export function useApplicants(campaignId) {
  return usePaginatedQuery('/campaigns/{campaign_id}/applicants', {
    path: { campaign_id: campaignId },
  });
}
