import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api';
import { Button, Text } from '../../../components';
import { spacing, useTheme } from '../../../theme';
import { useChatEngine, useChatState } from '../ChatContext';
import { selectHistory } from '../engine';

/** The top of a thread that has more history on the server. */
export function OlderMessagesStatus({ conversationId }) {
  const { colors } = useTheme();
  const engine = useChatEngine();
  const isOnline = useIsOnline();
  const status = useChatState((state) => selectHistory(state, conversationId).olderStatus);

  // The list asks for a page once, so a request that failed offline is repeated on reconnecting.
  useEffect(() => {
    const { olderStatus } = selectHistory(engine.store.getState(), conversationId);
    if (isOnline && olderStatus === 'error') engine.loadOlderMessages(conversationId);
  }, [engine, conversationId, isOnline]);

  if (isOnline && status !== 'error') {
    return (
      <ActivityIndicator
        aria-label="Loading earlier messages"
        color={colors.onSurfaceVariant}
        style={styles.status}
      />
    );
  }
  return (
    <View style={styles.status}>
      <Text variant="bodySmall" muted align="center">
        {isOnline
          ? 'We couldn’t load earlier messages.'
          : 'Earlier messages will load when you’re back online.'}
      </Text>
      {isOnline && (
        <Button
          label="Retry"
          variant="secondary"
          compact
          onPress={() => engine.loadOlderMessages(conversationId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
