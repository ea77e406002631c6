import { useEffect } from 'react';

import { useApiMutation, usePaginatedQuery } from '../../api';
import { CAMPAIGN_PATHS } from '../brandCampaigns';

const AFFECTED_PATHS = [...CAMPAIGN_PATHS, '/collaborations'];

/** Reads every page, since any of the campaigns may be the selected one. */
export function useApplicantCampaigns() {
  const query = usePaginatedQuery('/applicants/campaigns');
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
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
