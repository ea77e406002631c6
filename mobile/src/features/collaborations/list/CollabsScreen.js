import { router, useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../../auth';
import {
  EmptyState,
  PaginatedList,
  SegmentedControl,
  SkeletonList,
  TabScreen,
} from '../../../components';
import { spacing } from '../../../theme';
import { useCollaborations, useSegmentCounts } from '../queries';
import { CollaborationRow, COVER_SIZE } from './CollaborationRow';
import { getInitialSegment, SEGMENTS } from './segments';

function EmptySegment({ segment, role }) {
  const { icon, emptyTitle, [role]: content } = SEGMENTS[segment];
  return (
    <EmptyState
      icon={icon}
      title={emptyTitle}
      message={content.message}
      actionLabel={content.actionLabel}
      onAction={() => router.navigate(content.href)}
    />
  );
}

/** The counts choose the segment at first, and again if it is empty while the screen is hidden. */
function useSegment(countsBySegment) {
  const isFocused = useIsFocused();
  const [segment, setSegment] = useState(null);
  if (countsBySegment && (!segment || (!isFocused && countsBySegment[segment].count === 0))) {
    const initialSegment = getInitialSegment(countsBySegment);
    if (initialSegment !== segment) setSegment(initialSegment);
  }
  return { segment: segment ?? 'active', selectSegment: setSegment };
}

export function CollabsScreen() {
  const { role } = useAccount();
  const counts = useSegmentCounts();
  const countsBySegment =
    counts.data && Object.fromEntries(counts.data.items.map((item) => [item.segment, item]));
  const { segment, selectSegment } = useSegment(countsBySegment);
  const collaborations = useCollaborations(segment, { enabled: !counts.isLoading });

  const options = Object.entries(SEGMENTS).map(([value, { label }]) => ({
    value,
    label,
    count: countsBySegment?.[value].count,
    needsAttention: countsBySegment?.[value].ownTurnCount > 0,
  }));
  const renderItem = useCallback(
    ({ item }) => <CollaborationRow collaboration={item} role={role} />,
    [role],
  );

  return (
    <TabScreen title="Collabs">
      <SegmentedControl
        label="Collaborations"
        options={options}
        value={segment}
        onChange={selectSegment}
        style={styles.segments}
      />
      <PaginatedList
        key={segment}
        query={collaborations}
        renderItem={renderItem}
        skeleton={<SkeletonList imageSize={COVER_SIZE} />}
        empty={<EmptySegment segment={segment} role={role} />}
        onRefresh={() => Promise.all([collaborations.refetch(), counts.refetch()])}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
