import { useEffect } from 'react';

import { useIsOnline } from '../../../api';
import { PageStatus } from '../../../components';
import { useChatEngine, useChatState } from '../ChatContext';
import { selectHistory } from '../engine';

const MESSAGES = {
  loading: 'Loading earlier messages',
  failed: 'We couldn’t load earlier messages.',
  offline: 'Earlier messages will load when you’re back online.',
};

/** The top of a thread that has more history on the server. */
export function OlderMessagesStatus({ conversationId }) {
  const engine = useChatEngine();
  const isOnline = useIsOnline();
  const status = useChatState((state) => selectHistory(state, conversationId).olderStatus);

  // The list asks for a page once, so a request that failed offline is repeated on reconnecting.
  useEffect(() => {
    const { olderStatus } = selectHistory(engine.store.getState(), conversationId);
    if (isOnline && olderStatus === 'error') engine.loadOlderMessages(conversationId);
  }, [engine, conversationId, isOnline]);

  return (
    <PageStatus
      messages={MESSAGES}
      hasFailed={status === 'error'}
      onRetry={() => engine.loadOlderMessages(conversationId)}
    />
  );
}
