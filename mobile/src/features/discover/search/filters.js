import { formatDateRange, PLATFORMS, SERVICES } from '../../../lib';

export const NO_DATES = { startDate: null, endDate: null };

export const NO_FILTERS = {
  destination: '',
  services: [],
  platforms: [],
  ...NO_DATES,
  onlyQualified: false,
};

export const SORTS = {
  newest: { label: 'Newest', icon: 'creation-outline' },
  starting_soonest: { label: 'Starting soonest', icon: 'calendar-start-outline' },
  ending_soonest: { label: 'Ending soonest', icon: 'timer-sand' },
};

/** Returns the query parameters of `filters`. Equal selections give equal cache keys. */
export function toQueryParameters({
  destination,
  services,
  platforms,
  startDate,
  endDate,
  onlyQualified,
}) {
  return {
    destination: destination.trim() || undefined,
    services: services.length > 0 ? [...services].sort() : undefined,
    platforms: platforms.length > 0 ? [...platforms].sort() : undefined,
    startDate: startDate ?? undefined,
    endDate: endDate ?? undefined,
    onlyQualified: onlyQualified || undefined,
  };
}

export function getTripFilters({ destination, startDate, endDate }) {
  return { ...NO_FILTERS, destination, startDate, endDate };
}

const LIST_FILTERS = { services: SERVICES, platforms: PLATFORMS };
const QUALIFIED_LABEL = 'I qualify';

/** Returns `{ key, label, changes }` for each active filter, where `changes` removes it. */
export function listActiveFilters(filters) {
  const { destination, startDate, endDate, onlyQualified } = filters;
  const listValues = Object.entries(LIST_FILTERS).flatMap(([name, labels]) =>
    filters[name].map((value) => ({
      key: value,
      label: labels[value].label,
      changes: { [name]: filters[name].filter((otherValue) => otherValue !== value) },
    })),
  );
  return [
    destination && { key: 'destination', label: destination, changes: { destination: '' } },
    startDate && { key: 'dates', label: formatDateRange(startDate, endDate), changes: NO_DATES },
    ...listValues,
    onlyQualified && {
      key: 'onlyQualified',
      label: QUALIFIED_LABEL,
      changes: { onlyQualified: false },
    },
  ].filter(Boolean);
}

/** Returns `{ key, label, icon, changes }` for each one-tap filter that is not active yet. */
export function listQuickFilters(filters) {
  const listValues = Object.entries(LIST_FILTERS).flatMap(([name, labels]) =>
    Object.entries(labels)
      .filter(([value]) => !filters[name].includes(value))
      .map(([value, entry]) => ({
        key: value,
        ...entry,
        changes: { [name]: [...filters[name], value] },
      })),
  );
  if (filters.onlyQualified) return listValues;
  return [
    ...listValues,
    {
      key: 'onlyQualified',
      label: QUALIFIED_LABEL,
      icon: 'check',
      changes: { onlyQualified: true },
    },
  ];
}
