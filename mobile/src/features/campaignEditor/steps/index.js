import {
  formatCount,
  formatDateRange,
  formatDeliverable,
  formatFollowerCount,
  formatPlace,
  joinDetails,
  PLATFORMS,
} from '../../../lib';
import { parseMinFollowers } from '../campaignValues';
import { AvailabilityStep } from './AvailabilityStep';
import { ContentStep } from './ContentStep';
import { CoverStep } from './CoverStep';
import { GuidelinesStep } from './GuidelinesStep';
import { OfferStep } from './OfferStep';

function summarizeAvailability({ destinationCity, country, startDate, endDate, slots }) {
  return joinDetails(
    formatPlace(destinationCity, country),
    startDate && endDate && formatDateRange(startDate, endDate),
    formatCount(slots, 'slot'),
  );
}

function summarizeContent({ platforms, deliverables, minFollowers }) {
  const followerCount = parseMinFollowers(minFollowers);
  const platformSummaries = platforms.map((platform) => {
    const items = deliverables.filter((deliverable) => deliverable.platform === platform);
    const { label } = PLATFORMS[platform];
    return items.length > 0 ? `${items.map(formatDeliverable).join(', ')} on ${label}` : label;
  });
  return joinDetails(
    ...platformSummaries,
    followerCount > 0 && `${formatFollowerCount(followerCount)}+ followers`,
  );
}

function summarizeGuidelines({ dos, donts, hashtags }) {
  const summary = joinDetails(
    dos.length > 0 && formatCount(dos.length, 'do'),
    donts.length > 0 && formatCount(donts.length, 'don’t'),
    hashtags.length > 0 && formatCount(hashtags.length, 'hashtag'),
  );
  return summary || 'None yet';
}

/** The editor's steps in order. Each form field belongs to exactly one. */
export const STEPS = [
  {
    label: 'Offer',
    icon: 'gift-outline',
    heading: 'What are you offering?',
    description: 'Creators decide on the details, so be specific.',
    fields: ['services', 'title', 'offer', 'guestCount', 'excludedCosts'],
    Fields: OfferStep,
    summarize: ({ offer }) => offer,
  },
  {
    label: 'Cover',
    icon: 'image-outline',
    heading: 'Add a cover photo',
    description: 'It’s the first thing creators see on Discover.',
    fields: ['coverKey'],
    Fields: CoverStep,
    summarize: ({ coverKey }) => (coverKey ? 'Photo added' : 'No photo yet'),
  },
  {
    label: 'Where and when',
    icon: 'calendar-blank-outline',
    heading: 'Where and when?',
    description: 'We show your campaign to creators whose trips match.',
    fields: ['destinationCity', 'country', 'startDate', 'endDate', 'slots'],
    Fields: AvailabilityStep,
    summarize: summarizeAvailability,
  },
  {
    label: 'Content',
    icon: 'movie-open-outline',
    heading: 'What would you like in return?',
    description: 'Choose the platforms, then how much of each format.',
    fields: ['platforms', 'deliverables', 'minFollowers', 'usageRights'],
    Fields: ContentStep,
    summarize: summarizeContent,
  },
  {
    label: 'Guidelines',
    icon: 'format-list-checks',
    heading: 'Set your guidelines',
    description: 'These start each creator’s brief. You can adjust them there.',
    fields: ['dos', 'donts', 'hashtags'],
    Fields: GuidelinesStep,
    summarize: summarizeGuidelines,
  },
];
