import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet, Button, Row, Text } from '../../../components';
import { formatCampaignCount, toOptions } from '../../../lib';
import { spacing } from '../../../theme';
import { SORTS } from './filters';
import { useCampaignCount } from './queries';
import { useSearchStore } from './searchStore';

/** The number of results and the sort control. */
export function ResultsHeader() {
  const filters = useSearchStore((state) => state.filters);
  const sort = useSearchStore((state) => state.sort);
  const setSort = useSearchStore((state) => state.setSort);
  const { data: count } = useCampaignCount(filters);
  const [isChoosingSort, setIsChoosingSort] = useState(false);

  const sortActions = toOptions(SORTS).map(({ value, label, icon }) => ({
    label,
    icon,
    selected: value === sort,
    onPress: () => setSort(value),
  }));

  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text variant="cardTitle" aria-live="polite">
        {count ? formatCampaignCount(count) : 'Campaigns'}
      </Text>
      <Button
        variant="link"
        icon="swap-vertical"
        label={SORTS[sort].label}
        aria-label={`Sort by: ${SORTS[sort].label}`}
        onPress={() => setIsChoosingSort(true)}
      />
      <ActionSheet
        visible={isChoosingSort}
        title="Sort by"
        actions={sortActions}
        onClose={() => setIsChoosingSort(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { rowGap: 0, marginBottom: spacing.xs } });
