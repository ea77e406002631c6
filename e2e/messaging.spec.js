import { readFile, writeFile } from 'node:fs/promises';

import {
  createBrand,
  createCreator,
  disconnectPage,
  expect,
  setOffline,
  signIn,
  test,
} from './support';
import {
  attachFiles,
  createConversation,
  createPdf,
  createPhoto,
  getComposer,
  listStoredMessages,
  sendMessages,
  sendText,
} from './support/chat';

const MEGABYTE = 1024 * 1024;

const getThread = (page) => page.getByTestId('messages');
const getMessage = (page, text) => page.getByTestId('message').filter({ hasText: text });
const createTexts = (count) => Array.from({ length: count }, (_, index) => `Note ${index + 1}.`);

async function listStoredTexts(user, conversationId) {
  return (await listStoredMessages(user, conversationId)).map(({ text }) => text);
}

/** The thread is inverted, so `offset` is the distance from the newest message. */
function scrollThread(page, offset) {
  return getThread(page).evaluate((element, top) => {
    element.scrollTop = top;
  }, offset);
}

test('acceptance check 8: a 25 MB PDF gives an error and nothing is sent', async ({
  page,
}, testInfo) => {
  const { id, path, creator } = await createConversation();
  // Playwright takes seconds to pass a buffer of this size to the page, and no time for a path.
  const pdfPath = testInfo.outputPath('Media kit.pdf');
  await writeFile(pdfPath, createPdf('Media kit.pdf', 25 * MEGABYTE).buffer);
  const uploadUrls = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/uploads')) uploadUrls.push(request.url());
  });
  await signIn(page, creator, path);

  await attachFiles(page, 'Document', pdfPath);

  await expect(page.getByText('“Media kit.pdf” is over the 20 MB limit.')).toBeVisible();
  await expect(page.getByTestId('message')).toHaveCount(0);
  expect(uploadUrls).toEqual([]);
  expect(await listStoredMessages(creator, id)).toEqual([]);
});

test('acceptance check 9: a message sent in airplane mode is queued, then delivered', async ({
  page,
}) => {
  const { id, path, creator, brand } = await createConversation();
  await signIn(page, creator, path);
  await expect(page.getByText('Say hello')).toBeVisible();
  await disconnectPage(page);

  await sendText(page, 'Boarding now');
  await expect(getMessage(page, 'Boarding now')).toContainText('Queued');
  expect(await listStoredTexts(brand, id)).toEqual([]);

  await setOffline(page, false);
  await expect(getMessage(page, 'Boarding now')).toContainText('Sent');
  expect(await listStoredTexts(brand, id)).toEqual(['Boarding now']);
});

test('two users exchange text, a photo and a PDF live', async ({ page, openPage }) => {
  const { path, creator, brand } = await createConversation();
  await signIn(page, creator, path);
  const brandPage = await openPage(brand, path);
  await expect(brandPage.getByText('Say hello')).toBeVisible();

  await test.step('typing and text', async () => {
    // Typing reaches only sockets that have joined, so the creator types until the brand's has.
    await expect(async () => {
      await getComposer(page).press('a');
      await expect(brandPage.getByText('typing…')).toBeVisible({ timeout: 1000 });
    }).toPass({ timeout: 30_000 });
    await sendText(page, 'Is the terrace open in May?');
    await expect(getMessage(brandPage, 'Is the terrace open in May?')).toBeVisible();
    await expect(getMessage(page, 'Is the terrace open in May?')).toContainText('Read');
  });

  await test.step('a photo with a caption', async () => {
    await attachFiles(page, 'Photo library', createPhoto('lisbon.jpg'));
    await page.getByRole('textbox', { name: 'Caption' }).fill('The light I have in mind');
    await page.getByRole('button', { name: 'Send photo' }).click();
    const photo = getMessage(brandPage, 'The light I have in mind').locator('img');
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  });

  await test.step('a PDF, opened under its original name', async () => {
    const pdf = createPdf('行程 (final).pdf');
    await attachFiles(brandPage, 'Document', pdf);
    await brandPage.getByRole('button', { name: 'Send file' }).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: `Open ${pdf.name}` }).click(),
    ]);
    expect(download.suggestedFilename()).toBe(pdf.name);
    expect(await readFile(await download.path())).toEqual(pdf.buffer);
  });
});

