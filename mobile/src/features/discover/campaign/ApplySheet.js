import { getLimit, getSchema, useApiMutation } from '../../../api';
import {
  Button,
  CampaignCover,
  Column,
  DateRangeField,
  Row,
  Sheet,
  Text,
  TextField,
  useAppForm,
  useToast,
} from '../../../components';
import { formatDateRange, formatDeliverable, getToday } from '../../../lib';
import { DISCOVERY_PATHS } from '../cache';
import { getAllowedDates, getProposedDates } from './applicationDates';

const applicationSchema = getSchema('ApplicationInput');

/** The form outlives the sheet, so closing it or a refusal keeps what was typed. */
export function ApplySheet({ campaign, visible, onClose }) {
  const toast = useToast();
  const { brand, matchingTrip } = campaign;
  const allowedDates = getAllowedDates(campaign, getToday());
  const application = useApiMutation('post', '/campaigns/{campaign_id}/applications', {
    invalidates: [...DISCOVERY_PATHS, '/collaborations'],
    onSuccess() {
      onClose();
      toast.success(`Application sent to ${brand.name}`);
    },
    // A 409 has refreshed the campaign, whose footer then lists what changed.
    onError: (error) => error.status === 409 && onClose(),
  });
  const form = useAppForm({
    schema: applicationSchema,
    // `values` follows a refreshed campaign or trip, except in fields that the user has edited.
    values: { ...getProposedDates(matchingTrip, allowedDates), message: '' },
    resetOptions: { keepDirtyValues: true },
    onSubmit: (body) =>
      application.mutateAsync({ params: { path: { campaign_id: campaign.id } }, body }),
  });

  const windowHint = `Available ${formatDateRange(allowedDates.minDate, allowedDates.maxDate)}`;
  const footer = (
    <Button
      requiresConnection
      label="Send application"
      loading={form.isSubmitting}
      onPress={form.submit}
    />
  );

  return (
    <Sheet visible={visible} title="Apply" footer={footer} onClose={onClose}>
      <Row gap="md">
        <CampaignCover cover={campaign.cover} services={campaign.services} size={56} />
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {campaign.title}
          </Text>
          <Text variant="caption" muted>
            You create {campaign.deliverables.map(formatDeliverable).join(', ')}
          </Text>
        </Column>
      </Row>
      <DateRangeField
        control={form.control}
        startName="proposedStart"
        endName="proposedEnd"
        label="Your dates"
        hint={
          matchingTrip ? `Suggested from your ${matchingTrip.city} trip\n${windowHint}` : windowHint
        }
        {...allowedDates}
      />
      <TextField
        control={form.control}
        name="message"
        label="Message"
        optional
        multiline
        placeholder={`Tell ${brand.name} what you’d like to make`}
        maxLength={getLimit('ApplicationInput', 'message')}
      />
    </Sheet>
  );
}
