import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Avatar, Column, Divider, Fact, ListRow, Row, StatusChip, Text } from '../../../components';
import {
  CAMPAIGN_STATES,
  formatCount,
  formatDateRange,
  formatNumber,
  formatPlace,
  formatPlatforms,
  SERVICES,
} from '../../../lib';
import { getFewSlotsLabel } from '../cards/campaignStatus';

function getAvailability(campaign) {
  if (campaign.state !== 'open') return CAMPAIGN_STATES[campaign.state];
  return {
    label: `${campaign.slots - campaign.slotsUsed} of ${formatCount(campaign.slots, 'slot')} left`,
    tone: getFewSlotsLabel(campaign) ? 'warning' : 'neutral',
  };
}

function formatAudience({ minFollowers, platforms }) {
  const audience =
    minFollowers > 0 ? `${formatNumber(minFollowers)}+ followers` : 'Any audience size';
  return `${audience} on ${formatPlatforms(platforms)}`;
}

/** The part of the screen that a card's data can fill. A draft may lack dates and platforms. */
export function CampaignSummary({ campaign }) {
  const { brand, startDate, endDate } = campaign;
  return (
    <Column gap="md">
      <Row wrap>
        {campaign.services.map((service) => (
          <StatusChip key={service} {...SERVICES[service]} />
        ))}
        <StatusChip {...getAvailability(campaign)} />
      </Row>
      <Text variant="headline">{campaign.title}</Text>
      <ListRow
        role="link"
        leading={<Avatar kind="brand" name={brand.name} image={brand.logo} size={44} />}
        title={brand.name}
        subtitle={formatPlace(campaign.destinationCity, campaign.country)}
        onPress={() => router.push(`/brand/${brand.id}`)}
        style={styles.brand}
      />
      <Divider />
      {startDate && endDate ? (
        <Fact
          icon="calendar-blank-outline"
          label={formatDateRange(startDate, endDate)}
          value="Visits take place within these dates"
        />
      ) : null}
      {campaign.platforms.length > 0 && (
        <Fact icon="account-check-outline" label="Who can apply" value={formatAudience(campaign)} />
      )}
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ brand: { paddingHorizontal: 0, paddingVertical: 0 } });
