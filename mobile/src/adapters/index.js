import { createContext, use } from 'react';

/** @typedef {typeof import('./deviceAdapters').deviceAdapters} Adapters */

export const AdaptersContext = createContext(/** @type {Adapters} */ (null));

/** Returns the device APIs that the entry point passed to Root. */
export function useAdapters() {
  return use(AdaptersContext);
}
