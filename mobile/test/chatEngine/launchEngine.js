import { randomUUID } from 'node:crypto';

import { createChatEngine, selectHistory, selectThread } from '../../src/features/chat/engine';
import { createMemoryStorage } from './createMemoryStorage';
import { CONVERSATION_ID, USER_ID } from './FakeChatServer';

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Connects `server`'s socket and lets the engine react. */
export async function reconnectSocket(server) {
  server.socket.connect();
  await advanceTime();
}

/** What survives an app restart. `files` holds the paths in the document directory. */
export function createDevice() {
  const files = new Set();
  const fileStore = {
    async saveFile() {
      const path = randomUUID();
      files.add(path);
      return path;
    },
    getFileUri: async (path) => `file:///documents/${path}`,
    deleteFile: async (path) => void files.delete(path),
  };
  return { storage: createMemoryStorage(), files, fileStore };
}

/** Starts an engine against `server`. Needs Jest's fake timers. */
export async function launchEngine(server, options = {}) {
  const { device = createDevice(), userId = USER_ID, isConnected = true } = options;
  server.socket.connected = isConnected;
  const onInboxChange = jest.fn();
  const engine = createChatEngine({
    userId,
    storage: device.storage,
    fileStore: device.fileStore,
    socket: server.socket,
    fetchMessages: server.fetchMessages,
    uploadFile: server.uploadFile,
    generateId: randomUUID,
    onInboxChange,
  });
  await engine.start();
  await advanceTime();

  const getThread = (conversationId = CONVERSATION_ID) =>
    selectThread(engine.store.getState(), conversationId);

  async function sendMessage(fields) {
    await engine.sendMessage({ conversationId: CONVERSATION_ID, ...fields });
    await advanceTime();
  }

  return {
    engine,
    device,
    onInboxChange,
    getThread,
    getHistory: () => selectHistory(engine.store.getState(), CONVERSATION_ID),
    getSequenceNumbers: () => getThread().map((message) => message.sequenceNumber),
    sendMessage,
    sendText: (text) => sendMessage({ text }),
    async openConversation(conversationId = CONVERSATION_ID) {
      const closeConversation = engine.openConversation(conversationId);
      await advanceTime();
      return closeConversation;
    },
    /** Ends this engine as a killed app would, and starts another on the same device. */
    async restart(restartOptions) {
      const storage = createMemoryStorage(new Map(device.storage.values));
      await engine.stop();
      return launchEngine(server, { device: { ...device, storage }, ...restartOptions });
    },
  };
}
