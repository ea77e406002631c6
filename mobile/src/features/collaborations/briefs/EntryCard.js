import { Card, Divider, Text } from '../../../components';
import { Byline } from '../Byline';
import { TravelDates } from '../TravelDates';
import { BriefContent } from './BriefContent';
import { getEntryTitle, getPreviousBrief } from './history';

/** One entry of the brief history. `hasByline={false}` suits a card under its own heading. */
export function EntryCard({ collaboration, entry, hasByline = true }) {
  return (
    <Card>
      {hasByline && (
        <Byline
          collaboration={collaboration}
          title={getEntryTitle(entry)}
          authorUserId={entry.authorUserId}
          createdAt={entry.createdAt}
        />
      )}
      {entry.kind === 'change_request' && <Text selectable>{entry.comment}</Text>}
      {entry.kind === 'brief' && (
        <>
          {hasByline && <Divider />}
          <BriefContent
            brief={entry}
            previousBrief={getPreviousBrief(collaboration.briefVersions, entry)}
          />
        </>
      )}
      {entry.kind === 'reply' && (
        <>
          <TravelDates label="Travelling" startDate={entry.travelStart} endDate={entry.travelEnd} />
          <Divider />
          <Text selectable>{entry.contentPlan}</Text>
        </>
      )}
    </Card>
  );
}
