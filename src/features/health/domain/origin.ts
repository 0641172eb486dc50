/** Begins the id of a session that was made by rating another app's workout. */
export const RATED_PREFIX = 'rated-';
const WATCH_FILE_PREFIX = 'file-';

/** Another app recorded it, so writing it would put the workout in the health store twice. */
export const isFromElsewhere = (sessionId: string): boolean =>
  [RATED_PREFIX, WATCH_FILE_PREFIX].some((prefix) => sessionId.startsWith(prefix));
