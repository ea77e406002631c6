import { createOwnCampaign } from '../../../../test';
import { getSchema } from '../../../api';
import {
  buildCampaignValues,
  buildDuplicateCampaign,
  campaignSchema,
  listMissingFields,
} from '../campaignValues';
import { STEPS } from '../steps';

const draftValues = buildCampaignValues({ title: 'Spa day' });

it('edits every field of CampaignInput in exactly one step', () => {
  const inputFields = Object.keys(getSchema('CampaignInput').shape);
  const expectedFields = inputFields.filter((field) => field !== 'publish');
  expect(STEPS.flatMap(({ fields }) => fields).sort()).toEqual(expectedFields.sort());
});

it('accepts a draft that has only a title', () => {
  const input = campaignSchema.parse(draftValues);
  expect(input).toMatchObject({ title: 'Spa day', destinationCity: null, minFollowers: 0 });
});

it.each(['12500', '12,500', '12.500', '12 500', '12.5k'])('reads %s as 12500 followers', (text) => {
  expect(campaignSchema.parse({ ...draftValues, minFollowers: text }).minFollowers).toBe(12500);
});

it.each([
  ['title', '   '],
  ['minFollowers', '12.5'],
  ['minFollowers', '-3'],
])('refuses the %s "%s"', (field, text) => {
  const { error } = campaignSchema.safeParse({ ...draftValues, [field]: text });
  expect(error.issues.map(({ path }) => path[0])).toEqual([field]);
});

it('counts blank text as missing', () => {
  const missingFields = listMissingFields({ ...draftValues, offer: ' ' }, ['offer', 'guestCount']);
  expect(missingFields.map(({ field }) => field)).toEqual(['offer']);
});

it('drops the dates when duplicating a campaign that has ended', () => {
  const campaign = createOwnCampaign({ startDate: '2020-03-01', endDate: '2020-04-01' });
  expect(buildDuplicateCampaign(campaign)).toMatchObject({ startDate: null, endDate: null });
});
