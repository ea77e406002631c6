import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MATCH_RADIUS_KM, usePaginatedQuery } from '../../api';
import { useAccount } from '../../auth';
import { Card, EmptyState, ListRow, PaginatedList, TabScreen } from '../../components';
import { spacing } from '../../theme';
import { CreatorCardSkeleton } from '../creators';
import { RequestSheet } from './RequestSheet';
import { TravellerCard } from './TravellerCard';
import { NO_FILTERS, TravellerFilters } from './TravellerFilters';

function LocationPrompt() {
  return (
    <Card padded={false} style={styles.prompt}>
      <ListRow
        icon="crosshairs-gps"
        title="Add your location"
        subtitle={`See who will be within ${MATCH_RADIUS_KM} km of you`}
        onPress={() => router.push('/edit-profile')}
      />
    </Card>
  );
}

function NoTravellers({ isFiltered, onClearFilters }) {
  return isFiltered ? (
    <EmptyState
      icon="map-search-outline"
      title="No travellers match"
      message="Try other dates or platforms, or see everyone heading your way."
      actionLabel="Clear filters"
      onAction={onClearFilters}
    />
  ) : (
    <EmptyState
      icon="map-marker-outline"
      title="No one is on the way yet"
      message="Creators appear here when they plan a trip near you."
      actionLabel="See your campaigns"
      onAction={() => router.navigate('/campaigns')}
    />
  );
}

export function TravellersScreen() {
  const needsLocation = useAccount()?.brand.lat === null;
  const [filters, setFilters] = useState(NO_FILTERS);
  const travellers = usePaginatedQuery('/travellers', { query: filters });
  // The invitee outlasts the sheet, so closing it by accident keeps the typed message.
  const [invitee, setInvitee] = useState(null);
  const [isInviting, setIsInviting] = useState(false);

  function handleRequest(traveller) {
    setInvitee(traveller);
    setIsInviting(true);
  }

  return (
    <TabScreen title="Travellers">
      <TravellerFilters filters={filters} onChange={setFilters} />
      <PaginatedList
        query={travellers}
        renderItem={({ item }) => (
          <TravellerCard traveller={item} onRequest={() => handleRequest(item)} />
        )}
        header={needsLocation && <LocationPrompt />}
        skeleton={<CreatorCardSkeleton />}
        empty={
          <NoTravellers
            isFiltered={Boolean(filters.startDate) || filters.platforms.length > 0}
            onClearFilters={() => setFilters(NO_FILTERS)}
          />
        }
      />
      {invitee && (
        <RequestSheet
          key={invitee.creator.id}
          visible={isInviting}
          traveller={invitee}
          onClose={() => setIsInviting(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ prompt: { marginBottom: spacing.md } });
