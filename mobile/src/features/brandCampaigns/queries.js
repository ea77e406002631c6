import { usePaginatedQuery } from '../../api';

/** The reads that change with a campaign's fields, state or slots. */
export const CAMPAIGN_PATHS = ['/me/campaigns', '/campaigns', '/applicants', '/brands'];

/** Reads the brand's campaigns in `state`, or all of them. */
export function useOwnCampaigns(state) {
  return usePaginatedQuery('/me/campaigns', { query: { state } });
}
