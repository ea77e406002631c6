import { getLimit, MATCH_RADIUS_KM } from '../../api';
import { useAccount } from '../../auth';
import {
  ChoiceField,
  Column,
  CountryField,
  ImageField,
  LocationField,
  Section,
  TextField,
} from '../../components';
import { BRAND_TYPES, toOptions } from '../../lib';
import { brandSchema, getBrandValues } from './formValues';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileForm } from './useProfileForm';

const LOCATION_CONFIRMATION = {
  title: 'Are you at your venue now?',
  message: 'We’ll save where you are right now as your brand’s location.',
  confirmLabel: 'Yes, I’m here',
  cancelLabel: 'Not now',
};

/** The brand's onboarding and edit form. Other props go to ProfileFormScreen. */
export function BrandForm({ onSaved, ...screenProps }) {
  const { brand } = useAccount();
  const form = useProfileForm({
    path: '/me/brand',
    schema: brandSchema,
    defaultValues: getBrandValues(brand),
    onSaved,
  });
  const { control } = form;

  function clearCoordinates() {
    form.setValue('lat', null);
    form.setValue('lng', null);
  }

  return (
    <ProfileFormScreen form={form} {...screenProps}>
      <Column gap="lg">
        <ImageField
          optional
          control={control}
          name="logoKey"
          label="Logo"
          shape="logo"
          image={brand?.logo}
        />
        <TextField
          control={control}
          name="name"
          label="Brand name"
          placeholder="The name your guests know"
          maxLength={getLimit('BrandInput', 'name')}
          autoCapitalize="words"
          autoComplete="organization"
          enterKeyHint="done"
        />
        <ChoiceField
          control={control}
          name="type"
          label="Type"
          variant="tiles"
          options={toOptions(BRAND_TYPES)}
        />
        <TextField
          multiline
          control={control}
          name="description"
          label="Description"
          placeholder="What makes a visit worth telling people about"
          maxLength={getLimit('BrandInput', 'description')}
        />
      </Column>
      <Section title="Where you are">
        <Column gap="lg">
          <TextField
            control={control}
            name="city"
            label="City"
            icon="map-marker-outline"
            placeholder="City or town"
            maxLength={getLimit('BrandInput', 'city')}
            autoCapitalize="words"
            textContentType="addressCity"
            enterKeyHint="done"
            onChangeText={clearCoordinates}
          />
          <CountryField control={control} name="country" onChange={clearCoordinates} />
          <LocationField
            control={control}
            confirmation={LOCATION_CONFIRMATION}
            hint={`Optional. Finds creators travelling within ${MATCH_RADIUS_KM} km of you.`}
          />
        </Column>
      </Section>
    </ProfileFormScreen>
  );
}
