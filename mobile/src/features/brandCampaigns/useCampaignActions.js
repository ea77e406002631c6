import { router } from 'expo-router';

import { useApiMutation } from '../../api';
import { useRunAction } from '../../components';
import { CAMPAIGN_PATHS } from './queries';

export function openCampaignEditor(params) {
  router.push({ pathname: '/campaign-editor', params });
}

/** Returns the `ActionMenu` actions that the campaign's state allows. */
export function useCampaignActions({ id, title, state }) {
  const runAction = useRunAction();
  const options = { invalidates: CAMPAIGN_PATHS };
  const close = useApiMutation('post', '/campaigns/{campaign_id}/close', options);
  const reopen = useApiMutation('post', '/campaigns/{campaign_id}/reopen', options);
  const remove = useApiMutation('delete', '/campaigns/{campaign_id}', options);

  function runMutation(mutation, successMessage, confirmation) {
    const params = { path: { campaign_id: id } };
    runAction(() => mutation.mutateAsync({ params }), { confirmation, successMessage });
  }

  function handleClose() {
    runMutation(close, 'Campaign closed', {
      title: 'Close this campaign?',
      message: 'It leaves Discover. You can still accept creators who applied, or reopen it later.',
      confirmLabel: 'Close campaign',
      destructive: true,
    });
  }

  function handleDelete() {
    runMutation(remove, 'Draft deleted', {
      title: 'Delete this draft?',
      message: `“${title}” will be gone for good.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
  }

  const stateAction = {
    draft: {
      label: 'Delete draft',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: handleDelete,
    },
    open: { label: 'Close to applications', icon: 'lock-outline', onPress: handleClose },
    closed: {
      label: 'Reopen',
      icon: 'lock-open-variant-outline',
      onPress: () => runMutation(reopen, 'Campaign reopened'),
    },
  }[state];

  return [
    { label: 'Edit', icon: 'pencil-outline', onPress: () => openCampaignEditor({ id }) },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () => openCampaignEditor({ duplicateId: id }),
    },
    { ...stateAction, requiresConnection: true },
  ];
}
