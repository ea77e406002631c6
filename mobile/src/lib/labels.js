// User-facing labels, icons and tones of the API's enums, keyed by enum value.

export const SERVICES = {
  stay: { label: 'Stay', icon: 'bed-outline' },
  dining: { label: 'Dining', icon: 'silverware-fork-knife' },
  experience: { label: 'Experience', icon: 'airballoon-outline' },
};

export const PLATFORMS = {
  instagram: { label: 'Instagram', icon: 'instagram' },
  tiktok: { label: 'TikTok', icon: 'music-note' },
  youtube: { label: 'YouTube', icon: 'youtube' },
};

export const CONTENT_FORMATS = {
  post: { label: 'Post', pluralLabel: 'Posts' },
  reel: { label: 'Reel', pluralLabel: 'Reels' },
  story: { label: 'Story', pluralLabel: 'Stories' },
  video: { label: 'Video', pluralLabel: 'Videos' },
  short: { label: 'Short', pluralLabel: 'Shorts' },
};

export const BRAND_TYPES = {
  hotel: { label: 'Hotel', icon: 'bed-outline' },
  restaurant: { label: 'Restaurant', icon: 'silverware-fork-knife' },
  tour_operator: { label: 'Tour operator', icon: 'map-outline' },
  travel_brand: { label: 'Travel brand', icon: 'bag-suitcase-outline' },
};

export const USAGE_RIGHTS = {
  none: { label: 'No reuse', description: 'The brand will not reuse the content.' },
  organic: { label: 'Organic', description: 'The brand may repost it on its own channels.' },
  paid: { label: 'Paid ads', description: 'The brand may repost it and use it in paid ads.' },
};

export const CAMPAIGN_STATES = {
  draft: { label: 'Draft', tone: 'warning' },
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const COLLABORATION_STATES = {
  applied: { label: 'Applied', tone: 'info' },
  requested: { label: 'Requested', tone: 'accent' },
  declined: { label: 'Declined', tone: 'error' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  accepted: { label: 'Accepted', tone: 'success' },
  briefed: { label: 'Briefed', tone: 'info' },
  in_revision: { label: 'In revision', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  content_posted: { label: 'Content posted', tone: 'success' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};

/** Converts one of the tables above to the `options` of a choice component. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, entry]) => ({ value, ...entry }));
}
