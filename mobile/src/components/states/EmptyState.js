import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../base/Button';
import { IconCircle } from '../base/IconCircle';
import { Text } from '../base/Text';
import { navigateBack } from '../layout/navigateBack';
import { getErrorMessage } from './getErrorMessage';

/** An icon, a title, one sentence and an action. `children` go above the action. */
export function EmptyState({ icon, title, message, actionLabel, onAction, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <IconCircle
        icon={icon}
        color="accentText"
        tintColor="accent"
        size={104}
        iconSize={48}
        style={styles.icon}
      />
      <Text variant="section" align="center">
        {title}
      </Text>
      {message ? (
        <Text muted align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
      {actionLabel ? (
        <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />
      ) : null}
    </View>
  );
}

/** A failed load with Retry. A 403 or 404 offers Go back, since a retry would fail again. */
export function ErrorState({ error, onRetry, style }) {
  const isUnavailable = [403, 404].includes(error?.status);
  return (
    <EmptyState
      icon={isUnavailable ? 'map-marker-question-outline' : 'cloud-alert-outline'}
      title={isUnavailable ? 'Not available' : 'That didn’t load'}
      message={getErrorMessage(error)}
      actionLabel={isUnavailable ? 'Go back' : 'Retry'}
      onAction={isUnavailable ? navigateBack : onRetry}
      style={style}
    />
  );
}

export function OfflineState({ style }) {
  return (
    <EmptyState
      icon="wifi-off"
      title="No connection"
      message="This will load as soon as you’re back online."
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  icon: { marginBottom: spacing.md },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md, minWidth: 128 },
});
