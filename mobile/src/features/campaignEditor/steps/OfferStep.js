import { ChoiceField, StepperField, TextField } from '../../../components';
import { SERVICES, toOptions } from '../../../lib';
import { getCampaignLimit } from '../campaignValues';

export function OfferStep({ form: { control, setFocus } }) {
  return (
    <>
      <ChoiceField
        multiple
        control={control}
        name="services"
        label="Service"
        variant="tiles"
        options={toOptions(SERVICES)}
      />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Two nights in a sea-view suite"
        maxLength={getCampaignLimit('title')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('offer')}
      />
      <TextField
        multiline
        control={control}
        name="offer"
        label="What the creator gets"
        placeholder="The room, the meals, the transfers: list all that’s included."
        maxLength={getCampaignLimit('offer')}
      />
      <StepperField
        control={control}
        name="guestCount"
        label="Guests"
        hint="Including the creator"
        emptyLabel="Not set"
        max={getCampaignLimit('guestCount', 'maximum')}
      />
      <TextField
        wrap
        optional
        control={control}
        name="excludedCosts"
        label="Not included"
        placeholder="Flights, drinks, city tax"
        hint="What the creator pays for. Saying so now avoids a surprise at checkout."
        maxLength={getCampaignLimit('excludedCosts')}
        enterKeyHint="done"
      />
    </>
  );
}
