import { router, useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '../../api';
import {
  AccountAvatar,
  Button,
  CancelledCollaborations,
  Column,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  Skeleton,
  SkeletonGroup,
  StackScreen,
  Text,
  useToast,
} from '../../components';
import { radius, spacing } from '../../theme';
import { useBlockMutation } from './queries';

const AVATAR_SIZE = 72;
const HIDDEN_CONTENT_BY_ROLE = {
  brand: 'You won’t see their campaigns, and they won’t see your trips.',
  creator: 'You won’t see their trips, and they won’t see your campaigns.',
};

function BlockSkeleton() {
  return (
    <SkeletonGroup style={{ gap: spacing.xl }}>
      <Column gap="md" align="center">
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.full} />
        <Skeleton width="60%" height={24} />
      </Column>
      <Skeleton height={240} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

function BlockSummary({ preview }) {
  const { account } = preview;
  return (
    <>
      <Column gap="md" align="center">
        <AccountAvatar account={account} size={AVATAR_SIZE} />
        <Text variant="headline" align="center">
          Block {account.name}?
        </Text>
      </Column>
      {preview.totalCount > 0 && <CancelledCollaborations {...preview} />}
      <ListGroup>
        <ListRow
          icon="chat-remove-outline"
          title="No more contact"
          subtitle="Neither of you can send the other messages, applications or requests."
        />
        <ListRow
          icon="eye-off-outline"
          title="Hidden from each other"
          subtitle={HIDDEN_CONTENT_BY_ROLE[account.role]}
        />
        <ListRow
          icon="bell-off-outline"
          title="We don’t announce the block"
          subtitle="Unblock any time from Profile. Cancelled collaborations stay cancelled."
        />
      </ListGroup>
    </>
  );
}

export function BlockScreen() {
  const { userId, name } = useLocalSearchParams();
  const toast = useToast();
  const params = { path: { user_id: userId } };
  // The user must confirm against the current list, never a cached one.
  const preview = useApiQuery('/blocks/{user_id}/preview', params, {
    gcTime: 0,
    meta: { persist: false },
  });
  const block = useBlockMutation('put');

  function handleBlocked() {
    toast.success(`${preview.data.account.name} is blocked`);
    // The screens beneath this one can show the blocked account, so return to the tabs.
    if (router.canDismiss()) router.dismissAll();
    else router.replace('/');
  }

  return (
    <StackScreen
      title="Block"
      offlineMessage={`Offline. Reconnect to block ${name ?? 'this account'}.`}
      footer={
        preview.data?.isBlocked === false && (
          <Button
            requiresConnection
            variant="destructive"
            label={preview.data.totalCount > 0 ? 'Block and cancel' : 'Block'}
            loading={block.isPending}
            onPress={() => block.mutateAsync({ params }).then(handleBlocked, toast.error)}
          />
        )
      }
    >
      <QueryState query={preview} skeleton={<BlockSkeleton />}>
        {(data) =>
          data.isBlocked ? (
            <EmptyState
              icon="cancel"
              title={`${data.account.name} is blocked`}
              message="They can’t contact you on Staytale."
              actionLabel="See blocked accounts"
              onAction={() => router.replace('/blocked')}
            />
          ) : (
            <BlockSummary preview={data} />
          )
        }
      </QueryState>
    </StackScreen>
  );
}
