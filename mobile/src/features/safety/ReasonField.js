import { View } from 'react-native';

import { Field, ListGroup, RadioRow, Text, useField } from '../../components';
import { toOptions } from '../../lib';
import { REPORT_REASONS } from './labels';

export function ReasonField({ control, name }) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  return (
    <Field ref={frameRef}>
      {/* The list is taller than a small screen, so an error below it would be out of view. */}
      {error && (
        <Text variant="caption" role="alert" color="error">
          {error}
        </Text>
      )}
      <View role="radiogroup" aria-label="Reason">
        <ListGroup>
          {toOptions(REPORT_REASONS).map((option) => (
            <RadioRow
              key={option.value}
              selected={option.value === value}
              title={option.label}
              subtitle={option.description}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListGroup>
      </View>
    </Field>
  );
}
