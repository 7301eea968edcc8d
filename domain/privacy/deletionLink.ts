export const DELETE_ACCOUNT_PATH = '/delete-account';

/** The continue URL is nested in the query, so its slash can be percent-encoded repeatedly. */
const NATIVE_DELETION_LINK = /^\/?__\/auth\/links\?.*continueUrl.*delete-account/;

/**
 * On native, all sign-in links arrive at one Firebase path. Maps a link that was requested for
 * account deletion to that screen's path, and returns any other `path` unchanged.
 */
export const resolveDeletionLink = (path: string): string =>
  NATIVE_DELETION_LINK.test(path) ? DELETE_ACCOUNT_PATH : path;
