export { CAMPAIGN_PATHS } from './queries';
export { SlotProgress } from './SlotProgress';
