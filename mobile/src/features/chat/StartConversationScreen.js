import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useApiMutation, useIsOnline } from '../../api';
import { QueryState, StackScreen } from '../../components';
import { ThreadSkeleton } from './conversation/ThreadSkeleton';
import { useInboxQuery } from './queries';

/** Finds or creates the conversation with `brandId` or `creatorId`, then replaces itself. */
export function StartConversationScreen() {
  const { brandId, creatorId, collaborationId } = useLocalSearchParams();
  const isOnline = useIsOnline();
  const { items: inboxRows } = useInboxQuery();
  const { mutate, data, error, isError, isIdle, reset } = useApiMutation('post', '/conversations', {
    invalidates: ['/conversations'],
  });

  useEffect(() => {
    if (isOnline && isIdle) mutate({ body: { brandId, creatorId, collaborationId } });
    if (!isOnline && isError) reset();
  }, [isOnline, isIdle, isError, mutate, reset, brandId, creatorId, collaborationId]);

  // Without the server, a conversation that the inbox already lists still opens.
  const cachedConversation =
    !isOnline || error?.status === 0
      ? inboxRows.find((row) => (brandId ? row.brandId === brandId : row.creatorId === creatorId))
      : undefined;
  const query = { data: data ?? cachedConversation, error, isError, refetch: reset };

  return (
    <StackScreen
      title="Conversation"
      scroll={false}
      offlineMessage="Offline. Reconnect to start chatting."
    >
      <QueryState query={query} skeleton={<ThreadSkeleton />}>
        {({ id }) => <Redirect href={`/conversation/${id}`} />}
      </QueryState>
    </StackScreen>
  );
}
