import countries from 'i18n-iso-countries/index.js';
import { mixed } from 'yup';

import { CODE_DIGITS } from './codes.js';
import { dayProblem, latestDayOnEarth } from './dates.js';
import { DELETED_PLAYER } from './players.js';
import { isGameCount, MAX_GAMES } from './score.js';
import { characterCount, fold, tidyLine, tidyParagraphs } from './text.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMAIL = /^[^\s@<>()[\]\\,;:"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;
const CODE = new RegExp(`^\\d{${CODE_DIGITS}}$`);
// What copying from a contact card or a web page brings along unseen.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const HALF_A_CHARACTER = /\p{Surrogate}/u;
const COUNTRY_CODES = new Set(Object.keys(countries.getAlpha2Codes()));

const isText = value => typeof value === 'string';

/**
 * A field that `problemWith` judges, returning a message or nothing. It stands on yup's `mixed`
 * because the other types coerce, and "3" is not a score. `tidy` applies to strings alone.
 */
export const field = (problemWith, { tidy = text => text, optional = false } = {}) =>
  mixed()
    .nullable()
    .transform(value => {
      if (!isText(value)) return value;
      const tidied = tidy(value);
      return optional && tidied === '' ? null : tidied;
    })
    .test((value, { parent, createError }) => {
      if (optional && (value === undefined || value === null)) return true;
      const message = problemWith(value, parent);
      return message ? createError({ message }) : true;
    });

const textProblem = (value, label, min, max) => {
  if (value !== undefined && value !== null && !isText(value)) return `${label} must be text.`;
  if (!value) return `${label} is required.`;
  if (HALF_A_CHARACTER.test(value)) return `${label} holds a character that cannot be stored.`;
  const count = characterCount(value);
  if (count >= min && count <= max) return null;
  return `${label} must be ${min > 1 ? `${min}–${max}` : `at most ${max}`} characters.`;
};

const nameProblem = (value, label, min, max) =>
  textProblem(value, label, min, max) ?? (fold(value) ? null : `${label} needs letters or digits.`);

export const paragraphs = (label, min, max, options) =>
  field(value => textProblem(value, label, min, max), { ...options, tidy: tidyParagraphs });

export const placeName = (label, min, max, options) =>
  field(value => nameProblem(value, label, min, max), { ...options, tidy: tidyLine });

const RESERVED_NAME = fold(DELETED_PLAYER);

export const personName = (label, options) =>
  field(
    value =>
      nameProblem(value, label, 2, 40) ??
      (fold(value) === RESERVED_NAME ? `"${DELETED_PLAYER}" cannot be used as a name.` : null),
    { ...options, tidy: tidyLine },
  );

export const isId = value => isText(value) && UUID.test(value);

export const id = (message, options) =>
  field(value => !isId(value) && message, { ...options, tidy: text => text.toLowerCase() });

export const oneOf = (values, message, options) =>
  field(value => !values.includes(value) && message, options);

export const flag = label =>
  oneOf([true, false], `${label} must be true or false.`, { optional: true });

export const email = field(
  value =>
    textProblem(value, 'E-mail', 1, 254) ??
    (EMAIL.test(value) ? null : 'Enter an e-mail address such as name@example.com.'),
  { tidy: text => tidyLine(text.replace(INVISIBLE, '')).toLowerCase() },
);

// Keyboards differ in how they compose accents, and the same password must work on each.
export const password = min =>
  field(value => textProblem(value, 'Password', min, 128), { tidy: text => text.normalize('NFC') });

export const mailedCode = field(
  value =>
    !(isText(value) && CODE.test(value)) && `Enter the ${CODE_DIGITS}-digit code from the e-mail.`,
  { tidy: text => text.normalize('NFKC').replace(INVISIBLE, '').replace(/[\s-]/g, '') },
);

export const country = field(value => !COUNTRY_CODES.has(value) && 'Choose a country.', {
  tidy: text => text.trim().toUpperCase(),
});

export const coordinate = (label, limit) =>
  field(
    value =>
      !(Number.isFinite(value) && Math.abs(value) <= limit) &&
      `${label} must be a number from -${limit} to ${limit}.`,
    { optional: true },
  );

export const games = field(
  value => !isGameCount(value) && `Games must be a whole number from 0 to ${MAX_GAMES}.`,
);

export const playedOn = field(value => dayProblem(value, latestDayOnEarth()));

export const version = field(
  value => !(Number.isSafeInteger(value) && value > 0) && 'Send the version of the match.',
);
