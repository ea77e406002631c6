import { router } from 'expo-router';

import { useApiMutation } from '../../api';
import { navigateBack, useAppForm, useToast } from '../../components';
import { CAMPAIGN_PATHS } from '../brandCampaigns';
import { buildCampaignValues, campaignSchema, listMissingFields } from './campaignValues';

/**
 * Returns the form of `campaign`, which has no `id` until it is saved. `submit` saves without
 * changing its state; `publish` and `reopen` save and open it.
 */
export function useCampaignForm(campaign) {
  const toast = useToast();
  const options = { invalidates: CAMPAIGN_PATHS };
  const create = useApiMutation('post', '/campaigns', options);
  const update = useApiMutation('put', '/campaigns/{campaign_id}', options);
  const reopen = useApiMutation('post', '/campaigns/{campaign_id}/reopen', options);
  const params = { path: { campaign_id: campaign.id } };
  const form = useAppForm({
    schema: campaignSchema,
    // A cached campaign opens at once, and its refetch updates the fields that are not edited.
    values: buildCampaignValues(campaign),
    resetOptions: { keepDirtyValues: true },
    // Steps are validated before any submit, and their errors must clear while typing.
    mode: 'onChange',
    onSubmit: handleSave,
  });

  function saveCampaign(body) {
    return campaign.id ? update.mutateAsync({ params, body }) : create.mutateAsync({ body });
  }

  /** Leaves the editor. A campaign that is new or has changed state is shown in the full list. */
  function closeEditor(message, { state }) {
    toast.success(message);
    if (campaign.id && state === campaign.state) navigateBack();
    else router.dismissTo({ pathname: '/campaigns', params: { segment: 'all' } });
  }

  async function handleSave(input) {
    const saved = await saveCampaign(input);
    closeEditor(saved.state === 'draft' ? 'Draft saved' : 'Changes saved', saved);
  }

  async function handlePublish(input) {
    closeEditor('Your campaign is live', await saveCampaign({ ...input, publish: true }));
  }

  async function handleReopen(input) {
    await saveCampaign(input);
    closeEditor('Campaign reopened', await reopen.mutateAsync({ params }));
  }

  /** Shows what keeps `fields` from being published, and resolves to whether nothing does. */
  async function validateFields(fields) {
    await form.trigger(fields);
    for (const { field, message } of listMissingFields(form.getValues(), fields)) {
      form.setError(field, { type: 'required', message });
    }
    const invalidField = fields.find((field) => form.getFieldState(field).invalid);
    if (invalidField) form.setFocus(invalidField);
    return !invalidField;
  }

  return {
    ...form,
    validateFields,
    publish: form.createSubmitHandler(handlePublish),
    reopen: form.createSubmitHandler(handleReopen),
  };
}
