import { useState } from 'react';

import { formatDate, formatDateRange } from '../../lib';
import { CalendarSheet } from './CalendarSheet';
import { PickerInput } from './Input';

function CalendarInput({ label, isRange, selection, minDate, maxDate, onConfirm, ...inputProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(range) {
    setIsOpen(false);
    onConfirm(range);
  }

  return (
    <>
      <PickerInput
        label={label}
        icon="calendar-blank-outline"
        onPress={() => setIsOpen(true)}
        {...inputProps}
      />
      <CalendarSheet
        visible={isOpen}
        title={label}
        isRange={isRange}
        initialSelection={selection}
        minDate={minDate}
        maxDate={maxDate}
        onConfirm={handleConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Picks one `YYYY-MM-DD` date between `minDate` and `maxDate`. Clearing gives null. */
export function DateInput({ value, onChange, clearable = false, ...props }) {
  return (
    <CalendarInput
      text={value && formatDate(value)}
      placeholder="Choose a date"
      selection={{ startDate: value }}
      onConfirm={({ startDate }) => onChange(startDate)}
      onClear={clearable ? () => onChange(null) : undefined}
      {...props}
    />
  );
}

/** Picks a range between `minDate` and `maxDate`, and calls `onChange({ startDate, endDate })`. */
export function DateRangeInput({ startDate, endDate, onChange, clearable = false, ...props }) {
  return (
    <CalendarInput
      isRange
      text={startDate && endDate && formatDateRange(startDate, endDate)}
      placeholder="Choose dates"
      selection={{ startDate, endDate }}
      onConfirm={onChange}
      onClear={clearable ? () => onChange({ startDate: null, endDate: null }) : undefined}
      {...props}
    />
  );
}
