import { router } from 'expo-router';

import { IconButton } from '../../components';
import { spacing } from '../../theme';

/** Opens the reduced profile, which holds the settings and sign-out. */
export function ProfileButton() {
  return (
    <IconButton
      icon="account-circle-outline"
      label="Profile and settings"
      onPress={() => router.push('/account')}
      style={{ marginRight: spacing.sm }}
    />
  );
}
