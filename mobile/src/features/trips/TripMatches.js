import { View } from 'react-native';

import { CampaignCover, Icon, Text, Touchable } from '../../components';
import { formatCampaignCount } from '../../lib';
import { createStyles, radius, spacing } from '../../theme';
import { useOpenTripInDiscover } from '../discover';

const PREVIEW_SIZE = 36;

/** The campaigns at a trip's destination and dates, as a link to Discover. */
export function TripMatches({ trip }) {
  const styles = useStyles();
  const openTripInDiscover = useOpenTripInDiscover();

  if (trip.matchCount === 0) {
    return (
      <View style={styles.row}>
        <Icon name="compass-outline" color="onSurfaceVariant" />
        <Text variant="bodySmall" muted style={styles.label}>
          No campaigns on your dates yet
        </Text>
      </View>
    );
  }

  return (
    <Touchable role="link" onPress={() => openTripInDiscover(trip)} style={styles.row}>
      <View style={styles.previews}>
        {trip.matchPreviews.map(({ cover, services }, index) => (
          <View key={index} style={styles.preview}>
            <CampaignCover cover={cover} services={services} size={PREVIEW_SIZE - 4} />
          </View>
        ))}
      </View>
      <Text variant="label" style={styles.label}>
        {formatCampaignCount({ count: trip.matchCount, isExact: trip.isMatchCountExact })} on your
        dates
      </Text>
      <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  previews: { flexDirection: 'row', paddingRight: spacing.md, marginLeft: -2 },
  // The padding draws a ring that separates overlapping covers.
  preview: {
    padding: 2,
    marginRight: -10,
    borderRadius: radius.control - 2,
    backgroundColor: colors.surface,
  },
}));
