import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MATCH_RADIUS_KM } from '../../api';
import { Button, Card, Column, Icon, Row, SocialStats, StatusChip, Text } from '../../components';
import {
  formatCount,
  formatDateRange,
  formatPlace,
  formatTripTiming,
  joinDetails,
} from '../../lib';
import { CreatorHeader } from '../creators';

const MATCH_REASONS = {
  same_city: { label: 'In your city', tone: 'success' },
  nearby: { label: `Within ${MATCH_RADIUS_KM} km`, tone: 'success' },
  same_country: { label: 'In your country', tone: 'info' },
  same_city_name: { label: 'Same name, other country', tone: 'neutral' },
};

function formatExperience({ completedCount }) {
  return completedCount > 0
    ? `${formatCount(completedCount, 'collab')} completed`
    : 'New to Staytale';
}

export function TravellerCard({ traveller, onRequest }) {
  const { creator, city, country, startDate, endDate, notes, liveCollaborationId } = traveller;
  return (
    <Card role="group" aria-label={creator.displayName}>
      <CreatorHeader creator={creator} details={formatExperience(traveller)} />
      <Row align="flex-start">
        <Icon name="map-marker-outline" size={22} color="onSurfaceVariant" />
        <Column flex={1}>
          <Row wrap justify="space-between" style={styles.destination}>
            <Text variant="bodyStrong">{formatPlace(city, country)}</Text>
            <StatusChip {...MATCH_REASONS[traveller.matchReason]} />
          </Row>
          <Text variant="caption" muted>
            {joinDetails(formatDateRange(startDate, endDate), formatTripTiming(traveller))}
          </Text>
        </Column>
      </Row>
      {notes ? <Text>{notes}</Text> : null}
      <SocialStats profiles={traveller.socialProfiles} />
      <Row wrap align="flex-start">
        {liveCollaborationId && (
          <Button
            variant="secondary"
            label="View collab"
            onPress={() => router.push(`/collaboration/${liveCollaborationId}`)}
            style={styles.action}
          />
        )}
        <Button
          requiresConnection
          variant={liveCollaborationId ? 'secondary' : 'primary'}
          label={liveCollaborationId ? 'New request' : 'Send request'}
          onPress={onRequest}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ destination: { rowGap: 0 }, action: { flexGrow: 1 } });
