import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '../../api';
import { Column, QueryScreen, Skeleton, SkeletonGroup } from '../../components';
import { radius, spacing } from '../../theme';
import { TripForm } from './TripForm';

const FIELD_HEIGHTS = [48, 48, 48, 112];

function FormSkeleton() {
  return (
    <SkeletonGroup style={{ gap: spacing.xl }}>
      {FIELD_HEIGHTS.map((height, index) => (
        <Column key={index} gap="md">
          <Skeleton width="20%" />
          <Skeleton height={height} borderRadius={radius.control} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

function StoredTripEditor({ id }) {
  const query = useApiQuery('/trips/{trip_id}', { path: { trip_id: id } }, { staleTime: 0 });
  return (
    <QueryScreen title="Edit trip" query={query} skeleton={<FormSkeleton />}>
      {(trip) => <TripForm title="Edit trip" trip={trip} />}
    </QueryScreen>
  );
}

export function TripEditorScreen() {
  const { id } = useLocalSearchParams();
  return id ? <StoredTripEditor id={id} /> : <TripForm title="New trip" />;
}
