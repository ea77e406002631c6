import { buildThreadRows } from '../conversation/threadRows';

const NOW = new Date(2027, 2, 10, 12);
const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

function createMessage(sequenceNumber, senderUserId, minutesAgo = 0, overrides = {}) {
  const createdAt = new Date(NOW - minutesAgo * MINUTE_MS).toISOString();
  return { sequenceNumber, clientId: `${sequenceNumber}`, senderUserId, createdAt, ...overrides };
}

/** Returns `field` of each row, oldest first. */
function listField(field, messages, options) {
  const defaults = { userId: 'me', peerLastReadSequenceNumber: 0, unreadAfterSequenceNumber: null };
  return buildThreadRows(messages, { ...defaults, ...options })
    .map((row) => row[field])
    .reverse();
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it('labels the first message of each day', () => {
  const messages = [30, 2, 1, 0, 0].map((daysAgo, index) =>
    createMessage(index + 1, 'peer', daysAgo * DAY_MINUTES),
  );
  expect(listField('dayLabel', messages)).toEqual(['8 Feb', 'Monday', 'Yesterday', 'Today', null]);
});

it('does not go back a day for a message that was queued yesterday', () => {
  const queued = createMessage(undefined, 'me', DAY_MINUTES, { status: 'queued' });
  expect(listField('dayLabel', [createMessage(1, 'peer'), queued])).toEqual(['Today', null]);
});

it('starts a group when the sender changes', () => {
  const messages = [createMessage(1, 'peer'), createMessage(2, 'peer'), createMessage(3, 'me')];
  expect(listField('startsGroup', messages)).toEqual([true, false, true]);
});

it('starts a group after more than five minutes', () => {
  const messages = [11, 6, 0].map((minutesAgo, index) => createMessage(index, 'peer', minutesAgo));
  expect(listField('startsGroup', messages)).toEqual([true, false, true]);
});

it('shows a footer wherever the status changes within a group', () => {
  const messages = [1, 2, 3].map((sequenceNumber) => createMessage(sequenceNumber, 'me'));
  const options = { peerLastReadSequenceNumber: 2 };
  expect(listField('hasFooter', messages, options)).toEqual([false, true, true]);
});

it('puts the unread count on the first unread incoming message', () => {
  const messages = ['peer', 'me', 'peer', 'peer'].map((sender, index) =>
    createMessage(index + 1, sender),
  );
  const options = { unreadAfterSequenceNumber: 1 };
  expect(listField('unreadCount', messages, options)).toEqual([0, 0, 2, 0]);
});

it('counts the unread messages that precede the loaded page', () => {
  const messages = [createMessage(71, 'peer'), createMessage(72, 'peer')];
  const options = { unreadAfterSequenceNumber: 10 };
  expect(listField('unreadCount', messages, options)).toEqual([62, 0]);
});
