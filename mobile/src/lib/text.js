import { CONTENT_FORMATS, PLATFORMS } from './labels';
import { formatCount } from './numbers';

/** Counts code points, as the server does for its length limits. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Lowercases `text` and removes accents and punctuation, for matching what people type. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/[\s,()&-]+/g, ' ')
    .trim();
}

/** Returns the first letters of the first and last words: "Casa do Eléctrico" gives "CE". */
export function getInitials(name) {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Splits `text` into hashtags without "#", keeping the first spelling of each. */
export function parseHashtags(text) {
  const hashtags = text.split(/[\s,;#＃、，]+/).filter(Boolean);
  const lowercaseHashtags = hashtags.map((hashtag) => hashtag.toLowerCase());
  return hashtags.filter(
    (_, index) => lowercaseHashtags.indexOf(lowercaseHashtags[index]) === index,
  );
}

export function formatHashtags(hashtags) {
  return hashtags.map((hashtag) => `#${hashtag}`).join(' ');
}

/** Formats a deliverable as "1 reel" or "3 stories". */
export function formatDeliverable({ format, count }) {
  const { label, pluralLabel } = CONTENT_FORMATS[format];
  return formatCount(count, label, pluralLabel).toLowerCase();
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Formats `platforms` as alternatives: "Instagram, TikTok or YouTube". */
export function formatPlatforms(platforms) {
  const labels = platforms.map((platform) => PLATFORMS[platform].label);
  return [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(' or ');
}
