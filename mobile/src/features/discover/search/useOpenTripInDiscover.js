import { router } from 'expo-router';

import { getTripFilters } from './filters';
import { useSearchStore } from './searchStore';

/** Returns `openTrip(trip)`, which shows Discover filtered to its destination and dates. */
export function useOpenTripInDiscover() {
  const updateFilters = useSearchStore((state) => state.updateFilters);
  return function openTrip(trip) {
    updateFilters(getTripFilters(trip));
    router.navigate('/discover');
  };
}
