import { invalid } from '../../http/refusal.js';
import { latestPublishedMonth, publishedActivity } from './activity.js';

const PERIOD = /^\d{4}(-(0[1-9]|1[0-2]))?$/;

export const communityRoutes = (app, { db }) => {
  app.get('/aggregate', async ({ query: { period } }) => {
    if (typeof period !== 'string' || !PERIOD.test(period)) {
      throw invalid('period', 'The period must be a month such as 2026-03, or a year.');
    }
    return { rows: await publishedActivity(db, period) };
  });

  app.get('/aggregate/latest', async () => ({ period: await latestPublishedMonth(db) }));
};
