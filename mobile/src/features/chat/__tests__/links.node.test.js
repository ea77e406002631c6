import { findLinks, splitByLinks } from '../conversation/links';

it.each([
  ['See example.com/menu.', ['https://example.com/menu']],
  ['(http://example.com/a?b=1)', ['http://example.com/a?b=1']],
  ['Write to stay@example.com', ['mailto:stay@example.com']],
  ['file:///etc/hosts', []],
  ['javascript:alert(1)', []],
])('finds the openable links of %s', (text, expectedHrefs) => {
  expect(findLinks(text).map(({ href }) => href)).toEqual(expectedHrefs);
});

it('keeps all the text around links', () => {
  const text = '🌅 example.com,\nthen example.org <b>東京</b>';
  const values = splitByLinks(text).map(({ value }) => value);
  expect(values.join('')).toBe(text);
});
