import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api';
import { spacing, useTheme } from '../../theme';
import { Button } from '../base/Button';
import { Text } from '../base/Text';

/**
 * The end of a list that has another page: a spinner, a failure with Retry, or an offline note.
 *
 * @param {object} props
 * @param {{loading: string, failed: string, offline: string}} props.messages
 */
export function PageStatus({ messages, hasFailed, onRetry }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <View style={styles.status}>
      {isOnline && !hasFailed ? (
        <ActivityIndicator aria-label={messages.loading} color={colors.onSurfaceVariant} />
      ) : (
        <Text variant="bodySmall" muted align="center">
          {isOnline ? messages.failed : messages.offline}
        </Text>
      )}
      {isOnline && hasFailed && (
        <Button label="Retry" variant="secondary" compact onPress={() => onRetry()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
