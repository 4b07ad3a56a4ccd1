/** A career repeats a few names, venues and scores thousands of times, and each is read once. */
export const memoize = (read, keyOf = value => value) => {
  const known = new Map();
  return (...values) => {
    const key = keyOf(...values);
    if (!known.has(key)) known.set(key, read(...values));
    return known.get(key);
  };
};
