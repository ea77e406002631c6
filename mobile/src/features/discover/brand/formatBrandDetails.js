import { BRAND_TYPES, formatPlace, joinDetails } from '../../../lib';

/** Formats "Hotel · Oia, Greece". */
export function formatBrandDetails({ type, city, country }) {
  return joinDetails(BRAND_TYPES[type].label, formatPlace(city, country));
}
