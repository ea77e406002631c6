/** Shortens a URL for display. The server accepts this form too. */
export function formatPostUrl(url) {
  return url.replace(/^https:\/\/(www\.)?|\/$/g, '');
}

/** Drops blank rows, and takes the URLs out of shared text such as "Watch this https://…". */
export function extractUrls(rows) {
  return rows.flatMap((row) => row.match(/https?:\/\/\S+/g) ?? row.trim()).filter(Boolean);
}
