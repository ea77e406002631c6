const SUFFIX_MULTIPLIERS = { k: 1e3, m: 1e6, b: 1e9 };
const BYTES_PER_KILOBYTE = 1024;
const MAX_BADGE_COUNT = 99;

/** Formats 12500 as "12,500". */
export function formatNumber(value) {
  return value.toLocaleString('en-GB');
}

/** Formats "1 slot" or "3 slots". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats "14 campaigns", or "1,000+ campaigns" when the server stopped counting. */
export function formatCampaignCount({ count, isExact }) {
  return isExact ? formatCount(count, 'campaign') : `${formatNumber(count)}+ campaigns`;
}

/** Formats "7" or "99+". */
export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Formats "950", "48.2K", "112K" or "1.2M". Rounds down, so an audience is never overstated. */
export function formatFollowerCount(count) {
  const unit = Object.entries(SUFFIX_MULTIPLIERS).findLast(([, size]) => count >= size);
  if (!unit) return String(count);
  const [suffix, size] = unit;
  const scaled = Math.floor((count * 10) / size) / 10;
  return `${scaled < 100 ? scaled : Math.floor(scaled)}${suffix.toUpperCase()}`;
}

/** Parses "12500", "12,500", "12.500", "12 500", "12.5k" or "12,5K"; returns null otherwise. */
export function parseFollowerCount(text) {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  if (/^(\d+|\d{1,3}([,.\s'’]\d{3})+)$/.test(normalizedText)) {
    return Number(normalizedText.replace(/\D/g, ''));
  }
  const match = /^(\d+(?:[.,]\d+)?)\s*([kmb])$/.exec(normalizedText);
  if (!match) return null;
  return Math.round(Number(match[1].replace(',', '.')) * SUFFIX_MULTIPLIERS[match[2]]);
}

/** Formats "512 B", "48 KB" or "1.2 MB". */
export function formatBytes(byteCount) {
  if (byteCount < BYTES_PER_KILOBYTE) return `${byteCount} B`;
  const kilobytes = byteCount / BYTES_PER_KILOBYTE;
  if (kilobytes < 1000) return `${Math.round(kilobytes)} KB`;
  return `${Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1))} MB`;
}
