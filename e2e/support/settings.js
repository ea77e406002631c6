import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:8010';
export const WEB_URL = process.env.E2E_WEB_URL ?? 'http://localhost:8011';
export const API_PORT = new URL(API_URL).port;
export const WEB_PORT = new URL(WEB_URL).port;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or the first Chromium executable on PATH. */
export function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return path;
}
