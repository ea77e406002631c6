import { screen } from '@testing-library/react-native';

import { ChatProvider } from '../src/features/chat';
import { ConversationScreen } from '../src/features/chat/conversation/ConversationScreen';
import { createImage, createPage } from './factories';
import { pressButton, typeText } from './interactions';
import { renderScreen } from './renderScreen';

export const USER_ID = 'creator-1';
export const PEER_USER_ID = 'brand-owner-1';
export const CONVERSATION_ID = 'conversation-1';
export const MESSAGES_ROUTE = `GET /conversations/${CONVERSATION_ID}/messages`;
const PICKERS = { 'Photo library': 'pickPhotos', Camera: 'takePhoto', Document: 'pickDocuments' };

/** Creates a stored message from the brand. */
export function createMessage(sequenceNumber, overrides) {
  return {
    id: `message-${sequenceNumber}`,
    conversationId: CONVERSATION_ID,
    senderUserId: PEER_USER_ID,
    clientId: `client-${sequenceNumber}`,
    sequenceNumber,
    text: `Text ${sequenceNumber}`,
    attachment: null,
    isAttachmentRemoved: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createDocumentAttachment(overrides) {
  return {
    kind: 'file',
    storageKey: 'guide-key',
    name: 'Arrival guide.pdf',
    mime: 'application/pdf',
    bytes: 1_258_291,
    url: '/files/guide-key?signature=test',
    ...overrides,
  };
}

export function createPhotoAttachment(overrides) {
  const file = { kind: 'image', name: 'Terrace.jpg', mime: 'image/jpeg', bytes: 2048 };
  return { ...createImage(), ...file, width: 800, height: 600, ...overrides };
}

export function createConversation({ peer, ...overrides } = {}) {
  return {
    id: CONVERSATION_ID,
    creatorId: USER_ID,
    brandId: 'brand-1',
    peer: {
      userId: PEER_USER_ID,
      name: 'Kyma Caves',
      image: null,
      isDeleted: false,
      brandType: 'hotel',
      city: 'Oia',
      country: 'GR',
      ...peer,
    },
    lastMessage: createMessage(1),
    unreadCount: 0,
    collaboration: null,
    sendRestriction: null,
    ...overrides,
  };
}

/** Creates a page of history that the user has read and the peer has not. */
export function createHistoryPage(messages, overrides) {
  const lastReadSequenceNumber = messages.at(-1)?.sequenceNumber ?? 0;
  const markers = { lastReadSequenceNumber, peerLastReadSequenceNumber: 0 };
  return { ...createPage(messages), ...markers, ...overrides };
}

export function renderInChat(element, { api, ...options } = {}) {
  return renderScreen(<ChatProvider>{element}</ChatProvider>, {
    params: { id: CONVERSATION_ID },
    api: { 'GET /conversations': createPage(), ...api },
    ...options,
  });
}

/** Renders a conversation of `messages` and waits until they are shown. */
export async function renderConversation({
  messages = [createMessage(1)],
  markers,
  conversation,
  ...options
} = {}) {
  const result = await renderInChat(<ConversationScreen />, {
    api: {
      [`GET /conversations/${CONVERSATION_ID}`]: createConversation(conversation),
      [MESSAGES_ROUTE]: createHistoryPage(messages, markers),
    },
    ...options,
  });
  await screen.findByRole('button', { name: 'More options' });
  await screen.findAllByTestId('message');
  return result;
}

export async function sendText(text) {
  await typeText('Message', text);
  await pressButton('Send');
}

/** Returns the payload of each `message:send` so far. */
export function getSentPayloads(socket) {
  return socket.emitWithAck.mock.calls.map(([, payload]) => payload);
}

/** Opens `source` from the Attach menu, and answers its picker with `files`. */
export async function pickFiles({ mediaPicker }, source, files, status = 'picked') {
  mediaPicker[PICKERS[source]].mockResolvedValueOnce({ status, files });
  await pressButton('Attach');
  await pressButton(new RegExp(`^${source}`));
}
