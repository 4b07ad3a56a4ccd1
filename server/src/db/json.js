// JSON text written in SQL. A value is a list of parts, each fixed text or an expression, so that a
// whole nested object becomes one call of `format`. The databases' own JSON functions would quote
// every key again for every row.

import { sql } from 'kysely';

import { isSqlite } from './dialect.js';

const isFixed = part => typeof part === 'string';

/** The expression that gives a value's text. */
export const textOf = parts => {
  const template = parts.map(part => (isFixed(part) ? part : '%s')).join('');
  return sql`format(${sql.join([sql.lit(template), ...parts.filter(part => !isFixed(part))])})`;
};

/** Any text, or null. */
export const string = (db, value) => [
  isSqlite(db) ? sql`json_quote(${value})` : sql`coalesce(to_json(${value})::text, 'null')`,
];

/** Text that is never null and has nothing to escape: an id, a date or a status. */
export const word = value => ['"', value, '"'];

/** A number, or text that is JSON already. It is never null. */
export const literal = value => [value];

/** From 0 or 1. */
export const boolean = flag => [sql`case when ${flag} = 1 then 'true' else 'false' end`];

export const object = fields => [
  ...Object.entries(fields).flatMap(([key, parts], index) => [
    `${index === 0 ? '{' : ','}"${key}":`,
    ...parts,
  ]),
  '}',
];

/** Gathers one or more rows. */
export const array = (item, order) => [
  '[',
  sql`string_agg(${textOf(item)}, ',' order by ${order})`,
  ']',
];

/** `parts` where the condition holds, and elsewhere the JavaScript value `otherwise`. */
export const when = (condition, parts, otherwise) => [
  sql`case when ${condition} then ${textOf(parts)} else ${sql.lit(JSON.stringify(otherwise))} end`,
];
