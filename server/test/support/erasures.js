import { until } from './until.js';

export const countPending = async site =>
  (await site.inspect(db => db.selectFrom('pending_erasures').selectAll().execute())).length;

export const erasuresEnd = site => until(async () => (await countPending(site)) === 0);
