import {
  CONVERSATION_ID,
  FakeChatServer,
  PEER_USER_ID,
} from '../../../../../test/chatEngine/FakeChatServer';
import { advanceTime, launchEngine } from '../../../../../test/chatEngine/launchEngine';
import { ACK_TIMEOUT_MS } from '../connection';
import { BACKOFF } from '../retry';
import { getMessageKey, selectUnsentCount } from '../state';

const ONE_HOUR_MS = 60 * 60 * 1000;
const REFUSAL = { status: 403, code: 'forbidden', message: 'You can’t message this account.' };

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
});

async function reconnect() {
  server.socket.connect();
  await advanceTime();
}

it('persists a message before it emits it', async () => {
  const app = await launchEngine(server);
  let storedValues;
  server.getSendError = () => void (storedValues = [...app.device.storage.values.values()]);

  await app.sendText('Hello');

  expect(storedValues).toEqual([expect.stringContaining('Hello')]);
});

it('removes an acknowledged message from storage', async () => {
  const app = await launchEngine(server);
  await app.sendText('Hello');

  const restarted = await app.restart({ isConnected: false });

  expect(selectUnsentCount(restarted.engine.store.getState())).toBe(0);
});

it('shows one message when the ack is lost and the resend is acknowledged', async () => {
  const app = await launchEngine(server);
  server.dropsAcks = true;
  await app.sendText('Hello');
  server.dropsAcks = false;

  await advanceTime(ACK_TIMEOUT_MS + 1);

  expect(server.getPayloads('message:send')).toHaveLength(2);
  expect(app.getThread()).toEqual([server.messages[0]]);
});

it('delivers nine messages typed offline in that order', async () => {
  const app = await launchEngine(server, { isConnected: false });
  const texts = [...'123456789'];
  texts.forEach(app.sendText);
  await advanceTime();

  await reconnect();

  expect(server.getTexts()).toEqual(texts);
});

it('keeps one message in flight per conversation', async () => {
  const app = await launchEngine(server);
  server.dropsRequests = true;

  await app.sendText('First');
  await app.sendText('Second');
  await app.sendMessage({ conversationId: 'other', text: 'Elsewhere' });

  expect(server.getPayloads('message:send').map(({ text }) => text)).toEqual([
    'First',
    'Elsewhere',
  ]);
});

it('queues a message again when the app is killed while sending it', async () => {
  const app = await launchEngine(server);
  server.dropsRequests = true;
  await app.sendText('Hello');

  const restarted = await app.restart({ isConnected: false });

  expect(restarted.getThread()).toMatchObject([{ text: 'Hello', status: 'queued' }]);
});

it('flushes the queue in order at launch without an open conversation', async () => {
  const app = await launchEngine(server, { isConnected: false });
  await app.sendText('First');
  await app.sendText('Second');

  await app.restart();

  expect(server.getTexts()).toEqual(['First', 'Second']);
});

it('shows a message as queued after an offline cold start without history', async () => {
  const app = await launchEngine(server, { isConnected: false });
  await app.openConversation();

  await app.sendText('Hello');

  expect(app.getThread()).toMatchObject([{ text: 'Hello', status: 'queued' }]);
});

it('holds messages while the device is offline and the socket reports connected', async () => {
  const app = await launchEngine(server);
  app.engine.setOnline(false);
  await app.sendText('Hello');
  expect(app.getThread()).toMatchObject([{ status: 'queued' }]);

  app.engine.setOnline(true);
  await advanceTime();

  expect(server.getTexts()).toEqual(['Hello']);
});

it('replaces the queued copy when history arrives before the ack', async () => {
  const app = await launchEngine(server);
  server.dropsAcks = true;
  await app.sendText('Hello');
  const queuedKey = getMessageKey(app.getThread()[0]);

  await app.openConversation();

  expect(app.getThread()).toEqual([server.messages[0]]);
  expect(getMessageKey(app.getThread()[0])).toBe(queuedKey);
});

it('keeps a queued message when the peer uses the same clientId', async () => {
  const app = await launchEngine(server);
  server.dropsRequests = true;
  await app.sendText('Mine');

  server.deliverMessage({ senderUserId: PEER_USER_ID, clientId: app.getThread()[0].clientId });

  expect(app.getThread().map(({ text }) => text)).toEqual(['Message 1', 'Mine']);
});

