export { CampaignSummary } from './campaign/CampaignSummary';
export { useOpenTripInDiscover } from './search/useOpenTripInDiscover';
