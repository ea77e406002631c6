import { getLimit, getSchema } from '../../../api';
import { TextField } from '../../../components';
import { CollaborationLoader } from '../CollaborationLoader';
import { BriefSection } from './BriefSection';
import { EntryCard } from './EntryCard';
import { EntryFormScreen } from './EntryFormScreen';
import { useEntryForm } from './useEntryForm';

const TITLE = 'Request changes';
const changeRequestSchema = getSchema('ChangeRequestInput');

function ChangeRequestForm({ collaboration }) {
  const latestEntry = collaboration.briefVersions.at(-1);
  const form = useEntryForm(collaboration, {
    action: 'request_changes',
    actionPath: 'request-changes',
    successMessage: 'Change request sent',
    schema: changeRequestSchema,
    defaultValues: { comment: '' },
  });

  return (
    <EntryFormScreen
      collaboration={collaboration}
      form={form}
      title={TITLE}
      submitLabel="Send change request"
    >
      <TextField
        control={form.control}
        name="comment"
        label="What should change?"
        multiline
        placeholder="Say what doesn’t work, and what would"
        hint="It’s kept in the brief history."
        maxLength={getLimit('ChangeRequestInput', 'comment')}
      />
      {latestEntry?.kind === 'reply' && (
        <EntryCard collaboration={collaboration} entry={latestEntry} />
      )}
      <BriefSection collaboration={collaboration} />
    </EntryFormScreen>
  );
}

export function ChangeRequestScreen() {
  return (
    <CollaborationLoader title={TITLE}>
      {(collaboration) => <ChangeRequestForm collaboration={collaboration} />}
    </CollaborationLoader>
  );
}
