import { find } from 'linkifyjs';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

/** Returns the web and email links of `text` as `{value, href, start, end}`. */
export function findLinks(text) {
  return find(text, { defaultProtocol: 'https' }).filter(({ href }) =>
    OPENABLE_URL_PATTERN.test(href),
  );
}

/** Splits `text` into consecutive `{value, href?}` parts. */
export function splitByLinks(text) {
  const parts = [];
  let offset = 0;
  for (const { value, href, start, end } of findLinks(text)) {
    parts.push({ value: text.slice(offset, start) }, { value, href });
    offset = end;
  }
  return [...parts, { value: text.slice(offset) }];
}
