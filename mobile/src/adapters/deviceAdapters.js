import { openSettings } from 'expo-linking';

import { fileStore } from './fileStore';
import { location } from './location';
import { mediaPicker } from './mediaPicker';
import { createSocketPushGateway } from './pushGateway';
import { tokenStore } from './tokenStore';

export const deviceAdapters = {
  tokenStore,
  fileStore,
  mediaPicker,
  location,
  openSettings,
  createPushGateway: createSocketPushGateway,
};
