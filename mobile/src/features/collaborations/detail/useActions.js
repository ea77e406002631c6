import { router } from 'expo-router';

import { useRunAction } from '../../../components';
import { getLatestEntry, getLatestEntryId } from '../briefs/history';
import { getTravelWarning } from '../deadline';
import { useCollaborationAction } from '../queries';

const APPROVAL_NOTE = 'The brief, travel dates and content plan can’t be changed afterwards.';

/** Returns `onPress` and `loading` for an action that needs no form. */
function useDirectAction(collaborationId, actionPath, { body, confirmation, successMessage }) {
  const runAction = useRunAction();
  const mutation = useCollaborationAction(collaborationId, actionPath);

  function handlePress() {
    runAction(() => mutation.send(body), {
      confirmation: confirmation && { cancelLabel: 'Not now', ...confirmation },
      successMessage,
    });
  }

  return { onPress: handlePress, loading: mutation.isPending };
}

/** Returns the controls of the server's allowed actions other than cancel, most important first. */
export function useActions(collaboration, otherName) {
  const { id, origin, allowedActions, briefVersions, postUrls } = collaboration;
  const openForm = (name) => () => router.push(`/collaboration/${id}/${name}`);

  const accept = useDirectAction(id, 'accept', {
    successMessage: origin === 'request' ? 'Request accepted' : 'Application accepted',
  });
  const decline = useDirectAction(id, 'decline', {
    successMessage: origin === 'request' ? 'Request declined' : 'Application declined',
    confirmation: {
      title: `Decline this ${origin}?`,
      message: `We’ll let ${otherName} know. This can’t be undone.`,
      confirmLabel: 'Decline',
      destructive: true,
    },
  });
  const withdraw = useDirectAction(id, 'withdraw', {
    successMessage: 'Application withdrawn',
    confirmation: {
      title: 'Withdraw your application?',
      message: 'You can apply again while the campaign is open.',
      confirmLabel: 'Withdraw',
      destructive: true,
    },
  });
  const travelWarning = getTravelWarning(briefVersions, briefVersions.at(-1)?.travelEnd);
  const approve = useDirectAction(id, 'approve', {
    body: { latestEntryId: getLatestEntryId(briefVersions) },
    successMessage: 'Plan approved',
    confirmation: {
      title: 'Approve this plan?',
      message: [travelWarning, APPROVAL_NOTE].filter(Boolean).join(' '),
      confirmLabel: 'Approve',
    },
  });
  const complete = useDirectAction(id, 'complete', {
    successMessage: 'Collaboration completed',
    confirmation: {
      title: 'Mark this as complete?',
      message: `${otherName} can’t add more links afterwards.`,
      confirmLabel: 'Complete',
    },
  });

  const hasReplied = briefVersions.at(-1)?.kind === 'reply';
  const controls = [
    { name: 'accept', label: 'Accept', ...accept },
    { name: 'approve', label: 'Approve plan', ...approve },
    { name: 'complete', label: 'Mark as complete', ...complete },
    {
      name: 'post_content',
      label: postUrls.length > 0 ? 'Add or edit links' : 'Add post links',
      onPress: openForm('content'),
    },
    {
      name: 'reply',
      label: hasReplied ? 'Update reply' : 'Reply to brief',
      onPress: openForm('reply'),
    },
    { name: 'request_changes', label: 'Request changes', onPress: openForm('change-request') },
    {
      name: 'issue_brief',
      label: getLatestEntry(briefVersions, 'brief') ? 'Revise brief' : 'Write brief',
      icon: 'pencil-outline',
      onPress: openForm('brief'),
    },
    { name: 'decline', label: 'Decline', ...decline },
    { name: 'withdraw', label: 'Withdraw application', ...withdraw },
  ];
  return controls.filter((control) => allowedActions.includes(control.name));
}
