import {
  countCodePoints,
  formatDeliverable,
  formatPlatforms,
  getInitials,
  parseHashtags,
} from '../text';

it('parseHashtags drops "#", separators and repeats in any case', () =>
  expect(parseHashtags('#Lisbon #visitportugal, lisbon  #東京')).toEqual([
    'Lisbon',
    'visitportugal',
    '東京',
  ]));

it('parseHashtags splits hashtags typed without spaces', () =>
  expect(parseHashtags('#kyoto#ryokan')).toEqual(['kyoto', 'ryokan']));

it('countCodePoints counts an emoji once', () =>
  expect(countCodePoints('🌍'.repeat(300))).toBe(300));

it.each([
  ['Casa do Eléctrico', 'CE'],
  [' maya ', 'M'],
  ['🌍 Wanderer', '🌍W'],
])('getInitials turns %p into %p', (name, expected) => expect(getInitials(name)).toBe(expected));

it('formatDeliverable uses an irregular plural', () =>
  expect(formatDeliverable({ format: 'story', count: 3 })).toBe('3 stories'));

it.each([
  [['tiktok'], 'TikTok'],
  [['instagram', 'tiktok'], 'Instagram or TikTok'],
  [['instagram', 'tiktok', 'youtube'], 'Instagram, TikTok or YouTube'],
])('formats the platforms %j as %s', (platforms, expected) => {
  expect(formatPlatforms(platforms)).toBe(expected);
});
