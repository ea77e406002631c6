import { useState } from 'react';

import { navigateBack, useAppForm, useToast } from '../../../components';
import { useCollaborationAction } from '../queries';
import { getLatestEntryId, listEntriesAfter } from './history';

/**
 * The form of a new history entry. It names the latest entry that the author has seen, so the
 * server refuses it after a newer one. The values stay until the author has read `unseenEntries`.
 */
export function useEntryForm(
  collaboration,
  { action, actionPath, successMessage, ...formOptions },
) {
  const toast = useToast();
  const entries = collaboration.briefVersions;
  const [seenEntryId, setSeenEntryId] = useState(getLatestEntryId(entries));
  const mutation = useCollaborationAction(collaboration.id, actionPath);
  const form = useAppForm({
    ...formOptions,
    async onSubmit(values) {
      await mutation.send({ ...values, latestEntryId: seenEntryId });
      toast.success(successMessage);
      navigateBack();
    },
  });
  // The author's own entry reaches the cache while the screen is still closing.
  const isSent = mutation.isPending || mutation.isSuccess;

  return {
    ...form,
    isAllowed: isSent || collaboration.allowedActions.includes(action),
    unseenEntries: isSent ? [] : listEntriesAfter(entries, seenEntryId),
    markEntriesSeen: () => setSeenEntryId(getLatestEntryId(entries)),
  };
}
