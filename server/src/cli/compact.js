import { rewriteDatabase } from '../db/stale-copies.js';
import { explain } from '../operator-error.js';
import { withDatabase } from './with-database.js';

export const run = () =>
  withDatabase(async ({ db }) => {
    await rewriteDatabase(db).catch(explain('Cannot compact the database'));
    console.log('The database is compacted.');
  });
