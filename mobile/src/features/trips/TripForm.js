import { router } from 'expo-router';
import { z } from 'zod';

import { getLimit, getSchema, MATCH_RADIUS_KM } from '../../api';
import {
  Button,
  Column,
  CountryField,
  DateRangeField,
  LocationField,
  StackScreen,
  Text,
  TextField,
  useAppForm,
  useToast,
} from '../../components';
import { addDaysToDate, getEarlierDate, getToday } from '../../lib';
import { useSaveTrip } from './queries';

const MAX_DAYS_AHEAD = getLimit('TripInput', 'endDate', 'x-max-days-ahead');
const LOCATION_CONFIRMATION = {
  title: 'Are you at this destination now?',
  message: 'We save where your phone is, so only use it once you’ve arrived.',
  confirmLabel: 'Yes, I’m here',
  cancelLabel: 'Not yet',
};

const inputSchema = getSchema('TripInput');
const tripSchema = inputSchema.extend({ city: z.string().trim().pipe(inputSchema.shape.city) });

function buildTripValues(trip) {
  return {
    city: trip.city ?? '',
    country: trip.country ?? null,
    lat: trip.lat ?? null,
    lng: trip.lng ?? null,
    startDate: trip.startDate ?? null,
    endDate: trip.endDate ?? null,
    notes: trip.notes ?? '',
  };
}

/** Edits `trip`, or adds one without it. */
export function TripForm({ title, trip = {} }) {
  const toast = useToast();
  const saveTrip = useSaveTrip(trip.id);
  const today = getToday();
  const { control, setValue, submit, isSubmitting } = useAppForm({
    schema: tripSchema,
    // A cached trip opens at once, and its refetch updates the fields that are not edited.
    values: buildTripValues(trip),
    resetOptions: { keepDirtyValues: true },
    async onSubmit(input) {
      const { state } = await saveTrip(input);
      toast.success(trip.id ? 'Trip updated' : 'Trip added');
      router.dismissTo({ pathname: '/trips', params: { segment: state } });
    },
  });

  function clearCoordinates() {
    setValue('lat', null, { shouldDirty: true });
    setValue('lng', null, { shouldDirty: true });
  }

  return (
    <StackScreen
      title={title}
      offlineMessage="Offline. Reconnect to save this trip."
      footer={
        <Button requiresConnection label="Save trip" loading={isSubmitting} onPress={submit} />
      }
    >
      {!trip.id && (
        <Column gap="xs">
          <Text variant="headline">Where are you going?</Text>
          <Text muted>Brands there will be able to invite you.</Text>
        </Column>
      )}
      <TextField
        control={control}
        name="city"
        label="City"
        icon="map-marker-outline"
        placeholder="City, town or island"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={getLimit('TripInput', 'city')}
        onChangeText={clearCoordinates}
      />
      <CountryField control={control} name="country" onChange={clearCoordinates} />
      <DateRangeField
        control={control}
        hint="You can plan up to a year ahead."
        // A trip that is under way can keep its first day.
        minDate={getEarlierDate(today, trip.startDate)}
        maxDate={addDaysToDate(today, MAX_DAYS_AHEAD)}
      />
      <TextField
        multiline
        optional
        control={control}
        name="notes"
        label="Notes"
        placeholder="Who’s coming, what you’re filming, which days are free"
        hint="Brands on your route can read these."
        maxLength={getLimit('TripInput', 'notes')}
      />
      <LocationField
        control={control}
        confirmation={LOCATION_CONFIRMATION}
        hint={`Already there? Brands within ${MATCH_RADIUS_KM} km can then find you. They never see your position.`}
      />
    </StackScreen>
  );
}
