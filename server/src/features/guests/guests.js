// A guest has no row of their own: they are the recorder's matches whose names share a `guestKey`.

import { sql } from 'kysely';

import { guestKey } from '../../../../rules/guests.js';
import { prepared } from '../../db/prepared.js';

// SQL can work out the key of an ASCII name, and the index holds it. Any other name is filed under ''.
const mayHaveKey = key => sql`guest_name is not null and
  (case when length(guest_name) = octet_length(guest_name) then lower(guest_name) else '' end)
  in (${key}, '')`;

const findNames = prepared((db, $) =>
  db
    .selectFrom('matches')
    .select(['guest_name', db.fn.countAll().as('count')])
    .where('recorder_id', '=', $.recorderId)
    .where(mayHaveKey($.key))
    .groupBy('guest_name'),
);

/** `{ recorderId, key, spellings, count }`, or null if no match is against a guest of that name. */
export const findGuest = async (db, recorderId, name) => {
  const key = guestKey(name);
  const rows = (await findNames(db, { recorderId, key })).filter(
    row => guestKey(row.guest_name) === key,
  );
  if (rows.length === 0) return null;
  return {
    recorderId,
    key,
    spellings: rows.map(row => row.guest_name),
    count: rows.reduce((sum, row) => sum + row.count, 0),
  };
};

/** For `where`: true of the guest's matches. */
export const isAgainst =
  ({ recorderId, key, spellings }) =>
  eb =>
    eb('recorder_id', '=', recorderId).and(mayHaveKey(key)).and('guest_name', 'in', spellings);

/** The latest first. */
export const matchIdsOf = async (db, guest) => {
  const rows = await db
    .selectFrom('matches')
    .select(['id', 'played_on'])
    .where(isAgainst(guest))
    .execute();
  // Asked for this order, SQLite would walk the whole career by date.
  return rows.sort((a, b) => (a.played_on < b.played_on ? 1 : -1)).map(row => row.id);
};
