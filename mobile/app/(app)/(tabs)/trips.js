export { TripsScreen as default } from '../../../src/features/trips/TripsScreen';
