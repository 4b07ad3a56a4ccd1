import { rewriteDatabase } from '../db/stale-copies.js';
import { OperatorError, reasonOf } from '../operator-error.js';
import { withDatabase } from './with-database.js';

export const run = () =>
  withDatabase(async ({ db }) => {
    await rewriteDatabase(db).catch(error => {
      throw new OperatorError(`Cannot compact the database: ${reasonOf(error)}`);
    });
    console.log('The database is compacted.');
  });
