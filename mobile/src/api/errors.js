/** A failed request. `message` is user-facing text; `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, fieldErrors, cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    /** @type {Record<string, string>} Messages by dotted field path. */
    this.fieldErrors = fieldErrors ?? {};
  }
}

export function createNetworkError(cause) {
  const message = 'We couldn’t reach Staytale. Check your connection and try again.';
  return new ApiError({ status: 0, code: 'network_error', message, cause });
}

export function createTimeoutError() {
  const message = 'This is taking too long. Check your connection and try again.';
  return new ApiError({ status: 0, code: 'timeout', message });
}

function parseErrorBody(body) {
  try {
    return JSON.parse(body) ?? {};
  } catch {
    // A proxy in front of the API answers with HTML.
    return {};
  }
}

/** Builds the ApiError for a response with an error `status` and the text `body`. */
export function createResponseError(status, body) {
  const {
    code = 'unexpected_response',
    message = 'Something went wrong on our side. Please try again.',
    fieldErrors,
  } = parseErrorBody(body);
  return new ApiError({ status, code, message, fieldErrors });
}
