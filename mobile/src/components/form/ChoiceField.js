import { createStyles, radius, spacing } from '../../theme';
import { Chip } from '../base/Chip';
import { Row } from '../base/Flex';
import { useIsLargeText } from '../base/fontScale';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useIsNarrow } from '../layout/useIsNarrow';
import { Field } from './Field';
import { useField } from './useField';

function ChoiceTile({ label, icon, selected, basis, ...props }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={label}
      aria-checked={selected}
      style={[
        styles.tile,
        { flexBasis: basis },
        selected && styles.selectedTile,
        isNarrow && styles.narrowTile,
      ]}
      {...props}
    >
      <Icon name={icon} size={26} />
      <Text
        variant="label"
        numberOfLines={label.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
        style={styles.tileLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * `options` are `{ value, label, icon? }`. With `multiple`, `value` is an array.
 *
 * @param {object} props
 * @param {'chips' | 'tiles'} [props.variant] Large text gets chips, which grow with a label.
 */
export function ChoiceGroup({
  label,
  options,
  value,
  onChange,
  multiple = false,
  variant = 'chips',
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasTiles = variant === 'tiles' && !isLargeText;
  const selectedValues = multiple ? (value ?? []) : [value];

  function handlePress(pressedValue) {
    if (!multiple) onChange(pressedValue);
    else if (selectedValues.includes(pressedValue)) {
      onChange(selectedValues.filter((selectedValue) => selectedValue !== pressedValue));
    } else onChange([...selectedValues, pressedValue]);
  }

  return (
    <Row
      wrap
      align="stretch"
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={!hasTiles && styles.chips}
    >
      {options.map((option) => {
        const choiceProps = {
          role: multiple ? 'checkbox' : 'radio',
          label: option.label,
          icon: option.icon,
          selected: selectedValues.includes(option.value),
          onPress: () => handlePress(option.value),
        };
        return hasTiles ? (
          <ChoiceTile
            key={option.value}
            basis={options.length === 3 ? '30%' : '45%'}
            {...choiceProps}
          />
        ) : (
          <Chip key={option.value} {...choiceProps} />
        );
      })}
    </Row>
  );
}

/** A form's `ChoiceGroup`. Without a `hint` it shows the selected option's `description`. */
export function ChoiceField({
  control,
  name,
  label,
  optional,
  hint,
  style,
  onChange,
  ...groupProps
}) {
  const { value, onChange: setValue, error, frameRef } = useField({ control, name });
  const description = groupProps.options.find((option) => option.value === value)?.description;
  return (
    <Field
      ref={frameRef}
      label={label}
      optional={optional}
      hint={hint ?? description}
      error={error}
      style={style}
    >
      <ChoiceGroup
        label={label}
        value={value}
        onChange={(nextValue) => {
          setValue(nextValue);
          onChange?.(nextValue);
        }}
        {...groupProps}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  // A chip's touch target already provides the space between lines.
  chips: { rowGap: 0, marginVertical: -spacing.xs },
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  narrowTile: { alignItems: 'center', paddingLeft: 0 },
  // iOS cannot shrink a fixed line height, and reduces the font to its minimum trying.
  tileLabel: { lineHeight: undefined },
  selectedTile: {
    borderWidth: 2,
    paddingVertical: spacing.md - 1,
    paddingLeft: spacing.md - 1,
    borderColor: colors.onSurface,
  },
}));
