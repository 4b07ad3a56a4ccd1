import { v4 as uuid } from 'uuid';

import { byNewest } from '../data/history/matchOrder';
import { createSharedMutex } from '../services/tabs';
import { packPage, unpackPage } from './historyPage';

const PREFIX = 'history/1/';
const INDEX = `${PREFIX}index`;

const MATCHES_PER_PAGE = 500;
// At three bytes a character this stays under 1 MB; Android cannot read back much more.
const LONGEST_PAGE = 300000;

const pagesOf = matches => {
  if (matches.length === 0) return [];
  const text = matches.length <= MATCHES_PER_PAGE && packPage(matches);
  if (text && (text.length <= LONGEST_PAGE || matches.length === 1)) {
    return [{ key: PREFIX + uuid(), matches, text }];
  }
  const cut = text ? Math.ceil(matches.length / 2) : MATCHES_PER_PAGE;
  return [...pagesOf(matches.slice(0, cut)), ...pagesOf(matches.slice(cut))];
};

/**
 * A redux-persist engine that keeps the history in pages, so that one changed match rewrites a
 * page and not a lifetime. A page is never changed in place: it gets a new key, and the index that
 * lists the keys moves in the same transaction, so the disk always holds one whole moment.
 */
export const createHistoryStorage = storage => {
  // One tab must not clear away the pages that another is reading, or is about to list.
  const mutex = createSharedMutex('history');
  let pages = [];
  let onDisk = {};
  let latest;

  const repage = (matches, storedKeys) => {
    const unplaced = new Set(matches);
    const intact = pages.filter(
      page => storedKeys.has(page.key) && page.matches.every(match => unplaced.has(match)),
    );
    const fresh = matches.length > intact.reduce((sum, page) => sum + page.matches.length, 0);
    // New matches join the smallest page, or each would start a page of its own.
    const smallest = Math.min(MATCHES_PER_PAGE / 2, ...intact.map(page => page.matches.length));
    const reopened = fresh && intact.find(page => page.matches.length === smallest);
    const kept = intact.filter(page => page !== reopened);
    for (const page of kept) for (const match of page.matches) unplaced.delete(match);
    return { kept, added: pagesOf([...unplaced]) };
  };

  const write = async () => {
    const state = latest;
    if (Object.keys(state).every(field => state[field] === onDisk[field])) return;
    const { matches, ...position } = state;
    const storedKeys = new Set((await storage.getAllKeys()).filter(key => key.startsWith(PREFIX)));
    const { kept, added } = repage(matches, storedKeys);
    const keys = [...kept, ...added].map(({ key }) => key);
    await storage.setMany({
      ...Object.fromEntries(added.map(({ key, text }) => [key, text])),
      [INDEX]: JSON.stringify({ ...position, keys }),
    });
    pages = [...kept, ...added.map(({ text, ...page }) => page)];
    const unused = [...storedKeys].filter(key => key !== INDEX && !keys.includes(key));
    if (unused.length > 0) await storage.removeMany(unused);
    onDisk = state;
  };

  return {
    // A copy that cannot be read is given up, and the server supplies it again.
    getItem: () =>
      mutex(async () => {
        const index = await storage.getItem(INDEX);
        if (!index) return undefined;
        const { keys, ...position } = JSON.parse(index);
        const texts = await storage.getMany(keys);
        pages = keys.map(key => ({ key, matches: unpackPage(texts[key]) }));
        onDisk = { ...position, matches: pages.flatMap(page => page.matches).sort(byNewest) };
        return onDisk;
      }),
    setItem: (key, { _persist, ...state }) => {
      latest = state;
      return mutex(write);
    },
  };
};
