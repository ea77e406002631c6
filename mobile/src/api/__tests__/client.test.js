import { API_URL, createErrorResponse, installFakeApi } from '../../../test';
import { createApiClient, REQUEST_TIMEOUT_MS } from '../client';

const client = createApiClient({ apiUrl: API_URL, token: 'secret' });

function installUnresponsiveApi() {
  globalThis.fetch = (url, { signal }) =>
    new Promise((resolve, reject) => {
      const rejectAsAborted = () => reject(new Error('Aborted'));
      if (signal.aborted) rejectAsAborted();
      signal.addEventListener('abort', rejectAsAborted);
    });
}

it('sends the bearer token and the time zone', async () => {
  const api = installFakeApi({ 'GET /me': {} });

  await client.GET('/me');

  expect(api.getRequests('GET /me')[0].headers).toEqual({
    Authorization: 'Bearer secret',
    'X-Time-Zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
});

it('rejects with the code, message and field errors of an error response', async () => {
  const body = { code: 'invalid', message: 'Check the form.', fieldErrors: { bio: 'Too long.' } };
  installFakeApi({ 'PATCH /me': createErrorResponse(422, body) });

  await expect(client.PATCH('/me', { body: {} })).rejects.toMatchObject({ status: 422, ...body });
});

it('replaces a proxy’s HTML error page with a user-facing message', async () => {
  globalThis.fetch = async () => ({ status: 502, text: async () => '<h1>Bad Gateway</h1>' });

  await expect(client.GET('/me')).rejects.toMatchObject({
    status: 502,
    message: 'Something went wrong on our side. Please try again.',
  });
});

it('rejects with network_error when no response arrives', async () => {
  installFakeApi({ 'GET /me': () => Promise.reject(new TypeError('Network request failed')) });

  await expect(client.GET('/me')).rejects.toMatchObject({ status: 0, code: 'network_error' });
});

it('rejects with timeout after REQUEST_TIMEOUT_MS', async () => {
  jest.useFakeTimers();
  installUnresponsiveApi();
  const errorPromise = client.GET('/me').catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await errorPromise).toMatchObject({ status: 0, code: 'timeout' });
});

it('does not report a cancelled request as a timeout', async () => {
  installUnresponsiveApi();
  const controller = new AbortController();
  const request = client.GET('/me', { signal: controller.signal });

  controller.abort();

  await expect(request).rejects.toThrow('Aborted');
});
