import { Stack } from 'expo-router';

import { useAccount } from '../src/auth';
import { isApproved } from '../src/features/navigation';

const FADE = { animation: 'fade' };

export default function RootLayout() {
  const account = useAccount();
  const isSignedIn = Boolean(account);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" options={FADE} />
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" options={FADE} />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isApproved(account)}>
        <Stack.Screen name="(onboarding)" options={FADE} />
      </Stack.Protected>
      <Stack.Protected guard={isApproved(account)}>
        <Stack.Screen name="(app)" options={FADE} />
      </Stack.Protected>
    </Stack>
  );
}
