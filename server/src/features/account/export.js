// Exports are written a page at a time, so a long career neither fills the memory nor holds up
// other requests.

import { stringify } from 'csv-stringify/sync';

import { rivalOf, roleOf, scoreFor, statusLabel } from '../../../../rules/matches.js';
import { timestamp } from '../../db/values.js';
import { listBlocked } from '../../players/blocks.js';
import { feedbackOf } from '../feedback/feedback.js';
import { alertPage } from '../inbox/alerts.js';
import { historyPage } from '../matches/history.js';
import { findProfile } from '../profile/profiles.js';
import { selectVenuesAddedBy } from '../venues/venues.js';
import { requireAccount } from './accounts.js';

const PAGE_SIZE = 500;

async function* pagesOf(findPage, db, playerId) {
  let after;
  do {
    const page = await findPage(db, playerId, { limit: PAGE_SIZE, after });
    if (page.rows.length > 0) yield page.rows;
    after = page.after;
  } while (after);
}

async function* jsonArray(pages, textOf) {
  let separator = '';
  yield '[';
  for await (const rows of pages) {
    yield separator + rows.map(row => textOf(row)).join(',');
    separator = ',';
  }
  yield ']';
}

async function* everythingAsJson(db, playerId) {
  const { email, created_at } = await requireAccount(db, playerId);
  const devices = db.selectFrom('tokens').select('used_at').where('player_id', '=', playerId);
  const head = JSON.stringify({
    exported_at: timestamp(),
    account: { id: playerId, email, created_at },
    devices: await devices.execute(),
    profile: await findProfile(db, playerId),
    venues: await selectVenuesAddedBy(db, playerId).select('created_at').execute(),
    blocks: await listBlocked(db, playerId),
    feedback: await feedbackOf(db, playerId),
  });
  yield `${head.slice(0, -1)},"matches":`;
  yield* jsonArray(pagesOf(historyPage, db, playerId), String);
  yield ',"alerts":';
  yield* jsonArray(pagesOf(alertPage, db, playerId), JSON.stringify);
  yield '}';
}

const declinedBy = (match, role) => {
  if (!match.declined) return '';
  return role === 'opponent' ? 'me' : 'opponent';
};

// Games get a column each, because a spreadsheet reads "3-1" as a date.
const CSV_COLUMNS = {
  date: ({ match }) => match.played_on,
  opponent: ({ rival }) => rival.display_name,
  my_games: ({ score }) => score.mine,
  their_games: ({ score }) => score.theirs,
  result: ({ score }) => score.outcome,
  venue: ({ match }) => match.venue.name,
  city: ({ match }) => match.venue.city,
  country: ({ match }) => match.venue.country,
  status: ({ match }) => statusLabel(match.status),
  recorded_by: ({ role }) => (role === 'recorder' ? 'me' : 'opponent'),
  declined_by: ({ match, role }) => declinedBy(match, role),
};

const CSV_OPTIONS = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[;\n]/ };

const csvRow = (match, playerId) => {
  const role = roleOf(match, playerId);
  const view = { match, role, rival: rivalOf(match, playerId), score: scoreFor(role, match) };
  return Object.values(CSV_COLUMNS).map(cellOf => cellOf(view));
};

async function* matchesAsCsv(db, playerId) {
  // The byte order mark is what makes Excel read accents as UTF-8.
  yield stringify([Object.keys(CSV_COLUMNS)], { ...CSV_OPTIONS, bom: true });
  for await (const texts of pagesOf(historyPage, db, playerId)) {
    const rows = texts.map(text => csvRow(JSON.parse(text), playerId));
    yield stringify(rows, CSV_OPTIONS);
  }
}

/** By format: the media type, and `write(db, playerId)`, which yields the file's text. */
export const EXPORTS = new Map([
  ['json', { type: 'application/json', write: everythingAsJson }],
  ['csv', { type: 'text/csv', write: matchesAsCsv }],
]);
