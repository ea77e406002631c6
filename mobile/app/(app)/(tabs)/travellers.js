export { TravellersScreen as default } from '../../../src/features/travellers/TravellersScreen';
