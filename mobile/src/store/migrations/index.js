import { addUnsentReads } from './addUnsentReads';
import { rewindFeed } from './rewindFeed';

/**
 * Each entry takes the phone's storage from one format to the next, the first from format 1. It is
 * `async storage => entries`: it only reads, and returns the keys and texts to write. Keys keep
 * their names, and a released migration never changes.
 */
export const MIGRATIONS = [addUnsentReads, rewindFeed];
