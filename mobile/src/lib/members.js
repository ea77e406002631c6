import { formatCountry, formatPlace } from './countries';
import { BRAND_TYPES } from './labels';
import { joinDetails } from './text';

/** Formats "Hotel · Oia, Greece". */
export function formatBrandDetails({ type, city, country }) {
  return joinDetails(BRAND_TYPES[type].label, formatPlace(city, country));
}

/** Formats "Creator · Portugal". */
export function formatCreatorDetails({ homeCountry }) {
  return joinDetails('Creator', formatCountry(homeCountry));
}
