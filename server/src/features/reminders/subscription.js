import { randomBytes } from 'node:crypto';

import { withAccountLocked } from '../../players/locks.js';
import { announceProfiles } from '../../players/news.js';

const KEY = /^[0-9a-f]{32}$/;

export const newUnsubscribeKey = () => randomBytes(16).toString('hex');

export const findSubscription = async (db, key) =>
  KEY.test(key)
    ? db
        .selectFrom('accounts')
        .select(['id', 'reminders'])
        .where('unsubscribe_key', '=', key)
        .executeTakeFirst()
    : undefined;

export const setReminders = (db, playerId, isOn) =>
  withAccountLocked(db, playerId, async trx => {
    await trx
      .updateTable('accounts')
      .set({ reminders: Number(isOn) })
      .where('id', '=', playerId)
      .execute();
    await announceProfiles(trx, [playerId]);
  });
