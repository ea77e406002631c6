import { usePaginatedQuery } from '../../api';
import {
  AccountAvatar,
  Card,
  EmptyState,
  navigateBack,
  PaginatedList,
  SkeletonList,
  StackScreen,
  StatusChip,
  Text,
} from '../../components';
import { formatDateTime } from '../../lib';
import { CardHeader } from './cards/CardHeader';

const DECISION_TYPES = {
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'warning' },
  social_profile_verified: { label: 'Verified', tone: 'info' },
  social_profile_declined: { label: 'Not verified', tone: 'neutral' },
  report_dismissed: { label: 'Report dismissed', tone: 'neutral' },
  suspended: { label: 'Suspended', tone: 'error' },
  reinstated: { label: 'Reinstated', tone: 'success' },
};

function renderDecision({ item: { account, type, note, reviewerEmail, createdAt } }) {
  return (
    <Card>
      <CardHeader
        avatar={<AccountAvatar account={account} size={40} />}
        name={account.name}
        details={formatDateTime(createdAt)}
        status={<StatusChip {...DECISION_TYPES[type]} />}
      />
      {note && <Text variant="bodySmall">{note}</Text>}
      <Text variant="caption" muted>
        By {reviewerEmail ?? 'a former reviewer'}
      </Text>
    </Card>
  );
}

export function DecisionsScreen() {
  const query = usePaginatedQuery('/reviews/decisions');
  return (
    <StackScreen title="Decisions" scroll={false}>
      <PaginatedList
        query={query}
        renderItem={renderDecision}
        skeleton={<SkeletonList imageSize={40} round />}
        empty={
          <EmptyState
            icon="history"
            title="No decisions yet"
            message="Every decision is listed here, with who made it and when."
            actionLabel="Back to the queue"
            onAction={navigateBack}
          />
        }
      />
    </StackScreen>
  );
}
