import { browserFileStore } from './browserFileStore';
import { browserMediaPicker } from './browserMediaPicker';

const TOKEN_KEY = 'token';

/** Stand-ins for the device APIs that a browser lacks. */
export const browserAdapters = {
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  fileStore: browserFileStore,
  mediaPicker: browserMediaPicker,
  openSettings: async () => window.alert('On a phone, this opens the Settings app.'),
};
