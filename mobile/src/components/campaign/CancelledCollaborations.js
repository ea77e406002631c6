import { formatCount } from '../../lib';
import { ListGroup, ListRow } from '../base/ListRow';
import { CollaborationStateChip } from '../base/StatusChip';
import { Text } from '../base/Text';
import { Section } from '../layout/Section';

/** The collaborations that a block or an account deletion will cancel. */
export function CancelledCollaborations({ collaborations, totalCount }) {
  const unlistedCount = totalCount - collaborations.length;
  return (
    <Section title={`${formatCount(totalCount, 'collaboration')} will be cancelled`}>
      <ListGroup>
        {collaborations.map(({ id, title, otherPartyName, state }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={otherPartyName}
            accessory={<CollaborationStateChip state={state} />}
          />
        ))}
        {unlistedCount > 0 && <ListRow title={`And ${unlistedCount} more`} />}
      </ListGroup>
      <Text variant="caption" muted>
        We’ll let the other side know.
      </Text>
    </Section>
  );
}
