import * as Haptics from 'expo-haptics';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components';
import { spacing } from '../../../theme';
import { useChatEngine, useChatState } from '../ChatContext';
import { getMessageKey, selectHasOlderMessages } from '../engine';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { TypingIndicator } from './TypingIndicator';
import { useMessageActions } from './useMessageActions';
import { FOLLOW_THRESHOLD, useThreadScroll } from './useThreadScroll';

const KEEP_VISIBLE_ROW = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_THRESHOLD };
const INITIAL_ROW_COUNT = 20;
/** Rows stay mounted for this many screen heights. A new message re-renders each of their cells. */
const WINDOW_SIZE = 7;

/**
 * The list is inverted, which FlashList 2.0 does not support. Offsets then count from the newest
 * message, so neither older history nor the keyboard changes the scroll position.
 */
export function MessageList({ conversationId, rows, sendCount }) {
  const engine = useChatEngine();
  const actions = useMessageActions();
  const hasOlderMessages = useChatState((state) => selectHasOlderMessages(state, conversationId));
  const { listProps, isAwayFromLatest, newMessageCount, scrollToLatest } = useThreadScroll(
    rows,
    sendCount,
  );
  const [menuRowKey, setMenuRowKey] = useState(null);

  const openMenu = useCallback((message) => {
    Haptics.selectionAsync();
    setMenuRowKey(getMessageKey(message));
  }, []);

  const renderRow = useCallback(
    ({ item: { key, ...row } }) => <MessageRow {...row} actions={actions} onOpenMenu={openMenu} />,
    [actions, openMenu],
  );

  return (
    <View style={styles.fill}>
      <FlatList
        {...listProps}
        testID="messages"
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        maintainVisibleContentPosition={KEEP_VISIBLE_ROW}
        removeClippedSubviews={false}
        scrollsToTop={false}
        scrollEventThrottle={50}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<TypingIndicator conversationId={conversationId} />}
        ListFooterComponent={
          hasOlderMessages ? <OlderMessagesStatus conversationId={conversationId} /> : null
        }
        onEndReached={() => engine.loadOlderMessages(conversationId)}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
      />
      {isAwayFromLatest && (
        <IconButton
          icon="chevron-double-down"
          label={newMessageCount > 0 ? `Jump to latest, ${newMessageCount} new` : 'Jump to latest'}
          badgeCount={newMessageCount}
          onPress={scrollToLatest}
          style={styles.jump}
        />
      )}
      <MessageMenu
        row={rows.find(({ key }) => key === menuRowKey)}
        actions={actions}
        onClose={() => setMenuRowKey(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: spacing.sm },
  jump: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
