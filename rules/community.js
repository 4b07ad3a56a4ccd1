/** A country's month is published only from this many approved matches, so nobody stands out. */
export const PUBLISHING_THRESHOLD = 5;
