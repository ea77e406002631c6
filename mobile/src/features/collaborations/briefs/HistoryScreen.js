import { Column, EmptyState, navigateBack, StackScreen, Text } from '../../../components';
import { CollaborationLoader } from '../CollaborationLoader';
import { EntryCard } from './EntryCard';

const TITLE = 'Brief history';

function History({ collaboration }) {
  if (collaboration.briefVersions.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No brief yet"
        message="Every version, reply and change request will be kept here."
        actionLabel="Back to collaboration"
        onAction={navigateBack}
      />
    );
  }
  return (
    <Column gap="md">
      <Text variant="bodySmall" muted>
        Oldest first. Entries can’t be edited or removed.
      </Text>
      {collaboration.briefVersions.map((entry) => (
        <EntryCard key={entry.id} collaboration={collaboration} entry={entry} />
      ))}
    </Column>
  );
}

export function HistoryScreen() {
  return (
    <CollaborationLoader title={TITLE}>
      {(collaboration, refetch) => (
        <StackScreen title={TITLE} onRefresh={refetch}>
          <History collaboration={collaboration} />
        </StackScreen>
      )}
    </CollaborationLoader>
  );
}
