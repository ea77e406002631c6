import { useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';

import { formatDate, formatDateRange, parseDate, toDateString } from '../../lib';
import { PickerInput } from './Input';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

function toPickerDate(date) {
  return date ? parseDate(date) : undefined;
}

/** The picker resets its selection when a `Date` prop changes identity, so these are memoized. */
function usePickerDate(date) {
  return useMemo(() => toPickerDate(date), [date]);
}

function CalendarInput({ label, minDate, maxDate, pickerProps, onConfirm, ...inputProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const validRange = useMemo(
    () => ({ startDate: toPickerDate(minDate), endDate: toPickerDate(maxDate) }),
    [minDate, maxDate],
  );

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(selection) {
    setIsOpen(false);
    onConfirm(selection);
  }

  return (
    <View>
      <PickerInput
        label={label}
        icon="calendar-blank-outline"
        onPress={handleOpen}
        {...inputProps}
      />
      {isOpen && (
        <DatePickerModal
          visible
          locale={LOCALE}
          label={label}
          saveLabel="Done"
          startWeekOnMonday
          allowEditing={false}
          validRange={validRange}
          onDismiss={() => setIsOpen(false)}
          onConfirm={handleConfirm}
          {...pickerProps}
        />
      )}
    </View>
  );
}

/** Picks one `YYYY-MM-DD` date between `minDate` and `maxDate`. Clearing gives null. */
export function DateInput({ value, onChange, clearable = false, ...props }) {
  const pickerDate = usePickerDate(value);
  return (
    <CalendarInput
      text={value && formatDate(value)}
      placeholder="Choose a date"
      pickerProps={{ mode: 'single', date: pickerDate }}
      onConfirm={({ date }) => date && onChange(toDateString(date))}
      onClear={clearable ? () => onChange(null) : undefined}
      {...props}
    />
  );
}

/** Picks a range and calls `onChange({ startDate, endDate })`. One picked day is a one-day range. */
export function DateRangeInput({ startDate, endDate, onChange, clearable = false, ...props }) {
  const pickerStartDate = usePickerDate(startDate);
  const pickerEndDate = usePickerDate(endDate);

  function handleConfirm(range) {
    if (!range.startDate) return;
    onChange({
      startDate: toDateString(range.startDate),
      endDate: toDateString(range.endDate ?? range.startDate),
    });
  }

  return (
    <CalendarInput
      text={startDate && endDate && formatDateRange(startDate, endDate)}
      placeholder="Choose dates"
      pickerProps={{ mode: 'range', startDate: pickerStartDate, endDate: pickerEndDate }}
      onConfirm={handleConfirm}
      onClear={clearable ? () => onChange({ startDate: null, endDate: null }) : undefined}
      {...props}
    />
  );
}
