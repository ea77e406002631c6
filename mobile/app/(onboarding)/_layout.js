import { Stack } from 'expo-router';

import { useAccount } from '../../src/auth';
import { needsOnboarding } from '../../src/features/navigation';

export default function OnboardingLayout() {
  const isOnboarding = needsOnboarding(useAccount());
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isOnboarding}>
        <Stack.Screen name="choose-role" />
        <Stack.Screen name="creator-onboarding" />
        <Stack.Screen name="brand-onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarding}>
        <Stack.Screen name="status" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Screen name="account" />
    </Stack>
  );
}
