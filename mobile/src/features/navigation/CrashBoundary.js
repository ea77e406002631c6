import { Component } from 'react';

import { EmptyState, StackScreen } from '../../components';

/**
 * Replaces the app with the crash screen when a render throws. The router's own boundary would miss
 * sheets, which render in a portal above it.
 */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <StackScreen onBack={null}>
        <EmptyState
          icon="lifebuoy"
          title="Something went wrong"
          message="Your unsent messages are safe. If this keeps happening, restart the app."
          actionLabel="Try again"
          onAction={() => this.setState({ hasCrashed: false })}
        />
      </StackScreen>
    );
  }
}
