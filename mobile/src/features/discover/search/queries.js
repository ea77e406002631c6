// Each input has its own query key, so an outdated response can never replace a newer one.
import { keepPreviousData } from '@tanstack/react-query';

import { useApiQuery } from '../../../api';
import { useDebouncedText } from '../../../components';
import { toQueryParameters } from './filters';

// Results for half-typed input are not worth keeping for offline use.
const TRANSIENT = { gcTime: 0, meta: { persist: false } };

/** Reads the destinations that match `text`, or the popular ones when it is blank. */
export function useDestinationSuggestions(text) {
  const query = { text: useDebouncedText(text.trim()) };
  return useApiQuery(
    '/destinations',
    { query },
    { ...TRANSIENT, placeholderData: keepPreviousData },
  );
}

export function useCampaignCount(filters, options) {
  return useApiQuery('/campaigns/count', { query: toQueryParameters(filters) }, options);
}

/** Counts the campaigns of filters that are still being edited. */
export function useDraftCount(filters) {
  const destination = useDebouncedText(filters.destination);
  return useCampaignCount(
    { ...filters, destination },
    { ...TRANSIENT, placeholderData: keepPreviousData },
  );
}
