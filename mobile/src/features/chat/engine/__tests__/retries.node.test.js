import { FakeChatServer } from '../../../../../test/chatEngine/FakeChatServer';
import {
  advanceTime,
  launchEngine,
  reconnectSocket,
} from '../../../../../test/chatEngine/launchEngine';
import { ACK_TIMEOUT_MS } from '../connection';
import { BACKOFF } from '../retry';

const ONE_HOUR_MS = 60 * 60 * 1000;
const REFUSAL = { status: 403, code: 'forbidden', message: 'You can’t message this account.' };

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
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

describe('a refused message ahead of a valid one', () => {
  let app;
  let refusedId;

  beforeEach(async () => {
    app = await launchEngine(server, { isConnected: false });
    server.getSendError = ({ text }) => text === 'Refused' && REFUSAL;
    await app.sendText('Refused');
    await app.sendText('Valid');
    refusedId = app.getThread()[0].clientId;
    await reconnectSocket(server);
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

it('sends messages queued at a 401 after the same user signs in again', async () => {
  const app = await launchEngine(server);
  server.getSendError = () => ({ status: 401, code: 'unauthorized' });
  await app.sendText('Hello');
  server.getSendError = () => null;

  await app.restart();

  expect(server.getTexts()).toEqual(['Hello']);
});
