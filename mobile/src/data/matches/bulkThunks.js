import { MAX_ANSWERED_AT_ONCE } from '../../../../rules/schemas/matches';
import { thunk } from '../../utils/thunk';
import { requestChanges, selectHistory } from '../history/historySlice';
import { syncHistory } from '../sync/historySync';
import { countsOnce } from '../timeline/twins';
import { writeMatches } from './matchThunks';

const asSeen = ({ id, version }) => ({ id, version });

/** A thunk that sends any number of answers. `isDone(item, find)` looks matches up by id. */
const bulkAction = (type, { request, isDone }) =>
  thunk(type, (items, tools) => {
    const sendAll = async () => {
      let leftOut = 0;
      for (let start = 0; start < items.length; start += MAX_ANSWERED_AT_ONCE) {
        const part = items.slice(start, start + MAX_ANSWERED_AT_ONCE);
        leftOut += (await requestChanges(tools, () => request(tools.api, part))).left_out.length;
      }
      // The history then shows what became of them.
      if (leftOut > 0) await tools.dispatch(syncHistory());
    };
    return writeMatches(tools, sendAll, state => {
      const stored = new Map(selectHistory(state).map(match => [match.id, match]));
      return items.every(item => isDone(item, id => stored.get(id)));
    });
  });

export const isApproved = ({ id }, find) => find(id)?.status === 'approved';

export const approveMany = bulkAction('matches/approveMany', {
  request: (api, matches) => api.matches.approveMany(matches.map(asSeen)),
  isDone: isApproved,
});

/** "Same match" for each pair `{ own, theirs }`. */
export const settleTwins = bulkAction('matches/settleTwins', {
  request: (api, pairs) =>
    api.matches.settleTwins(
      pairs.map(({ own, theirs }) => {
        const [keep, drop] = own.status === 'approved' ? [own, theirs] : [theirs, own];
        return { keep: asSeen(keep), drop: asSeen(drop) };
      }),
    ),
  isDone: countsOnce,
});
