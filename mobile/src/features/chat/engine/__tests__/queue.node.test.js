import {
  CONVERSATION_ID,
  FakeChatServer,
  PEER_USER_ID,
} from '../../../../../test/chatEngine/FakeChatServer';
import {
  advanceTime,
  launchEngine,
  reconnectSocket,
} from '../../../../../test/chatEngine/launchEngine';
import { getMessageKey, selectUnsentCount } from '../state';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
});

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

it('delivers nine messages typed offline in that order', async () => {
  const app = await launchEngine(server, { isConnected: false });
  const texts = [...'123456789'];
  texts.forEach(app.sendText);
  await advanceTime();

  await reconnectSocket(server);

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
  await reconnectSocket(server);

  expect(server.getTexts()).toEqual(['Kept']);
});

it('neither shows nor sends the messages of another user on the device', async () => {
  const app = await launchEngine(server, { isConnected: false });
  await app.sendText('Private');

  const otherUser = await app.restart({ userId: 'other-user' });

  expect(otherUser.getThread()).toEqual([]);
  expect(server.getTexts()).toEqual([]);
});

it('reports an inbox change for a message in a conversation that is not open', async () => {
  const app = await launchEngine(server);
  app.onInboxChange.mockClear();

  server.deliverMessage({ conversationId: CONVERSATION_ID });

  expect(app.onInboxChange).toHaveBeenCalledTimes(1);
});
