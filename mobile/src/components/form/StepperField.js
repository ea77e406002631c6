import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column, Row } from '../base/Flex';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { Field } from './Field';
import { useField } from './useField';

/** Steps a whole number. With `emptyLabel`, stepping below `min` gives null and shows that label. */
export function Stepper({ label, value, onChange, min = 1, max = Infinity, emptyLabel }) {
  const isEmpty = value === null || value === undefined;
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={isEmpty || (value <= min && !emptyLabel)}
        onPress={() => onChange(value > min ? value - 1 : null)}
      />
      <Text
        variant={isEmpty ? 'bodySmall' : 'bodyStrong'}
        muted={isEmpty}
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {isEmpty ? emptyLabel : value}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => onChange(isEmpty ? min : value + 1)}
      />
    </Row>
  );
}

export function StepperField({ control, name, label, hint, style, ...stepperProps }) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  return (
    <Field ref={frameRef} error={error} style={style}>
      <Row gap="md">
        <Column flex={1}>
          <Text variant="label">{label}</Text>
          {hint ? (
            <Text variant="caption" muted>
              {hint}
            </Text>
          ) : null}
        </Column>
        <Stepper label={label} value={value} onChange={onChange} {...stepperProps} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36, paddingHorizontal: spacing.xs } });
