// Selectors over a collaboration's `briefVersions`, which are ordered oldest first.

/** Returns the newest entry of `kind`, or undefined. */
export function getLatestEntry(entries, kind) {
  return entries.filter((entry) => entry.kind === kind).at(-1);
}

export function getLatestEntryId(entries) {
  return entries.at(-1)?.id ?? null;
}

/** Returns the brief that `brief` revised; undefined for version 1. */
export function getPreviousBrief(entries, brief) {
  return entries.find((entry) => entry.kind === 'brief' && entry.version === brief.version - 1);
}

/** Returns the entries after the one with `entryId`; all of them for null. */
export function listEntriesAfter(entries, entryId) {
  return entries.slice(entries.findIndex((entry) => entry.id === entryId) + 1);
}

/** Returns `{ added, removed }`. Without `previousItems`, nothing counts as changed. */
export function compareItems(items, previousItems = items) {
  return {
    added: items.filter((item) => !previousItems.includes(item)),
    removed: previousItems.filter((item) => !items.includes(item)),
  };
}

export function getEntryTitle({ kind, version }) {
  return { brief: `Version ${version}`, reply: 'Reply', change_request: 'Change request' }[kind];
}
