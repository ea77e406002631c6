import { useAccount } from '../../auth';
import { AccountAvatar, Column, Row, Text } from '../../components';
import { formatDateTime, joinDetails } from '../../lib';
import { formatPartyName, getPartyByUserId } from './parties';

/** A `title` beside the author's picture, above their name and the time. */
export function Byline({ collaboration, title, authorUserId, createdAt }) {
  const { role } = useAccount();
  const author = getPartyByUserId(collaboration, authorUserId);
  return (
    <Row gap="md">
      <AccountAvatar account={author} size={36} />
      <Column flex={1}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="caption" muted>
          {joinDetails(formatPartyName(author, role), formatDateTime(createdAt))}
        </Text>
      </Column>
    </Row>
  );
}
