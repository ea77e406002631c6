import {
  clickButton,
  expect,
  failRequests,
  getDemoUser,
  stallRequests,
  stubRequests,
  waitForSocket,
} from '../support';
import {
  attachFiles,
  createConversation,
  createPdf,
  createPhoto,
  emitEvents,
  getComposer,
  longPress,
  sendMessages,
  sendText,
} from '../support/chat';
import { createStateScenes, goOffline } from './states';

const MESSAGES_PATH = /\/messages$/;
const ATTACHMENTS_PATH = /\/attachments$/;
const FILES_PATH = /^\/files\//;
const OPENING_TEXTS = [
  'Your suite is confirmed for 12 April.',
  'Directions are at example.com/arrival, and breakfast runs until 11.',
];

async function getDemoPath({ user }) {
  const { items } = await user.request('GET', '/conversations?search=Kyma');
  return `/conversation/${items[0].id}`;
}

/** A scene in a new conversation, for steps that change data. `user.conversation` describes it. */
function createThreadScene(
  name,
  steps,
  { texts = OPENING_TEXTS, brandName = 'Casa Ribeira', ...scene } = {},
) {
  return {
    name,
    async login() {
      const conversation = await createConversation({ brandProfile: { name: brandName } });
      await sendMessages(conversation.brand, conversation.id, texts);
      return { ...conversation.creator, conversation };
    },
    path: ({ user }) => user.conversation.path,
    steps,
    ...scene,
  };
}

function createRestrictedScene(sendRestriction, peerChanges) {
  return createThreadScene(`conversation-${sendRestriction.replaceAll('_', '-')}`, undefined, {
    async prepare({ page, user }) {
      const apiPath = `/conversations/${user.conversation.id}`;
      const { peer, ...conversation } = await user.request('GET', apiPath);
      const body = { ...conversation, peer: { ...peer, ...peerChanges }, sendRestriction };
      await stubRequests(page, apiPath, body);
    },
  });
}

const inbox = { name: 'inbox', login: 'creator', path: '/inbox' };
const conversation = { name: 'conversation', login: 'creator', path: getDemoPath };
const conversationStart = {
  login: 'creator',
  path: async () => `/conversation/start?brandId=${(await getDemoUser('brand')).brand.id}`,
  prepare: ({ page }) => stallRequests(page, '/conversations'),
};
const sharedPhotos = {
  name: 'conversation-photos',
  login: 'creator',
  path: async (context) => `${await getDemoPath(context)}/files`,
};

