import { Card, Text } from '../../../components';
import { Byline } from '../Byline';
import { TravelDates } from '../TravelDates';

/** The application or request that started the collaboration. */
export function ProposalCard({ collaboration }) {
  const { origin, message, proposedStart, proposedEnd, timeline } = collaboration;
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
    </Card>
  );
}
