import {
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from 'expo-router/react-navigation';
import { Component, useContext, useState } from 'react';
import { Portal } from 'react-native-paper';

class ErrorReporter extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

/**
 * A `Portal` whose children keep their screen's navigation contexts, which form hooks need, and
 * whose render errors reach that screen's error boundary.
 */
export function ScreenPortal({ children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const preventRemove = useContext(PreventRemoveContext);
  const [renderError, setRenderError] = useState(null);
  if (renderError) throw renderError;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PreventRemoveContext value={preventRemove}>
            <ErrorReporter onError={setRenderError}>{children}</ErrorReporter>
          </PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
