import { CountryField, DateRangeField, StepperField, TextField } from '../../../components';
import { getEarlierDate, getToday, joinDetails } from '../../../lib';
import { getCampaignLimit } from '../campaignValues';

export function AvailabilityStep({ form: { control }, campaign: { slotsUsed, startDate } }) {
  return (
    <>
      <TextField
        control={control}
        name="destinationCity"
        label="City"
        icon="map-marker-outline"
        placeholder="City, town or island"
        autoCapitalize="words"
        textContentType="addressCity"
        enterKeyHint="done"
        maxLength={getCampaignLimit('destinationCity')}
      />
      <CountryField control={control} name="country" />
      <DateRangeField
        control={control}
        hint="Creators propose their visit within these dates."
        // A campaign that is under way can keep its first day.
        minDate={getEarlierDate(getToday(), startDate)}
      />
      <StepperField
        control={control}
        name="slots"
        label="Slots"
        hint={joinDetails('Creators you’ll host', slotsUsed > 0 && `${slotsUsed} filled`)}
        min={slotsUsed || 1}
        max={getCampaignLimit('slots', 'maximum')}
      />
    </>
  );
}
