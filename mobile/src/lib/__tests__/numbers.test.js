import fc from 'fast-check';

import { formatBytes, formatCount, formatFollowerCount, parseFollowerCount } from '../numbers';

describe('parseFollowerCount', () => {
  it.each(['12500', '12,500', '12.500', '12 500', '12\u202f500', '12.5k', '12,5K', ' 12.5 k '])(
    'reads %p as 12500',
    (text) => expect(parseFollowerCount(text)).toBe(12500),
  );

  it('reads millions', () => expect(parseFollowerCount('1.2M')).toBe(1200000));

  it.each(['12.5', '-3', '', 'lots', '1,2,3', '1e5'])('returns null for %p', (text) =>
    expect(parseFollowerCount(text)).toBeNull(),
  );
});

describe('formatFollowerCount', () => {
  it.each([
    [950, '950'],
    [21000, '21K'],
    [48200, '48.2K'],
    [112400, '112K'],
    [999999, '999K'],
    [1200000, '1.2M'],
  ])('formats %p as %p', (count, expected) => expect(formatFollowerCount(count)).toBe(expected));

  it('never overstates a count', () => {
    const property = fc.property(fc.nat(2e9), (count) => {
      expect(parseFollowerCount(formatFollowerCount(count))).toBeLessThanOrEqual(count);
    });
    fc.assert(property, { seed: 1 });
  });
});

it.each([
  [512, '512 B'],
  [49152, '48 KB'],
  [1258291, '1.2 MB'],
  [20971520, '20 MB'],
])('formatBytes formats %p as %p', (byteCount, expected) =>
  expect(formatBytes(byteCount)).toBe(expected),
);

it.each([
  [1, '1 slot'],
  [1200, '1,200 slots'],
])('formatCount formats %p as %p', (count, expected) =>
  expect(formatCount(count, 'slot')).toBe(expected),
);
