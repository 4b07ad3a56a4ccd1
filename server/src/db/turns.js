/**
 * Lets `size` callers in at once, in the order in which they came. `take()` resolves to the function
 * that ends the turn, or rejects after `timeoutMs`, if that is given.
 */
export const createTurns = (size, timeoutMs) => {
  const waiting = new Set();
  let taken = 0;

  const end = () => {
    const [admitNext] = waiting;
    if (admitNext) admitNext();
    else taken -= 1;
  };

  const wait = (resolve, reject) => {
    const admit = () => {
      waiting.delete(admit);
      clearTimeout(timer);
      resolve(end);
    };
    const giveUp = () => {
      waiting.delete(admit);
      reject(Object.assign(new Error('The database is too busy.'), { code: 'ETIMEDOUT' }));
    };
    const timer = timeoutMs && setTimeout(giveUp, timeoutMs);
    waiting.add(admit);
  };

  return {
    take: async () => {
      if (taken === size) return new Promise(wait);
      taken += 1;
      return end;
    },
  };
};
