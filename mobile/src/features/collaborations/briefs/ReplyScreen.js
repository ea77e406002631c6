import { useWatch } from 'react-hook-form';

import { getLimit, getSchema } from '../../../api';
import { DateRangeField, Notice, TextField } from '../../../components';
import { formatDeliverable, getToday, PLATFORMS } from '../../../lib';
import { CollaborationLoader } from '../CollaborationLoader';
import { getTravelWarning } from '../deadline';
import { BriefSection } from './BriefSection';
import { EntryCard } from './EntryCard';
import { EntryFormScreen } from './EntryFormScreen';
import { getLatestEntry } from './history';
import { useEntryForm } from './useEntryForm';

const TITLE = 'Reply to brief';
const replySchema = getSchema('BriefReplyInput');

function getPlanHint({ deliverables }) {
  const descriptions = deliverables.map(
    (deliverable) =>
      `${formatDeliverable(deliverable)} on ${PLATFORMS[deliverable.platform].label}`,
  );
  return `Cover ${descriptions.join(', ')}.`;
}

function ReplyForm({ collaboration }) {
  const previousReply = getLatestEntry(collaboration.briefVersions, 'reply');
  const latestEntry = collaboration.briefVersions.at(-1);
  const form = useEntryForm(collaboration, {
    action: 'reply',
    actionPath: 'reply',
    successMessage: 'Reply sent',
    schema: replySchema,
    defaultValues: {
      travelStart: previousReply?.travelStart ?? collaboration.proposedStart,
      travelEnd: previousReply?.travelEnd ?? collaboration.proposedEnd,
      contentPlan: previousReply?.contentPlan ?? '',
    },
  });
  const travelEnd = useWatch({ control: form.control, name: 'travelEnd' });
  const travelWarning = getTravelWarning(collaboration.briefVersions, travelEnd);

  return (
    <EntryFormScreen
      collaboration={collaboration}
      form={form}
      title={TITLE}
      submitLabel="Send reply"
    >
      {latestEntry?.kind === 'change_request' && (
        <EntryCard collaboration={collaboration} entry={latestEntry} />
      )}
      <DateRangeField
        control={form.control}
        startName="travelStart"
        endName="travelEnd"
        label="Travel dates"
        minDate={getToday()}
      />
      {travelWarning && (
        <Notice
          tone="warning"
          message={`${travelWarning} Choose earlier dates, or ask for a later deadline.`}
        />
      )}
      <TextField
        control={form.control}
        name="contentPlan"
        label="Content plan"
        multiline
        placeholder="What you’ll film, and when you’ll post it"
        hint={getPlanHint(collaboration.terms)}
        maxLength={getLimit('BriefReplyInput', 'contentPlan')}
      />
      <BriefSection collaboration={collaboration} />
    </EntryFormScreen>
  );
}

export function ReplyScreen() {
  return (
    <CollaborationLoader title={TITLE}>
      {(collaboration) => <ReplyForm collaboration={collaboration} />}
    </CollaborationLoader>
  );
}
