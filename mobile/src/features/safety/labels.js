export const REPORT_REASONS = {
  scam: { label: 'Scam or fraud', description: 'Asks for money, passwords or sign-in codes' },
  misleading: { label: 'Misleading', description: 'A false offer, identity or follower count' },
  harassment: { label: 'Harassment or hate', description: 'Threats, abuse or discrimination' },
  inappropriate: { label: 'Inappropriate content', description: 'Sexual, violent or illegal' },
  spam: { label: 'Spam', description: 'Repeated or irrelevant promotion' },
  other: { label: 'Something else', description: 'Tell us in your own words' },
};

export const REPORT_TARGETS = {
  campaign: { noun: 'campaign', icon: 'bullhorn-outline' },
  brand: { noun: 'brand', icon: 'storefront-outline' },
  creator: { noun: 'creator', icon: 'account-outline' },
  message: { noun: 'message', icon: 'chat-outline' },
};
