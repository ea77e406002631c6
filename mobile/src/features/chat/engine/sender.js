import { isRefusal, retryUntilRefused } from './retry';

const UPLOAD_FAILED_MESSAGE = 'Upload failed. We’ll keep trying.';
const UPLOAD_CANCELLED_MESSAGE = 'Upload cancelled.';
const UPLOAD_MISSING_CODE = 'upload_missing';

/** Delivers the queue in order, with one message in flight per conversation. */
export function createSender({ queue, connection, uploadFile, backoff }) {
  /** @type {Map<string, {clientId: string, controller: AbortController}>} By conversation id. */
  const deliveries = new Map();
  let isRunning = false;

  async function uploadAttachment({ clientId, attachment }, signal) {
    function handleProgress(fraction) {
      if (signal.aborted) return;
      queue.updateMessage(clientId, { uploadProgress: Math.round(fraction * 100) / 100 });
    }

    handleProgress(0);
    const { storageKey } = await uploadFile(attachment, { signal, onProgress: handleProgress });
    if (signal.aborted) throw new Error(`Upload of message ${clientId} was aborted`);
    queue.saveMessage(clientId, {
      attachment: { ...attachment, storageKey },
      uploadProgress: null,
    });
  }

  async function emitMessage({ clientId, conversationId, text, attachment }) {
    const payload = { clientId, conversationId, text };
    if (attachment) payload.attachment = { storageKey: attachment.storageKey };
    try {
      await connection.request('message:send', payload);
    } catch (error) {
      if (error.code !== UPLOAD_MISSING_CODE) throw error;
      // The server removes uploads that stay unreferenced; the next attempt uploads again.
      queue.saveMessage(clientId, { attachment: { ...attachment, storageKey: null } });
      throw new Error(`Upload ${attachment.storageKey} no longer exists`);
    }
  }

  async function attemptDelivery(clientId, signal) {
    if (!connection.isConnected()) {
      throw new Error(`Cannot send message ${clientId}: the socket is disconnected`);
    }
    const message = queue.findMessage(clientId);
    queue.updateMessage(clientId, { status: 'sending', errorMessage: null });
    try {
      if (message.attachment?.storageKey === null) await uploadAttachment(message, signal);
      await emitMessage(queue.findMessage(clientId));
      // `message:ack` precedes the response and removes the message from the queue.
      if (queue.findMessage(clientId)) throw new Error(`No message:ack for message ${clientId}`);
    } catch (error) {
      if (!signal.aborted && !isRefusal(error)) markQueued(clientId);
      throw error;
    }
  }

  function markQueued(clientId) {
    const wasUploading = queue.findMessage(clientId).uploadProgress !== null;
    const errorMessage = wasUploading ? UPLOAD_FAILED_MESSAGE : null;
    queue.updateMessage(clientId, { status: 'queued', errorMessage, uploadProgress: null });
  }

  function markFailed(clientId, errorMessage) {
    queue.saveMessage(clientId, { status: 'failed', errorMessage, uploadProgress: null });
  }

  /** Starts delivering the conversation's first message, unless a delivery is under way. */
  async function deliverNext(conversationId) {
    if (!isRunning || deliveries.has(conversationId)) return;
    const message = queue
      .getMessages()
      .find((queued) => queued.conversationId === conversationId && queued.status !== 'failed');
    if (!message) return;

    const { clientId } = message;
    const controller = new AbortController();
    const { signal } = controller;
    deliveries.set(conversationId, { clientId, controller });
    try {
      await retryUntilRefused(() => attemptDelivery(clientId, signal), { backoff, signal });
    } catch (error) {
      if (!signal.aborted) markFailed(clientId, error.message);
    }
    deliveries.delete(conversationId);
    deliverNext(conversationId);
  }

  /** Ends the delivery of `message`. `deliverNext` then continues with the queue as it is. */
  function abortDelivery({ conversationId, clientId }) {
    const delivery = deliveries.get(conversationId);
    if (delivery?.clientId === clientId) delivery.controller.abort();
  }

  /** Attempts every conversation's first message now, skipping its backoff delay. */
  function flushQueue() {
    for (const message of queue.getMessages()) {
      if (message.status === 'queued') abortDelivery(message);
      deliverNext(message.conversationId);
    }
  }

  /** Returns messages in flight to `queued` without waiting for their timeouts. */
  function interruptDeliveries() {
    for (const { clientId, controller } of deliveries.values()) {
      controller.abort();
      if (queue.findMessage(clientId)?.status === 'sending') {
        queue.updateMessage(clientId, { status: 'queued', uploadProgress: null });
      }
    }
  }

  function discardMessage(message) {
    queue.removeMessage(message);
    abortDelivery(message);
  }

  /** Drops the queued copies of messages that the server has stored, however they arrived. */
  function confirmMessages(storedMessages) {
    queue.findCopies(storedMessages).forEach(discardMessage);
  }

  async function sendMessage(message) {
    await queue.enqueueMessage(message);
    deliverNext(message.conversationId);
  }

  async function retryMessage(clientId) {
    await queue.requeueMessage(clientId);
    flushQueue();
  }

  /** Ignores a message in flight, which the server may be storing at this moment. */
  function deleteMessage(clientId) {
    const message = queue.findMessage(clientId);
    if (!message) return;
    if (message.status !== 'sending' || message.uploadProgress !== null) discardMessage(message);
  }

  function cancelUpload(clientId) {
    const message = queue.findMessage(clientId);
    if (!message || message.uploadProgress === null) return;
    markFailed(clientId, UPLOAD_CANCELLED_MESSAGE);
    abortDelivery(message);
  }

  function start() {
    isRunning = true;
    flushQueue();
  }

  function stop() {
    isRunning = false;
    interruptDeliveries();
  }

  return {
    isRunning: () => isRunning,
    start,
    stop,
    flushQueue,
    interruptDeliveries,
    confirmMessages,
    sendMessage,
    retryMessage,
    deleteMessage,
    cancelUpload,
  };
}
