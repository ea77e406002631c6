export { SlotProgress } from './SlotProgress';
