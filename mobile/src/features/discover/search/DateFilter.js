import { useApiQuery } from '../../../api';
import { Chip, DateRangeInput, Field } from '../../../components';
import { createDatePreset, getToday } from '../../../lib';
import { FilterChipRow } from './FilterChipRow';
import { NO_DATES } from './filters';

const MAX_TRIP_PRESET_COUNT = 3;
const PRESET_DAY_COUNTS = [30, 90];

function listPresets(trips) {
  const tripPresets = trips
    .slice(0, MAX_TRIP_PRESET_COUNT)
    .map(({ id, city, startDate, endDate }) => ({
      key: id,
      label: `My ${city} trip`,
      icon: 'bag-suitcase-outline',
      dates: { startDate, endDate },
    }));
  const rangePresets = PRESET_DAY_COUNTS.map((dayCount) => ({
    key: dayCount,
    ...createDatePreset(dayCount),
  }));
  return [...tripPresets, ...rangePresets];
}

/** A date range with presets for the creator's next trips and the coming months. */
export function DateFilter({ startDate, endDate, onChange }) {
  const trips = useApiQuery('/trips', { query: { state: 'planned' } }).data?.items ?? [];
  return (
    <Field label="Dates">
      <DateRangeInput
        clearable
        label="Dates"
        placeholder="Any dates"
        minDate={getToday()}
        startDate={startDate}
        endDate={endDate}
        onChange={onChange}
      />
      <FilterChipRow>
        {listPresets(trips).map(({ key, label, icon, dates }) => {
          const isSelected = dates.startDate === startDate && dates.endDate === endDate;
          return (
            <Chip
              key={key}
              label={label}
              icon={icon}
              selected={isSelected}
              onPress={() => onChange(isSelected ? NO_DATES : dates)}
            />
          );
        })}
      </FilterChipRow>
    </Field>
  );
}
