// Captures every scene of the *.scenes.js files into screenshots/, and checks its accessibility.
import { readdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';

import { expect, getDemoUser, isStalled, signIn, test } from '../support';

/**
 * @typedef {{page: import('@playwright/test').Page, user?: object, waitUntilIdle: Function}} SceneContext
 * @typedef {object} Scene
 * @property {string} name Unique; the prefix of the scene's files.
 * @property {'creator' | 'brand' | 'reviewer' | (() => Promise<object>)} [login] A demo user, or a
 *   function that creates a user. Signed out when absent. A scene that adds records creates its user.
 * @property {string | ((context: SceneContext) => Promise<string>)} path
 * @property {(context: SceneContext) => Promise<void>} [prepare] Runs before the page loads.
 * @property {(context: SceneContext) => Promise<void>} [steps] Runs after the page loads.
 */

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const COLOR_SCHEMES = ['light', 'dark'];
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
];
/** Long enough for a sheet, an image fade or a layout pass to finish. */
const SETTLE_DELAY_MS = 600;

/** Returns a function that waits until only stalled requests are open for SETTLE_DELAY_MS. */
function createIdleWaiter(page) {
  const pendingRequests = new Set();
  let eventCount = 0;
  page.on('request', (request) => {
    eventCount += 1;
    pendingRequests.add(request);
  });
  for (const event of ['requestfinished', 'requestfailed']) {
    page.on(event, (request) => {
      eventCount += 1;
      pendingRequests.delete(request);
    });
  }
  return async function waitUntilIdle() {
    let previousCount;
    do {
      previousCount = eventCount;
      await page.waitForTimeout(SETTLE_DELAY_MS);
    } while (
      eventCount !== previousCount ||
      [...pendingRequests].some((request) => !isStalled(request))
    );
  };
}

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html.slice(0, 300)}`),
  );
}

async function openScene(page, { login, path, prepare, steps }) {
  const user = typeof login === 'string' ? await getDemoUser(login) : await login?.();
  const context = { page, user, waitUntilIdle: createIdleWaiter(page) };
  const url = typeof path === 'function' ? await path(context) : path;
  await prepare?.(context);
  await (user ? signIn(page, user, url) : page.goto(url));
  // An absolute URL is one of the server's pages, whose CSP refuses added styles.
  if (url.startsWith('/')) {
    await page.addStyleTag({ content: '[data-testid="test-logins"] { display: none }' });
  }
  await page.waitForFunction(() => document.querySelector('[role], h1'));
  await steps?.(context);
  return context;
}

/** Returns every scene with its `title`, those that create a user after all the others. */
function listScenes() {
  const scenes = readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.scenes.js'))
    .flatMap((fileName) =>
      require(`./${fileName}`).default.map((scene) => ({
        ...scene,
        title: `${fileName} ${scene.name}`,
      })),
    );
  // Created accounts and campaigns would otherwise appear in the demo users' lists.
  const createsUser = ({ login }) => typeof login === 'function';
  return [...scenes.filter((scene) => !createsUser(scene)), ...scenes.filter(createsUser)];
}

test.describe.configure({ mode: 'parallel' });

for (const scene of listScenes()) {
  test(scene.title, async ({ page }) => {
    const { waitUntilIdle } = await openScene(page, scene);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitUntilIdle();
        const path = `screenshots/${scene.name}.${colorScheme}.${viewport.width}.png`;
        await page.screenshot({ path });
        if (viewport === VIEWPORTS[0]) expect.soft(await listViolations(page), path).toEqual([]);
      }
    }
  });
}
