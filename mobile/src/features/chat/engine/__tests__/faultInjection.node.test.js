import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { NetworkedApp } from '../../../../../test/chatEngine/NetworkedApp';
import { startChatServer } from '../../../../../test/chatEngine/startChatServer';
import { startFaultProxy } from '../../../../../test/chatEngine/startFaultProxy';
import { getMessageKey, selectHasOlderMessages, selectUnsentCount } from '../state';

const SEED = 5;
const MESSAGE_COUNT = 1000;
const SERVER_KILL_INDEXES = [300, 700];
const MAX_UNSENT_COUNT = 8;
const WAIT_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 300_000;
const DOCUMENT = {
  uri: 'file:///cache/guide.pdf',
  kind: 'file',
  name: 'guide.pdf',
  mime: 'application/pdf',
};

const FAULTS = {
  disconnect: (app) => app.proxy.disconnect(),
  // Waiting out a dropped handshake would take Socket.IO's 20 s connect timeout.
  dropAcks: (app) => app.socket.connected && app.proxy.dropResponses(),
  deadLink: (app) => app.socket.connected && app.proxy.dropEverything(),
  restartApp: (app) => app.kill().then(() => app.launch()),
};

function chooseRarely(arbitrary, percent) {
  return fc.oneof(
    { arbitrary, weight: percent },
    { arbitrary: fc.constant(undefined), weight: 100 - percent },
  );
}

/** Step `index` is one message from app `index % 2`, and the fault that app meets just before it. */
const STEPS = fc.sample(
  fc.record({
    fault: chooseRarely(fc.constantFrom(...Object.keys(FAULTS)), 10),
    file: chooseRarely(fc.constant(DOCUMENT), 3),
  }),
  { seed: SEED, numRuns: MESSAGE_COUNT, unbiased: true },
);

let server;
let apps = [];
let invalidThread;

async function waitUntil(predicate) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!predicate()) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${predicate}`);
    await sleep(2);
  }
}

/** Records the first thread that ever shows a duplicate or a message out of order. */
function checkThread(thread) {
  const hasDuplicate = new Set(thread.map(getMessageKey)).size !== thread.length;
  const isOutOfOrder = thread.some(
    (message, index) => message.sequenceNumber <= thread[index - 1]?.sequenceNumber,
  );
  if (hasDuplicate || isOutOfOrder) invalidThread ??= thread;
}

async function sendWithFaults() {
  let serverRestart;
  for (const [index, { fault, file }] of STEPS.entries()) {
    const app = apps[index % 2];
    if (SERVER_KILL_INDEXES.includes(index)) serverRestart = server.restart();
    if (fault) await FAULTS[fault](app);
    await app.engine.sendMessage({ conversationId: server.conversationId, text: `${index}`, file });
    await waitUntil(() => selectUnsentCount(app.engine.store.getState()) < MAX_UNSENT_COUNT);
  }
  await serverRestart;
}

async function loadWholeThread(app) {
  const getState = app.engine.store.getState;
  await waitUntil(() => app.getThread().at(-1).sequenceNumber >= MESSAGE_COUNT);
  while (selectHasOlderMessages(getState(), server.conversationId)) {
    await app.engine.loadOlderMessages(server.conversationId);
  }
  await waitUntil(() => app.getThread().length >= MESSAGE_COUNT);
  return app.getThread();
}

beforeAll(async () => {
  server = await startChatServer();
  apps = await Promise.all(
    server.participants.map(async (participant) => {
      const proxy = await startFaultProxy(server.apiUrl);
      const app = new NetworkedApp({ server, proxy, ...participant, onThreadChange: checkThread });
      await app.launch();
      return app;
    }),
  );
});

afterAll(async () => {
  for (const app of apps) {
    await app.kill();
    app.proxy.stop();
  }
  await server?.stop();
});

it(
  'delivers 1,000 messages exactly once and in order under faults',
  async () => {
    await sendWithFaults();
    const threads = await Promise.all(apps.map(loadWholeThread));

    for (const thread of threads) {
      expect(thread.map((message) => message.sequenceNumber)).toEqual(
        STEPS.map((_, index) => index + 1),
      );
      for (const [appIndex, { userId }] of apps.entries()) {
        const expectedMessages = STEPS.map(({ file }, index) => [`${index}`, file?.name]).filter(
          (_, index) => index % 2 === appIndex,
        );
        const messages = thread
          .filter((message) => message.senderUserId === userId)
          .map(({ text, attachment }) => [text, attachment?.name]);
        expect(messages).toEqual(expectedMessages);
      }
    }
    expect(invalidThread).toBeUndefined();
    // Resends show that the faults hit messages in flight.
    expect(apps[0].sendAttemptCount + apps[1].sendAttemptCount).toBeGreaterThan(MESSAGE_COUNT);
  },
  TEST_TIMEOUT_MS,
);
