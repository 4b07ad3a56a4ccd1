// The epoch names one unbroken history of the database, and every `sync` value carries it.
// Restoring a backup starts a new one, which tells each phone to fetch its history again.

import { randomBytes } from 'node:crypto';

export const readEpoch = async db =>
  (await db.selectFrom('epoch').select('value').executeTakeFirstOrThrow()).value;

export const startNewEpoch = db =>
  db
    .updateTable('epoch')
    .set({ value: randomBytes(6).toString('hex') })
    .execute();
