import { getLimit } from '../../api';
import { useAccount } from '../../auth';
import { Column, CountryField, ImageField, TextField } from '../../components';
import { creatorSchema, getCreatorValues } from './formValues';
import { ProfileFormScreen } from './ProfileFormScreen';
import { SocialProfileFields } from './SocialProfileFields';
import { useProfileForm } from './useProfileForm';

/** The creator's onboarding and edit form. Other props go to ProfileFormScreen. */
export function CreatorForm({ onSaved, ...screenProps }) {
  const { creatorProfile } = useAccount();
  const form = useProfileForm({
    path: '/me/creator-profile',
    schema: creatorSchema,
    defaultValues: getCreatorValues(creatorProfile),
    onSaved,
  });
  const { control } = form;

  return (
    <ProfileFormScreen form={form} {...screenProps}>
      <Column gap="lg">
        <ImageField
          optional
          control={control}
          name="avatarKey"
          label="Photo"
          image={creatorProfile?.avatar}
        />
        <TextField
          control={control}
          name="displayName"
          label="Display name"
          placeholder="The name brands will see"
          maxLength={getLimit('CreatorProfileInput', 'displayName')}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
        />
        <CountryField control={control} name="homeCountry" label="Home country" />
        <TextField
          optional
          multiline
          control={control}
          name="bio"
          label="Bio"
          placeholder="What you film, where you go and who watches"
          maxLength={getLimit('CreatorProfileInput', 'bio')}
        />
      </Column>
      <SocialProfileFields
        form={form}
        isVerified={creatorProfile?.socialProfiles.some(({ verifiedAt }) => verifiedAt)}
      />
    </ProfileFormScreen>
  );
}
