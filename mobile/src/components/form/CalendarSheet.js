import { useMemo, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import {
  formatCount,
  formatDate,
  formatDateRange,
  formatFullDate,
  getDaysUntil,
  parseDate,
  toDateString,
} from '../../lib';
import { createCalendarTheme, createStyles, spacing, useTheme } from '../../theme';
import { Button } from '../base/Button';
import { Column, Row } from '../base/Flex';
import { Text } from '../base/Text';
import { Footer } from '../layout/Footer';
import { Sheet } from '../overlays/Sheet';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

// Fits the title, a month of six weeks and the footer. A range scrolls through months instead.
const ONE_MONTH_SHEET_HEIGHT = 570;

const toPickerDate = (date) => (date ? parseDate(date) : undefined);
const fromPickerDate = (pickerDate) => (pickerDate ? toDateString(pickerDate) : null);

function describeSelection({ startDate, endDate }, isRange) {
  if (!startDate) return { title: isRange ? 'Choose the first day' : 'Choose a day' };
  if (!isRange) return { title: formatDate(startDate) };
  if (!endDate) return { title: formatDate(startDate), detail: 'Now choose the last day' };
  const dayCount = getDaysUntil(endDate) - getDaysUntil(startDate) + 1;
  return { title: formatDateRange(startDate, endDate), detail: formatCount(dayCount, 'day') };
}

/** The calendar names a day by its number alone, so each pick is read out in full. */
function announceSelection(selection, isRange) {
  const dates = [selection.startDate, selection.endDate].filter(Boolean).map(formatFullDate);
  const { detail } = describeSelection(selection, isRange);
  AccessibilityInfo.announceForAccessibility(
    [dates.join(' to '), detail].filter(Boolean).join('. '),
  );
}

function CalendarPicker({ isRange, initialSelection, minDate, maxDate, onConfirm }) {
  const styles = useStyles();
  const theme = useTheme();
  const calendarTheme = useMemo(() => createCalendarTheme(theme), [theme]);
  const { width } = useWindowDimensions();
  const [selection, setSelection] = useState(initialSelection);
  const { startDate, endDate } = selection;
  const { title, detail } = describeSelection(selection, isRange);
  const validRange = useMemo(
    () => ({ startDate: toPickerDate(minDate), endDate: toPickerDate(maxDate) }),
    [minDate, maxDate],
  );
  const dateProps = isRange
    ? { mode: 'range', startDate: toPickerDate(startDate), endDate: toPickerDate(endDate) }
    : { mode: 'single', date: toPickerDate(startDate) };

  function handleChange(picked) {
    const nextSelection = {
      startDate: fromPickerDate(picked.startDate ?? picked.date),
      endDate: fromPickerDate(picked.endDate),
    };
    setSelection(nextSelection);
    announceSelection(nextSelection, isRange);
  }

  return (
    <>
      <View style={styles.calendar}>
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            // The calendar measures its width only once.
            key={width}
            locale={LOCALE}
            startWeekOnMonday
            validRange={validRange}
            // Without a selection, the calendar opens at the month of the first of `dates`.
            dates={[validRange.startDate]}
            onChange={handleChange}
            {...dateProps}
          />
        </ThemeProvider>
      </View>
      <Footer style={styles.footer}>
        <Row gap="md">
          <Column flex={1}>
            <Text variant="bodyStrong">{title}</Text>
            {detail && (
              <Text variant="caption" muted>
                {detail}
              </Text>
            )}
          </Column>
          <Button
            label="Confirm"
            aria-label="Confirm dates"
            disabled={!startDate}
            onPress={() => onConfirm({ startDate, endDate: endDate ?? startDate })}
          />
        </Row>
      </Footer>
    </>
  );
}

/** Calls `onConfirm({ startDate, endDate })`. One picked day is both the start and the end. */
export function CalendarSheet({ visible, title, onClose, ...pickerProps }) {
  return (
    <Sheet
      fullHeight
      heightLimit={pickerProps.isRange ? undefined : ONE_MONTH_SHEET_HEIGHT}
      visible={visible}
      title={title}
      onClose={onClose}
    >
      <CalendarPicker {...pickerProps} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  calendar: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  // The sheet already keeps its content above the bottom inset.
  footer: { paddingBottom: spacing.md },
}));
