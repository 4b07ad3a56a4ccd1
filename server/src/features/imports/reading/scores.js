// One cell of a score or a result, as people write them: "3-1", "Lost 1/3", "9-4, 7-9, 10-8 (35m)".

import { MAX_GAMES } from '../../../../../rules/score.js';
import { fold } from '../../../../../rules/text.js';
import { namesMonth } from './date-words.js';
import { Problem, quoted } from './problem.js';

const MAX_SCORE_LENGTH = 120;

const anyOf = words => new RegExp(`(?<![\\p{L}/])(?:${words})(?![\\p{L}/])`, 'iu');

const WALKOVER = anyOf(
  'w[/.]?o|walk[ -]?over|bye|default(?:ed)?|forfeit(?:ed)?|forfait|no[ -]?show|scr(?:atched)?|kampflos|not played|cancell?ed|postponed',
);
const RETIREMENT = anyOf(
  "ret|ret'?d|rtd|retired|retirement|conceded|withdrew|abandon(?:ed|o)?|ab|abd|aufg(?:abe)?|opgave|rit(?:iro)?|unfinished",
);

const DASH = /[\p{Pd}−]/gu;
const DURATION = /(?<!\d)\d{1,3} ?(?:minutes|mins?|m|')(?!\p{L})/gu;
// From 2004 to 2008, professionals wrote 13-11 as "11-10 (3-1)".
const TIE_BREAK = /(11-10|10-11) ?\(\d+-\d+\)/g;
const PAIR = /(?<!\d)(\d{1,2}) ?(?:[-:/\\x]|(?:games? )?to|a|à|zu|v) ?(\d{1,2})(?!\d)/g;
const FILLER = /^(games?|sets?|by|in|to|i|match)$/;
const NUMBER_AND_WORD = /^\d\d?[-/. ]*\p{L}+[-/. \d]*$|^\p{L}+[-/. ]+\d\d?$/u;
const DATE_OR_TIME =
  /^\d{1,4}([-/.:])\d\d?\1\d{1,4}(?: [\d: apm]+| ?[ap]m)?$|^0\d[-/.:]0\d$|^\d{5}$/;

/** Gives up on a row where the text says that the match was never played. */
export const refuseWalkover = text => {
  if (!WALKOVER.test(text)) return;
  throw new Problem(`${quoted(text)} marks a walkover, which has no score. Leave this match out.`);
};

/** Gives up on a row where the text says that the match was not finished. */
export const refuseRetirement = text => {
  if (!RETIREMENT.test(text)) return;
  throw new Problem(
    `${quoted(text)} marks a retirement. To keep the match, give only the games that were finished.`,
  );
};

const unreadable = text =>
  new Problem(
    `${quoted(text)} cannot be read as a score or a result. Write it like 3-1, or as W, L or D.`,
  );

const isDateOrTime = plain =>
  DATE_OR_TIME.test(plain) ||
  (NUMBER_AND_WORD.test(plain) && !plain.match(PAIR) && namesMonth(plain));

export const isTally = pair => Math.max(...pair) <= MAX_GAMES;

/** `{ outcome, pairs }`: the result that the cell states, if any, and its pairs of numbers. */
export const readScoreCell = (text, outcomeWords) => {
  if (text.length > MAX_SCORE_LENGTH) throw unreadable(text);
  refuseWalkover(text);
  refuseRetirement(text);
  const plain = text.normalize('NFKC').toLowerCase().replace(DASH, '-').replace(/\s+/g, ' ');
  if (isDateOrTime(plain)) {
    throw new Problem(
      `The spreadsheet turned this score into a date or time, ${quoted(text)}. Format the column as text and type the score again.`,
    );
  }

  const pairs = [];
  const rest = plain
    .replace(/\b(nil|love)\b/g, '0')
    .replace(TIE_BREAK, '$1')
    .replace(PAIR, (_, first, second) => {
      pairs.push([Number(first), Number(second)]);
      return ' ';
    })
    .replace(DURATION, ' ');
  const words = (rest.match(/[\p{L}\p{N}?]+/gu) ?? []).filter(word => !FILLER.test(word));
  const outcomes = new Set(words.map(word => outcomeWords.get(fold(word))));
  if (outcomes.has(undefined) || outcomes.size > 1) throw unreadable(text);
  return { outcome: [...outcomes][0], pairs };
};

/** One side's games, from a column of their own. */
export const readGameCount = text => {
  const count = Number(text.normalize('NFKC').replace(',', '.'));
  if (text && Number.isInteger(count) && count >= 0) return count;
  refuseWalkover(text);
  refuseRetirement(text);
  throw new Problem(
    text
      ? `${quoted(text)} is not a number of games. Write a number from 0 to ${MAX_GAMES}.`
      : "One side's games are missing. Write 0 where none were won.",
  );
};

const byTwoFrom = (target, won, lost) => won > target && won - lost === 2;

// Whether a game is over at `won` to `lost`, under each way of scoring.
const SCORING_SYSTEMS = [
  // To 9, where "set two" at 8-all plays to 10.
  (won, lost) => won === 9 || (won === 10 && lost >= 8) || byTwoFrom(9, won, lost),
  (won, lost) => won === 11 || byTwoFrom(11, won, lost),
  // To 15, which could be set to 16, 17 or 18.
  (won, lost) => won === 15 || (won > 15 && won <= 18 && lost >= 13) || byTwoFrom(15, won, lost),
  (won, lost) => won === 21 || byTwoFrom(21, won, lost),
];

export const areFinishedGames = pairs =>
  SCORING_SYSTEMS.some(isOver =>
    pairs.every(([a, b]) => a !== b && isOver(Math.max(a, b), Math.min(a, b))),
  );

/** Point scores, counted into each side's games. */
export const gamesFromPoints = pairs => {
  if (!areFinishedGames(pairs)) {
    const points = pairs.map(pair => pair.join('-')).join(', ');
    throw new Problem(
      `A game in ${quoted(points)} was not finished. Correct it, or give only the finished games.`,
    );
  }
  const won = pairs.filter(([first, second]) => first > second).length;
  return [won, pairs.length - won];
};
