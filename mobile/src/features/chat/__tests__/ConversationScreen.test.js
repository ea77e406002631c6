import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { FlatList } from 'react-native';

import { createErrorResponse, getLocation, pressButton } from '../../../../test';
import {
  CONVERSATION_ID,
  createConversation,
  createHistoryPage,
  createMessage,
  MESSAGES_ROUTE,
  PEER_USER_ID,
  renderConversation,
  renderInChat,
  USER_ID,
} from '../../../../test/chatScreens';
import { ConversationScreen } from '../conversation/ConversationScreen';
import { MAX_UNREAD_SCROLL_COUNT } from '../conversation/useThreadScroll';

jest.mock('expo-clipboard');
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const CONVERSATION_ROUTE = `GET /conversations/${CONVERSATION_ID}`;

const receiveMessage = (socket, message) => act(async () => socket.receive('message:new', message));

function getReadMarkers(socket) {
  const readCalls = socket.emit.mock.calls.filter(([event]) => event === 'read');
  return readCalls.map(([, { sequenceNumber }]) => sequenceNumber);
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

describe('history', () => {
  it('divides unread messages from read ones', async () => {
    const messages = [1, 2, 3].map((sequenceNumber) => createMessage(sequenceNumber));
    await renderConversation({ messages, markers: { lastReadSequenceNumber: 1 } });
    expect(await screen.findByText('2 unread messages')).toBeOnTheScreen();
  });

  it.each([
    [MAX_UNREAD_SCROLL_COUNT, true],
    [MAX_UNREAD_SCROLL_COUNT + 1, false],
  ])('with %i unread messages, scrolls to the divider: %s', async (unreadCount, isScrolled) => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockClear();
    const markers = { lastReadSequenceNumber: 0 };
    await renderConversation({ messages: [createMessage(unreadCount)], markers });
    await screen.findByText(`${unreadCount} unread messages`);
    expect(scrollToIndex.mock.calls.length > 0).toBe(isScrolled);
  });

  it('relabels the days when the app returns on the next day', async () => {
    const message = createMessage(1);
    await renderConversation({ messages: [message] });
    act(() => focusManager.setFocused(false));
    jest.setSystemTime(startOfDay(addDays(message.createdAt, 1)));
    await act(async () => focusManager.setFocused(true));
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('offers Retry when older messages fail to load', async () => {
    const { api } = await renderConversation({ messages: [createMessage(2)] });
    api.setHandlers({ [MESSAGES_ROUTE]: createErrorResponse(500) });
    fireEvent(screen.getByTestId('messages'), 'endReached');
    await screen.findByText('We couldn’t load earlier messages.');
    api.setHandlers({ [MESSAGES_ROUTE]: createHistoryPage([createMessage(1)]) });

    await pressButton('Retry');

    expect(await screen.findByText('Text 1')).toBeOnTheScreen();
  });

  it('offers Retry when the latest messages fail to load', async () => {
    const { api } = await renderInChat(<ConversationScreen />, {
      api: {
        [CONVERSATION_ROUTE]: createConversation(),
        [MESSAGES_ROUTE]: createErrorResponse(400),
      },
    });
    await screen.findByText('That didn’t load');
    api.setHandlers({ [MESSAGES_ROUTE]: createHistoryPage([createMessage(1)]) });

    await pressButton('Retry');

    expect(await screen.findByText('Text 1')).toBeOnTheScreen();
  });

  it('has no composer for a conversation that does not exist', async () => {
    await renderInChat(<ConversationScreen />);
    await screen.findByText('Not available');
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('counts the messages that arrive while scrolled up', async () => {
    const { socket } = await renderConversation();
    fireEvent.scroll(screen.getByTestId('messages'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 500 },
        contentSize: { width: 400, height: 2000 },
        layoutMeasurement: { width: 400, height: 700 },
      },
    });

    await receiveMessage(socket, createMessage(2));

    expect(screen.getByRole('button', { name: 'Jump to latest, 1 new' })).toBeOnTheScreen();
  });
});

describe('read markers', () => {
  it('marks a message as read while the screen is visible', async () => {
    const { socket } = await renderConversation();
    await receiveMessage(socket, createMessage(2));
    expect(getReadMarkers(socket)).toEqual([2]);
  });

  it('waits for the app to return to the foreground', async () => {
    const { socket } = await renderConversation();
    act(() => focusManager.setFocused(false));
    await receiveMessage(socket, createMessage(2));
    expect(getReadMarkers(socket)).toEqual([]);

    act(() => focusManager.setFocused(true));

    await waitFor(() => expect(getReadMarkers(socket)).toContain(2));
  });

  it('marks nothing as read under another screen', async () => {
    const { socket } = await renderConversation();
    act(() => router.push('/brand/brand-1'));
    await receiveMessage(socket, createMessage(2));
    expect(getReadMarkers(socket)).toEqual([]);
  });

  it('shows Read once the other participant has read a message', async () => {
    const messages = [createMessage(1, { senderUserId: USER_ID })];
    const { socket } = await renderConversation({ messages });
    expect(screen.getByText(/Sent$/)).toBeOnTheScreen();

    const event = {
      conversationId: CONVERSATION_ID,
      readerUserId: PEER_USER_ID,
      sequenceNumber: 1,
    };
    act(() => socket.receive('read', event));

    expect(screen.getByText(/Read$/)).toBeOnTheScreen();
  });
});

describe('messages', () => {
  it('opens a link', async () => {
    await renderConversation({ messages: [createMessage(1, { text: 'See example.com/menu' })] });
    fireEvent.press(screen.getByText('example.com/menu'));
    expect(openURL).toHaveBeenCalledWith('https://example.com/menu');
  });

  it('copies the text from the long-press menu', async () => {
    await renderConversation();
    fireEvent(screen.getByText('Text 1'), 'longPress');
    await pressButton('Copy text');
    expect(setStringAsync).toHaveBeenCalledWith('Text 1');
  });

  it('reports a message from the long-press menu', async () => {
    await renderConversation();
    fireEvent(screen.getByText('Text 1'), 'longPress');
    await pressButton('Report message');
    expect(getLocation()).toMatchObject({
      pathname: '/report',
      params: { targetType: 'message', targetId: 'message-1' },
    });
  });

  it('shows an erased attachment as removed', async () => {
    await renderConversation({ messages: [createMessage(1, { isAttachmentRemoved: true })] });
    expect(screen.getByText('File removed')).toBeOnTheScreen();
  });
});

describe('header', () => {
  it.each([
    ['Photos and files', `/conversation/${CONVERSATION_ID}/files`, {}],
    ['View brand', '/brand/brand-1', {}],
    ['Report brand', '/report', { targetType: 'brand', targetId: 'brand-1' }],
    ['Block brand', '/block', { userId: PEER_USER_ID, name: 'Kyma Caves' }],
  ])('opens %s', async (label, pathname, params) => {
    await renderConversation();
    await pressButton('More options');
    await pressButton(label);
    expect(getLocation()).toMatchObject({ pathname, params });
  });

  it('opens the pinned collaboration', async () => {
    const collaboration = { id: 'c-1', title: 'Caldera suite', state: 'briefed', cover: null };
    await renderConversation({ conversation: { collaboration } });
    await pressButton(/Caldera suite/);
    expect(getLocation().pathname).toBe('/collaboration/c-1');
  });

  it('shows that the other participant is typing', async () => {
    const { socket } = await renderConversation();
    const event = { conversationId: CONVERSATION_ID, typingUserId: PEER_USER_ID };
    act(() => socket.receive('typing', event));
    expect(screen.getByText('typing…')).toBeOnTheScreen();
  });
});
