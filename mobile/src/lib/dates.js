// A "date" is a `YYYY-MM-DD` string, converted through local parts so that it never shifts with
// the time zone. A "timestamp" is an ISO 8601 instant.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatISO } from 'date-fns/formatISO';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

/** Returns a `Date` for a date (local midnight) or a timestamp. */
export function parseDate(value) {
  return parseISO(value);
}

export function toDateString(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

export function getToday() {
  return toDateString(new Date());
}

export function addDaysToDate(date, dayCount) {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Returns the earlier date; `date` if `otherDate` is missing. */
export function getEarlierDate(date, otherDate) {
  return otherDate && otherDate < date ? otherDate : date;
}

/** Returns the later date; `date` if `otherDate` is missing. */
export function getLaterDate(date, otherDate) {
  return otherDate && otherDate > date ? otherDate : date;
}

/** Returns `{ label, dates }` for a date filter that runs `dayCount` days from today. */
export function createDatePreset(dayCount) {
  const today = getToday();
  return {
    label: `Next ${dayCount} days`,
    dates: { startDate: today, endDate: addDaysToDate(today, dayCount) },
  };
}

/** Returns the calendar days from today to a date or timestamp; negative for the past. */
export function getDaysUntil(value) {
  return differenceInCalendarDays(parseISO(value), new Date());
}

/** Formats a date or timestamp as "4 Mar", with the year when it is not the current one. */
export function formatDate(value) {
  const localDate = parseISO(value);
  return format(localDate, isThisYear(localDate) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats "Monday 4 March 2030", for screen readers. */
export function formatFullDate(date) {
  return format(parseISO(date), 'EEEE d MMMM yyyy');
}

/** Formats "4 – 12 Mar", "1 Apr – 30 May" or "28 Dec – 3 Jan 2028". */
export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) return formatDate(endDate);
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  if (isSameMonth(start, end)) return `${format(start, 'd')} – ${formatDate(endDate)}`;
  const isSameYear = start.getFullYear() === end.getFullYear();
  const startText = isSameYear ? format(start, 'd MMM') : formatDate(startDate);
  return `${startText} – ${formatDate(endDate)}`;
}

export function formatTime(timestamp) {
  return format(parseISO(timestamp), 'HH:mm');
}

export function formatDateTime(timestamp) {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

function formatRecentDay(value, { today = getToday(), todayText, weekdayPattern }) {
  const daysAgo = differenceInCalendarDays(parseISO(today), parseISO(value));
  if (daysAgo <= 0) return todayText;
  if (daysAgo === 1) return 'Yesterday';
  return daysAgo < 7 ? format(parseISO(value), weekdayPattern) : formatDate(value);
}

/** Formats a timestamp for a list row: "09:41", "Yesterday", "Tue" or "28 Jan". */
export function formatListTime(timestamp) {
  return formatRecentDay(timestamp, { todayText: formatTime(timestamp), weekdayPattern: 'EEE' });
}

/** Formats a date for a heading: "Today", "Yesterday", "Tuesday" or "28 Jan". */
export function formatDayLabel(date, today) {
  return formatRecentDay(date, { today, todayText: 'Today', weekdayPattern: 'EEEE' });
}

/** Formats a date or timestamp as "today", "tomorrow", "in 3 weeks" or "2 days ago". */
export function formatRelativeDay(value) {
  const dayCount = getDaysUntil(value);
  const nearDayText = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' }[dayCount];
  if (nearDayText) return nearDayText;
  const distance = Math.abs(dayCount);
  if (distance >= 14 && distance < 60) {
    const weeksText = `${Math.round(distance / 7)} weeks`;
    return dayCount > 0 ? `in ${weeksText}` : `${weeksText} ago`;
  }
  const now = new Date();
  return formatDistanceStrict(addDays(now, dayCount), now, { addSuffix: true });
}

/** Formats when a trip is: "in 3 weeks", "there now" or "2 months ago". */
export function formatTripTiming({ startDate, endDate }) {
  const today = getToday();
  if (startDate > today) return formatRelativeDay(startDate);
  return endDate < today ? formatRelativeDay(endDate) : 'there now';
}
