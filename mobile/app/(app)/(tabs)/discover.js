export { DiscoverScreen as default } from '../../../src/features/discover/search/DiscoverScreen';
