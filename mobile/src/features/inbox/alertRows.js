import { rivalKey } from '../../../../rules/matches';
import { dayOfMoment } from '../../utils/days';

const SMALLEST_BATCH = 5;

/**
 * The Inbox's rows: `{ key, alert, match }` for one alert, or `{ key, batch }` for many of a kind
 * from one player on one day. A batch whose key is in `opened` lists its alerts beneath it, and
 * one that may go on past the alerts at hand is `partial`.
 */
export const alertRows = ({ alerts, next }, matches, me, opened) => {
  const wanted = new Set(alerts.map(({ match_id }) => match_id));
  const byId = new Map(matches.filter(({ id }) => wanted.has(id)).map(match => [match.id, match]));

  const groups = new Map();
  for (const alert of alerts) {
    const match = byId.get(alert.match_id);
    if (!match) continue;
    const key = [alert.kind, rivalKey(match, me), dayOfMoment(alert.created_at)].join();
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push({ key: alert.id, alert, match });
  }

  const unfinishedDay = next && dayOfMoment(alerts.at(-1).created_at);
  const newest = ([row]) => (row.batch?.[0] ?? row).alert.created_at;
  return [...groups]
    .flatMap(([key, rows]) => {
      if (rows.length < SMALLEST_BATCH) return rows.map(row => [row]);
      const open = opened.includes(key);
      const partial = dayOfMoment(rows[0].alert.created_at) === unfinishedDay;
      return [[{ key, batch: rows, open, partial }, ...(open ? rows : [])]];
    })
    .sort((a, b) => Date.parse(newest(b)) - Date.parse(newest(a)))
    .flat();
};
