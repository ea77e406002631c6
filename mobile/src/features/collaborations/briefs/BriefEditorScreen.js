import { getLimit, getSchema } from '../../../api';
import {
  AdLabelNotice,
  DateField,
  GuidelineFields,
  HashtagsField,
  Text,
  TextField,
} from '../../../components';
import { formatDateRange, getToday } from '../../../lib';
import { CollaborationLoader } from '../CollaborationLoader';
import { EntryCard } from './EntryCard';
import { EntryFormScreen } from './EntryFormScreen';
import { getLatestEntry } from './history';
import { useEntryForm } from './useEntryForm';

const briefSchema = getSchema('BriefInput');

function getStayHint({ briefVersions, proposedStart, proposedEnd }) {
  const reply = getLatestEntry(briefVersions, 'reply');
  if (reply) return `The creator travels ${formatDateRange(reply.travelStart, reply.travelEnd)}.`;
  if (proposedStart) return `The creator proposed ${formatDateRange(proposedStart, proposedEnd)}.`;
  return 'The last day for the content to go live.';
}

function BriefForm({ collaboration }) {
  const currentBrief = getLatestEntry(collaboration.briefVersions, 'brief');
  const latestEntry = collaboration.briefVersions.at(-1);
  const { dos, donts, hashtags, deadline = null } = currentBrief ?? collaboration.briefDefaults;
  const form = useEntryForm(collaboration, {
    action: 'issue_brief',
    actionPath: 'brief-versions',
    successMessage: 'Brief sent',
    schema: briefSchema,
    defaultValues: { dos, donts, hashtags, deadline, comment: '' },
  });
  const { control } = form;

  return (
    <EntryFormScreen
      collaboration={collaboration}
      form={form}
      title={currentBrief ? 'Revise the brief' : 'Write the brief'}
      submitLabel={currentBrief ? `Send version ${currentBrief.version + 1}` : 'Send brief'}
    >
      {latestEntry === currentBrief ? (
        <Text muted>
          {currentBrief
            ? `${collaboration.creator.displayName} will see what you change.`
            : `We started from your campaign. Adjust it for ${collaboration.creator.displayName}.`}
        </Text>
      ) : (
        <EntryCard collaboration={collaboration} entry={latestEntry} />
      )}
      <DateField
        control={control}
        name="deadline"
        label="Deadline"
        hint={getStayHint(collaboration)}
        minDate={getToday()}
      />
      <GuidelineFields control={control} schemaName="BriefInput" />
      <HashtagsField control={control} name="hashtags" />
      <TextField
        control={control}
        name="comment"
        label="Note"
        optional
        multiline
        placeholder="Anything else the creator should know"
        maxLength={getLimit('BriefInput', 'comment')}
      />
      <AdLabelNotice />
    </EntryFormScreen>
  );
}

export function BriefEditorScreen() {
  return (
    <CollaborationLoader title="Brief">
      {(collaboration) => <BriefForm collaboration={collaboration} />}
    </CollaborationLoader>
  );
}
