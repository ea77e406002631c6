import {
  COLLABORATION_STATES,
  formatCount,
  formatFollowerCount,
  formatPlatforms,
} from '../../../lib';

const FEW_SLOTS_THRESHOLD = 2;

const UNAVAILABLE_LABELS = {
  unavailable: 'Unavailable',
  campaign_ended: 'Ended',
  campaign_closed: 'Closed',
  campaign_full: 'Full',
};

function hasReason(campaign, code) {
  return campaign.ineligibilityReasons.some((reason) => reason.code === code);
}

/** Returns "Closed", "Ended" and so on for a campaign that nobody can apply to. */
export function getUnavailableLabel(campaign) {
  const code = Object.keys(UNAVAILABLE_LABELS).find((key) => hasReason(campaign, key));
  return UNAVAILABLE_LABELS[code];
}

/** Returns the `StatusChip` props that summarize the creator's standing with `campaign`. */
export function getCreatorStatus(campaign) {
  const { collaboration, minFollowers, platforms } = campaign;
  if (collaboration) return COLLABORATION_STATES[collaboration.state];
  const unavailableLabel = getUnavailableLabel(campaign);
  if (unavailableLabel) return { label: unavailableLabel, icon: 'lock-outline', tone: 'neutral' };
  if (hasReason(campaign, 'platform_missing')) {
    return { label: `Needs ${formatPlatforms(platforms)}`, tone: 'warning' };
  }
  if (hasReason(campaign, 'too_few_followers')) {
    return { label: `Needs ${formatFollowerCount(minFollowers)} followers`, tone: 'warning' };
  }
  return { label: 'You qualify', icon: 'check', tone: 'success' };
}

/** Returns "1 slot left" when an available campaign has started to fill and few slots remain. */
export function getFewSlotsLabel(campaign) {
  const slotsLeft = campaign.slots - campaign.slotsUsed;
  const isScarce = slotsLeft === 1 || (campaign.slotsUsed > 0 && slotsLeft <= FEW_SLOTS_THRESHOLD);
  return isScarce && !getUnavailableLabel(campaign)
    ? `${formatCount(slotsLeft, 'slot')} left`
    : undefined;
}
