import { View } from 'react-native';

import { DateInput, DateRangeInput } from './DateInput';
import { Field } from './Field';
import { useField } from './useField';

/** A form's `DateInput`. An `optional` one can be cleared. */
export function DateField({ control, name, label, optional, hint, style, ...inputProps }) {
  const { value, onChange, error, frameRef } = useField({ control, name });
  return (
    <Field ref={frameRef} label={label} optional={optional} hint={hint} error={error} style={style}>
      <DateInput
        label={label}
        value={value}
        onChange={onChange}
        clearable={optional}
        invalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}

/** A form's `DateRangeInput`, stored in the two fields `startName` and `endName`. */
export function DateRangeField({
  control,
  startName = 'startDate',
  endName = 'endDate',
  label = 'Dates',
  optional,
  hint,
  style,
  ...inputProps
}) {
  const { frameRef: startFrameRef, ...start } = useField({ control, name: startName });
  const { frameRef: endFrameRef, ...end } = useField({ control, name: endName });
  const error = start.error ?? end.error;

  function handleChange({ startDate, endDate }) {
    start.onChange(startDate);
    end.onChange(endDate);
  }

  return (
    <View ref={endFrameRef} collapsable={false} style={style}>
      <Field ref={startFrameRef} label={label} optional={optional} hint={hint} error={error}>
        <DateRangeInput
          label={label}
          startDate={start.value}
          endDate={end.value}
          onChange={handleChange}
          clearable={optional}
          invalid={Boolean(error)}
          {...inputProps}
        />
      </Field>
    </View>
  );
}
