import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { View } from 'react-native';

import {
  ActionMenu,
  Card,
  Column,
  Divider,
  Row,
  Text,
  Touchable,
  useRunAction,
} from '../../components';
import { formatDateRange, formatPlace, formatTripTiming, joinDetails, parseDate } from '../../lib';
import { createStyles, radius, spacing } from '../../theme';
import { useDeleteTrip } from './queries';
import { TripMatches } from './TripMatches';

function DateTile({ date, isPast }) {
  const styles = useStyles();
  const localDate = parseDate(date);
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="micro" color={isPast ? 'onSurfaceVariant' : 'accentText'}>
        {format(localDate, 'MMM').toUpperCase()}
      </Text>
      <Text variant="section" muted={isPast}>
        {format(localDate, 'd')}
      </Text>
    </View>
  );
}

export function TripCard({ trip }) {
  const styles = useStyles();
  const runAction = useRunAction();
  const deleteTrip = useDeleteTrip(trip.id);
  const destination = formatPlace(trip.city, trip.country);
  const isPast = trip.state === 'past';

  function openEditor() {
    router.push({ pathname: '/trip-editor', params: { id: trip.id } });
  }

  function handleDelete() {
    const confirmation = {
      title: `Delete your trip to ${trip.city}?`,
      message: 'Your applications and collaborations aren’t affected.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    runAction(deleteTrip, { confirmation, successMessage: 'Trip deleted' });
  }

  const actions = [
    { label: 'Edit trip', icon: 'pencil-outline', onPress: openEditor },
    {
      label: 'Delete trip',
      icon: 'trash-can-outline',
      destructive: true,
      requiresConnection: true,
      onPress: handleDelete,
    },
  ];

  return (
    <Card role="group" aria-label={destination} padded={false}>
      <Row gap="xs" style={styles.header}>
        <Touchable onPress={openEditor} style={styles.summary}>
          <DateTile date={trip.startDate} isPast={isPast} />
          <Column flex={1} gap="xs">
            <Text variant="cardTitle">{destination}</Text>
            <Text variant="caption" muted>
              {joinDetails(formatDateRange(trip.startDate, trip.endDate), formatTripTiming(trip))}
            </Text>
          </Column>
        </Touchable>
        <ActionMenu title={destination} label={`Options for ${trip.city}`} actions={actions} />
      </Row>
      {!isPast && (
        <>
          <Divider style={styles.divider} />
          <TripMatches trip={trip} />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.lg,
  },
  tile: {
    minWidth: 56,
    padding: spacing.sm,
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  divider: { marginHorizontal: spacing.lg },
}));
