export { TripEditorScreen as default } from '../../src/features/trips/TripEditorScreen';
