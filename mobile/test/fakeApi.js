export const API_URL = 'http://api.test';

class ErrorResponse {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** Creates a handler result that the fake API sends as an error response. */
export function createErrorResponse(status, body = {}) {
  const defaults = { code: 'test_error', message: 'Something went wrong.', fieldErrors: {} };
  return new ErrorResponse(status, { ...defaults, ...body });
}

/**
 * Replaces global fetch. `handlers` maps 'METHOD /path' to a response body, or to a function of
 * `{query, body, headers}` that returns one. A function that throws is a network failure, and an
 * unlisted route is a 404.
 */
export function installFakeApi(handlers) {
  const requests = [];

  globalThis.fetch = async (url, { method, headers, body, signal }) => {
    const { pathname, searchParams } = new URL(url);
    const route = `${method} ${pathname}`;
    const queryEntries = [...searchParams.keys()].map((name) => {
      const values = searchParams.getAll(name);
      return [name, values.length > 1 ? values : values[0]];
    });
    const request = {
      query: Object.fromEntries(queryEntries),
      body: body && JSON.parse(body),
      headers,
    };
    requests.push({ route, request });

    const handler =
      route in handlers
        ? handlers[route]
        : createErrorResponse(404, { message: `The fake API has no handler for ${route}` });
    // Rejecting on abort, as fetch does, clears the client's timeout for an unanswered request.
    const result = await new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error(`${route} was aborted`)));
      Promise.resolve(typeof handler === 'function' ? handler(request) : handler).then(
        resolve,
        reject,
      );
    });
    const response = result instanceof ErrorResponse ? result : { status: 200, body: result };
    return { status: response.status, text: async () => JSON.stringify(response.body ?? null) };
  };

  return {
    /** Replaces or adds handlers for later requests. */
    setHandlers: (newHandlers) => Object.assign(handlers, newHandlers),
    /** Returns the `{query, body, headers}` of each request to `route` so far. */
    getRequests: (route) =>
      requests.filter((entry) => entry.route === route).map(({ request }) => request),
  };
}
