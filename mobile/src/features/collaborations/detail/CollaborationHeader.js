import { router } from 'expo-router';

import { CampaignCover, Column, Icon, Row, Text, Touchable } from '../../../components';
import { formatPlace, joinDetails } from '../../../lib';

/** The campaign's cover and title. It opens the campaign unless the brand has left. */
export function CollaborationHeader({ collaboration: { campaign, brand }, otherName }) {
  return (
    <Touchable
      accessibilityHint="Opens the campaign"
      disabled={brand.isDeleted}
      onPress={() => router.push(`/campaign/${campaign.id}`)}
    >
      <Row gap="md">
        <CampaignCover cover={campaign.cover} services={campaign.services} size={64} />
        <Column flex={1} gap="xs">
          <Text variant="cardTitle">{campaign.title}</Text>
          <Text variant="caption" muted numberOfLines={2}>
            {joinDetails(otherName, formatPlace(campaign.destinationCity, campaign.country))}
          </Text>
        </Column>
        {!brand.isDeleted && <Icon name="chevron-right" size={22} color="onSurfaceVariant" />}
      </Row>
    </Touchable>
  );
}
