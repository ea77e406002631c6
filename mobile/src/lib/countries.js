import countries from './generated/countries.json';
import { foldText } from './text';

function getSearchTerm(text) {
  return foldText(text)
    .replace(/\bsaint\b/, 'st')
    .replace(/ and\b/g, '');
}

const COUNTRIES = Object.entries(countries.names)
  .map(([code, name]) => ({
    code,
    name,
    terms: [name, ...(countries.aliases[code] ?? [])].map(getSearchTerm),
  }))
  .sort((first, second) => (first.terms[0] < second.terms[0] ? -1 : 1));

export function formatCountry(code) {
  return countries.names[code] ?? '';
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
