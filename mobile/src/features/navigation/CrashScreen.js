import { EmptyState, StackScreen } from '../../components';

/** The router's error boundary: replaces the app when a screen throws while rendering. */
export function CrashScreen({ retry }) {
  return (
    <StackScreen onBack={null}>
      <EmptyState
        icon="lifebuoy"
        title="Something went wrong"
        message="Your unsent messages are safe. If this keeps happening, restart the app."
        actionLabel="Try again"
        onAction={retry}
      />
    </StackScreen>
  );
}
