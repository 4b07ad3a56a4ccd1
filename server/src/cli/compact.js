import { compact } from '../db/stale-copies.js';
import { withDatabase } from './with-database.js';

export const run = () =>
  withDatabase('Cannot compact the database', async ({ db }) => {
    await compact(db);
    console.log('The database is compacted.');
  });
