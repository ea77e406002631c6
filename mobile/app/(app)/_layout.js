import { Stack } from 'expo-router';

import { ChatProvider } from '../../src/features/chat';

// A deep link opens above the tabs, so Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <ChatProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </ChatProvider>
  );
}
