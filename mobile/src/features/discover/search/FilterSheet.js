import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getLimit, useIsOnline } from '../../../api';
import {
  Button,
  Chip,
  ChoiceGroup,
  Field,
  Input,
  Row,
  Sheet,
  SwitchRow,
} from '../../../components';
import { formatCampaignCount, PLATFORMS, SERVICES, toOptions } from '../../../lib';
import { DateFilter } from './DateFilter';
import { FilterChipRow } from './FilterChipRow';
import { NO_FILTERS } from './filters';
import { useDestinationSuggestions, useDraftCount } from './queries';
import { useSearchStore } from './searchStore';

/** Keeps its own text, since state that passes through the sheet's portal arrives a render late. */
function DestinationFilter({ initialText, onChange }) {
  const [text, setText] = useState(initialText);
  const suggestions = useDestinationSuggestions(text).data?.items ?? [];
  const isChosen = suggestions.some(({ label }) => label === text);
  const hasSuggestions =
    text.trim() !== '' && text !== initialText && !isChosen && suggestions.length > 0;

  function handleChange(nextText) {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <Field label="Destination">
      <Input
        label="Destination"
        icon="map-marker-outline"
        placeholder="Anywhere"
        value={text}
        maxLength={getLimit('CampaignFilterQuery', 'destination')}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={handleChange}
        onClear={() => handleChange('')}
      />
      {hasSuggestions && (
        <FilterChipRow>
          {suggestions.map(({ label }) => (
            <Chip key={label} label={label} onPress={() => handleChange(label)} />
          ))}
        </FilterChipRow>
      )}
    </Field>
  );
}

function ShowResultsButton({ filters, onPress }) {
  const isOnline = useIsOnline();
  const { data, isPlaceholderData } = useDraftCount(filters);
  // Offline, the count of the previous selection would never be replaced.
  const hasCount = data && (isOnline || !isPlaceholderData);
  const label = `Show ${hasCount ? formatCampaignCount(data) : 'campaigns'}`;
  return <Button label={label} onPress={onPress} style={styles.fill} />;
}

/** Edits a draft of the filters, which takes effect on "Show campaigns". */
export function FilterSheet({ visible, onClose }) {
  const filters = useSearchStore((state) => state.filters);
  const updateFilters = useSearchStore((state) => state.updateFilters);
  const [edits, setEdits] = useState({});
  const [clearCount, setClearCount] = useState(0);
  const draft = { ...filters, ...edits };
  const editDraft = (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes }));

  function handleClose() {
    setEdits({});
    setClearCount(0);
    onClose();
  }

  function handleClear() {
    setEdits(NO_FILTERS);
    setClearCount(clearCount + 1);
  }

  function handleApply() {
    updateFilters(draft);
    handleClose();
  }

  const footer = (
    <Row>
      <Button compact variant="text" label="Clear all" onPress={handleClear} />
      <ShowResultsButton filters={draft} onPress={handleApply} />
    </Row>
  );

  return (
    <Sheet visible={visible} title="Filters" footer={footer} onClose={handleClose}>
      <DestinationFilter
        key={clearCount}
        initialText={clearCount > 0 ? '' : filters.destination}
        onChange={(destination) => editDraft({ destination })}
      />
      <Field label="Service">
        <ChoiceGroup
          multiple
          variant="tiles"
          label="Service"
          options={toOptions(SERVICES)}
          value={draft.services}
          onChange={(services) => editDraft({ services })}
        />
      </Field>
      <Field label="Platform">
        <ChoiceGroup
          multiple
          label="Platform"
          options={toOptions(PLATFORMS)}
          value={draft.platforms}
          onChange={(platforms) => editDraft({ platforms })}
        />
      </Field>
      <DateFilter startDate={draft.startDate} endDate={draft.endDate} onChange={editDraft} />
      <SwitchRow
        label="Only ones I qualify for"
        hint="Based on your social profiles"
        value={draft.onlyQualified}
        onChange={(onlyQualified) => editDraft({ onlyQualified })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
