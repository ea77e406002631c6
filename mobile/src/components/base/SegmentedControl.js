import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { MAX_CHROME_FONT_SCALE, useIsLargeText } from './fontScale';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_REGULAR_OPTION_WIDTH = 96;

/**
 * `options` are `{ value, label, count?, needsAttention? }`; the last adds a dot. Labels that do not
 * fit scroll sideways, or wrap with large text, where whole options would be out of sight.
 */
export function SegmentedControl({ options, value, onChange, label, style }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const isCompact = !isLargeText && width / options.length < MIN_REGULAR_OPTION_WIDTH;
  return (
    <View style={[styles.track, style]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={isLargeText ? styles.wrappedContent : styles.content}
      >
        <View
          role="tablist"
          aria-label={label}
          style={[styles.list, isLargeText && styles.wrappedList]}
        >
          {options.map((option) => {
            const isSelected = option.value === value;
            const color = isSelected ? 'background' : 'onSurfaceVariant';
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                aria-label={option.count ? `${option.label}, ${option.count}` : option.label}
                accessibilityHint={option.needsAttention ? 'Needs your attention' : undefined}
                onPress={() => onChange(option.value)}
                style={styles.target}
              >
                <View
                  style={[
                    styles.segment,
                    isCompact && styles.compact,
                    isSelected && styles.selected,
                  ]}
                >
                  <Text
                    variant={isCompact ? 'micro' : 'label'}
                    color={color}
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                  >
                    {option.label}
                  </Text>
                  {option.count > 0 && (
                    <Text
                      variant="caption"
                      color={color}
                      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                      {option.count}
                    </Text>
                  )}
                  {option.needsAttention && !isSelected && <View style={styles.dot} />}
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  content: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: 3 },
  wrappedContent: { width: '100%' },
  wrappedList: { flexShrink: 1, flexWrap: 'wrap' },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - 3,
  },
  compact: { gap: 3, paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.onSurface },
  dot: {
    position: 'absolute',
    top: 5,
    right: 3,
    width: 6,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
