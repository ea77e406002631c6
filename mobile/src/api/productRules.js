import { getSchemaExtension } from './schemas';

/** A trip within this distance of a brand matches it. */
export const MATCH_RADIUS_KM = getSchemaExtension('ProductRules', 'x-match-radius-km');

/** A rejected account can apply again after this many days. */
export const RESUBMISSION_DELAY_DAYS = getSchemaExtension(
  'ProductRules',
  'x-resubmission-delay-days',
);
