import countryNames from './generated/countries.json';
import { foldText } from './text';

// Everyday names that the generated list lacks.
const ALIASES = {
  AE: ['UAE', 'Emirates'],
  CI: ['Ivory Coast'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  MM: ['Burma'],
  NL: ['Holland'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  US: ['USA', 'US', 'United States of America'],
};

function getSearchTerm(text) {
  return foldText(text)
    .replace(/\bsaint\b/, 'st')
    .replace(/ and\b/g, '');
}

const COUNTRIES = Object.entries(countryNames)
  .map(([code, name]) => ({
    code,
    name,
    terms: [name, ...(ALIASES[code] ?? [])].map(getSearchTerm),
  }))
  .sort((first, second) => (first.terms[0] < second.terms[0] ? -1 : 1));

export function formatCountry(code) {
  return countryNames[code] ?? '';
}

/** Formats "Lisbon, Portugal"; either part may be missing. */
export function formatPlace(city, countryCode) {
  return [city, formatCountry(countryCode)].filter(Boolean).join(', ');
}

/** Returns `{ code, name }` matches: exact names first, then name prefixes, then word prefixes. */
export function searchCountries(text) {
  const query = getSearchTerm(text);
  const matchers = [
    (term) => term === query,
    (term) => term.startsWith(query),
    (term) => term.includes(` ${query}`),
  ];
  const matches = matchers.flatMap((isMatch) =>
    COUNTRIES.filter(({ terms }) => terms.some(isMatch)),
  );
  return [...new Set(matches)].map(({ code, name }) => ({ code, name }));
}
