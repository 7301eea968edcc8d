export const DELETE_ACCOUNT_PATH = '/delete-account';

const NATIVE_LINK_PATH = /^\/?__\/auth\/links\?/;

/**
 * On native, all sign-in links arrive at one Firebase path. Maps a link that was requested for
 * account deletion to that screen's path, and returns any other `path` unchanged.
 */
export function resolveDeletionLink(path: string): string {
  const continueUrlIndex = path.indexOf('continueUrl');
  if (!NATIVE_LINK_PATH.test(path) || continueUrlIndex === -1) return path;
  // The continue URL is nested in the query, so its slash can be percent-encoded repeatedly.
  return path.includes('delete-account', continueUrlIndex) ? DELETE_ACCOUNT_PATH : path;
}
