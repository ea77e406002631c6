import {
  CONVERSATION_ID,
  FakeChatServer,
  PEER_USER_ID,
  USER_ID,
} from '../../../../../test/chatEngine/FakeChatServer';
import {
  advanceTime,
  launchEngine,
  reconnectSocket,
} from '../../../../../test/chatEngine/launchEngine';
import { getMessageStatus } from '../state';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
});

async function openWithMessages(count) {
  server.storeMessages(count);
  const app = await launchEngine(server);
  await app.openConversation();
  return app;
}

const getReportedMarkers = () => server.getPayloads('read').map((event) => event.sequenceNumber);

function receiveReadEvent(readerUserId, sequenceNumber) {
  server.socket.receive('read', { conversationId: CONVERSATION_ID, readerUserId, sequenceNumber });
}

it('marks nothing read until the screen asks', async () => {
  const app = await openWithMessages(2);

  await app.sendText('Hello');

  expect(getReportedMarkers()).toEqual([]);
});

it('reports the last message once', async () => {
  const app = await openWithMessages(2);

  app.engine.markRead(CONVERSATION_ID);
  app.engine.markRead(CONVERSATION_ID);

  expect(getReportedMarkers()).toEqual([2]);
});

it('does not mark messages read past a gap', async () => {
  const app = await openWithMessages(1);
  server.storeMessage();
  server.deliverMessage();

  app.engine.markRead(CONVERSATION_ID);

  expect(getReportedMarkers()).toEqual([1]);
});

it('reports a marker set offline after a restart', async () => {
  const app = await openWithMessages(2);
  server.socket.disconnect();
  app.engine.markRead(CONVERSATION_ID);
  await advanceTime();

  await app.restart();

  expect(getReportedMarkers()).toEqual([2]);
});

it('does not repeat a marker that the server confirmed', async () => {
  const app = await openWithMessages(2);
  app.engine.markRead(CONVERSATION_ID);
  receiveReadEvent(USER_ID, 2);

  await reconnectSocket(server);

  expect(getReportedMarkers()).toEqual([2]);
});

it('shows messages up to the marker of the peer as read', async () => {
  const app = await openWithMessages(0);
  await app.sendText('First');
  await app.sendText('Second');

  receiveReadEvent(PEER_USER_ID, 1);

  const { peerLastReadSequenceNumber } = app.getHistory();
  const statuses = app
    .getThread()
    .map((message) => getMessageStatus(message, peerLastReadSequenceNumber));
  expect(statuses).toEqual(['read', 'sent']);
});

it('keeps the unread divider where it was at opening', async () => {
  server.markers.lastReadSequenceNumber = 2;
  const app = await openWithMessages(5);

  app.engine.markRead(CONVERSATION_ID);
  server.markers.lastReadSequenceNumber = 5;
  await app.engine.reloadConversation(CONVERSATION_ID);

  expect(app.getHistory().unreadAfterSequenceNumber).toBe(2);
});

it('has no unread divider when everything was read on another device', async () => {
  server.markers.lastReadSequenceNumber = 5;

  const app = await openWithMessages(5);

  expect(app.getHistory().unreadAfterSequenceNumber).toBeNull();
});
