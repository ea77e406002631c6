import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '../../api';
import { Column, QueryState, Skeleton, SkeletonGroup, StackScreen } from '../../components';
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
  if (query.data) return <TripForm title="Edit trip" trip={query.data} />;
  return (
    <StackScreen title="Edit trip">
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </StackScreen>
  );
}

export function TripEditorScreen() {
  const { id } = useLocalSearchParams();
  return id ? <StoredTripEditor id={id} /> : <TripForm title="New trip" />;
}
