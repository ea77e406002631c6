import { EventEmitter } from 'node:events';

export const USER_ID = 'user';
export const PEER_USER_ID = 'peer';
export const CONVERSATION_ID = 'conversation';
export const PAGE_SIZE = 50;

export function createHttpError(status, message = `Status ${status}`) {
  return Object.assign(new Error(message), { status });
}

/** The socket.io-client methods that the engine calls, answered by `server`. */
class FakeSocket extends EventEmitter {
  connected = false;
  id = 0;

  constructor(server) {
    super();
    this.server = server;
  }

  connect() {
    this.connected = true;
    this.id += 1;
    setTimeout(() => this.receive('connect'));
    return this;
  }

  disconnect() {
    this.connected = false;
    return this;
  }

  receive(eventName, payload) {
    if (this.connected) super.emit(eventName, payload);
  }

  emit(eventName, payload) {
    this.server.events.push({ eventName, payload });
  }

  timeout(timeoutMs) {
    const emitWithAck = (eventName, payload) =>
      new Promise((resolve, reject) => {
        this.emit(eventName, payload);
        setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
        this.server.handleSend(payload, resolve);
      });
    return { emitWithAck };
  }
}

/** An in-memory chat server for one user's socket, with switches that inject faults. */
export class FakeChatServer {
  messages = [];
  events = [];
  uploadedKeys = new Set();
  uploadCount = 0;
  markers = { lastReadSequenceNumber: 0, peerLastReadSequenceNumber: 0 };
  socket = new FakeSocket(this);

  /** Stores messages but answers nothing. */
  dropsAcks = false;
  /** Neither stores nor answers. */
  dropsRequests = false;
  /** Returns the error for a `message:send` payload, if any. */
  getSendError = () => null;

  getPayloads(eventName) {
    return this.events.filter((event) => event.eventName === eventName).map((e) => e.payload);
  }

  getTexts() {
    return this.messages.map((message) => message.text);
  }

  /** Stores a message without delivering it. It is the peer's unless `fields` says otherwise. */
  storeMessage(fields = {}) {
    const { conversationId = CONVERSATION_ID } = fields;
    const sequenceNumber = this.listMessages(conversationId).length + 1;
    const message = {
      id: `id-${this.messages.length}`,
      conversationId,
      senderUserId: PEER_USER_ID,
      clientId: `peer-${sequenceNumber}`,
      sequenceNumber,
      text: `Message ${sequenceNumber}`,
      attachment: null,
      ...fields,
    };
    this.messages.push(message);
    return message;
  }

  storeMessages(count, fields) {
    for (let index = 0; index < count; index += 1) this.storeMessage(fields);
  }

  deliverMessage(fields) {
    this.socket.receive('message:new', this.storeMessage(fields));
  }

  listMessages(conversationId) {
    return this.messages.filter((message) => message.conversationId === conversationId);
  }

  handleSend(payload, respond) {
    if (this.dropsRequests) return;
    const isUploadMissing =
      payload.attachment && !this.uploadedKeys.has(payload.attachment.storageKey);
    const error = isUploadMissing
      ? { status: 422, code: 'upload_missing' }
      : this.getSendError(payload);
    if (error) {
      respond({ error, status: error.status });
      return;
    }
    const message =
      this.messages.find(({ clientId }) => clientId === payload.clientId) ??
      this.storeMessage({ ...payload, senderUserId: USER_ID });
    if (this.dropsAcks) return;
    this.socket.receive('message:ack', { clientId: message.clientId, id: message.id, message });
    respond({});
  }

  fetchMessages = jest.fn(async (conversationId, { before, after, limit = PAGE_SIZE }) => {
    if (!this.socket.connected) throw createHttpError(0);
    const messages = this.listMessages(conversationId);
    const items =
      after === undefined
        ? messages.slice(0, before && before - 1).slice(-limit)
        : messages.slice(after, after + limit);
    return JSON.parse(JSON.stringify({ items, ...this.markers }));
  });

  uploadFile = jest.fn(async () => {
    this.uploadCount += 1;
    const storageKey = `key-${this.uploadCount}`;
    this.uploadedKeys.add(storageKey);
    return { storageKey };
  });
}
