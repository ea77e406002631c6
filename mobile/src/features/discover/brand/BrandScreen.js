import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useApiQuery, useInvalidatePaths, usePaginatedQuery } from '../../../api';
import { useAccount } from '../../../auth';
import {
  ActionMenu,
  Avatar,
  Button,
  Column,
  Divider,
  EmptyState,
  QueryState,
  Row,
  Skeleton,
  SkeletonGroup,
  StackScreen,
  Text,
} from '../../../components';
import { formatBrandDetails } from '../../../lib';
import { radius, spacing } from '../../../theme';
import { startConversation } from '../../chat';
import { createBlockAction, createReportAction } from '../../safety';
import { CampaignCardSkeleton } from '../cards/CampaignCard';
import { CampaignList } from '../cards/CampaignList';
import { SaveButton } from '../saved/SaveButton';

const LOGO_SIZE = 72;

function BrandSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Row gap="lg">
        <Skeleton width={LOGO_SIZE} height={LOGO_SIZE} borderRadius={radius.sheet} />
        <Column flex={1} gap="sm">
          <Skeleton width="70%" height={24} />
          <Skeleton width="50%" />
        </Column>
      </Row>
      <Skeleton />
      <Skeleton width="80%" />
      <CampaignCardSkeleton />
    </SkeletonGroup>
  );
}

function BrandActions({ brand }) {
  const actions = [
    createReportAction('brand', brand.id),
    createBlockAction('brand', { userId: brand.ownerUserId, name: brand.name }),
  ];
  return (
    <>
      <SaveButton targetType="brand" target={brand} name={brand.name} />
      <ActionMenu title={brand.name} actions={actions} />
    </>
  );
}

function BrandProfile({ brand }) {
  return (
    <Column gap="lg" style={styles.profile}>
      <Row gap="lg">
        <Avatar kind="brand" name={brand.name} image={brand.logo} size={LOGO_SIZE} />
        <Column flex={1} gap="xs">
          <Text variant="headline">{brand.name}</Text>
          <Text variant="bodySmall" muted>
            {formatBrandDetails(brand)}
          </Text>
        </Column>
      </Row>
      {brand.description ? <Text>{brand.description}</Text> : null}
      <Divider />
      <Text variant="section">Open campaigns</Text>
    </Column>
  );
}

export function BrandScreen() {
  const { id } = useLocalSearchParams();
  const isCreator = useAccount().role === 'creator';
  const invalidatePaths = useInvalidatePaths();
  const params = { path: { brand_id: id } };
  const brandQuery = useApiQuery('/brands/{brand_id}', params);
  const campaignsQuery = usePaginatedQuery('/brands/{brand_id}/campaigns', params);

  const hasActions = isCreator && Boolean(brandQuery.data);
  const messageButton = (
    <Button
      label="Message"
      icon="chat-outline"
      onPress={() => startConversation({ brandId: id })}
    />
  );
  const empty = (
    <EmptyState
      icon="bullhorn-outline"
      title="Nothing open right now"
      message={isCreator ? 'Save this brand for later, or send them an idea.' : undefined}
    />
  );

  return (
    <StackScreen
      title="Brand"
      scroll={false}
      actions={hasActions && <BrandActions brand={brandQuery.data} />}
      footer={hasActions && messageButton}
    >
      <View style={styles.fill}>
        <QueryState query={brandQuery} skeleton={<BrandSkeleton />}>
          {(brand) => (
            <CampaignList
              query={campaignsQuery}
              header={<BrandProfile brand={brand} />}
              empty={empty}
              onRefresh={() => invalidatePaths('/brands')}
            />
          )}
        </QueryState>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  skeleton: { gap: spacing.lg, padding: spacing.lg },
  profile: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
