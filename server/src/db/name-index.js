// The index behind searches. For each position in a row's `search_text` it holds the few letters that
// start there, so the rows in which a word occurs, even inside another, are one range of a B-tree.
// That is the same on both databases, needs no extension, and is erased like any other row.

import { sql } from 'kysely';

import { MAX_SEARCH_WORDS, searchWords, spellingsOf } from '../../../rules/search.js';
import { preparedRow } from './prepared.js';

const FRAGMENT_LENGTH = 8;
const LAST_CHARACTER = '\u{10FFFF}';

// A word that occurs this often soon fills a page when the rows are simply read in order.
const COMMON = 500;

const WORD_NUMBERS = Array.from({ length: MAX_SEARCH_WORDS }, (_, number) => number);

/** True where a column starts with the text. Unlike LIKE with a parameter, it can use an index. */
export const startsWith = (column, text) =>
  sql`${sql.ref(column)} between ${text} and ${text} || ${sql.lit(LAST_CHARACTER)}`;

/** True for a row in which every word of the search occurs. */
export const hasEveryWord = $ =>
  sql.join(
    WORD_NUMBERS.map(number => {
      const [word, other] = [$[`word${number}`], $[`otherWord${number}`]];
      return sql`(cast(${word} as text) is null or search_text like ${word} or search_text like ${other})`;
    }),
    sql` and `,
  );

/** True for a row with the very name that was typed. */
export const hasExactName = $ => sql`name_key in (${$.key}, ${$.otherKey})`;

// Words hold only letters and digits, so none is a wildcard.
const patternsOf = words =>
  Object.fromEntries(
    words.flatMap(([word, other], number) => [
      [`word${number}`, `%${word}%`],
      [`otherWord${number}`, other === word ? null : `%${other}%`],
    ]),
  );

const fragmentsOf = spellings => {
  const [fragment, other] = spellings.map(word => [...word].slice(0, FRAGMENT_LENGTH).join(''));
  return { fragment, otherFragment: other === fragment ? null : other };
};

/** The index of `table`, which is kept in `indexTable`. */
export const nameIndex = (table, indexTable) => {
  const index = sql.table(indexTable);

  const entriesOf = rows => sql`
    with recursive tails (id, tail) as (
      select id, search_text from ${sql.table(table)} where search_text <> '' and ${rows}
      union all
      select id, substr(tail, 2) from tails where length(tail) > 1
    )
    select substr(tail, 1, ${sql.lit(FRAGMENT_LENGTH)}), id from tails where tail not like ' %'`;

  /** The ids of the rows that may hold the rarest word of the search. */
  const candidates = $ => sql`(
    select id from ${index} where ${startsWith('fragment', $.fragment)}
    union all
    select id from ${index} where ${startsWith('fragment', $.otherFragment)}
  )`;

  const countCandidates = preparedRow((db, $) =>
    db
      .selectFrom(
        db.selectFrom(candidates($).as('c')).select('id').limit(sql.lit(COMMON)).as('few'),
      )
      .select(db.fn.countAll().as('count')),
  );

  return {
    candidates,

    /** Enters the rows that fit a condition, once their `search_text` is written. */
    add: (trx, rows) =>
      sql`insert into ${index} (fragment, id) ${entriesOf(rows)} order by 1 on conflict do nothing`.execute(
        trx,
      ),

    /** Takes them out, before their `search_text` changes. */
    remove: (trx, rows) =>
      sql`delete from ${index} where (fragment, id) in (${entriesOf(rows)})`.execute(trx),

    /**
     * How to run a query: `{ values, isNarrow }`, or null if it finds nothing. `values` fill the
     * conditions above, and `isNarrow` says that the `candidates` are few enough to read them all.
     */
    plan: async (db, query) => {
      const words = searchWords(query);
      let rarest;
      for (const fragments of words.map(fragmentsOf)) {
        const { count } = await countCandidates(db, fragments);
        if (!rarest || count < rarest.count) rarest = { fragments, count };
      }
      if (!rarest?.count) return null;
      const [key, otherKey] = spellingsOf(query);
      return {
        values: { key, otherKey, ...patternsOf(words), ...rarest.fragments },
        isNarrow: rarest.count < COMMON,
      };
    },
  };
};
