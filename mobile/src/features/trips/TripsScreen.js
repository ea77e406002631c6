import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { usePaginatedQuery } from '../../api';
import {
  Column,
  EmptyState,
  IconButton,
  PaginatedList,
  SegmentedControl,
  SkeletonList,
  TabScreen,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { TripCard } from './TripCard';

const SEGMENTS = [
  { value: 'planned', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function openNewTrip() {
  router.push('/trip-editor');
}

function NoUpcomingTrips({ hasPastTrips }) {
  return (
    <EmptyState
      icon="bag-suitcase-outline"
      title="Where to next?"
      message="Share your plans to find campaigns and get invited along your route."
      actionLabel={hasPastTrips ? 'Add a trip' : 'Add your first trip'}
      onAction={openNewTrip}
    />
  );
}

export function TripsScreen() {
  const { segment } = useLocalSearchParams();
  const plannedTrips = usePaginatedQuery('/trips', { query: { state: 'planned' } });
  const pastTrips = usePaginatedQuery('/trips', { query: { state: 'past' } });
  const hasPastTrips = pastTrips.items.length > 0;
  const state = segment === 'past' && hasPastTrips ? 'past' : 'planned';
  const caption =
    state === 'past'
      ? 'Only you can see trips that have ended.'
      : 'Brands on your route can see these and invite you.';
  const trips = state === 'past' ? pastTrips : plannedTrips;

  return (
    <TabScreen
      title="Trips"
      actions={<IconButton variant="accent" icon="plus" label="Add trip" onPress={openNewTrip} />}
    >
      <Column gap="md" style={styles.header}>
        {hasPastTrips && (
          <SegmentedControl
            label="Trips"
            options={SEGMENTS}
            value={state}
            onChange={(value) => router.setParams({ segment: value })}
          />
        )}
        {trips.items.length > 0 && (
          <Text variant="bodySmall" muted>
            {caption}
          </Text>
        )}
      </Column>
      <PaginatedList
        key={state}
        query={trips}
        renderItem={({ item }) => <TripCard trip={item} />}
        skeleton={<SkeletonList count={4} />}
        empty={<NoUpcomingTrips hasPastTrips={hasPastTrips} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
