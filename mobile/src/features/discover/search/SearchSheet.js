import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { getLimit, useIsOnline } from '../../../api';
import {
  Button,
  Icon,
  ListRow,
  Row,
  SearchField,
  Sheet,
  SkeletonList,
  Text,
} from '../../../components';
import { formatCampaignCount } from '../../../lib';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../../theme';
import { useDestinationSuggestions } from './queries';
import { useSearchStore } from './searchStore';

function DestinationRow({ icon, ...props }) {
  const styles = useStyles();
  const leading = (
    <View style={styles.icon}>
      <Icon name={icon} size={22} />
    </View>
  );
  return <ListRow leading={leading} trailing={null} style={styles.row} {...props} />;
}

function GroupTitle({ title, action }) {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={styles.groupTitle}>
      <Text variant="label" muted>
        {title}
      </Text>
      {action}
    </Row>
  );
}

function RecentSearches({ onSelect }) {
  const recentSearches = useSearchStore((state) => state.recentSearches);
  const clearRecentSearches = useSearchStore((state) => state.clearRecentSearches);
  if (recentSearches.length === 0) return null;
  return (
    <>
      <GroupTitle
        title="Recent searches"
        action={
          <Button
            variant="link"
            label="Clear"
            aria-label="Clear recent searches"
            onPress={clearRecentSearches}
          />
        }
      />
      {recentSearches.map((search) => (
        <DestinationRow
          key={search}
          icon="history"
          title={search}
          onPress={() => onSelect(search)}
        />
      ))}
    </>
  );
}

function Suggestions({ text, onSelect }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data, isError } = useDestinationSuggestions(text);

  if (!isOnline || (isError && !data)) {
    return (
      <Text variant="bodySmall" muted style={styles.note}>
        {isOnline
          ? 'Suggestions didn’t load. You can still type a place and search.'
          : 'Suggestions need a connection.'}
      </Text>
    );
  }
  if (!data)
    return <SkeletonList card={false} count={3} imageSize={MIN_TOUCH_SIZE} style={styles.note} />;
  return (
    <>
      {!text && data.items.length > 0 && <GroupTitle title="Popular now" />}
      {data.didYouMean ? (
        <DestinationRow
          icon="map-marker-question-outline"
          title={`Did you mean ${data.didYouMean}?`}
          onPress={() => onSelect(data.didYouMean)}
        />
      ) : null}
      {data.items.map((suggestion) => (
        <DestinationRow
          key={suggestion.label}
          icon={suggestion.city ? 'map-marker-outline' : 'earth'}
          title={suggestion.label}
          subtitle={formatCampaignCount(suggestion)}
          onPress={() => onSelect(suggestion.label)}
        />
      ))}
    </>
  );
}

/** Owns the typed text, so typing renders nothing behind the sheet. */
function DestinationSearch({ inputRef, initialText, onSelect }) {
  const styles = useStyles();
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  return (
    <>
      <SearchField
        ref={inputRef}
        label="Destination"
        placeholder="City or country"
        value={text}
        maxLength={getLimit('CampaignFilterQuery', 'destination')}
        selectTextOnFocus={Boolean(initialText)}
        onChangeText={setText}
        onSubmitEditing={() => onSelect(text)}
        style={styles.field}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {!trimmedText && initialText ? (
          <DestinationRow icon="compass-outline" title="Anywhere" onPress={() => onSelect('')} />
        ) : null}
        {!trimmedText && <RecentSearches onSelect={onSelect} />}
        <Suggestions text={trimmedText} onSelect={onSelect} />
        {trimmedText ? (
          <DestinationRow
            icon="magnify"
            title={`Search for “${trimmedText}”`}
            onPress={() => onSelect(text)}
          />
        ) : null}
      </ScrollView>
    </>
  );
}

export function SearchSheet({ visible, onClose }) {
  const destination = useSearchStore((state) => state.filters.destination);
  const updateFilters = useSearchStore((state) => state.updateFilters);
  const inputRef = useRef(null);

  function handleSelect(nextDestination) {
    updateFilters({ destination: nextDestination });
    onClose();
  }

  return (
    <Sheet
      fullHeight
      visible={visible}
      title="Where to?"
      initialFocusRef={inputRef}
      onClose={onClose}
    >
      <DestinationSearch inputRef={inputRef} initialText={destination} onSelect={handleSelect} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  results: { paddingBottom: spacing.lg },
  groupTitle: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  row: { paddingVertical: spacing.sm },
  icon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  note: { padding: spacing.lg },
}));
