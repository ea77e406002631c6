import createFetchClient from 'openapi-fetch';

import { createNetworkError, createResponseError, createTimeoutError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Returns the headers that every API request carries. */
export function getRequestHeaders(token) {
  return {
    'X-Time-Zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

/** Sends `request` and reads the whole response body within REQUEST_TIMEOUT_MS. */
async function sendRequest(request, token) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: { ...Object.fromEntries(request.headers), ...getRequestHeaders(token) },
      body: (await request.text()) || undefined,
      signal: controller.signal,
    });
    return { status: response.status, body: await response.text() };
  } catch (error) {
    if (request.signal?.aborted) throw error;
    throw controller.signal.aborted ? createTimeoutError() : createNetworkError(error);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Creates the HTTP client. Calls resolve with `{data}` and reject with an ApiError, which is
 * passed to `onError` first.
 * @returns {import('openapi-fetch').Client<import('./generated/schema').paths>}
 */
export function createApiClient({ apiUrl, token, onError }) {
  return createFetchClient({
    baseUrl: apiUrl,
    async fetch(request) {
      try {
        const { status, body } = await sendRequest(request, token);
        if (status >= 400) throw createResponseError(status, body);
        return new Response(body || null, { status });
      } catch (error) {
        onError?.(error);
        throw error;
      }
    },
  });
}
