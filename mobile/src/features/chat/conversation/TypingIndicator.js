import { View } from 'react-native';

import { SkeletonGroup } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { useChatState } from '../ChatContext';
import { selectIsPeerTyping } from '../engine';
import { BUBBLE_RADIUS } from './MessageBubble';

const DOT_OPACITIES = [1, 0.75, 0.5];

/** Pulsing dots while the other participant types. The header announces it to screen readers. */
export function TypingIndicator({ conversationId }) {
  const styles = useStyles();
  const isPeerTyping = useChatState((state) => selectIsPeerTyping(state, conversationId));
  if (!isPeerTyping) return null;
  return (
    <View aria-hidden style={styles.bubble}>
      <SkeletonGroup style={styles.dots}>
        {DOT_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.dot, { opacity }]} />
        ))}
      </SkeletonGroup>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    marginLeft: spacing.lg,
    marginVertical: spacing.xs,
    padding: spacing.lg,
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.onSurfaceVariant },
}));
