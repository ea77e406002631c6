export { useOpenTripInDiscover } from './search/useOpenTripInDiscover';
