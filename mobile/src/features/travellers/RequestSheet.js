import { router } from 'expo-router';
import { z } from 'zod';

import { getLimit, getSchema, useApiMutation, useCompleteList } from '../../api';
import {
  Button,
  EmptyState,
  QueryState,
  Sheet,
  SkeletonList,
  TextField,
  useAppForm,
  useToast,
} from '../../components';
import { getToday } from '../../lib';
import { CampaignField, getRestriction } from './CampaignField';

const requestSchema = z.object({
  campaignId: z.string('Choose a campaign.'),
  message: getSchema('CollaborationRequestInput').shape.message,
});

/** Preselects a brand's only campaign, if `traveller` can be invited to it. */
function getDefaultCampaignId(campaigns, traveller) {
  return campaigns.length === 1 && !getRestriction(campaigns[0], traveller)
    ? campaigns[0].id
    : null;
}

/** Invites `traveller` to an open campaign. */
export function RequestSheet({ visible, traveller, onClose }) {
  const toast = useToast();
  const { id: creatorId, displayName } = traveller.creator;
  const query = useCompleteList('/me/campaigns', { query: { state: 'open' } });
  const campaigns = query.items.filter(({ endDate }) => endDate >= getToday());
  const sendRequest = useApiMutation('post', '/campaigns/{campaign_id}/requests', {
    invalidates: ['/collaborations', '/me/campaigns', '/travellers'],
  });
  const form = useAppForm({
    schema: requestSchema,
    // `values` follows the campaigns as they load, except in fields that the user has edited.
    values: { campaignId: getDefaultCampaignId(campaigns, traveller), message: '' },
    resetOptions: { keepDirtyValues: true },
    confirmLeave: false,
    async onSubmit({ campaignId, message }) {
      await sendRequest.mutateAsync({
        params: { path: { campaign_id: campaignId } },
        body: { creatorId, message },
      });
      toast.success(`Request sent to ${displayName}`);
      form.reset(undefined, { keepDirtyValues: false });
      onClose();
    },
  });

  return (
    <Sheet
      visible={visible}
      title={`Invite ${displayName}`}
      footer={
        campaigns.length > 0 && (
          <Button
            requiresConnection
            label="Send request"
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
      onClose={onClose}
    >
      <QueryState query={query} skeleton={<SkeletonList count={3} imageSize={48} />}>
        {() =>
          campaigns.length > 0 ? (
            <>
              <CampaignField
                control={form.control}
                name="campaignId"
                campaigns={campaigns}
                traveller={traveller}
              />
              <TextField
                multiline
                optional
                control={form.control}
                name="message"
                label="Message"
                placeholder="Say what you like about their work, and why it suits you."
                maxLength={getLimit('CollaborationRequestInput', 'message')}
              />
            </>
          ) : (
            <EmptyState
              icon="bullhorn-outline"
              title="Publish a campaign first"
              message="A request invites a creator to one of your open campaigns."
              actionLabel="Create a campaign"
              onAction={() => router.push('/campaign-editor')}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}
