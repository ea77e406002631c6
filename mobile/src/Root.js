import { ExpoRoot } from 'expo-router';
import { useCallback } from 'react';

import { ServiceProviders, UiProviders } from './providers';

const routeContext = require.context('../app', true, /\.js$/);

/** The whole app. An entry point can pass `Overlay`, a component drawn above every screen. */
export function Root({ adapters, apiUrl, Overlay }) {
  // The router's container resets the navigation theme, so UiProviders must be inside it.
  const RouterWrapper = useCallback(
    ({ children }) => (
      <UiProviders>
        {children}
        {Overlay && <Overlay />}
      </UiProviders>
    ),
    [Overlay],
  );
  return (
    <ServiceProviders adapters={adapters} apiUrl={apiUrl}>
      <ExpoRoot context={routeContext} wrapper={RouterWrapper} />
    </ServiceProviders>
  );
}
