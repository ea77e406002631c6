import { countCodePoints } from '../../lib';
import { Field } from './Field';
import { Input } from './Input';
import { useField } from './useField';

// A single-line field shows its counter only near the limit.
const COUNTER_THRESHOLD = 0.8;

/**
 * A labelled text input; other props go to `Input`. `maxLength` drives a counter in code points
 * and never cuts off pasted text. `onChangeText` runs after the form has the new value.
 */
export function TextField({
  control,
  name,
  label,
  optional,
  hint,
  maxLength,
  style,
  onChangeText,
  onBlur,
  ...inputProps
}) {
  const {
    value,
    onChange,
    onBlur: markTouched,
    error,
    frameRef,
    inputRef,
  } = useField({ control, name });
  const text = String(value ?? '');
  const count = countCodePoints(text);
  const hasCounter = maxLength && (inputProps.multiline || count >= maxLength * COUNTER_THRESHOLD);

  return (
    <Field
      ref={frameRef}
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      counter={hasCounter ? { count, limit: maxLength } : undefined}
      style={style}
    >
      <Input
        ref={inputRef}
        label={label}
        value={text}
        invalid={Boolean(error)}
        onChangeText={(nextText) => {
          onChange(nextText);
          onChangeText?.(nextText);
        }}
        onBlur={(event) => {
          markTouched();
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </Field>
  );
}
