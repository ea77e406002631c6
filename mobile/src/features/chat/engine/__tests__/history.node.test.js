import {
  CONVERSATION_ID,
  createHttpError,
  FakeChatServer,
  PAGE_SIZE,
} from '../../../../../test/chatEngine/FakeChatServer';
import {
  advanceTime,
  launchEngine,
  reconnectSocket,
} from '../../../../../test/chatEngine/launchEngine';
import { MAX_CATCH_UP_COUNT } from '../history';
import { CACHED_MESSAGE_LIMITS, MAX_CACHED_CONVERSATIONS } from '../historyCache';
import { BACKOFF } from '../retry';
import { selectHasOlderMessages } from '../state';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
});

function listRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

async function openWithMessages(count, fields) {
  server.storeMessages(count, fields);
  const app = await launchEngine(server);
  return { ...app, closeConversation: await app.openConversation() };
}

it('loads the latest page on opening', async () => {
  const app = await openWithMessages(70);

  expect(app.getSequenceNumbers()).toEqual(listRange(21, 70));
  expect(app.getHistory().status).toBe('ready');
});

it('pages backwards to the first message', async () => {
  const app = await openWithMessages(70);

  await app.engine.loadOlderMessages(CONVERSATION_ID);

  expect(app.getSequenceNumbers()).toEqual(listRange(1, 70));
  expect(selectHasOlderMessages(app.engine.store.getState(), CONVERSATION_ID)).toBe(false);
});

it('keeps the loaded messages when an older page fails', async () => {
  const app = await openWithMessages(70);
  server.fetchMessages.mockRejectedValueOnce(createHttpError(0));

  await app.engine.loadOlderMessages(CONVERSATION_ID);

  expect(app.getHistory().olderStatus).toBe('error');
  expect(app.getThread()).toHaveLength(PAGE_SIZE);
});

it('fetches a missed message from the last contiguous sequence number', async () => {
  const app = await openWithMessages(1);
  server.storeMessage();

  server.deliverMessage();
  await advanceTime();

  expect(server.fetchMessages).toHaveBeenLastCalledWith(CONVERSATION_ID, { after: 1 });
  expect(app.getSequenceNumbers()).toEqual([1, 2, 3]);
});

it('retries a failed catch-up', async () => {
  const app = await openWithMessages(1);
  server.storeMessage();
  server.fetchMessages.mockRejectedValueOnce(createHttpError(503));

  server.deliverMessage();
  await advanceTime(BACKOFF.maxTimeout);

  expect(app.getSequenceNumbers()).toEqual([1, 2, 3]);
});

it('catches up over several pages after reconnecting', async () => {
  const app = await openWithMessages(1);
  server.socket.disconnect();
  server.storeMessages(120);

  await reconnectSocket(server);

  expect(app.getSequenceNumbers()).toEqual(listRange(1, 121));
});

it('skips to the latest page after a very long absence', async () => {
  const app = await openWithMessages(1);
  server.storeMessages(MAX_CATCH_UP_COUNT + PAGE_SIZE);

  await reconnectSocket(server);

  const lastSequenceNumber = server.messages.length;
  expect(app.getSequenceNumbers()).toEqual(
    listRange(lastSequenceNumber - PAGE_SIZE + 1, lastSequenceNumber),
  );
});

it('joins the open conversation again after reconnecting', async () => {
  await openWithMessages(1);

  await reconnectSocket(server);

  expect(server.getPayloads('join')).toHaveLength(2);
});

it('keeps the identity of messages that a refetch leaves unchanged', async () => {
  const app = await openWithMessages(3);
  const { messages } = app.getHistory();

  await app.engine.reloadConversation(CONVERSATION_ID);

  expect(app.getHistory().messages).toBe(messages);
});

it('does not retry a conversation that the server refuses', async () => {
  server.fetchMessages.mockRejectedValue(createHttpError(404));
  const app = await openWithMessages(0);

  await advanceTime(BACKOFF.maxTimeout);

  expect(app.getHistory().status).toBe('error');
  expect(server.fetchMessages).toHaveBeenCalledTimes(1);
});

describe('the offline cache', () => {
  it('shows recent history after an offline restart', async () => {
    const app = await openWithMessages(3);

    const restarted = await app.restart({ isConnected: false });

    expect(restarted.getSequenceNumbers()).toEqual([1, 2, 3]);
  });

  it('holds a prefetched conversation that was never opened', async () => {
    server.storeMessages(2);
    const app = await launchEngine(server);
    await app.engine.prefetchConversation(CONVERSATION_ID, 2);
    await advanceTime();

    const restarted = await app.restart({ isConnected: false });

    expect(restarted.getSequenceNumbers()).toEqual([1, 2]);
  });

  it('prefetches the messages before one that arrived live', async () => {
    server.storeMessages(2);
    const app = await launchEngine(server);
    server.deliverMessage();

    await app.engine.prefetchConversation(CONVERSATION_ID, 3);

    expect(app.getSequenceNumbers()).toEqual([1, 2, 3]);
  });

  it('does not prefetch a conversation that it holds', async () => {
    const app = await openWithMessages(3);
    server.fetchMessages.mockClear();

    await app.engine.prefetchConversation(CONVERSATION_ID, 3);

    expect(server.fetchMessages).not.toHaveBeenCalled();
  });

  it('releases older pages when the conversation closes', async () => {
    const app = await openWithMessages(90);
    await app.engine.loadOlderMessages(CONVERSATION_ID);

    app.closeConversation();
    await advanceTime();

    expect(app.getThread()).toHaveLength(CACHED_MESSAGE_LIMITS.maxCount);
  });

  it('bounds the text stored for one conversation', async () => {
    const app = await openWithMessages(20, {
      text: 'x'.repeat(CACHED_MESSAGE_LIMITS.maxTextLength / 10),
    });

    const restarted = await app.restart({ isConnected: false });

    expect(restarted.getSequenceNumbers()).toEqual(listRange(11, 20));
  });

  it('evicts the least recently used conversation that is not open', async () => {
    const app = await openWithMessages(1);

    for (const index of listRange(1, MAX_CACHED_CONVERSATIONS)) {
      server.deliverMessage({ conversationId: `other-${index}` });
    }
    await advanceTime();

    expect(app.device.storage.values.size).toBe(MAX_CACHED_CONVERSATIONS);
    expect(app.getThread('other-1')).toEqual([]);
    expect(app.getThread()).toHaveLength(1);
  });

  it('stores nothing from a response that arrives after sign-out', async () => {
    server.storeMessage();
    const app = await launchEngine(server);
    await app.engine.stop();

    await app.engine.prefetchConversation(CONVERSATION_ID, 1);
    await advanceTime();

    expect(app.device.storage.values.size).toBe(0);
  });

  it('opens a version 1 record', async () => {
    const message = server.storeMessage();
    const history = {
      messages: [message],
      lastReadSequenceNumber: 1,
      confirmedReadSequenceNumber: 1,
      peerLastReadSequenceNumber: 0,
    };
    const app = await launchEngine(server);
    app.device.storage.values.set(
      `user/user/chat/history/${CONVERSATION_ID}`,
      JSON.stringify({ version: 1, data: { savedAt: 0, history } }),
    );

    const restarted = await app.restart({ isConnected: false });

    expect(restarted.getThread()).toEqual([message]);
  });
});
