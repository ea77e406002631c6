import { Stack } from 'expo-router';

import { useAccount } from '../src/auth';
import { useAppearanceSync } from '../src/features/profile';
import { canEditProfile, isApproved } from '../src/features/navigation';
import { NotificationReceiver } from '../src/features/notifications';

const FADE = { animation: 'fade' };

export default function RootLayout() {
  const account = useAccount();
  const isSignedIn = Boolean(account);
  useAppearanceSync();
  return (
    <>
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
        <Stack.Protected guard={canEditProfile(account)}>
          <Stack.Screen name="edit-profile" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        {/* Android opens this route itself when the browser redirects, so it is pushed twice. */}
        <Stack.Screen name="sign-in-callback" options={FADE} dangerouslySingular />
      </Stack>
      {isSignedIn && <NotificationReceiver />}
    </>
  );
}
