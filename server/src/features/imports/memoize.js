/** A career repeats a few names, venues and scores thousands of times, and each is read once. */
export const memoize = read => {
  const known = new Map();
  return text => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text);
  };
};
