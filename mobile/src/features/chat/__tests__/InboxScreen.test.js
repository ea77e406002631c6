import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  createPage,
  getLocation,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
  typeText,
} from '../../../../test';
import {
  CONVERSATION_ID,
  createConversation,
  createDocumentAttachment,
  createHistoryPage,
  createMessage,
  createPhotoAttachment,
  MESSAGES_ROUTE,
  renderInChat,
  sendText,
  USER_ID,
} from '../../../../test/chatScreens';
import { InboxScreen } from '../inbox/InboxScreen';
import { StartConversationScreen } from '../StartConversationScreen';

const OTHER_CONVERSATION = createConversation({
  id: 'conversation-2',
  brandId: 'brand-2',
  peer: { name: 'Göreme Skies' },
});

const findRow = (name) => screen.findByRole('button', { name });
const searchFor = (text) =>
  fireEvent.changeText(screen.getByLabelText('Search conversations'), text);

function renderInbox(conversations, nextCursor) {
  return renderInChat(<InboxScreen />, {
    api: { 'GET /conversations': createPage(conversations, nextCursor) },
  });
}

function renderAppAtInbox() {
  return renderApp('/inbox', {
    api: {
      'GET /conversations': createPage([OTHER_CONVERSATION, createConversation()]),
      'GET /conversations/unread-count': { count: 0 },
      [`GET /conversations/${CONVERSATION_ID}`]: createConversation(),
      [MESSAGES_ROUTE]: createHistoryPage([createMessage(1)]),
    },
  });
}

describe('rows', () => {
  it.each([
    [{ text: 'Two\nlines' }, /Kyma Caves, Two lines,/],
    [{ text: 'Thanks', senderUserId: USER_ID }, /You: Thanks/],
    [{ text: '', attachment: createPhotoAttachment() }, /, Photo,/],
    [{ text: '', attachment: createDocumentAttachment() }, /Arrival guide\.pdf/],
    [{ text: '', isAttachmentRemoved: true }, /File removed/],
  ])('previews the last message %#', async (message, expectedName) => {
    await renderInbox([createConversation({ lastMessage: createMessage(1, message) })]);
    expect(await findRow(expectedName)).toBeOnTheScreen();
  });

  it('hides a conversation in which nothing was written', async () => {
    await renderInbox([createConversation({ lastMessage: null })]);
    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  it('marks a draft', async () => {
    await renderAppAtInbox();
    await pressButton(/Kyma Caves/);
    await typeText('Message', 'Would the 14th');
    await pressButton('Back');
    expect(await findRow(/Draft: Would the 14th/)).toBeOnTheScreen();
  });

  it('moves a conversation with a queued message to the top', async () => {
    await renderAppAtInbox();
    await pressButton(/Kyma Caves/);
    setOnline(false);
    await sendText('Boarding now');
    await pressButton('Back');
    const [firstRow] = await screen.findAllByRole('button', { name: /Kyma Caves|Göreme Skies/ });
    expect(firstRow).toHaveAccessibleName(/Queued: Boarding now/);
  });

  it('marks a message that was refused', async () => {
    const { socket } = await renderAppAtInbox();
    socket.emitWithAck.mockResolvedValue({ status: 403, error: { message: 'Refused.' } });
    await pressButton(/Kyma Caves/);
    await sendText('Hello');
    await pressButton('Back');
    expect(await findRow(/Not sent: Hello/)).toBeOnTheScreen();
  });

  it('updates the row and the tab badge when a message arrives', async () => {
    const { api, socket } = await renderAppAtInbox();
    await findRow(/Kyma Caves/);
    const lastMessage = createMessage(2);
    api.setHandlers({
      'GET /conversations': createPage([createConversation({ lastMessage, unreadCount: 1 })]),
      'GET /conversations/unread-count': { count: 1 },
    });

    act(() => socket.receive('message:new', lastMessage));

    expect(await findRow(/1 unread, Text 2/)).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('filters loaded rows offline, ignoring case and accents', async () => {
    await renderInbox([createConversation(), OTHER_CONVERSATION]);
    await findRow(/Kyma Caves/);
    setOnline(false);

    searchFor(' GOREME');

    expect(await findRow(/Göreme Skies/)).toBeOnTheScreen();
    expect(screen.queryByText('Kyma Caves')).toBeNull();
  });

  it('asks the server when not every row is loaded', async () => {
    await renderInChat(<InboxScreen />, {
      api: {
        'GET /conversations': ({ query }) => {
          if (query.cursor) return new Promise(() => {});
          return query.search === 'gor'
            ? createPage([OTHER_CONVERSATION])
            : createPage([createConversation()], 'next');
        },
      },
    });
    await findRow(/Kyma Caves/);
    searchFor('gor');
    expect(await findRow(/Göreme Skies/)).toBeOnTheScreen();
  });

  it('offers to show every conversation when none matches', async () => {
    await renderInbox([createConversation()]);
    await findRow(/Kyma Caves/);
    setOnline(false);
    searchFor('Zermatt');
    await pressButton('Show all conversations');
    expect(await findRow(/Kyma Caves/)).toBeOnTheScreen();
  });
});

describe('starting a conversation', () => {
  const renderStart = (response) =>
    renderInChat(<StartConversationScreen />, {
      params: { brandId: 'brand-1', collaborationId: 'c-1' },
      api: {
        'POST /conversations': response,
        'GET /conversations': createPage([OTHER_CONVERSATION, createConversation()]),
      },
    });
  const waitForConversation = () =>
    waitFor(() => expect(getLocation().pathname).toBe(`/conversation/${CONVERSATION_ID}`));

  it('posts its parameters once and opens the conversation', async () => {
    const { api } = await renderStart(createConversation());
    await waitForConversation();
    expect(api.getRequests('POST /conversations')).toMatchObject([
      { body: { brandId: 'brand-1', collaborationId: 'c-1' } },
    ]);
  });

  it('opens a listed conversation when the server cannot be reached', async () => {
    await renderStart(() => Promise.reject(new Error('Network is down')));
    await waitForConversation();
  });

  it('retries after a server error', async () => {
    const { api } = await renderStart(createErrorResponse(500));
    await screen.findByText('That didn’t load');
    api.setHandlers({ 'POST /conversations': createConversation() });
    await pressButton('Retry');
    await waitForConversation();
  });
});

it('warns about unsent messages before signing out', async () => {
  await renderAppAtInbox();
  await pressButton(/Kyma Caves/);
  await sendText('Hello');
  await pressButton('Back');
  await pressByRole('tab', 'Profile');

  await pressButton('Sign out');

  expect(await screen.findByText(/1 message hasn’t been sent yet/)).toBeOnTheScreen();
});
