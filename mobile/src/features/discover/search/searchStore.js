import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useAccount } from '../../../auth';
import { foldText, getToday } from '../../../lib';
import { getUserStorageKey } from '../../../lib/storageKeys';
import { NO_DATES, NO_FILTERS } from './filters';

const MAX_RECENT_SEARCH_COUNT = 5;

function addRecentSearch(recentSearches, destination) {
  if (!destination) return recentSearches;
  const otherSearches = recentSearches.filter(
    (search) => foldText(search) !== foldText(destination),
  );
  return [destination, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}

/** Restores stored state without a date range that has since passed. */
function mergeStoredState(storedState, currentState) {
  const state = { ...currentState, ...storedState };
  const hasPassed = state.filters.endDate !== null && state.filters.endDate < getToday();
  return { ...state, filters: { ...state.filters, ...(hasPassed && NO_DATES) } };
}

function createSearchStore(userId) {
  const store = createStore(
    persist(
      (set) => ({
        isRestored: false,
        filters: NO_FILTERS,
        sort: 'newest',
        recentSearches: [],
        updateFilters: (changes) =>
          set((state) => {
            const filters = { ...state.filters, ...changes };
            const destination = filters.destination.trim();
            return {
              filters: { ...filters, destination },
              recentSearches: addRecentSearch(state.recentSearches, destination),
            };
          }),
        setSort: (sort) => set({ sort }),
        clearRecentSearches: () => set({ recentSearches: [] }),
      }),
      {
        name: getUserStorageKey(userId, 'search'),
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ filters, sort, recentSearches }) => ({ filters, sort, recentSearches }),
        merge: mergeStoredState,
        onRehydrateStorage: () => () => store.setState({ isRestored: true }),
      },
    ),
  );
  return store;
}

// Each session has its own query client, so a store ends with the session that created it.
const storesByQueryClient = new WeakMap();

function getSearchStore(queryClient, userId) {
  if (!storesByQueryClient.has(queryClient))
    storesByQueryClient.set(queryClient, createSearchStore(userId));
  return storesByQueryClient.get(queryClient);
}

/** Selects from the signed-in user's filters, sort and recent searches, which survive a restart. */
export function useSearchStore(selector) {
  return useStore(getSearchStore(useQueryClient(), useAccount().id), selector);
}
