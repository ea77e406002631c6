import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import {
  ActionMenu,
  CampaignCover,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  StatusChip,
  Text,
  Touchable,
} from '../../components';
import { CAMPAIGN_STATES, formatCount, formatDateRange, getToday, joinDetails } from '../../lib';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { SlotProgress } from './SlotProgress';
import { openCampaignEditor, useCampaignActions } from './useCampaignActions';

export const COVER_SIZE = 84;

/** An open campaign whose last day has passed is no longer on Discover. */
function getStatus({ state, endDate }) {
  return state === 'open' && endDate < getToday() ? { label: 'Ended' } : CAMPAIGN_STATES[state];
}

function ApplicantsLink({ campaign: { id, applicantCount } }) {
  return (
    <>
      <Divider />
      <Touchable
        role="link"
        onPress={() => router.navigate({ pathname: '/applicants', params: { campaignId: id } })}
        style={styles.applicants}
      >
        <Icon name="account-clock-outline" color="accentText" />
        <Text variant="label" color="accentText" style={styles.fill}>
          {formatCount(applicantCount, 'applicant')} waiting
        </Text>
        <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
      </Touchable>
    </>
  );
}

export function OwnCampaignCard({ campaign }) {
  const actions = useCampaignActions(campaign);
  const { id, title, destinationCity, startDate, endDate } = campaign;
  return (
    <Card role="group" aria-label={title} padded={false}>
      <Touchable onPress={() => openCampaignEditor({ id })} style={styles.summary}>
        <Row gap="md" align="flex-start">
          <CampaignCover cover={campaign.cover} services={campaign.services} size={COVER_SIZE} />
          <Column flex={1} gap="xs">
            <StatusChip {...getStatus(campaign)} />
            <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" muted>
              {joinDetails(
                destinationCity,
                startDate && endDate ? formatDateRange(startDate, endDate) : 'No dates yet',
              )}
            </Text>
          </Column>
        </Row>
        {campaign.state !== 'draft' && <SlotProgress campaign={campaign} />}
      </Touchable>
      <View style={styles.menu}>
        <ActionMenu title={title} label={`Options for ${title}`} actions={actions} />
      </View>
      {campaign.applicantCount > 0 && <ApplicantsLink campaign={campaign} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.md },
  title: { marginTop: spacing.xs },
  menu: { position: 'absolute', top: 2, right: spacing.xs },
  applicants: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  fill: { flex: 1 },
});
