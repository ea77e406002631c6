import { expect } from '@playwright/test';

import { API_PORT, API_URL } from './settings';

const BLANK_PATH = '/blank.html';
/** The prefix of the Socket.IO packet with which the server accepts a connection. */
const CONNECT_PACKET_PREFIX = '40';

export const EMPTY_PAGE = { items: [], nextCursor: null };

/** Connection state by browser context: `{isOffline, hasConnected, sockets}`. */
const connections = new WeakMap();
const stalledRequests = new WeakSet();

/** Points the app in `context` at the API under test, through routes that setOffline can cut. */
export async function prepareContext(context) {
  const connection = { isOffline: false, hasConnected: false, sockets: [] };
  connections.set(context, connection);
  await context.addInitScript((port) => {
    globalThis.STAYTALE_API_PORT = port;
  }, API_PORT);
  await context.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await context.route(`${API_URL}/**`, (route) =>
    connection.isOffline ? route.abort('internetdisconnected') : route.fallback(),
  );
  await context.routeWebSocket(/\/socket\.io\//, (socket) => {
    if (connection.isOffline) {
      socket.close();
      return;
    }
    const server = socket.connectToServer();
    connection.sockets.push(socket, server);
    server.onMessage((message) => {
      connection.hasConnected ||= String(message).startsWith(CONNECT_PACKET_PREFIX);
      socket.send(message);
    });
  });
}

/** Waits for the page's first socket connection. Events sent before it are not delivered. */
export function waitForSocket(page) {
  return expect.poll(() => connections.get(page.context()).hasConnected).toBe(true);
}

/** Cuts or restores the page's HTTP and socket connections to the API. Reloading still works. */
export async function setOffline(page, isOffline) {
  const connection = connections.get(page.context());
  connection.isOffline = isOffline;
  if (isOffline) await Promise.all(connection.sockets.splice(0).map((socket) => socket.close()));
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Cuts the page's connections and waits for the Offline banner. */
export async function disconnectPage(page) {
  await setOffline(page, true);
  await expect(
    page
      .getByText(/^Offline/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
}

/** Stores `user`'s session as a completed sign-in would, then opens `path`. */
export async function signIn(page, user, path = '/') {
  const account = await user.request('GET', '/me');
  await page.goto(BLANK_PATH);
  await page.evaluate(
    ([token, session]) => {
      localStorage.setItem('token', token);
      localStorage.setItem('session', JSON.stringify(session));
    },
    [user.token, { state: { account }, version: 1 }],
  );
  await page.goto(path);
}

/** Clicks `locator` and answers its file chooser with paths or `{name, mimeType, buffer}`. */
export async function chooseFiles(locator, files) {
  const [chooser] = await Promise.all([
    locator.page().waitForEvent('filechooser'),
    locator.click(),
  ]);
  await chooser.setFiles(files);
}

/** `apiPath` is an exact pathname, or a RegExp for one. */
function routeApiPath(page, apiPath, handleRoute) {
  const isMatch = ({ origin, pathname }) =>
    origin === API_URL && (apiPath.test?.(pathname) ?? apiPath === pathname);
  return page.route(isMatch, handleRoute);
}

/** Leaves requests to `apiPath` unanswered. */
export function stallRequests(page, apiPath) {
  return routeApiPath(page, apiPath, (route) => stalledRequests.add(route.request()));
}

export function isStalled(request) {
  return stalledRequests.has(request);
}

/** Answers requests to `apiPath` with `json`. */
export function stubRequests(page, apiPath, json, status = 200) {
  return routeApiPath(page, apiPath, (route) => route.fulfill({ status, json }));
}

/** Answers requests to `apiPath` with a server error. */
export function failRequests(page, apiPath) {
  const message = 'Something went wrong on our side. Please try again.';
  return stubRequests(page, apiPath, { code: 'internal_error', message, fieldErrors: {} }, 500);
}
