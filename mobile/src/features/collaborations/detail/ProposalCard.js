import { router } from 'expo-router';

import { Button, Card, Text } from '../../../components';
import { Byline } from '../Byline';
import { getOtherParty } from '../parties';
import { TravelDates } from '../TravelDates';

/** The application or request that started the collaboration. */
export function ProposalCard({ collaboration, role }) {
  const { origin, message, proposedStart, proposedEnd, timeline, allowedActions } = collaboration;
  const otherParty = getOtherParty(collaboration, role);
  return (
    <Card>
      <Byline
        collaboration={collaboration}
        title={origin === 'application' ? 'Application' : 'Request'}
        authorUserId={timeline[0].actorUserId}
        createdAt={timeline[0].createdAt}
      />
      {message ? <Text selectable>{message}</Text> : null}
      {proposedStart && (
        <TravelDates label="Proposed" startDate={proposedStart} endDate={proposedEnd} />
      )}
      {allowedActions.includes('accept') && (
        <Button
          label={`View ${otherParty.role}`}
          variant="secondary"
          compact
          onPress={() => router.push(`/${otherParty.role}/${otherParty.id}`)}
        />
      )}
    </Card>
  );
}
