import { router } from 'expo-router';

import { EmptyState, StackScreen } from '../../components';

export function NotFoundScreen() {
  return (
    <StackScreen>
      <EmptyState
        icon="sign-direction"
        title="That link leads nowhere"
        message="It may be mistyped or out of date."
        actionLabel="Go to Staytale"
        onAction={() => router.replace('/')}
      />
    </StackScreen>
  );
}
