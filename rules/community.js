/** A country's month is published only from this many approved matches. */
export const PUBLISHING_THRESHOLD = 5;
