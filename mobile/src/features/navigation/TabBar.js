import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Pressable, Text, useWindowDimensions, View } from 'react-native';

import { formatBadgeCount } from '../../lib';
import { createStyles, fontFamily, radius, spacing, useTheme } from '../../theme';
import { TABS } from './tabs';

/** Below this width per tab, labels use a smaller font and tabs are sized by their labels. */
const MIN_REGULAR_TAB_WIDTH = 70;

function TabButton({ name, isActive, isCompact, unreadCount, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, icon, activeIcon } = TABS[name];
  const color = isActive ? colors.accentText : colors.onSurfaceVariant;
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={unreadCount ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tab,
        isCompact ? styles.compactTab : styles.regularTab,
        pressed && styles.pressed,
      ]}
    >
      <View aria-hidden>
        <MaterialCommunityIcons name={isActive ? activeIcon : icon} size={24} color={color} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text allowFontScaling={false} numberOfLines={1} style={styles.badgeText}>
              {formatBadgeCount(unreadCount)}
            </Text>
          </View>
        )}
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.label,
          isCompact && styles.compactLabel,
          isActive && styles.activeLabel,
          { color },
        ]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** The `tabBar` of the tab navigator. `unreadCounts` holds badge counts by route name. */
export function TabBar({ state, navigation, insets, unreadCounts }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();

  function handlePress(route, isActive) {
    // Lists listen for tabPress to scroll to the top.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isActive={index === state.index}
          isCompact={width / state.routes.length < MIN_REGULAR_TAB_WIDTH}
          unreadCount={unreadCounts[route.name]}
          onPress={() => handlePress(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.background,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: 1,
  },
  tab: { alignItems: 'center', gap: 2, minHeight: 52, paddingTop: spacing.sm },
  regularTab: { flex: 1 },
  compactTab: { flexGrow: 1, minWidth: 40 },
  pressed: { opacity: 0.6 },
  label: { fontFamily: fontFamily.regular, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  compactLabel: { fontSize: 10 },
  activeLabel: { fontFamily: fontFamily.semibold },
  badge: {
    position: 'absolute',
    top: -5,
    left: 14,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  badgeText: { fontFamily: fontFamily.bold, fontSize: 11, lineHeight: 18, color: colors.onAccent },
}));
