import { BrandApplicationCard, CreatorApplicationCard } from './cards/ApplicationCards';
import { ReportCard } from './cards/ReportCard';
import { SocialChangeCard } from './cards/SocialChangeCard';

/** The queues, keyed like the response of GET /reviews/counts. */
export const QUEUES = {
  creators: {
    label: 'Creators',
    path: '/reviews/creators',
    ItemCard: CreatorApplicationCard,
    getKey: (item) => item.userId,
    empty: {
      icon: 'account-check-outline',
      title: 'No creators waiting',
      message: 'New applications appear here, oldest first.',
    },
  },
  brands: {
    label: 'Brands',
    path: '/reviews/brands',
    ItemCard: BrandApplicationCard,
    getKey: (item) => item.userId,
    empty: {
      icon: 'storefront-outline',
      title: 'No brands waiting',
      message: 'New applications appear here, oldest first.',
    },
  },
  socialProfiles: {
    label: 'Socials',
    path: '/reviews/social-profiles',
    ItemCard: SocialChangeCard,
    getKey: (item) => `${item.socialProfile.id}:${item.changedAt}`,
    empty: {
      icon: 'check-decagram-outline',
      title: 'Nothing to verify',
      message: 'A social profile returns here when its handle or follower count changes.',
    },
  },
  reports: {
    label: 'Reports',
    path: '/reviews/reports',
    ItemCard: ReportCard,
    getKey: (item) => item.id,
    empty: {
      icon: 'shield-check-outline',
      title: 'No open reports',
      message: 'Reports about campaigns, members and messages appear here.',
    },
  },
};
