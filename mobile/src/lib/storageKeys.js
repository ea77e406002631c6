/**
 * Returns the AsyncStorage key of a value that belongs to one user. Sign-out and account deletion
 * remove every such key; an expired session keeps them for that user's next sign-in.
 */
export function getUserStorageKey(userId, name) {
  return `user/${userId}/${name}`;
}
