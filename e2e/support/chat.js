import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { io } from 'socket.io-client';

import { createBrand, createCreator } from './api';
import { clickButton } from './locators';
import { chooseFiles } from './page';
import { API_URL } from './settings';

const ILLUSTRATION_DIRECTORY = join(__dirname, '../../server/dev/covers');

/** Creates a creator, a brand and their empty conversation, which is at `path` in the app. */
export async function createConversation({ creatorProfile, brandProfile } = {}) {
  const [creator, brand] = await Promise.all([
    createCreator(creatorProfile),
    createBrand(brandProfile),
  ]);
  const { id } = await creator.request('POST', '/conversations', { brandId: brand.brand.id });
  return { id, path: `/conversation/${id}`, creator, brand };
}

/** Emits each `[event, payload]` in order, over a new socket of `user`. */
export async function emitEvents(user, events) {
  const socket = io(API_URL, { auth: { token: user.token }, transports: ['websocket'] });
  try {
    for (const [event, payload] of events) {
      const response = await socket.timeout(15_000).emitWithAck(event, payload);
      if (response?.error) throw new Error(`${event} was refused: ${response.error.message}`);
    }
  } finally {
    socket.disconnect();
  }
}

export function sendMessages(user, conversationId, texts) {
  const toEvent = (text) => ['message:send', { conversationId, clientId: randomUUID(), text }];
  return emitEvents(user, texts.map(toEvent));
}

export async function listStoredMessages(user, conversationId) {
  const { items } = await user.request('GET', `/conversations/${conversationId}/messages`);
  return items;
}

export function createPdf(name, byteCount = 2048) {
  const buffer = Buffer.alloc(byteCount, ' ');
  buffer.write('%PDF-1.4\n');
  return { name, mimeType: 'application/pdf', buffer };
}

/** `name` is one of the demo data's illustrations. */
export function createPhoto(name) {
  return { name, mimeType: 'image/jpeg', buffer: readFileSync(join(ILLUSTRATION_DIRECTORY, name)) };
}

export const getComposer = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

export async function sendText(page, text) {
  await getComposer(page).fill(text);
  await clickButton(page, 'Send');
}

/** `source` is an entry of the Attach menu. */
export async function attachFiles(page, source, files) {
  await page.getByRole('button', { name: 'Attach' }).click();
  await chooseFiles(page.getByRole('button', { name: source }), files);
}

/** Holds the mouse on `locator` until its menu opens. */
export async function longPress(locator) {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}
