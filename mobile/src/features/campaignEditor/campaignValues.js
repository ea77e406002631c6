import { z } from 'zod';

import { getLimit, getSchema, getSchemaExtension } from '../../api';
import { formatNumber, getToday, parseFollowerCount } from '../../lib';

const inputSchema = getSchema('CampaignInput');
const REQUIRED_MESSAGES = getSchemaExtension('CampaignInput', 'x-required-to-publish');
const SERVICES_BY_BRAND_TYPE = {
  hotel: ['stay'],
  restaurant: ['dining'],
  tour_operator: ['experience'],
  travel_brand: [],
};

export function getCampaignLimit(fieldPath, keyword) {
  return getLimit('CampaignInput', fieldPath, keyword);
}

/** Parses the minimum as typed: 0 when blank, null when it is not a count. */
export function parseMinFollowers(text) {
  return text.trim() ? parseFollowerCount(text) : 0;
}

function createTextSchema(field, emptyValue) {
  return z
    .string()
    .transform((text) => text.trim() || emptyValue)
    .pipe(inputSchema.shape[field]);
}

/** Validates the form's values as a draft and converts them to a CampaignInput. */
export const campaignSchema = inputSchema.extend({
  title: createTextSchema('title', ''),
  offer: createTextSchema('offer', ''),
  destinationCity: createTextSchema('destinationCity', null),
  excludedCosts: createTextSchema('excludedCosts', null),
  minFollowers: z
    .string()
    .transform(parseMinFollowers)
    .pipe(z.number('Enter a number, such as 5,000 or 10k.'))
    .pipe(inputSchema.shape.minFollowers),
});

/** Returns `{ field, message }` for each of `fields` that publishing needs and `values` lacks. */
export function listMissingFields(values, fields) {
  const isEmpty = (value) => !(typeof value === 'string' ? value.trim() : value)?.length;
  return fields
    .filter((field) => field in REQUIRED_MESSAGES && isEmpty(values[field]))
    .map((field) => ({ field, message: REQUIRED_MESSAGES[field] }));
}

export function buildCampaignValues(campaign) {
  return {
    title: campaign.title ?? '',
    offer: campaign.offer ?? '',
    services: campaign.services ?? [],
    guestCount: campaign.guestCount ?? null,
    excludedCosts: campaign.excludedCosts ?? '',
    coverKey: campaign.cover?.storageKey ?? null,
    destinationCity: campaign.destinationCity ?? '',
    country: campaign.country ?? null,
    startDate: campaign.startDate ?? null,
    endDate: campaign.endDate ?? null,
    slots: campaign.slots ?? 1,
    platforms: campaign.platforms ?? [],
    deliverables: campaign.deliverables ?? [],
    minFollowers: campaign.minFollowers ? formatNumber(campaign.minFollowers) : '',
    usageRights: campaign.usageRights ?? null,
    dos: campaign.dos ?? [],
    donts: campaign.donts ?? [],
    hashtags: campaign.hashtags ?? [],
  };
}

/** Returns the unsaved campaign that a brand starts from. */
export function buildNewCampaign(brand) {
  return {
    state: 'draft',
    services: SERVICES_BY_BRAND_TYPE[brand.type],
    destinationCity: brand.city,
    country: brand.country,
  };
}

/** Returns an unsaved copy of `campaign`, without its dates if they have passed. */
export function buildDuplicateCampaign(campaign) {
  const hasEnded = campaign.endDate < getToday();
  return {
    ...campaign,
    ...(hasEnded && { startDate: null, endDate: null }),
    id: undefined,
    state: 'draft',
    slotsUsed: 0,
  };
}
