const ORDER = ['played_on', 'created_at', 'id'];

/** The server's order, newest first. */
export const byNewest = (a, b) => {
  for (const field of ORDER) {
    if (a[field] !== b[field]) return a[field] > b[field] ? -1 : 1;
  }
  return 0;
};

/** Puts a few matches into their places in a sorted career, without sorting the career again. */
export const withMatches = (sorted, additions) => {
  const merged = [];
  let next = 0;
  for (const addition of [...additions].sort(byNewest)) {
    while (next < sorted.length && byNewest(sorted[next], addition) < 0)
      merged.push(sorted[next++]);
    merged.push(addition);
  }
  return merged.concat(sorted.slice(next));
};
