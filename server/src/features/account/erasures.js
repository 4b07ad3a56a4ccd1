// The part of a deletion that no transaction can hold. It runs only for deletions that have
// committed, and stays on record until it is done, so a crash delays it but cannot lose it.

import { IS_SEEN_BY_ALL, removeDeadRows } from '../../db/dead-rows.js';
import { isSqlite } from '../../db/dialect.js';
import { emptyWriteAheadLog, rewriteDatabase, sqliteBytes } from '../../db/stale-copies.js';
import { MINUTE } from '../../db/values.js';
import { removeMailOf } from '../../mail/transports.js';
import { recordDeletedIds } from './deleted-ids.js';

// Writers wait for SQLite's rewrite: a quarter of a second at this size, which each deletion can afford.
const SMALL_FILE_BYTES = 32 * 1024 * 1024;

// A larger file, or PostgreSQL, waits for a pause in the deletions, so that they share one rewrite.
const PAUSE_MS = 3000;
const MAX_GATHERING_MS = MINUTE;

// It then rests, so that no stream of deletions keeps writers waiting much of the time.
const REST_PER_REWRITE = 50;
const MAX_REST_MS = 10 * MINUTE;

/** The time within which players are promised that their bytes are gone. */
const PROMISED_MS = 15 * MINUTE;

const isSmall = async db => isSqlite(db) && (await sqliteBytes(db)) <= SMALL_FILE_BYTES;

const hasWaited = ms => erasure => performance.now() - erasure.noticedAt > ms;

const selectPending = db => db.selectFrom('pending_erasures').select('player_id');

const idsFrom = async query => (await query.execute()).map(row => row.player_id);

const pendingIds = db => idsFrom(selectPending(db));

/** Lists the pending deletions for a later restore and removes their mail. Returns their ids. */
export const eraseOutsideDatabase = async (db, settings, isDone = () => false) => {
  const ids = (await pendingIds(db)).filter(id => !isDone(id));
  if (ids.length > 0) await recordDeletedIds(settings.deletedIdsFile, ids);
  for (const id of ids) await removeMailOf(settings.mailDir, id);
  return ids;
};

/** `finish()` takes every pending erasure as far as it can go now, and is called until none is left. */
export const createEraser = (database, settings) => {
  // By player: `{ noticedAt, awaitsRewrite, isRewritten }`. After a crash every step is repeated.
  const erasures = new Map();
  let lastDeletionAt = 0;
  let restsUntil = 0;

  const isRewriteDue = async (db, waiting) => {
    if (waiting.length === 0 || performance.now() < restsUntil) return false;
    const hasPaused = performance.now() - lastDeletionAt > PAUSE_MS;
    return hasPaused || waiting.some(hasWaited(MAX_GATHERING_MS)) || isSmall(db);
  };

  const thenRest = async (db, rewrite) => {
    const startedAt = performance.now();
    const rest = () => {
      const restMs = REST_PER_REWRITE * (performance.now() - startedAt);
      restsUntil = performance.now() + Math.min(restMs, MAX_REST_MS);
    };
    const isComplete = await rewrite(db).finally(rest);
    if (await isSmall(db)) restsUntil = 0;
    return isComplete;
  };

  const awaitRewrite = () => {
    for (const erasure of erasures.values()) {
      // Counted from here, a slow deletion is never taken for the pause that follows it.
      if (!erasure.awaitsRewrite) lastDeletionAt = performance.now();
      erasure.awaitsRewrite = true;
    }
  };

  // Each of these two returns the ids of those whose last bytes have gone.
  const eraseFromPostgres = async db => {
    awaitRewrite();
    if (!(await isRewriteDue(db, [...erasures.values()]))) return [];
    const ready = await idsFrom(selectPending(db).where(IS_SEEN_BY_ALL));
    const isDone = ready.length > 0 && (await thenRest(db, removeDeadRows));
    return isDone ? ready.filter(id => erasures.has(id)) : [];
  };

  const eraseFromSqlite = async db => {
    // While a backup reads, a rewrite could free nothing and would only fill the disk.
    if (!(await emptyWriteAheadLog(db))) return [];
    awaitRewrite();

    const waiting = [...erasures.values()].filter(({ isRewritten }) => !isRewritten);
    if (await isRewriteDue(db, waiting)) {
      const isLogEmpty = await thenRest(db, rewriteDatabase);
      for (const erasure of waiting) erasure.isRewritten = true;
      if (!isLogEmpty) return [];
    }
    return [...erasures.keys()].filter(id => erasures.get(id).isRewritten);
  };

  const advance = async db => {
    // Another process may have finished some.
    const pending = new Set(await pendingIds(db));
    for (const id of erasures.keys()) if (!pending.has(id)) erasures.delete(id);

    for (const id of await eraseOutsideDatabase(db, settings, each => erasures.has(each))) {
      erasures.set(id, { noticedAt: performance.now() });
    }
    const finished = await (isSqlite(db) ? eraseFromSqlite : eraseFromPostgres)(db);
    if (finished.length === 0) return;
    await db.transaction().execute(async trx => {
      for (const id of finished) {
        await trx.deleteFrom('pending_erasures').where('player_id', '=', id).execute();
      }
    });
    for (const id of finished) erasures.delete(id);
  };

  const canAdvance = async () => {
    const pending = (await pendingIds(database)).map(id => erasures.get(id));
    const onlyAwaitsRewrite = erasure => erasure?.awaitsRewrite && !erasure.isRewritten;
    return !pending.every(onlyAwaitsRewrite) || isRewriteDue(database, pending);
  };

  return {
    finish: async () => {
      if (await canAdvance()) await database.longWrite(advance);
    },
    isOverdue: async () => {
      const late = (await pendingIds(database)).map(id => erasures.get(id)).filter(Boolean);
      return late.some(hasWaited(PROMISED_MS));
    },
  };
};
