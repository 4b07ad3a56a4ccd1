/**
 * The wait before the next try, after this many failures in a row. It doubles up to `longest`, and
 * is cut by up to half at random, so that phones do not all return together after an outage.
 */
export const backOff = (failures, { first, longest }) =>
  Math.min(first * 2 ** (failures - 1), longest) * (1 - Math.random() / 2);
