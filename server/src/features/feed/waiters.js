// The requests that this process holds until there is news. One that waits is a timer and a
// promise: it has no database connection.

import { setImmediate as nextTurn } from 'node:timers/promises';

import { areSameCounters, findAllCounters } from './counters.js';

export const MAX_WAITERS_PER_PLAYER = 8;
const SWEEP_BATCH = 500;

class Waiter {
  /** What the request last saw. */
  counters = null;
  isOver = false;
  #isWoken = false;
  #resume = null;
  #timer;

  constructor({ id, tokenHash }, ms) {
    this.playerId = id;
    this.tokenHash = tokenHash;
    this.#timer = setTimeout(() => this.end(), ms);
  }

  wake() {
    this.#isWoken = true;
    this.#resume?.();
  }

  end() {
    clearTimeout(this.#timer);
    this.isOver = true;
    this.wake();
  }

  /** True once there may be news, or false once the wait is over. A call made meanwhile counts. */
  async woken() {
    if (!this.#isWoken) await new Promise(resolve => (this.#resume = resolve));
    this.#isWoken = false;
    return !this.isOver;
  }
}

export const createWaiters = db => {
  const byPlayer = new Map();
  let isClosed = false;
  const all = () => [...byPlayer.values()].flat();

  return {
    add: (player, ms) => {
      const waiter = new Waiter(player, ms);
      const own = [...(byPlayer.get(player.id) ?? []), waiter];
      // The oldest gives way, since it is the likeliest to be from a phone that has lost its signal.
      if (own.length > MAX_WAITERS_PER_PLAYER) own.shift().end();
      byPlayer.set(player.id, own);
      if (isClosed) waiter.end();
      return waiter;
    },

    remove: waiter => {
      waiter.end();
      const others = byPlayer.get(waiter.playerId)?.filter(other => other !== waiter);
      if (others?.length) byPlayer.set(waiter.playerId, others);
      else byPlayer.delete(waiter.playerId);
    },

    wake: playerIds => {
      for (const id of playerIds) byPlayer.get(id)?.forEach(waiter => waiter.wake());
    },

    /** Asks the database who has news, for writes that nobody told this process about. */
    sweep: async () => {
      const waiters = all();
      while (waiters.length > 0) {
        const batch = waiters.splice(-SWEEP_BATCH);
        const hashes = batch.map(({ tokenHash }) => tokenHash);
        const found = await findAllCounters(db, hashes);
        for (const waiter of batch) {
          const { counters, tokenHash } = waiter;
          if (!counters || !areSameCounters(counters, found.get(tokenHash))) waiter.wake();
        }
        await nextTurn();
      }
    },

    close: () => {
      isClosed = true;
      for (const waiter of all()) waiter.end();
    },
  };
};
