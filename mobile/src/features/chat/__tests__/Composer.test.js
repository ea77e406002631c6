import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, setOnline } from '../../../../test';
import {
  CONVERSATION_ID,
  createMessage,
  getSentPayloads,
  PEER_USER_ID,
  renderConversation,
  sendText,
  USER_ID,
} from '../../../../test/chatScreens';
import { MessageBubble } from '../conversation/MessageBubble';

jest.mock('../conversation/MessageBubble', () => {
  const actual = jest.requireActual('../conversation/MessageBubble');
  return { ...actual, MessageBubble: jest.fn(actual.MessageBubble) };
});

const REFUSAL = { status: 403, error: { code: 'forbidden', message: 'You can’t message them.' } };

const getComposer = () => screen.getByLabelText('Message');

async function renderThreeMessages() {
  const messages = [1, 2, 3].map((sequenceNumber) => createMessage(sequenceNumber));
  const result = await renderConversation({ messages });
  expect(MessageBubble).toHaveBeenCalled();
  MessageBubble.mockClear();
  return result;
}

describe('rendering', () => {
  it('re-renders no bubble while the user types', async () => {
    await renderThreeMessages();
    for (const text of ['H', 'He', 'Hello']) fireEvent.changeText(getComposer(), text);
    expect(getComposer()).toHaveDisplayValue('Hello');
    expect(MessageBubble).not.toHaveBeenCalled();
  });

  it('re-renders no bubble while the other participant types', async () => {
    const { socket } = await renderThreeMessages();
    const event = { conversationId: CONVERSATION_ID, typingUserId: PEER_USER_ID };
    act(() => socket.receive('typing', event));
    expect(MessageBubble).not.toHaveBeenCalled();
  });

  it('renders only the new bubble when a message is sent', async () => {
    await renderThreeMessages();
    await sendText('Hello');
    await screen.findByText('Sending');
    const renderedTexts = MessageBubble.mock.calls.map(([{ message }]) => message.text);
    expect(new Set(renderedTexts)).toEqual(new Set(['Hello']));
  });
});

describe('sending', () => {
  it('shows Sending, then Sent on the acknowledgement', async () => {
    const { socket } = await renderConversation();
    await sendText('Hello');
    await screen.findByText('Sending');

    const [{ clientId }] = getSentPayloads(socket);
    const message = createMessage(2, { clientId, senderUserId: USER_ID, text: 'Hello' });
    act(() => socket.receive('message:ack', { clientId, id: message.id, message }));

    expect(await screen.findByText(/Sent$/)).toBeOnTheScreen();
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('queues a message offline and sends it on reconnecting', async () => {
    const { socket } = await renderConversation();
    setOnline(false);
    await sendText('Hello');
    await screen.findByText('Queued');
    expect(getSentPayloads(socket)).toEqual([]);

    setOnline(true);

    await waitFor(() => expect(getSentPayloads(socket)).toMatchObject([{ text: 'Hello' }]));
  });

  it('skips the backoff delay on returning to the foreground', async () => {
    const { socket } = await renderConversation();
    act(() => focusManager.setFocused(false));
    socket.emitWithAck.mockResolvedValueOnce({ status: 503, error: { message: 'Unavailable.' } });
    await sendText('Hello');
    await screen.findByText('Queued');

    await act(async () => focusManager.setFocused(true));

    expect(getSentPayloads(socket)).toHaveLength(2);
  });

  it('deletes a queued message after a confirmation', async () => {
    await renderConversation();
    setOnline(false);
    await sendText('Hello');
    fireEvent(await screen.findByText('Hello'), 'longPress');

    await pressButton('Delete');
    await pressButton('Delete message');

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('says why a message was refused, and retries it', async () => {
    const { socket } = await renderConversation();
    socket.emitWithAck.mockResolvedValueOnce(REFUSAL);
    await sendText('Hello');
    await screen.findByText('You can’t message them.');

    await pressButton('Retry');

    await waitFor(() => expect(getSentPayloads(socket)).toHaveLength(2));
  });

  it('keeps the text when it cannot be saved', async () => {
    await renderConversation();
    await act(async () => fireEvent.changeText(getComposer(), 'Hello'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));

    await pressButton('Send');

    await screen.findByText(/couldn’t be saved/);
    expect(getComposer()).toHaveDisplayValue('Hello');
  });

  it('removes the unread divider after a reply', async () => {
    await renderConversation({ markers: { lastReadSequenceNumber: 0 } });
    await screen.findByText('1 unread message');
    await sendText('Hello');
    expect(screen.queryByText('1 unread message')).toBeNull();
  });
});

describe('limits', () => {
  it('does not send blank text', async () => {
    await renderConversation();
    fireEvent.changeText(getComposer(), ' \n ');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('counts an emoji as one character, as the server does', async () => {
    await renderConversation();
    fireEvent.changeText(getComposer(), '🌅'.repeat(4000));
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('says how far text is over the limit', async () => {
    await renderConversation();
    fireEvent.changeText(getComposer(), 'a'.repeat(4002));
    expect(screen.getByText('2 characters too long to send')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it.each([
    ['blocked_by_you', /You’ve blocked this account/],
    ['unavailable', /can’t receive messages/],
    ['deleted', /has been deleted/],
  ])('replaces the composer when sending is %s', async (sendRestriction, expectedText) => {
    await renderConversation({ conversation: { sendRestriction } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
