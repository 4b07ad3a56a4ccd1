import countries from 'i18n-iso-countries/index.js';
import english from 'i18n-iso-countries/langs/en.json';

import { fold } from '../../../rules/text';

countries.registerLocale(english);

// Squash players compete for these, and look for them before the state they belong to.
const ALSO_KNOWN_AS = { GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'], NL: ['Holland'] };

// The library's names for a country come in no fixed order, and the shortest may be initials.
const everydayName = names =>
  names.filter(name => /[a-z]/.test(name)).sort((a, b) => a.length - b.length)[0];

const NAMES = countries.getNames('en', { select: 'all' });

const SHORTEST_MISLEADS = { CD: 'DR Congo', GB: 'United Kingdom', TR: 'Türkiye' };

export const countryName = code =>
  SHORTEST_MISLEADS[code] ?? everydayName(NAMES[code] ?? []) ?? code;

let searchable;

/** Countries whose name, other name or code holds the query: those that start with it first. */
export const searchCountries = query => {
  searchable ??= Object.entries(NAMES)
    .map(([code, names]) => ({
      code,
      name: countryName(code),
      keys: [countryName(code), code, ...names, ...(ALSO_KNOWN_AS[code] ?? [])].map(fold),
    }))
    .sort((a, b) => (a.keys[0] < b.keys[0] ? -1 : 1));

  const wanted = fold(query);
  const where = holds => searchable.filter(({ keys }) => keys.some(holds));
  return [
    ...new Set([
      ...where(key => key === wanted),
      ...where(key => key.startsWith(wanted)),
      ...where(key => key.includes(wanted)),
    ]),
  ];
};
