export const formatNumber = number => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

export const countOf = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const matchCount = count => countOf(count, 'match', 'matches');

export const unsentCount = count => countOf(count, 'unsent match', 'unsent matches');

export const listOf = items =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** Joins the parts that are there into one line of details. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
