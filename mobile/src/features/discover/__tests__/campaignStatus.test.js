import { createCampaignCard } from '../../../../test';
import { getCreatorStatus, getFewSlotsLabel } from '../cards/campaignStatus';

it.each([
  [[], 'You qualify'],
  [['too_few_followers'], 'Needs 10K followers'],
  [['platform_missing'], 'Needs Instagram'],
  [['campaign_full', 'campaign_closed', 'too_few_followers'], 'Closed'],
])('labels the reasons %p as %p', (codes, expected) => {
  const ineligibilityReasons = codes.map((code) => ({ code }));
  expect(getCreatorStatus(createCampaignCard({ ineligibilityReasons })).label).toBe(expected);
});

it('labels a campaign that the creator has applied to', () => {
  const campaign = createCampaignCard({ collaboration: { state: 'applied' } });
  expect(getCreatorStatus(campaign).label).toBe('Applied');
});

it.each([
  [1, 0, '1 slot left'],
  [4, 2, '2 slots left'],
  [2, 0, undefined],
  [5, 2, undefined],
])('labels %p slots with %p used as %p', (slots, slotsUsed, expected) =>
  expect(getFewSlotsLabel(createCampaignCard({ slots, slotsUsed }))).toBe(expected),
);
