import { router } from 'expo-router';

import { Button, EmptyState } from '../../../components';
import { spacing } from '../../../theme';
import { NO_FILTERS } from './filters';
import { useSearchStore } from './searchStore';

/** `didYouMean` is the server's correction of a misspelt destination, if it has one. */
export function NoResults({ isFiltered, didYouMean }) {
  const updateFilters = useSearchStore((state) => state.updateFilters);

  if (!isFiltered) {
    return (
      <EmptyState
        icon="compass-outline"
        title="No open campaigns yet"
        message="Add a trip, and brands along your route can invite you."
        actionLabel="Add a trip"
        onAction={() => router.push('/trip-editor')}
      />
    );
  }

  return (
    <EmptyState
      icon="compass-outline"
      title="No campaigns match"
      message={
        didYouMean
          ? undefined
          : 'Try another place, date or platform, or see everything that’s open.'
      }
      actionLabel="Clear filters"
      onAction={() => updateFilters(NO_FILTERS)}
    >
      {didYouMean ? (
        <Button
          variant="secondary"
          icon="map-marker-outline"
          label={`Did you mean ${didYouMean}?`}
          onPress={() => updateFilters({ destination: didYouMean })}
          style={{ marginTop: spacing.sm }}
        />
      ) : null}
    </EmptyState>
  );
}
