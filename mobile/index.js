import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { deviceAdapters } from './src/adapters/deviceAdapters';
import { Root } from './src/Root';

const { apiUrl } = Constants.expoConfig.extra;

registerRootComponent(() => <Root adapters={deviceAdapters} apiUrl={apiUrl} />);
