const KEY = 'history/1/index';

/**
 * Format 1 dropped the fields of a match that it did not know, which an upgraded server may have
 * sent already. Going back to the feed's start brings every match again, while the history stays
 * whole for a phone that is offline, and the epoch still shows whether the server was restored.
 */
export const rewindFeed = async storage => {
  const index = await storage.getItem(KEY);
  return index ? { [KEY]: index.replace(/("sync":"[0-9a-f]+)\.[^"]*/, '$1.0') } : {};
};
