import { FlashList } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useRefreshProps } from '../layout/useRefreshProps';
import { useTabPress } from '../layout/useTabPress';
import { PageStatus } from './PageStatus';
import { QueryState } from './QueryState';

const KEEP_SCROLL_OFFSET = { disabled: true };
const NEXT_PAGE_MESSAGES = {
  loading: 'Loading more',
  failed: 'We couldn’t load any more.',
  offline: 'More will load when you’re back online.',
};

function getItemId(item) {
  return String(item.id);
}

/** Returns the items of an infinite query's `{ pages }` or of a single `{ items }` response. */
function getListItems(data) {
  return data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];
}

function NextPageStatus({ query }) {
  if (!query.hasNextPage) return null;
  const hasFailed = query.isFetchNextPageError && !query.isFetchingNextPage;
  return (
    <PageStatus messages={NEXT_PAGE_MESSAGES} hasFailed={hasFailed} onRetry={query.fetchNextPage} />
  );
}

/**
 * A virtualized list of a TanStack query, infinite or not, with every loading and failure state.
 *
 * @param {object} props
 * @param {import('react').ReactElement} props.empty Shown when the list has no items.
 * @param {import('react').ReactElement} [props.header] Scrolls with the list, in every state.
 * @param {object[]} [props.items] Replaces the query's items, for example after a local filter.
 * @param {number} [props.gap] The space between rows.
 * @param {number} [props.inset] The horizontal margin of rows; 0 for full-width rows.
 * @param {() => Promise<unknown>} [props.onRefresh] Replaces `query.refetch` for pull-to-refresh.
 */
export function PaginatedList({
  query,
  items,
  renderItem,
  skeleton,
  empty,
  header,
  gap = spacing.md,
  inset = spacing.lg,
  onRefresh = query.refetch,
  ...listProps
}) {
  const queryItems = useMemo(() => getListItems(query.data), [query.data]);
  const rows = items ?? queryItems;
  const isFocused = useIsFocused();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  // A tab stays mounted, so returning to it would otherwise show the rows of its first visit.
  useTabPress(() => {
    if (query.isStale && !query.isFetching) onRefresh();
  });
  const refreshControl = <RefreshControl {...useRefreshProps(onRefresh)} />;
  const renderRow = useCallback(
    (info) => (
      <View style={{ paddingHorizontal: inset, paddingBottom: gap }}>{renderItem(info)}</View>
    ),
    [renderItem, inset, gap],
  );
  const headerView = header ? <View style={{ paddingHorizontal: inset }}>{header}</View> : null;

  function handleEndReached() {
    const isAwaitingRetry = query.isFetchNextPageError || query.isFetchingNextPage;
    if (query.hasNextPage && !isAwaitingRetry) query.fetchNextPage();
  }

  if (rows.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={styles.grow}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {headerView}
        <View style={styles.state}>
          <QueryState query={query} skeleton={skeleton}>
            {() => empty}
          </QueryState>
        </View>
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getItemId}
      ListHeaderComponent={headerView}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      // A covered list may have no height, so it would reach its end after every page.
      onEndReached={isFocused ? handleEndReached : undefined}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  state: { flexGrow: 1, paddingHorizontal: spacing.lg },
  content: { paddingBottom: spacing.sm },
});
