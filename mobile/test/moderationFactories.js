import { createCreatorAccount, createSocialProfile } from './factories';

const TIME = '2026-01-05T10:00:00Z';

export function createAccountSummary(overrides) {
  return {
    userId: 'brand-owner-1',
    role: 'brand',
    name: 'Kyma Caves',
    image: null,
    brandId: 'brand-1',
    isDeleted: false,
    ...overrides,
  };
}

const CREATOR = createAccountSummary({
  userId: 'creator-1',
  role: 'creator',
  name: 'Maya Okafor',
  brandId: null,
});

export function createPendingCreator(overrides) {
  return {
    userId: 'creator-1',
    email: 'maya@example.com',
    submittedAt: TIME,
    changedAt: TIME,
    lastRejectionNote: null,
    profile: createCreatorAccount().creatorProfile,
    ...overrides,
  };
}

export function createSocialChange(overrides) {
  return {
    account: CREATOR,
    socialProfile: createSocialProfile({ verifiedAt: null }),
    previousHandle: 'maya.travels',
    previousFollowers: 12500,
    changedAt: TIME,
    ...overrides,
  };
}

export function createReport(overrides) {
  return {
    id: 'report-1',
    targetType: 'message',
    targetId: 'message-1',
    reason: 'scam',
    comment: '',
    contentText: 'Send a deposit first.',
    contentFile: null,
    reporter: CREATOR,
    reportedAccount: createAccountSummary(),
    reportCount: 1,
    createdAt: TIME,
    ...overrides,
  };
}
