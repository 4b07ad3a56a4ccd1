// The nearest venues, found by opening the grid's cells nearest first and splitting the crowded ones.
// It reads little more than it returns, from next door or from the other side of the world.

import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { startsWith } from '../../db/name-index.js';
import { prepared, rowLimit } from '../../db/prepared.js';
import {
  CELL_DIGITS,
  CELL_NAME_LENGTH,
  farthestKm,
  nearestKm,
  partOf,
  WHOLE_GLOBE,
} from '../../utils/grid.js';
import { distanceOf, inListOrder, selectSorted, UNPLACED } from './order.js';
import { chordOf } from './position.js';
import { isListed } from './venues.js';

// A cell with this many venues is split. A search passes over most, so it can afford larger cells.
const CROWD = 100;
const CROWD_IN_A_SEARCH = 500;

// Points are kept in whole metres, so a distance can stray this far outside its cell's bounds.
const ROUNDING_M = 5;

const countParts = prepared((db, $) => {
  const digits = sql`(values ${sql.join(CELL_DIGITS.map(digit => sql`(${sql.lit(digit)})`))})`;
  const some = db
    .selectFrom('venues')
    .select('cell')
    .where(isListed)
    .where(startsWith('cell', sql`${$.cell} || column1`))
    .limit(rowLimit($.crowd));
  return db
    .selectFrom(digits.as('digits'))
    .select(['column1 as digit', sql`(select count(*) from ${some} as some_venues)`.as('count')]);
});

const findInCell = prepared((db, $) =>
  selectSorted(db, $).where(startsWith('cell', $.cell)).where(distanceOf($), '<=', $.reach),
);

/** The parts of a cell that may hold venues beyond the cursor, each with its least `metres`. */
const split = async (db, cell, from, { key, distance }) => {
  const crowd = key ? CROWD_IN_A_SEARCH : CROWD;
  return (await countParts(db, { cell: cell.name, crowd }))
    .filter(({ count }) => count > 0)
    .map(({ digit, count }) => {
      const part = partOf(cell, CELL_DIGITS.indexOf(digit));
      const isCrowded = count === crowd && part.name.length < CELL_NAME_LENGTH;
      return { ...part, isCrowded, metres: chordOf(nearestKm(from, part)) - ROUNDING_M };
    })
    .filter(part => chordOf(farthestKm(from, part)) + ROUNDING_M >= Math.sqrt(distance));
};

/** The next `values.limit` venues that have a position. */
export const findNearest = async (db, values, from) => {
  const cells = [{ ...WHOLE_GLOBE, isCrowded: true, metres: 0 }];
  let rows = [];
  const reach = () => rows[values.limit - 1]?.distance ?? UNPLACED;

  while (cells.length > 0 && cells[0].metres <= Math.sqrt(reach())) {
    const cell = cells.shift();
    if (cell.isCrowded) {
      cells.push(...(await split(db, cell, from, values)));
      cells.sort((a, b) => a.metres - b.metres);
    } else {
      const found = await findInCell(db, { ...values, cell: cell.name, reach: reach() });
      rows = [...rows, ...found].sort(inListOrder).slice(0, values.limit);
    }
    // SQLite answers without leaving the thread, so other requests would get no turn.
    await setImmediate();
  }
  return rows;
};
