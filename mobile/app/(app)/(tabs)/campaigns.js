export { CampaignsScreen as default } from '../../../src/features/brandCampaigns/CampaignsScreen';
