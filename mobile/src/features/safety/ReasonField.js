import { View } from 'react-native';

import { Field, Icon, ListGroup, ListRow, Text, useField } from '../../components';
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
          {toOptions(REPORT_REASONS).map((option) => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                title={option.label}
                subtitle={option.description}
                trailing={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    size={24}
                    color={isSelected ? 'accentText' : 'outline'}
                  />
                }
                onPress={() => onChange(option.value)}
              />
            );
          })}
        </ListGroup>
      </View>
    </Field>
  );
}
