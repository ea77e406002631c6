import { Stack } from 'expo-router';

import { useAccount } from '../../src/auth';
import { ChatProvider } from '../../src/features/chat';

// A deep link opens above the tabs, so Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  const { role } = useAccount();
  return (
    <ChatProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={role === 'creator'}>
          <Stack.Screen name="saved" />
          <Stack.Screen name="trip-editor" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'brand'}>
          <Stack.Screen name="campaign-editor" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'reviewer'}>
          <Stack.Screen name="decisions" />
          <Stack.Screen name="suspended-accounts" />
        </Stack.Protected>
      </Stack>
    </ChatProvider>
  );
}
