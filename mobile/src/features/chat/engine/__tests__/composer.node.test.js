import {
  CONVERSATION_ID,
  FakeChatServer,
  PEER_USER_ID,
} from '../../../../../test/chatEngine/FakeChatServer';
import { advanceTime, launchEngine } from '../../../../../test/chatEngine/launchEngine';
import { MAX_SAVED_DRAFT_LENGTH } from '../drafts';
import { selectDraft, selectIsPeerTyping } from '../state';
import { TYPING_INTERVAL_MS, TYPING_TIMEOUT_MS } from '../typing';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
});

describe('drafts', () => {
  const getDraft = (app, conversationId = CONVERSATION_ID) =>
    selectDraft(app.engine.store.getState(), conversationId);

  it('keeps a draft per conversation across a restart', async () => {
    const app = await launchEngine(server);
    app.engine.setDraft(CONVERSATION_ID, 'Would the 14th');
    app.engine.setDraft('other', 'Thank you');
    await advanceTime();

    const restarted = await app.restart();

    expect([getDraft(restarted), getDraft(restarted, 'other')]).toEqual([
      'Would the 14th',
      'Thank you',
    ]);
  });

  it('saves only the start of a huge paste', async () => {
    const app = await launchEngine(server);
    app.engine.setDraft(CONVERSATION_ID, 'x'.repeat(3_000_000));
    await advanceTime();

    const restarted = await app.restart();

    expect(getDraft(restarted)).toHaveLength(MAX_SAVED_DRAFT_LENGTH);
  });

  it('keeps text typed while an earlier send completes', async () => {
    const app = await launchEngine(server);
    app.engine.setDraft(CONVERSATION_ID, 'First');

    app.engine.sendDraft(CONVERSATION_ID);
    app.engine.setDraft(CONVERSATION_ID, 'Sec');
    await advanceTime();

    expect(server.getTexts()).toEqual(['First']);
    expect(getDraft(app)).toBe('Sec');
  });

  it('sends once when Send is pressed twice', async () => {
    const app = await launchEngine(server);
    app.engine.setDraft(CONVERSATION_ID, 'Hello');

    app.engine.sendDraft(CONVERSATION_ID);
    app.engine.sendDraft(CONVERSATION_ID);
    await advanceTime();

    expect(server.getTexts()).toEqual(['Hello']);
  });

  it('restores the draft when the message cannot be persisted', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await launchEngine(server);
    app.device.storage.setItem = () => Promise.reject(new Error('Disk is full'));
    app.engine.setDraft(CONVERSATION_ID, 'Hello');

    await expect(app.engine.sendDraft(CONVERSATION_ID)).rejects.toThrow('Disk is full');

    expect(getDraft(app)).toBe('Hello');
  });
});

describe('typing', () => {
  const getIsPeerTyping = (app) => selectIsPeerTyping(app.engine.store.getState(), CONVERSATION_ID);

  function receiveTypingEvent() {
    server.socket.receive('typing', {
      conversationId: CONVERSATION_ID,
      typingUserId: PEER_USER_ID,
    });
  }

  it('emits at most one event per interval', async () => {
    const app = await launchEngine(server);

    app.engine.setDraft(CONVERSATION_ID, 'H');
    app.engine.setDraft(CONVERSATION_ID, 'He');
    await advanceTime(TYPING_INTERVAL_MS);
    app.engine.setDraft(CONVERSATION_ID, 'Hel');

    expect(server.getPayloads('typing')).toHaveLength(2);
  });

  it('shows the indicator until it times out', async () => {
    const app = await launchEngine(server);
    receiveTypingEvent();
    expect(getIsPeerTyping(app)).toBe(true);

    await advanceTime(TYPING_TIMEOUT_MS);

    expect(getIsPeerTyping(app)).toBe(false);
  });

  it('hides the indicator when the message arrives', async () => {
    const app = await launchEngine(server);
    receiveTypingEvent();

    server.deliverMessage();

    expect(getIsPeerTyping(app)).toBe(false);
  });
});
