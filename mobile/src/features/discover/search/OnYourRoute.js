import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useApiQuery } from '../../../api';
import { CampaignCover, Icon, Row, Text, Touchable } from '../../../components';
import { formatDateRange, joinDetails } from '../../../lib';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme';
import { useOpenTripInDiscover } from './useOpenTripInDiscover';

function RouteCard({ campaign, detail }) {
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/campaign/${campaign.id}`)}
      style={styles.card}
    >
      <CampaignCover cover={campaign.cover} services={campaign.services} style={styles.cover} />
      <Text variant="label" numberOfLines={1}>
        {campaign.title}
      </Text>
      <Text variant="caption" muted numberOfLines={1}>
        {detail}
      </Text>
    </Touchable>
  );
}

/** Campaigns that match the planned trips, soonest trip first. Renders nothing without any. */
export function OnYourRoute() {
  const routes = useApiQuery('/campaigns/on-route').data?.items ?? [];
  const openTrip = useOpenTripInDiscover();
  if (routes.length === 0) return null;

  const nextTrip = routes[0].trip;
  const nextTripText = joinDetails(
    nextTrip.city,
    formatDateRange(nextTrip.startDate, nextTrip.endDate),
  );
  return (
    <View style={styles.section}>
      <Row wrap justify="space-between" style={styles.heading}>
        <Text variant="section">On your route</Text>
        <Touchable
          aria-label={`Show campaigns for ${nextTripText}`}
          onPress={() => openTrip(nextTrip)}
          style={styles.trip}
        >
          <Text variant="caption" muted numberOfLines={1} style={styles.tripText}>
            {nextTripText}
          </Text>
          <Icon name="chevron-right" size={18} color="onSurfaceVariant" />
        </Touchable>
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {routes.flatMap(({ trip, campaigns }) =>
          campaigns.map((campaign) => (
            <RouteCard
              key={`${trip.id}:${campaign.id}`}
              campaign={campaign}
              detail={
                trip === nextTrip
                  ? campaign.brand.name
                  : joinDetails(trip.city, formatDateRange(trip.startDate, trip.endDate))
              }
            />
          )),
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.sm },
  heading: { rowGap: 0 },
  trip: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  tripText: { flexShrink: 1 },
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { width: 156, gap: 2 },
  cover: { height: 96, marginBottom: 6, borderRadius: radius.control },
});
