import { formatPlace, searchCountries } from '../countries';

it.each([
  ['UK', 'GB'],
  ['u.s.a.', 'US'],
  ['Turkey', 'TR'],
  ['turkiye', 'TR'],
  ["cote d'ivoire", 'CI'],
  ['saint lucia', 'LC'],
  ['trinidad and tobago', 'TT'],
  [' PORTU', 'PT'],
  ['zealand', 'NZ'],
  ['niger', 'NE'],
])('searchCountries ranks the country meant by %p first', (text, expectedCode) =>
  expect(searchCountries(text)[0].code).toBe(expectedCode),
);

it('searchCountries finds nothing for an unknown name', () =>
  expect(searchCountries('Atlantis')).toEqual([]));

it('formatPlace names the country', () =>
  expect(formatPlace('Lisbon', 'PT')).toBe('Lisbon, Portugal'));

it('formatPlace leaves out a missing city', () => expect(formatPlace(null, 'PT')).toBe('Portugal'));
