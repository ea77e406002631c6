import {
  CancelledCollaborations,
  Column,
  ListGroup,
  ListRow,
  Notice,
  Text,
} from '../../components';
import { formatDate, getDaysUntil } from '../../lib';

const ERASED_DATA_BY_ROLE = {
  creator: 'Your email address, profile, trips, saved items, post links, photos and files.',
  brand: 'Your email address, brand profile, photos and files. Your campaigns are taken down.',
};

function getReapplicationWarning({ status, resubmitOn }) {
  if (status === 'suspended') {
    return 'Deleting doesn’t lift the suspension. This email address won’t be able to join again.';
  }
  if (resubmitOn && getDaysUntil(resubmitOn) > 0) {
    return `Deleting doesn’t shorten the wait. You can apply again from ${formatDate(resubmitOn)}.`;
  }
  return null;
}

/** Explains what deleting `account` erases, keeps and cancels. */
export function DeletionSummary({ account, preview }) {
  const reapplicationWarning = getReapplicationWarning(account);
  return (
    <Column gap="xl">
      <Column gap="sm">
        <Text variant="headline">Before you go</Text>
        <Text muted>Deleting your account takes effect at once and can’t be undone.</Text>
      </Column>
      {reapplicationWarning && <Notice tone="warning" message={reapplicationWarning} />}
      <ListGroup>
        <ListRow
          icon="trash-can-outline"
          title="What we erase"
          subtitle={ERASED_DATA_BY_ROLE[account.role] ?? 'Your email address and your sign-ins.'}
        />
        {account.role in ERASED_DATA_BY_ROLE && (
          <ListRow
            icon="chat-outline"
            title="What others keep"
            subtitle="The text of your messages and briefs, shown under “Deleted account”."
          />
        )}
        <ListRow
          icon="cellphone"
          title="On this phone"
          subtitle="Everything stored for your account is cleared, including unsent messages."
        />
      </ListGroup>
      {preview.totalCount > 0 && <CancelledCollaborations {...preview} />}
    </Column>
  );
}
