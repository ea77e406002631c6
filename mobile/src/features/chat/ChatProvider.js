import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { v4 as createUuid } from 'uuid';

import { useAdapters } from '../../adapters';
import { useApiClient, useInvalidatePaths, useSocket, useUploadFile } from '../../api';
import { useAccount } from '../../auth';
import { ChatContext, useChatEngine } from './ChatContext';
import { createChatEngine } from './engine';
import { useInboxQuery } from './queries';

const INBOX_REFRESH_DELAY_MS = 250;
const PREFETCH_CONVERSATION_COUNT = 10;
const UUID_BYTE_COUNT = 16;

// Hermes has no global `crypto` for uuid to use.
const generateId = () => createUuid({ random: getRandomBytes(UUID_BYTE_COUNT) });

/** Merges the calls to `schedule` within `delayMs` into one call to `callback`. */
function createBatcher(callback, delayMs) {
  let timer = null;
  function cancel() {
    clearTimeout(timer);
    timer = null;
  }
  function schedule() {
    timer ??= setTimeout(() => {
      timer = null;
      callback();
    }, delayMs);
  }
  return { schedule, cancel };
}

/** Caches the latest conversations, so that they are readable offline without being opened. */
function HistoryPrefetcher() {
  const engine = useChatEngine();
  const { items: conversations } = useInboxQuery();
  useEffect(() => {
    for (const { id, lastMessage } of conversations.slice(0, PREFETCH_CONVERSATION_COUNT)) {
      if (lastMessage) engine.prefetchConversation(id, lastMessage.sequenceNumber);
    }
  }, [engine, conversations]);
  return null;
}

/** Runs the signed-in user's chat engine, whichever screen is open. */
export function ChatProvider({ children }) {
  const { id: userId } = useAccount();
  const { fileStore } = useAdapters();
  const client = useApiClient();
  const socket = useSocket();
  const uploadFile = useUploadFile();
  const invalidatePaths = useInvalidatePaths();

  // Reading a conversation also clears its notification.
  const inboxRefresh = useMemo(
    () =>
      createBatcher(
        () => invalidatePaths('/conversations', '/notifications'),
        INBOX_REFRESH_DELAY_MS,
      ),
    [invalidatePaths],
  );

  const engine = useMemo(
    () =>
      createChatEngine({
        userId,
        storage: AsyncStorage,
        socket,
        uploadFile,
        fileStore,
        generateId,
        onInboxChange: inboxRefresh.schedule,
        async fetchMessages(conversationId, query) {
          const { data } = await client.GET('/conversations/{conversation_id}/messages', {
            params: { path: { conversation_id: conversationId }, query },
          });
          return data;
        },
      }),
    [userId, socket, uploadFile, fileStore, client, inboxRefresh],
  );

  useEffect(() => {
    engine.setOnline(onlineManager.isOnline());
    engine.start();
    const unsubscribeOnline = onlineManager.subscribe(engine.setOnline);
    const unsubscribeForeground = focusManager.subscribe((isForeground) => {
      if (isForeground) engine.resume();
    });
    return () => {
      unsubscribeOnline();
      unsubscribeForeground();
      engine.stop();
      inboxRefresh.cancel();
    };
  }, [engine, inboxRefresh]);

  return (
    <ChatContext value={engine}>
      <HistoryPrefetcher />
      {children}
    </ChatContext>
  );
}
