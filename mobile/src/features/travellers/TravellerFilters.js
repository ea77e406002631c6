import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, ChipRow, DateRangeInput, Row, Sheet } from '../../components';
import { createDatePreset, formatDateRange, getToday, PLATFORMS, toOptions } from '../../lib';
import { spacing } from '../../theme';

const NO_DATES = { startDate: undefined, endDate: undefined };
const PRESET_DAY_COUNTS = [7, 30, 90];

export const NO_FILTERS = { ...NO_DATES, platforms: [] };

function DateSheet({ visible, startDate, endDate, onChange, onClose }) {
  function applyDates(dates) {
    onChange(dates);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Travel dates"
      footer={
        startDate && (
          <Button variant="secondary" label="Clear dates" onPress={() => applyDates(NO_DATES)} />
        )
      }
      onClose={onClose}
    >
      <DateRangeInput
        label="Dates"
        startDate={startDate}
        endDate={endDate}
        minDate={getToday()}
        onChange={applyDates}
      />
      <Row wrap style={styles.presets}>
        {PRESET_DAY_COUNTS.map(createDatePreset).map(({ label, dates }) => (
          <Chip key={label} label={label} onPress={() => applyDates(dates)} />
        ))}
      </Row>
    </Sheet>
  );
}

export function TravellerFilters({ filters, onChange }) {
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { startDate, endDate, platforms } = filters;

  function togglePlatform(platform) {
    const otherPlatforms = platforms.filter((name) => name !== platform);
    const isSelected = otherPlatforms.length < platforms.length;
    onChange({ ...filters, platforms: isSelected ? otherPlatforms : [...platforms, platform] });
  }

  return (
    <>
      <ChipRow style={styles.row}>
        <Chip
          role="button"
          aria-checked={undefined}
          icon="calendar-blank-outline"
          trailingIcon="chevron-down"
          label={startDate ? formatDateRange(startDate, endDate) : 'Any dates'}
          selected={Boolean(startDate)}
          onPress={() => setIsChoosingDates(true)}
        />
        {toOptions(PLATFORMS).map(({ value, label, icon }) => (
          <Chip
            key={value}
            icon={icon}
            label={label}
            selected={platforms.includes(value)}
            onPress={() => togglePlatform(value)}
          />
        ))}
      </ChipRow>
      <DateSheet
        visible={isChoosingDates}
        startDate={startDate}
        endDate={endDate}
        onChange={(dates) => onChange({ ...filters, ...dates })}
        onClose={() => setIsChoosingDates(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: spacing.sm }, presets: { rowGap: 0 } });
