import { createRecords } from './records';
import { isSameMessage } from './state';

const COLLECTION_NAME = 'queue';

/** Reads `storage` directly, so it works while no engine runs, as for a suspended user. */
export async function countQueuedMessages({ storage, userId }) {
  const collection = createRecords({ storage, userId }).getCollection(COLLECTION_NAME);
  return Object.keys(await collection.readAll()).length;
}

/** The persisted list of unacknowledged messages. `sender.js` delivers them. */
export function createQueue({ store, records, fileStore, userId, generateId }) {
  const collection = records.getCollection(COLLECTION_NAME);

  const getMessages = () => store.getState().queue;
  const findMessage = (clientId) => getMessages().find((message) => message.clientId === clientId);
  const getNextPosition = () => (getMessages().at(-1)?.position ?? 0) + 1;

  async function restoreMessage({ attachment, status, ...record }) {
    return {
      ...record,
      // iOS moves the document directory when the app is updated, so the stored URI may be stale.
      attachment: attachment && { ...attachment, uri: await fileStore.getFileUri(attachment.path) },
      status: status === 'failed' ? 'failed' : 'queued',
      errorMessage: status === 'failed' ? record.errorMessage : null,
      uploadProgress: null,
    };
  }

  async function load() {
    const messages = await Promise.all(
      Object.values(await collection.readAll()).map(restoreMessage),
    );
    store.setState({ queue: messages.sort((first, second) => first.position - second.position) });
  }

  /** Pickers return files in the cache directory, which the OS may clear before the upload. */
  async function copyAttachment({ uri, kind, name, mime, bytes, width, height }) {
    const path = await fileStore.saveFile(userId, uri);
    const copy = { path, uri: await fileStore.getFileUri(path), storageKey: null };
    return { kind, name, mime, bytes, width, height, ...copy };
  }

  /** Persists a message, then adds it to the store. On rejection nothing has been queued. */
  function enqueueMessage({ conversationId, text = '', file }) {
    return records.schedule(async () => {
      const message = {
        clientId: generateId(),
        conversationId,
        senderUserId: userId,
        text: text.trim(),
        attachment: file ? await copyAttachment(file) : null,
        createdAt: new Date().toISOString(),
        position: getNextPosition(),
        status: 'queued',
        errorMessage: null,
        uploadProgress: null,
      };
      try {
        await collection.write(message.clientId, message);
      } catch (error) {
        await deleteFile(message);
        throw error;
      }
      store.setState({ queue: [...getMessages(), message] });
    });
  }

  /** Changes a message in memory only. Keeps its identity when `changes` alters nothing. */
  function updateMessage(clientId, changes) {
    const current = findMessage(clientId);
    if (!current || Object.keys(changes).every((key) => current[key] === changes[key])) return;
    store.setState({
      queue: getMessages().map((message) =>
        message === current ? { ...message, ...changes } : message,
      ),
    });
  }

  function saveMessage(clientId, changes) {
    updateMessage(clientId, changes);
    const message = findMessage(clientId);
    if (message) records.schedule(() => collection.write(clientId, message));
  }

  /** Queues a failed message behind the others, which is where the recipient will see it. */
  function requeueMessage(clientId) {
    return records.schedule(() => {
      const failed = findMessage(clientId);
      if (failed?.status !== 'failed') return;
      const otherMessages = getMessages().filter((message) => message !== failed);
      const changes = { status: 'queued', errorMessage: null, position: getNextPosition() };
      store.setState({ queue: [...otherMessages, failed] });
      saveMessage(clientId, changes);
    });
  }

  async function deleteFile({ attachment }) {
    if (attachment) await fileStore.deleteFile(attachment.path);
  }

  function removeMessage(message) {
    store.setState({
      queue: getMessages().filter(({ clientId }) => clientId !== message.clientId),
    });
    records.schedule(async () => {
      await collection.remove(message.clientId);
      await deleteFile(message);
    });
  }

  /** Returns the queued copies of `storedMessages`. */
  function findCopies(storedMessages) {
    return getMessages().filter((queued) =>
      storedMessages.some((stored) => isSameMessage(stored, queued)),
    );
  }

  return {
    load,
    getMessages,
    findMessage,
    findCopies,
    enqueueMessage,
    updateMessage,
    saveMessage,
    requeueMessage,
    removeMessage,
  };
}
