export const DELETED_PLAYER = 'Deleted player';

export const VISIBILITIES = ['private', 'opponents', 'public'];

export const DEFAULT_VISIBILITY = 'opponents';

/** A search that finds fewer players than this has found them all. */
export const MAX_PLAYERS_FOUND = 20;

/** A short label that tells namesakes apart. */
export const playerTag = id => `#${id.slice(-4).toUpperCase()}`;
