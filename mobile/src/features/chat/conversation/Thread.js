import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAccount } from '../../../auth';
import { EmptyState, QueryState } from '../../../components';
import { getToday } from '../../../lib';
import { useChatEngine, useChatState } from '../ChatContext';
import { selectHistory, selectThread } from '../engine';
import { MessageList } from './MessageList';
import { buildThreadRows } from './threadRows';
import { ThreadSkeleton } from './ThreadSkeleton';

const subscribeToForeground = (listener) => focusManager.subscribe(listener);
const getIsForeground = () => focusManager.isFocused();

/** Marks `messages` as read, but only while this screen is on top and the app in the foreground. */
function useReadMarker(conversationId, { messages, status }) {
  const engine = useChatEngine();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForeground, getIsForeground);
  // Opening places the unread divider from the read marker, so the marker moves only afterwards.
  const isOpen = status !== 'idle';
  useEffect(() => {
    if (isOpen && isFocused && isForeground) engine.markRead(conversationId);
  }, [engine, conversationId, messages, isOpen, isFocused, isForeground]);
}

/**
 * A conversation's messages, or its loading, error, offline or empty state. `sendCount` counts the
 * messages sent since opening: each scrolls to the latest, and the first ends the unread divider.
 */
export function Thread({ conversationId, peerName, sendCount }) {
  const engine = useChatEngine();
  const { id: userId } = useAccount();
  const messages = useChatState((state) => selectThread(state, conversationId));
  const history = useChatState((state) => selectHistory(state, conversationId));
  const { status, peerLastReadSequenceNumber } = history;
  const unreadAfterSequenceNumber = sendCount > 0 ? null : history.unreadAfterSequenceNumber;

  useEffect(() => engine.openConversation(conversationId), [engine, conversationId]);
  useReadMarker(conversationId, history);

  // Returning to the foreground renders again, which may be on a later day.
  const today = getToday();
  const rows = useMemo(
    () =>
      buildThreadRows(messages, {
        userId,
        today,
        peerLastReadSequenceNumber,
        unreadAfterSequenceNumber,
      }),
    [messages, userId, today, peerLastReadSequenceNumber, unreadAfterSequenceNumber],
  );

  if (rows.length > 0) {
    return <MessageList conversationId={conversationId} rows={rows} sendCount={sendCount} />;
  }

  const query = {
    data: status === 'ready' ? rows : undefined,
    isError: status === 'error',
    refetch: () => engine.reloadConversation(conversationId),
  };
  return (
    <ScrollView contentContainerStyle={styles.grow} keyboardShouldPersistTaps="handled">
      <QueryState query={query} skeleton={<ThreadSkeleton />}>
        {() => (
          <EmptyState
            icon="hand-wave-outline"
            title="Say hello"
            message={`This is the start of your conversation${peerName ? ` with ${peerName}` : ''}.`}
          />
        )}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
