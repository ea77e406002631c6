import { createContext, use } from 'react';

export const ApiContext = createContext(
  /** @type {ReturnType<typeof import('./ApiProvider').createApiServices>} */ (null),
);

/** Returns the HTTP client: `const { data } = await client.GET('/me')`. */
export function useApiClient() {
  return use(ApiContext).client;
}

export function useApiUrl() {
  return use(ApiContext).apiUrl;
}

/** Returns a function that makes a signed file path absolute; it returns other URIs unchanged. */
export function useResolveUrl() {
  return use(ApiContext).resolveUrl;
}
