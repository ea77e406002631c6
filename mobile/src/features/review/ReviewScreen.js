import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApiQuery, useInvalidatePaths, usePaginatedQuery } from '../../api';
import {
  EmptyState,
  IconButton,
  PaginatedList,
  SegmentedControl,
  TabScreen,
} from '../../components';
import { spacing } from '../../theme';
import { CreatorCardSkeleton } from '../creators';
import { QUEUES } from './queues';

// Other reviewers work on the same queues, so a cached page is refetched whenever it is shown.
const SHARED_DATA_OPTIONS = { staleTime: 0 };

function Queue({ queue: { path, ItemCard, getKey, empty } }) {
  const query = usePaginatedQuery(path, {}, SHARED_DATA_OPTIONS);
  const invalidatePaths = useInvalidatePaths();
  const refresh = () => invalidatePaths('/reviews');
  return (
    <PaginatedList
      query={query}
      keyExtractor={getKey}
      // The key keeps a recycled row from inheriting another item's note or decision.
      renderItem={({ item }) => <ItemCard key={getKey(item)} item={item} />}
      skeleton={<CreatorCardSkeleton />}
      empty={<EmptyState {...empty} actionLabel="Check again" onAction={refresh} />}
      onRefresh={refresh}
    />
  );
}

export function ReviewScreen() {
  const [queueName, setQueueName] = useState('creators');
  const counts = useApiQuery('/reviews/counts', {}, SHARED_DATA_OPTIONS);
  const options = Object.entries(QUEUES).map(([value, { label }]) => ({
    value,
    label,
    count: counts.data?.[value],
  }));

  function handleSelect(name) {
    setQueueName(name);
    counts.refetch();
  }

  return (
    <TabScreen
      title="Review"
      actions={
        <>
          <IconButton
            icon="account-cancel-outline"
            label="Suspended accounts"
            onPress={() => router.push('/suspended-accounts')}
          />
          <IconButton icon="history" label="Decisions" onPress={() => router.push('/decisions')} />
        </>
      }
    >
      <SegmentedControl
        label="Queue"
        options={options}
        value={queueName}
        onChange={handleSelect}
        style={styles.segments}
      />
      <Queue key={queueName} queue={QUEUES[queueName]} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
