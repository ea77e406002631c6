export { CampaignEditorScreen as default } from '../../src/features/campaignEditor/CampaignEditorScreen';
