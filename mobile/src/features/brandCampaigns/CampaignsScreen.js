import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  IconButton,
  PaginatedList,
  SegmentedControl,
  SkeletonList,
  TabScreen,
} from '../../components';
import { spacing } from '../../theme';
import { COVER_SIZE, OwnCampaignCard } from './OwnCampaignCard';
import { useOwnCampaigns } from './queries';
import { openCampaignEditor } from './useCampaignActions';

const SEGMENTS = [
  {
    value: 'all',
    label: 'All',
    emptyTitle: 'Host your first creator',
    emptyMessage: 'Say what you offer and what you’d like in return. It takes a few minutes.',
  },
  {
    value: 'open',
    label: 'Open',
    emptyTitle: 'Nothing is open',
    emptyMessage: 'Publish a campaign so that creators can find you on Discover.',
  },
  {
    value: 'draft',
    label: 'Drafts',
    emptyTitle: 'No drafts',
    emptyMessage: 'A campaign you save before publishing waits for you here.',
  },
  {
    value: 'closed',
    label: 'Closed',
    emptyTitle: 'No closed campaigns',
    emptyMessage: 'A campaign moves here when it fills up or you close it.',
  },
];

export function CampaignsScreen() {
  const params = useLocalSearchParams();
  const segment = SEGMENTS.find(({ value }) => value === params.segment) ?? SEGMENTS[0];
  const campaigns = useOwnCampaigns(segment.value === 'all' ? undefined : segment.value);
  return (
    <TabScreen
      title="Campaigns"
      actions={
        <IconButton
          variant="accent"
          icon="plus"
          label="New campaign"
          onPress={() => openCampaignEditor()}
        />
      }
    >
      <SegmentedControl
        label="Campaign status"
        options={SEGMENTS}
        value={segment.value}
        onChange={(value) => router.setParams({ segment: value })}
        style={styles.segments}
      />
      <PaginatedList
        key={segment.value}
        query={campaigns}
        renderItem={({ item }) => <OwnCampaignCard campaign={item} />}
        skeleton={<SkeletonList imageSize={COVER_SIZE} />}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title={segment.emptyTitle}
            message={segment.emptyMessage}
            actionLabel="Create a campaign"
            onAction={openCampaignEditor}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
