import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { getLimit, getSchema, useApiMutation, useApiQuery, useCompleteList } from '../../api';
import {
  Button,
  EmptyState,
  Notice,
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

const openCampaignEditor = () => router.push('/campaign-editor');

/** Invites `traveller` to an open campaign. */
export function RequestSheet({ visible, traveller, onClose }) {
  const toast = useToast();
  const { id: creatorId, displayName } = traveller.creator;
  const campaignQuery = useCompleteList('/me/campaigns', { query: { state: 'open' } });
  // Refetched at every opening, because either side may have started or ended a collaboration.
  const creatorQuery = useApiQuery(
    '/creators/{creator_id}',
    { path: { creator_id: creatorId } },
    { enabled: visible, staleTime: 0 },
  );
  const creator = creatorQuery.data;
  const campaigns = campaignQuery.items.filter(({ endDate }) => endDate >= getToday());
  const availableCampaigns = campaigns.filter(
    (campaign) => creator && !getRestriction(campaign, creator),
  );
  const canSend = availableCampaigns.length > 0;
  const sendRequest = useApiMutation('post', '/campaigns/{campaign_id}/requests', {
    invalidates: ['/collaborations', '/creators', '/me/campaigns', '/travellers'],
  });
  const form = useAppForm({
    schema: requestSchema,
    // The only available campaign is preselected.
    // `values` follows the campaigns as they load, except in fields that the user has edited.
    values: {
      campaignId: availableCampaigns.length === 1 ? availableCampaigns[0].id : null,
      message: '',
    },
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
        canSend && (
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
      <QueryState
        query={creator ? campaignQuery : creatorQuery}
        skeleton={<SkeletonList count={3} imageSize={48} />}
      >
        {() =>
          campaigns.length > 0 ? (
            <>
              {!canSend && (
                <Notice message={`None of your open campaigns is available for ${displayName}.`}>
                  <Button
                    variant="link"
                    label="Create a campaign"
                    onPress={openCampaignEditor}
                    style={styles.link}
                  />
                </Notice>
              )}
              <CampaignField
                control={form.control}
                name="campaignId"
                campaigns={campaigns}
                creator={creator}
                traveller={traveller}
              />
              {canSend && (
                <TextField
                  multiline
                  optional
                  control={form.control}
                  name="message"
                  label="Message"
                  placeholder="Say what you like about their work, and why it suits you."
                  maxLength={getLimit('CollaborationRequestInput', 'message')}
                />
              )}
            </>
          ) : (
            <EmptyState
              icon="bullhorn-outline"
              title="Publish a campaign first"
              message="A request invites a creator to one of your open campaigns."
              actionLabel="Create a campaign"
              onAction={openCampaignEditor}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
