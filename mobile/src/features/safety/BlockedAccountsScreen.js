import { useIsOnline, usePaginatedQuery } from '../../api';
import {
  AccessoryRow,
  AccountAvatar,
  Button,
  Card,
  EmptyState,
  navigateBack,
  PaginatedList,
  Row,
  SkeletonList,
  StackScreen,
  Text,
  useRunAction,
} from '../../components';
import { formatDate } from '../../lib';
import { spacing } from '../../theme';
import { useBlockMutation } from './queries';

const getUserId = ({ account }) => account.userId;

function BlockedAccountRow({ block: { account, createdAt } }) {
  const isOnline = useIsOnline();
  const runAction = useRunAction();
  const unblock = useBlockMutation('delete');

  function handleUnblock() {
    const confirmation = {
      title: `Unblock ${account.name}?`,
      message: 'You’ll be able to see and contact each other again.',
      confirmLabel: 'Unblock',
    };
    runAction(() => unblock.mutateAsync({ params: { path: { user_id: account.userId } } }), {
      confirmation,
      successMessage: `${account.name} is unblocked`,
    });
  }

  const unblockButton = (
    <Button
      compact
      disabled={!isOnline}
      variant="secondary"
      label="Unblock"
      aria-label={`Unblock ${account.name}`}
      loading={unblock.isPending}
      onPress={handleUnblock}
    />
  );

  return (
    <Card>
      <Row gap="md">
        <AccountAvatar account={account} size={44} />
        <AccessoryRow accessory={unblockButton}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {account.name}
          </Text>
          <Text variant="caption" muted>
            Blocked {formatDate(createdAt)}
          </Text>
        </AccessoryRow>
      </Row>
    </Card>
  );
}

export function BlockedAccountsScreen() {
  const blocks = usePaginatedQuery('/blocks');
  return (
    <StackScreen
      title="Blocked accounts"
      scroll={false}
      offlineMessage="Offline. Reconnect to unblock."
    >
      <PaginatedList
        query={blocks}
        keyExtractor={getUserId}
        renderItem={({ item }) => <BlockedAccountRow key={getUserId(item)} block={item} />}
        header={
          blocks.items.length > 0 && (
            <Text variant="bodySmall" muted style={{ paddingVertical: spacing.sm }}>
              These accounts can’t contact you.
            </Text>
          )
        }
        skeleton={<SkeletonList count={3} imageSize={44} round />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on their page or your conversation."
            actionLabel="Go back"
            onAction={navigateBack}
          />
        }
      />
    </StackScreen>
  );
}
