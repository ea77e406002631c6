/** Every tab by route name. `activeIcon` is the filled form of `icon`. */
export const TABS = {
  discover: { label: 'Discover', icon: 'compass-outline', activeIcon: 'compass' },
  trips: { label: 'Trips', icon: 'bag-suitcase-outline', activeIcon: 'bag-suitcase' },
  campaigns: { label: 'Campaigns', icon: 'bullhorn-outline', activeIcon: 'bullhorn' },
  applicants: { label: 'Applicants', icon: 'account-check-outline', activeIcon: 'account-check' },
  travellers: { label: 'Travellers', icon: 'map-marker-outline', activeIcon: 'map-marker' },
  review: { label: 'Review', icon: 'shield-check-outline', activeIcon: 'shield-check' },
  collabs: { label: 'Collabs', icon: 'handshake-outline', activeIcon: 'handshake' },
  inbox: { label: 'Inbox', icon: 'chat-outline', activeIcon: 'chat' },
  profile: { label: 'Profile', icon: 'account-circle-outline', activeIcon: 'account-circle' },
};

export const TAB_NAMES_BY_ROLE = {
  creator: ['discover', 'trips', 'collabs', 'inbox', 'profile'],
  brand: ['campaigns', 'applicants', 'travellers', 'collabs', 'inbox', 'profile'],
  reviewer: ['review', 'profile'],
};
