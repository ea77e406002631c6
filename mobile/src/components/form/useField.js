import { use, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';

import { FieldScrollContext } from '../layout/fieldScrolling';
import { getFieldErrorMessage } from './validationMessages';

/**
 * Connects a custom field to a form. Pass `frameRef` and `error` to its `Field`, and `inputRef` to
 * its text input if it has one; an invalid field is then scrolled to and focused on submit.
 */
export function useField({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerField, value, onChange, onBlur } = field;
  const scroller = use(FieldScrollContext);
  const frameRef = useRef(null);
  const inputRef = useRef(null);

  useImperativeHandle(registerField, () => ({
    focus() {
      scroller?.scrollToField(frameRef.current);
      inputRef.current?.focus();
    },
  }));

  return {
    value,
    onChange,
    onBlur,
    error: getFieldErrorMessage(fieldState.error),
    frameRef,
    inputRef,
  };
}
