import { useState } from 'react';
import { TextInput } from 'react-native';

import { getLimit } from '../../../api';
import { Column, IconButton, MAX_FONT_SCALE, Row, Text } from '../../../components';
import { countCodePoints, formatCount } from '../../../lib';
import { createStyles, fontFamily, MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';

const COUNTER_THRESHOLD = 200;

function countRemainingCharacters(text) {
  return getLimit('MessageInput', 'text') - countCodePoints(text.trim());
}

export function isWithinTextLimit(text) {
  return countRemainingCharacters(text) >= 0;
}

function LengthCounter({ text }) {
  const remainingCount = countRemainingCharacters(text);
  if (remainingCount > COUNTER_THRESHOLD) return null;
  const countText = formatCount(Math.abs(remainingCount), 'character');
  return (
    <Text variant="caption" color={remainingCount < 0 ? 'error' : undefined} muted align="right">
      {remainingCount < 0 ? `${countText} too long to send` : `${countText} left`}
    </Text>
  );
}

/** A growing text field between `leading` and a send button. Text over the limit is never cut. */
export function MessageInput({
  label,
  placeholder = label,
  sendLabel = 'Send',
  value,
  canSend,
  leading,
  onChangeText,
  onSend,
}) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isSendable = canSend && isWithinTextLimit(value);
  return (
    <Column gap="sm">
      <LengthCounter text={value} />
      <Row align="flex-end">
        {leading}
        <TextInput
          multiline
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.accent}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focused]}
        />
        <IconButton
          icon="arrow-up"
          label={sendLabel}
          variant="accent"
          color={isSendable ? 'onAccent' : 'onSurfaceVariant'}
          size={24}
          disabled={!isSendable}
          style={!isSendable && styles.disabledSend}
          onPress={() => onSend()}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    fontFamily: fontFamily.regular,
    fontSize: 16,
    lineHeight: 20,
    color: colors.onSurface,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  disabledSend: { opacity: 1, backgroundColor: colors.surfaceVariant },
  focused: { borderColor: colors.outline },
}));
