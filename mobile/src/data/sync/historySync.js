import { isFrozen } from '../../../../rules/actions';
import { clearNotifications } from '../../services/notifications';
import { thunk } from '../../utils/thunk';
import {
  changesReceived,
  downloadContinued,
  downloadStarted,
  historySynced,
  selectHistory,
} from '../history/historySlice';
import { holdLostMatches, settleLostMatches } from '../sending/lostMatches';

/**
 * The server was restored from a backup. The old copy is replaced only once the matches that the
 * server lost are safe in the outbox, so an interruption merely starts this again.
 */
const startAgain = async ({ api, dispatch, getState }) => {
  const first = await api.history.page();
  let { matches, next } = first;
  while (next) {
    const page = await api.history.page(next);
    matches = matches.concat(page.matches);
    next = page.next;
  }
  const onServer = new Set(matches.map(({ id }) => id));
  const lost = selectHistory(getState()).filter(({ id }) => !onServer.has(id));
  await dispatch(holdLostMatches(lost)).unwrap();
  dispatch(downloadStarted({ matches, sync: first.sync, next: null }));
};

const catchUp = async (tools, news) => {
  const { api, dispatch, getState } = tools;
  let changed = false;
  let unused = news;
  for (;;) {
    const { sync, cursor } = getState().history;
    if (!sync) dispatch(downloadStarted(await api.history.page()));
    else if (cursor) dispatch(downloadContinued({ ...(await api.history.page(cursor)), cursor }));
    else {
      const feed = unused?.since === sync ? unused : await api.history.changes(sync);
      unused = null;
      dispatch(changesReceived({ ...feed, since: sync }));
      changed ||= feed.sync !== sync;
      // A notification that is still showing may name a player who has now left.
      if (feed.matches.some(isFrozen)) clearNotifications();
      if (!feed.more && getState().history.sync === feed.sync) {
        if (changed) await dispatch(settleLostMatches());
        return { changed, unread: feed.unread, revision: feed.revision };
      }
    }
    changed ||= !sync || Boolean(cursor);
  }
};

/**
 * Brings the phone's history level with the server's, from wherever it stopped. `news` is a reply of
 * the feed that is at hand already, with the `since` that it answers.
 */
export const syncHistory = thunk('history/sync', (news, tools) =>
  tools.historyMutex(async () => {
    const outcome = await catchUp(tools, news).catch(async error => {
      if (error.code !== 'sync_reset') throw error;
      await startAgain(tools);
      return { ...(await catchUp(tools)), changed: true };
    });
    tools.dispatch(historySynced(outcome));
    return outcome;
  }),
);
