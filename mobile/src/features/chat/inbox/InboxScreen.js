import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getLimit, useIsOnline } from '../../../api';
import { useAccount } from '../../../auth';
import {
  EmptyState,
  PaginatedList,
  SearchField,
  SkeletonList,
  TabScreen,
  useDebouncedText,
} from '../../../components';
import { foldText } from '../../../lib';
import { spacing } from '../../../theme';
import { useChatState } from '../ChatContext';
import { useInboxQuery, useInboxSearchQuery } from '../queries';
import { INBOX_AVATAR_SIZE, InboxRow } from './InboxRow';
import { selectInboxRows } from './inboxRows';

const FIRST_STEPS = {
  creator: {
    message: 'Message a brand from its page, or from one of your collaborations.',
    actionLabel: 'Discover campaigns',
    onAction: () => router.navigate('/discover'),
  },
  brand: {
    message: 'Message a creator who has applied, or one who is travelling your way.',
    actionLabel: 'See applicants',
    onAction: () => router.navigate('/applicants'),
  },
};

const renderRow = ({ item }) => <InboxRow conversation={item} />;

/** Loaded rows are filtered at once, and offline; the server's answer adds those not loaded. */
function useFilteredInbox(search) {
  const isOnline = useIsOnline();
  const inbox = useInboxQuery();
  const isTypingPaused = useDebouncedText(search) === search;
  const results = useInboxSearchQuery(isTypingPaused ? search : '');
  const loadedMatches = useMemo(
    () => inbox.items.filter(({ peer }) => foldText(peer.name).includes(foldText(search))),
    [inbox.items, search],
  );
  if (results.data) return { query: results, conversations: results.items };
  if (!search) return { query: inbox, conversations: inbox.items };
  // With every row loaded, or offline, no local match means no match.
  const isAwaitingServer = inbox.hasNextPage && isOnline;
  return {
    query: isAwaitingServer ? results : { ...inbox, hasNextPage: false },
    conversations: loadedMatches,
  };
}

export function InboxScreen() {
  const { role } = useAccount();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const { query, conversations } = useFilteredInbox(search);
  const rows = useChatState((state) => selectInboxRows(state, conversations));
  const isInboxEmpty = Boolean(query.data) && rows.length === 0 && !searchText;

  const empty = search ? (
    <EmptyState
      icon="magnify"
      title="No matches"
      message={`You have no conversation with “${search}”.`}
      actionLabel="Show all conversations"
      onAction={() => setSearchText('')}
    />
  ) : (
    <EmptyState icon="chat-outline" title="No conversations yet" {...FIRST_STEPS[role]} />
  );

  return (
    <TabScreen title="Inbox" offlineMessage="Offline. Messages send when you reconnect.">
      {!isInboxEmpty && (
        <SearchField
          placeholder="Search conversations"
          value={searchText}
          maxLength={getLimit('InboxQuery', 'search')}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <PaginatedList
        query={query}
        items={rows}
        renderItem={renderRow}
        gap={0}
        inset={0}
        empty={empty}
        skeleton={
          <SkeletonList
            count={6}
            card={false}
            imageSize={INBOX_AVATAR_SIZE}
            round={role === 'brand'}
            style={styles.skeleton}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  skeleton: { paddingTop: spacing.md },
});
