import { createHash, randomUUID } from 'node:crypto';

export const MINUTE = 60 * 1000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Moments are stored as ISO strings, which sort the same on both databases. */
export const timestamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

/** A version 7 UUID. It starts with the time, so new rows share the last page of an index. */
export const newId = () => {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
};

export const digest = text => createHash('sha256').update(text).digest('base64url');
