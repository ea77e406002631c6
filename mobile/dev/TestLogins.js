import { usePathname } from 'expo-router';
import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApiClient } from '../src/api';
import { useSession } from '../src/auth';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, typography } from '../src/theme';

const ROLE_LABELS = { creator: 'Creator', brand: 'Brand', reviewer: 'Reviewer' };

/** One-tap sign-in to the demo accounts, drawn over the Welcome screen. */
export function TestLogins() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const pathname = usePathname();
  const client = useApiClient();
  const startSession = useSession((session) => session.startSession);
  const [errorMessage, setErrorMessage] = useState(null);

  async function signIn(role) {
    try {
      const body = { email: `${role}@staytale.test` };
      const { data } = await client.POST('/dev/session', { body });
      await startSession(data.token);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  if (pathname !== '/welcome') return null;
  return (
    <View testID="test-logins" style={[styles.panel, { top: top + spacing.sm }]}>
      <View style={styles.row}>
        <Text style={styles.caption}>Test as</Text>
        {Object.entries(ROLE_LABELS).map(([role, label]) => (
          <Pressable
            key={role}
            role="button"
            aria-label={`Test login: ${label}`}
            onPress={() => signIn(role)}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}
          >
            <Text style={styles.label}>{label}</Text>
          </Pressable>
        ))}
      </View>
      {errorMessage && <Text style={styles.error}>{errorMessage}</Text>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: 304,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sheet,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  caption: { ...typography.caption, padding: spacing.sm, color: colors.onSurfaceVariant },
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  pressed: { opacity: 0.6 },
  label: { ...typography.label, color: colors.accentText },
  error: { ...typography.caption, padding: spacing.sm, color: colors.error },
}));
