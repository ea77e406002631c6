import { array, number, string } from 'zod';

import { getSchema } from '../../api';
import { formatNumber, parseFollowerCount } from '../../lib';

export function createSocialProfileValues(platform) {
  return { platform, handle: '', followers: '', url: '' };
}

/** Returns the creator form's values for `profile`, which is null during onboarding. */
export function getCreatorValues(profile) {
  return {
    avatarKey: profile?.avatar?.storageKey ?? null,
    displayName: profile?.displayName ?? '',
    homeCountry: profile?.homeCountry ?? '',
    bio: profile?.bio ?? '',
    socialProfiles: profile?.socialProfiles.map(({ platform, handle, followers, url }) => ({
      platform,
      handle,
      followers: formatNumber(followers),
      url,
    })) ?? [createSocialProfileValues('instagram')],
  };
}

/** Returns the brand form's values for `brand`, which is null during onboarding. */
export function getBrandValues(brand) {
  return {
    logoKey: brand?.logo?.storageKey ?? null,
    name: brand?.name ?? '',
    type: brand?.type ?? '',
    city: brand?.city ?? '',
    country: brand?.country ?? '',
    lat: brand?.lat ?? null,
    lng: brand?.lng ?? null,
    description: brand?.description ?? '',
  };
}

const profileInputSchema = getSchema('CreatorProfileInput');
const socialProfileInputSchema = getSchema('SocialProfileInput');

const followerTextSchema = string()
  .transform(parseFollowerCount)
  .pipe(number('Enter a number, such as 12,500 or 12.5K.'))
  .pipe(socialProfileInputSchema.shape.followers);

export const creatorSchema = profileInputSchema.extend({
  socialProfiles: array(socialProfileInputSchema.extend({ followers: followerTextSchema })),
});

export const brandSchema = getSchema('BrandInput');
