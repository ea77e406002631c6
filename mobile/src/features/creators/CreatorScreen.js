import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '../../api';
import { useAccount } from '../../auth';
import {
  ActionMenu,
  Button,
  Column,
  QueryState,
  Skeleton,
  SkeletonGroup,
  StackScreen,
} from '../../components';
import { radius, spacing } from '../../theme';
import { startConversation } from '../chat';
import { createBlockAction, createReportAction } from '../safety';
import { AVATAR_SIZE, CreatorProfile } from './CreatorProfile';

function CreatorSkeleton() {
  return (
    <SkeletonGroup style={{ gap: spacing.xl }}>
      <Column gap="md" align="center">
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.full} />
        <Skeleton width="50%" height={24} />
        <Skeleton width="30%" />
      </Column>
      <Skeleton height={74} borderRadius={radius.card} />
      <Column gap="md">
        <Skeleton width="25%" height={20} />
        <Skeleton />
        <Skeleton width="70%" />
      </Column>
      <Skeleton height={130} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

function SafetyMenu({ creator: { id, displayName } }) {
  const actions = [
    createReportAction('creator', id),
    createBlockAction('creator', { userId: id, name: displayName }),
  ];
  return <ActionMenu title={displayName} actions={actions} />;
}

export function CreatorScreen() {
  const { id } = useLocalSearchParams();
  const isBrand = useAccount()?.role === 'brand';
  const query = useApiQuery('/creators/{creator_id}', { path: { creator_id: id } });
  const hasActions = isBrand && Boolean(query.data);
  return (
    <StackScreen
      title="Creator"
      actions={hasActions && <SafetyMenu creator={query.data} />}
      footer={
        hasActions && (
          <Button
            icon="chat-outline"
            label="Message"
            onPress={() => startConversation({ creatorId: id })}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<CreatorSkeleton />}>
        {(creator) => <CreatorProfile creator={creator} />}
      </QueryState>
    </StackScreen>
  );
}
