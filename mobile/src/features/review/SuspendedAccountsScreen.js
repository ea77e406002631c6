import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getLimit, usePaginatedQuery } from '../../api';
import {
  AccountAvatar,
  Button,
  Card,
  EmptyState,
  navigateBack,
  Notice,
  PaginatedList,
  SearchField,
  SkeletonList,
  StackScreen,
  useConfirm,
  useDebouncedText,
} from '../../components';
import { formatDate } from '../../lib';
import { spacing } from '../../theme';
import { CardHeader } from './cards/CardHeader';
import { useDecision } from './useDecision';

const getKey = ({ account, suspendedAt }) => `${account.userId}:${suspendedAt}`;

function SuspendedAccountCard({ item: { account, email, note, suspendedAt } }) {
  const confirm = useConfirm();
  const reinstatement = useDecision(
    '/reviews/accounts/{user_id}/reinstate',
    { path: { user_id: account.userId } },
    'Suspension lifted',
  );

  async function handleReinstate() {
    const isConfirmed = await confirm({
      title: account.isDeleted ? 'Lift this suspension?' : `Reinstate ${account.name}?`,
      message: account.isDeleted
        ? 'The account stays deleted, but its email address can join again.'
        : 'They get full access back, and we’ll let them know.',
      confirmLabel: 'Lift suspension',
    });
    if (isConfirmed) await reinstatement.submit();
  }

  return (
    <Card role="group" aria-label={account.name}>
      <CardHeader
        avatar={<AccountAvatar account={account} />}
        name={account.name}
        details={email ?? 'Search by its full email address to find it'}
      />
      <Notice
        tone="error"
        icon="account-cancel-outline"
        title={`Suspended ${formatDate(suspendedAt)}`}
        message={note}
      />
      <Button
        requiresConnection
        variant="secondary"
        label="Reinstate"
        loading={reinstatement.isBusy}
        onPress={handleReinstate}
      />
    </Card>
  );
}

export function SuspendedAccountsScreen() {
  const [text, setText] = useState('');
  const search = useDebouncedText(text.trim());
  const query = usePaginatedQuery(
    '/reviews/suspended-accounts',
    { query: { search } },
    { placeholderData: keepPreviousData, meta: { persist: !search } },
  );
  return (
    <StackScreen title="Suspended accounts" scroll={false}>
      <SearchField
        placeholder="Name or email address"
        autoCapitalize="none"
        value={text}
        maxLength={getLimit('SuspendedAccountQuery', 'search')}
        onChangeText={setText}
        style={styles.search}
      />
      <PaginatedList
        query={query}
        keyExtractor={getKey}
        renderItem={({ item }) => <SuspendedAccountCard key={getKey(item)} item={item} />}
        skeleton={<SkeletonList imageSize={48} round />}
        empty={
          search ? (
            <EmptyState
              icon="account-search-outline"
              title="No matches"
              message="A deleted account is found only by its full email address."
              actionLabel="Show all"
              onAction={() => setText('')}
            />
          ) : (
            <EmptyState
              icon="shield-check-outline"
              title="Nobody is suspended"
              message="Accounts that you suspend appear here, ready to reinstate."
              actionLabel="Back to the queue"
              onAction={navigateBack}
            />
          )
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.md },
});
