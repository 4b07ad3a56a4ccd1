import english from 'i18n-iso-countries/langs/en.json';

import { fold, wordsOf } from '../../../rules/text';

// Where the shortest of the standard's names is not what people call the country.
const EVERYDAY_NAMES = {
  BN: 'Brunei',
  CD: 'DR Congo',
  FK: 'Falkland Islands',
  FM: 'Micronesia',
  GB: 'United Kingdom',
  LA: 'Laos',
  MD: 'Moldova',
  SY: 'Syria',
  TR: 'Türkiye',
  VA: 'Vatican City',
  VG: 'British Virgin Islands',
  VI: 'US Virgin Islands',
};

// Other spellings, former names, a country's own name for itself, and the teams that players join.
const ALSO_KNOWN_AS = {
  AE: ['Dubai', 'Abu Dhabi'],
  AT: ['Österreich'],
  BE: ['België', 'Belgique'],
  BQ: ['Caribbean Netherlands'],
  BR: ['Brasil'],
  CD: ['DRC', 'Congo-Kinshasa', 'Zaire'],
  CG: ['Congo-Brazzaville'],
  CH: ['Schweiz', 'Suisse'],
  CV: ['Cabo Verde'],
  CZ: ['Česko'],
  DE: ['Deutschland'],
  DK: ['Danmark'],
  EG: ['مصر'],
  ES: ['España'],
  FI: ['Suomi'],
  FK: ['Falklands'],
  FO: ['Faeroe Islands', 'Faroes'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
  HK: ['Hong Kong SAR China'],
  HR: ['Hrvatska'],
  HU: ['Magyarország'],
  IE: ['Éire', 'Republic of Ireland'],
  IT: ['Italia'],
  KG: ['Kyrgyz Republic'],
  KP: ['DPRK'],
  MM: ['Burma'],
  MO: ['Macau SAR China'],
  NL: ['Holland', 'Nederland'],
  NO: ['Norge'],
  NZ: ['Aotearoa'],
  PF: ['Tahiti'],
  PG: ['PNG'],
  PL: ['Polska'],
  PS: ['Palestinian Territories'],
  SA: ['KSA'],
  SE: ['Sverige'],
  SK: ['Slovak Republic'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TW: ['Chinese Taipei'],
  VG: ['BVI'],
  ZA: ['RSA'],
};

const JOINING_WORDS = ['and', 'of', 'the'];

const standardNames = code => [english.countries[code] ?? code].flat();

// The standard's names for a country come in no fixed order, and the shortest may be initials.
const shortestName = names =>
  names.filter(name => /[a-z]/.test(name)).sort((a, b) => a.length - b.length)[0];

export const countryName = code =>
  EVERYDAY_NAMES[code] ?? shortestName(standardNames(code)) ?? code;

const keysOf = code =>
  [countryName(code), code, ...standardNames(code), ...(ALSO_KNOWN_AS[code] ?? [])]
    .flatMap(name => [name, name.replace(/\bSa?int\b/, 'St')])
    .map(fold);

let searchable;

/** Countries whose names or code hold every word of the query: those that start with it first. */
export const searchCountries = query => {
  searchable ??= Object.keys(english.countries)
    .map(code => ({ code, name: countryName(code), keys: keysOf(code) }))
    .sort((a, b) => (a.keys[0] < b.keys[0] ? -1 : 1));

  const whole = fold(query);
  const words = wordsOf(query).filter(word => !JOINING_WORDS.includes(word));
  // On its own, "and" is the start of Andorra.
  const wanted = words.length > 0 ? words.map(fold) : [whole];
  const where = holds => searchable.filter(({ keys }) => holds(keys));
  return [
    ...new Set([
      ...where(keys => keys[0] === whole),
      ...where(keys => keys.includes(whole)),
      ...where(keys => keys[0].startsWith(whole)),
      ...where(keys => keys.some(key => key.startsWith(whole))),
      ...where(keys => wanted.every(word => keys.some(key => key.includes(word)))),
    ]),
  ];
};
