import { use, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { createStyles, fontFamily, radius, spacing, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../base/fontScale';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { FieldScrollContext } from '../layout/fieldScrolling';

function ClearButton({ label, onPress }) {
  return (
    <IconButton
      icon="close-circle"
      label={`Clear ${label.toLowerCase()}`}
      variant="plain"
      color="onSurfaceVariant"
      size={18}
      onPress={onPress}
    />
  );
}

/**
 * A boxed `TextInput`. `label` is its accessible name, and `onClear` adds a clear button. With
 * `wrap`, one paragraph starts at a single line and grows.
 */
export function Input({
  label,
  icon,
  trailing,
  invalid = false,
  wrap = false,
  onClear,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const scroller = use(FieldScrollContext);
  const boxRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    scroller?.setFocusedField(boxRef.current);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      ref={boxRef}
      style={[styles.box, isFocused && styles.focused, invalid && styles.invalid, style]}
    >
      {icon && <Icon name={icon} size={22} color="onSurfaceVariant" style={styles.icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline={wrap}
        submitBehavior={wrap ? 'blurAndSubmit' : undefined}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, icon && styles.afterIcon, props.multiline && styles.multiline]}
        {...props}
      />
      {onClear && props.value ? <ClearButton label={label} onPress={onClear} /> : null}
      {trailing}
    </View>
  );
}

/** A button that looks like an `Input` and opens a picker. `text` is the formatted value. */
export function PickerInput({
  label,
  icon,
  text,
  placeholder,
  invalid = false,
  onPress,
  onClear,
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.box, invalid && styles.invalid, style]}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        onPress={onPress}
        style={styles.picker}
      >
        <Icon name={icon} size={22} color="onSurfaceVariant" />
        <Text muted={!text} numberOfLines={1} style={styles.pickerText}>
          {text || placeholder}
        </Text>
      </Touchable>
      {onClear && text ? <ClearButton label={label} onPress={onClear} /> : null}
    </View>
  );
}

/** A pill-shaped search `Input`. `label` defaults to the placeholder. */
export function SearchField({ placeholder, label = placeholder, onChangeText, style, ...props }) {
  const styles = useStyles();
  return (
    <Input
      icon="magnify"
      label={label}
      placeholder={placeholder}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      onChangeText={onChangeText}
      onClear={() => onChangeText('')}
      style={[styles.pill, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  pill: { borderRadius: radius.full },
  focused: { borderColor: colors.onSurface },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fontFamily.regular,
    fontSize: 16,
    color: colors.onSurface,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: spacing.sm },
  multiline: { minHeight: 112, maxHeight: 220, lineHeight: 22, textAlignVertical: 'top' },
  picker: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  pickerText: { flex: 1 },
}));
