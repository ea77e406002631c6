import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../src/api/client';
import { connectSocket, createSocket } from '../../src/api/socket';
import { createChatEngine, selectThread } from '../../src/features/chat/engine';
import { BACKOFF } from '../../src/features/chat/engine/retry';
import { createMemoryStorage } from './createMemoryStorage';
import { createDevice } from './launchEngine';

// Shorter than the app's delays, so that a run with hundreds of faults stays quick.
const ACK_TIMEOUT_MS = 500;
const RETRY_DELAYS = { minTimeout: 20, maxTimeout: 200 };
const PDF_CONTENT = '%PDF-1.4\n%%EOF\n';

/** One participant's app: the real engine, socket and HTTP client, with the socket on `proxy`. */
export class NetworkedApp {
  device = createDevice();
  sendAttemptCount = 0;

  constructor({ server, proxy, userId, token, onThreadChange }) {
    Object.assign(this, { server, proxy, userId, token, onThreadChange });
    this.client = createApiClient({ apiUrl: server.apiUrl, token });
  }

  fetchMessages = async (conversationId, query) => {
    const params = { path: { conversation_id: conversationId }, query };
    const { data } = await this.client.GET('/conversations/{conversation_id}/messages', { params });
    return data;
  };

  uploadFile = async ({ name }, { signal }) => {
    const body = new FormData();
    body.append('file', new Blob([PDF_CONTENT]), name);
    const headers = { Authorization: `Bearer ${this.token}` };
    const url = `${this.server.apiUrl}/uploads`;
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    if (!response.ok) throw Object.assign(new Error('Upload failed'), { status: response.status });
    return response.json();
  };

  async launch() {
    this.socket = createSocket({ apiUrl: this.proxy.url, token: this.token });
    this.socket.io.reconnectionDelay(RETRY_DELAYS.minTimeout);
    this.socket.io.reconnectionDelayMax(RETRY_DELAYS.maxTimeout);
    this.socket.onAnyOutgoing((eventName) => {
      if (eventName === 'message:send') this.sendAttemptCount += 1;
    });
    this.engine = createChatEngine({
      userId: this.userId,
      storage: this.device.storage,
      fileStore: this.device.fileStore,
      socket: this.socket,
      fetchMessages: this.fetchMessages,
      uploadFile: this.uploadFile,
      generateId: randomUUID,
      ackTimeoutMs: ACK_TIMEOUT_MS,
      backoff: { ...BACKOFF, ...RETRY_DELAYS },
    });
    this.unsubscribe = this.engine.store.subscribe(() => this.onThreadChange(this.getThread()));
    this.engine.openConversation(this.server.conversationId);
    await this.engine.start();
    this.disconnectSocket = connectSocket(this.socket, { onUnauthorized: () => {} });
  }

  /** Ends the app abruptly: writes that have not reached storage by now are lost. */
  async kill() {
    this.device.storage = createMemoryStorage(new Map(this.device.storage.values));
    this.proxy.disconnect();
    this.unsubscribe();
    this.disconnectSocket();
    await this.engine.stop();
  }

  getThread() {
    return selectThread(this.engine.store.getState(), this.server.conversationId);
  }
}
