import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../api';
import { useStartSignIn } from '../../auth';
import { Button, Column, Notice, Row, Text, Touchable, useToast } from '../../components';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { CoverCollage } from './CoverCollage';

const ENTRY_POINTS = [
  { label: 'I’m a creator', intendedRole: 'creator', variant: 'primary' },
  { label: 'I’m a brand', intendedRole: 'brand', variant: 'secondary' },
  { label: 'Sign in', intendedRole: null, variant: 'text' },
];

const LEGAL_LABELS = { terms: 'Terms', privacy: 'Privacy', support: 'Support' };

export function WelcomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const toast = useToast();
  const signIn = useStartSignIn();

  function handleSignIn(intendedRole) {
    const onError = () => toast.error('We couldn’t open the sign-in page. Please try again.');
    signIn.mutate(intendedRole, { onError });
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <CoverCollage />
      <Column gap="sm" style={styles.body}>
        <Text variant="section" role="none" color="accentText">
          staytale
        </Text>
        <Text variant="display" style={styles.headline}>
          Trade your stories for stays
        </Text>
        <Text muted style={styles.tagline}>
          Hosted stays, dining and experiences for reviewed travel creators.
        </Text>
        {!isOnline && (
          <Notice
            role="alert"
            tone="warning"
            icon="wifi-off"
            message="Offline. Connect to sign in or join."
          />
        )}
        {ENTRY_POINTS.map(({ label, intendedRole, variant }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            disabled={!isOnline}
            loading={signIn.isPending && signIn.variables === intendedRole}
            onPress={() => !signIn.isPending && handleSignIn(intendedRole)}
          />
        ))}
      </Column>
      <Row wrap justify="center">
        {Object.entries(LEGAL_LABELS).map(([document, label]) => (
          <Touchable
            key={document}
            role="link"
            onPress={() => router.push(`/legal/${document}`)}
            style={styles.legalLink}
          >
            <Text variant="caption" muted>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'space-between' },
  body: { paddingHorizontal: spacing.xl },
  headline: { maxWidth: 320 },
  tagline: { marginBottom: spacing.sm },
  legalLink: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
}));