describe('a refused message ahead of a valid one', () => {
  let app;
  let refusedId;

  beforeEach(async () => {
    app = await launchEngine(server, { isConnected: false });
    server.getSendError = ({ text }) => text === 'Refused' && REFUSAL;
    await app.sendText('Refused');
    await app.sendText('Valid');
    refusedId = app.getThread()[0].clientId;
    await reconnect();
    server.getSendError = () => null;
  });

  it('fails alone, with the reason', () => {
    expect(app.getThread()).toMatchObject([
      { text: 'Valid', sequenceNumber: 1 },
      { text: 'Refused', status: 'failed', errorMessage: REFUSAL.message },
    ]);
  });

  it('stays failed after a restart', async () => {
    const restarted = await app.restart();

    expect(restarted.getThread().at(-1).status).toBe('failed');
  });

  it('sends on retry', async () => {
    await app.engine.retryMessage(refusedId);
    await advanceTime();

    expect(server.getTexts()).toEqual(['Valid', 'Refused']);
  });

  it('can be deleted', async () => {
    app.engine.deleteMessage(refusedId);

    expect(app.getThread()).toMatchObject([{ text: 'Valid' }]);
  });
});

it('opens a version 1 record of a message that was being sent', async () => {
  const app = await launchEngine(server);
  const data = {
    clientId: 'saved',
    conversationId: CONVERSATION_ID,
    senderUserId: 'user',
    text: 'Hello',
    attachment: null,
    createdAt: '2027-01-01T09:00:00.000Z',
    position: 1,
    status: 'sending',
    errorMessage: null,
    uploadProgress: null,
  };
  app.device.storage.values.set('user/user/chat/queue/saved', JSON.stringify({ version: 1, data }));

  await app.restart();

  expect(server.messages).toMatchObject([{ clientId: 'saved', text: 'Hello' }]);
});

it('never sends a deleted queued message', async () => {
  const app = await launchEngine(server, { isConnected: false });
  await app.sendText('Deleted');
  await app.sendText('Kept');

  app.engine.deleteMessage(app.getThread()[0].clientId);
  await reconnect();

  expect(server.getTexts()).toEqual(['Kept']);
});

it('backs off for an hour of server errors and then delivers', async () => {
  const app = await launchEngine(server);
  server.getSendError = () => ({ status: 503, code: 'unavailable' });
  await app.sendText('Hello');
  await advanceTime(ONE_HOUR_MS);
  const attemptCount = server.getPayloads('message:send').length;

  server.getSendError = () => null;
  await advanceTime(BACKOFF.maxTimeout);

  expect(attemptCount).toBeLessThan(ONE_HOUR_MS / BACKOFF.maxTimeout + BACKOFF.retries + 1);
  expect(server.getTexts()).toEqual(['Hello']);
});

it('skips the backoff delay when the app returns to the foreground', async () => {
  const app = await launchEngine(server);
  server.getSendError = () => ({ status: 503, code: 'unavailable' });
  await app.sendText('Hello');
  server.getSendError = () => null;

  app.engine.resume();
  await advanceTime();

  expect(server.getTexts()).toEqual(['Hello']);
});

it('reconnects and resends after an ack timeout on a dead link', async () => {
  const app = await launchEngine(server);
  const deadSocketId = server.socket.id;
  server.dropsRequests = true;
  await app.sendText('Hello');
  server.dropsRequests = false;

  await advanceTime(ACK_TIMEOUT_MS + 1);

  expect(server.socket.id).not.toBe(deadSocketId);
  expect(server.getTexts()).toEqual(['Hello']);
});

it('neither shows nor sends the messages of another user on the device', async () => {
  const app = await launchEngine(server, { isConnected: false });
  await app.sendText('Private');

  const otherUser = await app.restart({ userId: 'other-user' });

  expect(otherUser.getThread()).toEqual([]);
  expect(server.getTexts()).toEqual([]);
});

it('sends messages queued at a 401 after the same user signs in again', async () => {
  const app = await launchEngine(server);
  server.getSendError = () => ({ status: 401, code: 'unauthorized' });
  await app.sendText('Hello');
  server.getSendError = () => null;

  await app.restart();

  expect(server.getTexts()).toEqual(['Hello']);
});

it('reports an inbox change for a message in a conversation that is not open', async () => {
  const app = await launchEngine(server);
  app.onInboxChange.mockClear();

  server.deliverMessage({ conversationId: CONVERSATION_ID });

  expect(app.onInboxChange).toHaveBeenCalledTimes(1);
});
