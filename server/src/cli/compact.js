import { rewriteDatabase } from '../db/stale-copies.js';
import { withDatabase } from './with-database.js';

export const run = () =>
  withDatabase('Cannot compact the database', async ({ db }) => {
    await rewriteDatabase(db);
    console.log('The database is compacted.');
  });
