import {
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from 'expo-router/react-navigation';
import { use } from 'react';
import { Portal } from 'react-native-paper';

/** A `Portal` whose children keep their screen's navigation contexts, which form hooks need. */
export function ScreenPortal({ children }) {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const preventRemove = use(PreventRemoveContext);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PreventRemoveContext value={preventRemove}>{children}</PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