test('queued text and a photo survive a restart and send in order from another screen', async ({
  page,
}) => {
  const { id, path, creator, brand } = await createConversation();
  await signIn(page, creator, path);
  await expect(page.getByText('Say hello')).toBeVisible();
  await disconnectPage(page);
  await sendText(page, 'First');
  await attachFiles(page, 'Photo library', createPhoto('kyoto.jpg'));
  await page.getByRole('button', { name: 'Send photo' }).click();
  await sendText(page, 'Last');
  await expect(getMessage(page, 'Last')).toContainText('Queued');

  await page.reload();
  await expect(page.getByTestId('message')).toHaveCount(3);
  await page.goto('/notifications');
  await disconnectPage(page);
  await setOffline(page, false);

  await expect
    .poll(() => listStoredMessages(brand, id))
    .toMatchObject([{ text: 'First' }, { attachment: { name: 'kyoto.jpg' } }, { text: 'Last' }]);
});

test('a file that the server refuses fails alone and can be deleted', async ({ page }) => {
  const { id, path, creator } = await createConversation();
  await signIn(page, creator, path);

  await attachFiles(page, 'Document', { ...createPdf('Notes.pdf'), buffer: Buffer.from('text') });
  await page.getByRole('button', { name: 'Send file' }).click();
  await sendText(page, 'Notes attached');

  await expect(getMessage(page, 'Notes.pdf')).toContainText('Failed');
  await expect.poll(() => listStoredTexts(creator, id)).toEqual(['Notes attached']);
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete message' }).click();
  await expect(getMessage(page, 'Notes.pdf')).toHaveCount(0);
});

test('older history loads without a scroll jump', async ({ page }) => {
  const { id, path, creator } = await createConversation();
  await sendMessages(creator, id, createTexts(80));
  let releaseOlderPage;
  const olderPageGate = new Promise((resolve) => {
    releaseOlderPage = resolve;
  });
  await page.route(/\/messages\?before=/, async (route) => {
    await olderPageGate;
    await route.fallback();
  });
  await signIn(page, creator, path);
  const anchor = getThread(page).getByText('Note 31.');
  await expect(anchor).toBeAttached();
  await scrollThread(page, 100_000);
  await expect(page.getByLabel('Loading earlier messages')).toBeInViewport();
  const expectedBox = await anchor.boundingBox();

  releaseOlderPage();

  await expect(page.getByText('Note 30.')).toBeInViewport();
  expect(await anchor.boundingBox()).toEqual(expectedBox);
});

test('a conversation opens at its first unread message and can jump to the latest', async ({
  page,
}) => {
  const { id, path, creator, brand } = await createConversation();
  await sendMessages(brand, id, createTexts(40));
  await signIn(page, creator, path);
  await expect(page.getByText('40 unread messages')).toBeInViewport();

  await page.getByRole('button', { name: 'Jump to latest' }).click();

  await expect(getThread(page).getByText('Note 40.')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeHidden();
});

test('the unread divider precedes more than one page of unread messages', async ({ page }) => {
  const { id, path, creator, brand } = await createConversation();
  await sendMessages(brand, id, createTexts(70));

  await signIn(page, creator, path);

  await expect(getThread(page).getByText('Note 1.')).toBeInViewport();
  await expect(page.getByText('70 unread messages')).toBeInViewport();
});

test('the inbox row and tab badge follow unread messages across devices', async ({
  page,
  openPage,
}) => {
  const { id, path, creator, brand } = await createConversation();
  await signIn(page, creator, '/inbox');
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await sendMessages(brand, id, ['Welcome!', 'Your suite is ready.']);
  await expect(page.getByRole('button', { name: '2 unread, Your suite is ready.' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox, 2 unread' })).toBeVisible();

  await openPage(creator, path);
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a conversation that was never opened is readable offline', async ({ page }) => {
  const { id, creator, brand } = await createConversation();
  await sendMessages(brand, id, ['The gate code is 4471.', 'See you soon.']);
  await signIn(page, creator, '/inbox');
  await page.waitForFunction(() => Object.values(localStorage).join().includes('gate code'));
  await disconnectPage(page);

  await page.getByRole('button', { name: brand.brand.name }).click();

  await expect(page.getByText('The gate code is 4471.')).toBeVisible();
});

test('both sides start the same conversation', async ({ page, openPage }) => {
  const [creator, brand] = await Promise.all([createCreator(), createBrand()]);

  await signIn(page, creator, `/conversation/start?brandId=${brand.brand.id}`);
  const brandPage = await openPage(brand, `/conversation/start?creatorId=${creator.id}`);

  await expect(page.getByText('Say hello')).toBeVisible();
  await expect(brandPage).toHaveURL(page.url());
});
