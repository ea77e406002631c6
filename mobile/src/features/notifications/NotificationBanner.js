import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Text, Touchable } from '../../components';
import { createStyles, radius, spacing } from '../../theme';
import { NotificationIcon } from './NotificationIcon';

const BANNER_DURATION_MS = 5000;
const SLIDE_DISTANCE = 140;
const ICON_SIZE = 40;

/**
 * Slides in over the screen's header. It is no taller than a tab's header, so it takes no tap
 * aimed at the content. Calls the stable `onDismiss` after BANNER_DURATION_MS.
 */
export function NotificationBanner({ notification, onPress, onDismiss }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : -SLIDE_DISTANCE));
  const { title, body } = notification;

  useEffect(() => {
    const slide = Animated.timing(translateY, { toValue: 0, duration: 250, useNativeDriver: true });
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  useEffect(() => {
    Haptics.selectionAsync();
    AccessibilityInfo.announceForAccessibility(`${notification.title}. ${notification.body}`);
    const timer = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, onDismiss]);

  return (
    <Portal>
      <Animated.View
        testID="notification-banner"
        style={[styles.banner, { top: insets.top + spacing.xs, transform: [{ translateY }] }]}
      >
        <Touchable aria-label={`${title}. ${body}`} onPress={onPress} style={styles.target}>
          <NotificationIcon notification={notification} size={ICON_SIZE} />
          <Column flex={1}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="bodySmall" muted numberOfLines={1}>
              {body}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="close"
          label="Dismiss notification"
          variant="plain"
          color="onSurfaceVariant"
          size={20}
          onPress={onDismiss}
        />
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)',
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
