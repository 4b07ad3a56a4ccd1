// A row is read in two passes. The first notes its date and its players, from which the whole file
// settles the order of dates and who the importer is. The second makes a match of it.

import { MAX_GAMES } from '../../../../../rules/score.js';
import { chooseDay, possibleDays } from './days.js';
import { createPlaceReader } from './places.js';
import { attempt, Problem } from './problem.js';
import { createResultReader } from './results.js';
import { refuseRetirement, refuseWalkover } from './scores.js';
import { createSidesReader, namedOutcome } from './sides.js';
import { filledCount } from './tables.js';

const TOTAL = /^(grand |sub)?(totals?|totale|totaal|sum|summe|gesamt|average)\b/i;

const NOT_A_MATCH = 'This row is a heading, a note or a total.';

export const skipped = message => ({ state: 'skipped', message });

export const createRowReader = (layout, today) => {
  const { has, cell, cells, width, outcomeWords } = layout;
  const readSides = createSidesReader(layout);
  const readResult = createResultReader(layout);
  const readPlace = createPlaceReader(layout);

  const dateOf = text => {
    const days = attempt(() => possibleDays(text, today));
    return days instanceof Problem ? { text, days: [], problem: days } : { text, days };
  };

  const readDate = row => {
    const year = cell(row, 'year');
    if (has('date')) {
      const date = dateOf(cell(row, 'date'));
      return date.problem && date.text && year ? dateOf(`${date.text} ${year}`) : date;
    }
    const date = dateOf([cell(row, 'day'), cell(row, 'month'), year].filter(Boolean).join(' '));
    const { day } = date.days.find(({ order }) => order !== 'mdy') ?? {};
    // Under their own headings, the day and the month cannot be the other way round.
    return day
      ? { ...date, days: [{ day }] }
      : {
          ...date,
          days: [],
          problem: date.problem ?? new Problem('There is no such month. Correct it.'),
        };
  };

  const isNoMatch = ({ row, date, sides }) => {
    if (!date.problem) return false;
    const hasFigures = row.cells.some(text => /\d/.test(text));
    const isTitle = filledCount(row) === 1 || (!hasFigures && !sides.second.name);
    return isTitle || TOTAL.test(row.cells.find(Boolean));
  };

  const readGames = (row, sides, myNames) => {
    if (row.cells.slice(width).some(Boolean)) {
      throw new Problem(
        'This row has more cells than there are headings. Put quotation marks around text with a comma in it.',
      );
    }
    const notes = cells(row, 'note');
    notes.forEach(refuseWalkover);
    const noted = notes.some(note => /^lost$/i.test(note)) ? 'loss' : undefined;
    const games = attempt(() =>
      readResult(row, namedOutcome(sides, outcomeWords, myNames) ?? noted),
    );
    // A note beside a finished match may be about another kind of retirement.
    if (games instanceof Problem || !games.includes(MAX_GAMES)) notes.forEach(refuseRetirement);
    if (games instanceof Problem) throw games;
    // Under Winner and Loser, the winner has the higher number wherever it stands.
    return sides.isWinnerFirst ? games.toSorted((a, b) => b - a) : games;
  };

  return {
    /** The first pass. */
    note: row => ({ row, date: { line: row.line, ...readDate(row) }, sides: readSides(row) }),

    /** The second pass. A problem row keeps what could be read, to be recognised by. */
    finish: (noted, { order, doubtAbout, myKeys, myNames }) => {
      const { row, date, sides } = noted;
      if (isNoMatch(noted)) return skipped(NOT_A_MATCH);
      if (cell(row, 'declined_by').toLowerCase() === 'me') {
        return skipped('You said that you did not play this match.');
      }
      const { first, second } = sides;
      const [isFirst, isSecond] = first
        ? [myKeys.has(first.key), myKeys.has(second.key)]
        : [true, false];
      if (!isFirst && !isSecond && first.name && second.name) {
        return skipped(`This match was between ${first.name} and ${second.name}.`);
      }

      const opponent = isFirst ? second : first;
      const day = date.problem ?? attempt(() => chooseDay(date, { order, doubtAbout, today }));
      const games = attempt(() => readGames(row, sides, myNames));
      const place = attempt(() => readPlace(row));
      const unclear =
        isFirst === isSecond &&
        new Problem('The row does not name you and one opponent. Correct the names.');
      const problem = [unclear, day, opponent.problem, games, place].find(
        part => part instanceof Problem,
      );
      const played_on = day instanceof Problem ? null : day;
      const name = (!unclear && opponent.name) || null;
      if (problem) return { state: 'problem', played_on, opponent: name, message: problem.message };
      const [my_games, their_games] = isFirst ? games : games.toReversed();
      return { state: 'new', played_on, opponent: name, my_games, their_games, place };
    },
  };
};
