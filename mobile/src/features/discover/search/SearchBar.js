import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, IconButton, PickerInput, Row } from '../../../components';
import { radius, spacing } from '../../../theme';
import { listActiveFilters, listQuickFilters, NO_FILTERS } from './filters';
import { FilterSheet } from './FilterSheet';
import { SearchSheet } from './SearchSheet';
import { useSearchStore } from './searchStore';

/** The search field, the filter button, the chips, and the sheets that they open. */
export function SearchBar() {
  const filters = useSearchStore((state) => state.filters);
  const updateFilters = useSearchStore((state) => state.updateFilters);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const activeFilters = listActiveFilters(filters);
  const activeCount = activeFilters.length;

  return (
    <View style={styles.bar}>
      <Row gap="md" style={styles.controls}>
        <PickerInput
          label="Search"
          icon="magnify"
          placeholder="Where to?"
          text={filters.destination}
          onPress={() => setOpenSheet('search')}
          onClear={() => updateFilters({ destination: '' })}
          style={styles.search}
        />
        <IconButton
          icon="tune-variant"
          label={activeCount > 0 ? `Filters, ${activeCount} active` : 'Filters'}
          badgeCount={activeCount}
          onPress={() => setOpenSheet('filters')}
        />
      </Row>
      {/* The key scrolls the row back to its start, where a newly active chip appears. */}
      <ChipRow key={activeCount}>
        {activeCount === 0 && (
          <Chip selected label="All" onPress={() => updateFilters(NO_FILTERS)} />
        )}
        {activeFilters.map(({ key, label, changes }) => (
          <Chip key={key} removable label={label} onPress={() => updateFilters(changes)} />
        ))}
        {listQuickFilters(filters).map(({ key, label, icon, changes }) => (
          <Chip key={key} label={label} icon={icon} onPress={() => updateFilters(changes)} />
        ))}
      </ChipRow>
      <SearchSheet visible={openSheet === 'search'} onClose={closeSheet} />
      <FilterSheet visible={openSheet === 'filters'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingBottom: spacing.xs },
  controls: { paddingHorizontal: spacing.lg },
  search: { flex: 1, borderRadius: radius.full },
});
