// The wording of each NoteSheet. `templates` maps a chip's label to the text that it adds.

import { RESUBMISSION_DELAY_DAYS } from '../../api';

const REJECTION = {
  formatTitle: (name) => `Reject ${name}?`,
  message: `We’ll send them your note. They can apply again in ${RESUBMISSION_DELAY_DAYS} days.`,
  confirmLabel: 'Reject application',
};

export const CREATOR_REJECTION = {
  ...REJECTION,
  templates: {
    'Private profile': 'Your profile is private, so we couldn’t see your work.',
    'Count differs': 'The follower count you entered doesn’t match your profile.',
    'Not travel': 'We couldn’t find recent travel content on the profiles you linked.',
  },
};

export const BRAND_REJECTION = {
  ...REJECTION,
  templates: {
    'Can’t confirm': 'We couldn’t confirm that you represent this business.',
    'Too little detail': 'Please tell us more about what you offer guests.',
    'Not travel': 'Staytale is for hotels, restaurants, tour operators and travel brands.',
  },
};

export const SOCIAL_PROFILE_REFUSAL = {
  formatTitle: () => 'Leave unverified?',
  message: 'We’ll send them your note. The profile returns here when they update it.',
  confirmLabel: 'Leave unverified',
  templates: {
    'Count differs': 'The follower count you entered doesn’t match your profile.',
    'Not found': 'We couldn’t find a public profile with this handle.',
  },
};

export const SUSPENSION = {
  formatTitle: (name) => `Suspend ${name}?`,
  message: 'They lose access at once, and we’ll send them your note. Don’t say who reported them.',
  confirmLabel: 'Suspend account',
  templates: {
    Scam: 'Asking members for money or sign-in details breaks our terms.',
    Misleading: 'Your account gave members misleading information.',
    Abuse: 'Abusive behaviour and content break our terms.',
    Spam: 'Your account sent unwanted promotion.',
  },
};