export default [
  ...createStateScenes(inbox, '/conversations'),
  { ...inbox, name: 'inbox-brand', login: 'brand' },
  {
    ...inbox,
    name: 'inbox-no-matches',
    steps: ({ page }) => page.getByRole('textbox').fill('Patagonia'),
  },
  {
    ...inbox,
    name: 'inbox-queued-and-draft',
    async steps(context) {
      const { page } = context;
      await goOffline(context);
      await page.getByRole('button', { name: 'Kyma Caves' }).click();
      await sendText(page, 'This is the light I have in mind');
      await clickButton(page, 'Back');
      await page.getByRole('button', { name: 'Göreme Skies' }).click();
      await getComposer(page).fill('Would the 14th work for');
      await clickButton(page, 'Back');
    },
  },

  { ...conversationStart, name: 'conversation-start-loading' },
  { ...conversationStart, name: 'conversation-start-offline', steps: goOffline },
  {
    ...conversationStart,
    name: 'conversation-start-error',
    prepare: ({ page }) => failRequests(page, '/conversations'),
  },

  ...createStateScenes(conversation, MESSAGES_PATH, { emptyBody: null }),
  createThreadScene('conversation-empty', undefined, { texts: [] }),
  {
    ...conversation,
    name: 'conversation-menu',
    steps: ({ page }) => clickButton(page, 'More options'),
  },
  {
    ...conversation,
    name: 'conversation-attach',
    steps: ({ page }) => clickButton(page, 'Attach'),
  },
  { ...conversation, name: 'conversation-missing', path: `/conversation/${crypto.randomUUID()}` },
  {
    ...conversation,
    name: 'conversation-jump-to-latest',
    async steps({ page, waitUntilIdle }) {
      await waitUntilIdle();
      await page.getByTestId('messages').evaluate((element) => {
        element.scrollTop = element.scrollHeight;
      });
    },
  },
  {
    ...conversation,
    name: 'conversation-photo-viewer',
    steps: ({ page }) =>
      page
        .getByRole('button', { name: /^View photo/ })
        .first()
        .click(),
  },
  {
    ...conversation,
    name: 'conversation-downloading',
    async steps({ page, waitUntilIdle }) {
      await waitUntilIdle();
      await stallRequests(page, FILES_PATH);
      await clickButton(page, 'Open Arrival guide.pdf');
      await page.getByRole('progressbar', { name: 'Downloading' }).waitFor();
    },
  },
  createThreadScene('conversation-message-menu', ({ page }) =>
    longPress(page.getByRole('link', { name: 'example.com/arrival' })),
  ),
  createThreadScene('conversation-typing', async ({ page, user, waitUntilIdle }) => {
    const { brand, id: conversationId } = user.conversation;
    await waitUntilIdle();
    const timer = setInterval(() => emitEvents(brand, [['typing', { conversationId }]]), 1000);
    page.on('close', () => clearInterval(timer));
    await page.getByText('typing…').waitFor();
  }),
  createThreadScene('conversation-queued', async (context) => {
    const { page } = context;
    await sendText(page, 'Perfect, thank you! Can I film by the pool before breakfast?');
    await page.getByText('Sent').waitFor();
    await goOffline(context);
    await attachFiles(page, 'Photo library', createPhoto('maldives.jpg'));
    await page.getByRole('textbox', { name: 'Caption' }).fill('This is the light I have in mind');
    await clickButton(page, 'Send photo');
  }),
  createThreadScene('conversation-uploading', async ({ page }) => {
    await stallRequests(page, '/uploads');
    await attachFiles(page, 'Document', [createPhoto('bali.jpg'), createPdf('Media kit.pdf')]);
    await clickButton(page, 'Send 2 files');
  }),
  createThreadScene('conversation-upload-failed', async ({ page }) => {
    await stallRequests(page, '/uploads');
    await attachFiles(page, 'Document', createPdf('Media kit.pdf', 1_300_000));
    await clickButton(page, 'Send file');
    await clickButton(page, 'Cancel upload of Media kit.pdf');
  }),
  createThreadScene('conversation-delete-dialog', async (context) => {
    const { page } = context;
    await goOffline(context);
    await sendText(page, 'Wrong chat, sorry');
    await longPress(page.getByTestId('message').getByText('Wrong chat, sorry'));
    await clickButton(page, 'Delete');
  }),
  createThreadScene('conversation-photo-preview', ({ page }) =>
    attachFiles(
      page,
      'Photo library',
      ['santorini.jpg', 'amalfi.jpg', 'kyoto.jpg'].map(createPhoto),
    ),
  ),
  createThreadScene('conversation-discard-caption', async ({ page }) => {
    await attachFiles(page, 'Photo library', createPhoto('santorini.jpg'));
    await page.getByRole('textbox', { name: 'Caption' }).fill('The view I have in mind');
    await clickButton(page, 'Close');
    await page.getByText('Discard without sending?').waitFor();
  }),
  createThreadScene('conversation-document-preview', ({ page }) =>
    attachFiles(page, 'Document', createPdf('Media kit, spring edition.pdf', 1_300_000)),
  ),
  createThreadScene('conversation-file-too-large', ({ page }) =>
    attachFiles(page, 'Document', createPdf('Media kit.pdf', 25 * 1024 * 1024)),
  ),
  createThreadScene('conversation-camera-denied', async ({ page }) => {
    await page.context().grantPermissions([]);
    await clickButton(page, 'Attach');
    await page.getByRole('button', { name: 'Camera' }).click();
    await expect(page.getByText('Allow access to your camera')).toBeVisible();
  }),
  createThreadScene(
    'conversation-long-text',
    ({ page }) => getComposer(page).fill('Thank you so much. '.repeat(212)),
    {
      brandName: 'The Grand Riverside Palace Hotel, Spa and Botanical Gardens',
      texts: [`https://example.com/${'itinerary'.repeat(14)}`],
    },
  ),
  createRestrictedScene('blocked_by_you'),
  createRestrictedScene('deleted', { name: 'Deleted account', isDeleted: true }),

  ...createStateScenes(sharedPhotos, ATTACHMENTS_PATH),
  {
    ...sharedPhotos,
    name: 'conversation-documents',
    steps: ({ page }) => page.getByRole('tab', { name: 'Documents' }).click(),
  },

  ...createStateScenes(
    { name: 'notifications', login: 'creator', path: '/notifications' },
    '/notifications',
  ),
  createThreadScene(
    'notifications-banner',
    async ({ page, user }) => {
      const { brand, id } = user.conversation;
      await waitForSocket(page);
      // Each message restarts the banner's timeout.
      const timer = setInterval(() => sendMessages(brand, id, OPENING_TEXTS.slice(1)), 3000);
      page.on('close', () => clearInterval(timer));
      await page.getByTestId('notification-banner').waitFor();
    },
    { path: '/notifications' },
  ),
];
