import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from './adapters';
import { SessionProvider } from './auth';
import { OverlayProvider } from './components';
import { CrashBoundary } from './features/navigation';
import { AppThemeProvider } from './theme';

export function ServiceProviders({ adapters, apiUrl, children }) {
  return (
    <AdaptersContext value={adapters}>
      <SessionProvider apiUrl={apiUrl}>{children}</SessionProvider>
    </AdaptersContext>
  );
}

export function UiProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppThemeProvider>
            <CrashBoundary>
              <OverlayProvider>{children}</OverlayProvider>
            </CrashBoundary>
          </AppThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
