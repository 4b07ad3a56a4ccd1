// Carries the ids of players with news between the processes of one PostgreSQL database.
//
// A NOTIFY inside a transaction takes a lock of the whole cluster until that commit is on disk, and
// would put all recordings in one line. So ids are sent after their commit, several at a time, on
// the connection that also listens.

import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

const CHANNEL = 'squash_news';
// A payload must stay under 8,000 bytes.
const IDS_PER_NOTIFICATION = 200;
const GATHERING_MS = 5;
const RECONNECT_MS = 500;
const TIMEOUT_MS = 5000;

const ignore = () => {};

/** `onNews(playerIds)` hears the other processes. `onConnected()` follows each gap in that. */
export const openChannel = (connectionString, { onNews, onConnected, log }) => {
  const unsent = new Set();
  const closing = new AbortController();
  const { signal } = closing;
  let connection = null;
  let isSending = false;

  const send = async () => {
    if (isSending) return;
    isSending = true;
    while (connection && unsent.size > 0) {
      const client = connection;
      const ids = [...unsent].slice(0, IDS_PER_NOTIFICATION);
      for (const id of ids) unsent.delete(id);
      await client.query('select pg_notify($1, $2)', [CHANNEL, ids.join()]).catch(() => {
        for (const id of ids) unsent.add(id);
        return client.end();
      });
      await sleep(GATHERING_MS);
    }
    isSending = false;
  };

  const listenOn = async client => {
    client.on('error', ignore).on('notification', ({ processId, payload }) => {
      if (processId !== client.processID) onNews(payload.split(','));
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    connection = client;
    onConnected();
    send();
    await once(client, 'end', { signal }).catch(ignore);
    connection = null;
  };

  const keepListening = async () => {
    let isFailing = false;
    while (!signal.aborted) {
      const client = new pg.Client({
        application_name: 'squash-match-record',
        connectionString,
        connectionTimeoutMillis: TIMEOUT_MS,
        query_timeout: TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: TIMEOUT_MS,
      });
      try {
        await listenOn(client);
        isFailing = false;
      } catch (error) {
        if (!isFailing) log('listening for news failed', error);
        isFailing = true;
      }
      // A silent database never acknowledges the goodbye.
      client.unref();
      client.end();
      await sleep(RECONNECT_MS, null, { signal }).catch(ignore);
    }
  };

  const listening = keepListening();
  return {
    publish: playerIds => {
      for (const id of playerIds) unsent.add(id);
      send();
    },
    close: () => {
      closing.abort();
      return listening;
    },
  };
};
