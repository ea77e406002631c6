export { CampaignScreen as default } from '../../../src/features/discover/campaign/CampaignScreen';
