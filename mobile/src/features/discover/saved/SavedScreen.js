import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePaginatedQuery } from '../../../api';
import {
  Avatar,
  Card,
  EmptyState,
  ListRow,
  PaginatedList,
  Row,
  SegmentedControl,
  SkeletonList,
  StackScreen,
} from '../../../components';
import { formatBrandDetails } from '../../../lib';
import { spacing } from '../../../theme';
import { CampaignList } from '../cards/CampaignList';
import { SaveButton } from './SaveButton';

const SEGMENTS = [
  { value: 'campaigns', label: 'Campaigns' },
  { value: 'brands', label: 'Brands' },
];

function NothingSaved({ title, message }) {
  return (
    <EmptyState
      icon="bookmark-outline"
      title={title}
      message={message}
      actionLabel="Discover campaigns"
      onAction={() => router.dismissTo('/discover')}
    />
  );
}

function renderBrand({ item: brand }) {
  return (
    <Card padded={false}>
      <Row gap="xs" style={styles.brand}>
        <ListRow
          leading={<Avatar kind="brand" name={brand.name} image={brand.logo} />}
          title={brand.name}
          subtitle={formatBrandDetails(brand)}
          trailing={null}
          onPress={() => router.push(`/brand/${brand.id}`)}
          style={styles.brandLink}
        />
        <SaveButton targetType="brand" target={brand} name={brand.name} />
      </Row>
    </Card>
  );
}

function SavedCampaigns() {
  const query = usePaginatedQuery('/saved/campaigns');
  const empty = (
    <NothingSaved
      title="No saved campaigns"
      message="Tap the bookmark on a campaign to keep it here."
    />
  );
  return <CampaignList query={query} empty={empty} />;
}

function SavedBrands() {
  const query = usePaginatedQuery('/saved/brands');
  const empty = (
    <NothingSaved
      title="No saved brands"
      message="Tap the bookmark on a brand’s page to keep it here."
    />
  );
  return (
    <PaginatedList
      query={query}
      renderItem={renderBrand}
      skeleton={<SkeletonList imageSize={48} />}
      empty={empty}
    />
  );
}

export function SavedScreen() {
  const [segment, setSegment] = useState('campaigns');
  return (
    <StackScreen title="Saved" scroll={false}>
      <SegmentedControl
        label="Saved items"
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      {segment === 'campaigns' ? <SavedCampaigns /> : <SavedBrands />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.md },
  brand: { paddingRight: spacing.sm },
  brandLink: { flex: 1, paddingRight: 0 },
});
