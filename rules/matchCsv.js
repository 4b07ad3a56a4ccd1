// A player's matches as a spreadsheet. The server writes the file, and a phone adds its unsent ones.

// The entry that needs nothing of Node's, so it runs on a phone too.
import { stringify } from 'csv-stringify/browser/esm/sync';

import { isDeclinedBy, rivalOf, roleOf, scoreFor, statusLabel } from './matches.js';

const declinedBy = (match, role) => {
  if (!match.declined) return '';
  return role === 'opponent' ? 'me' : 'opponent';
};

// Games get a column each, because a spreadsheet reads "3-1" as a date.
const COLUMNS = {
  date: ({ match }) => match.played_on,
  opponent: ({ match, playerId }) => rivalOf(match, playerId).display_name,
  my_games: ({ score }) => score.mine,
  their_games: ({ score }) => score.theirs,
  // A match that the player says they did not play is neither their win nor their loss.
  result: ({ match, playerId, score }) =>
    isDeclinedBy(match, playerId) ? 'declined' : score.outcome,
  venue: ({ match }) => match.venue.name,
  city: ({ match }) => match.venue.city,
  country: ({ match }) => match.venue.country,
  status: ({ match }) => (match.unsent ? 'Not synced' : statusLabel(match.status)),
  recorded_by: ({ role }) => (role === 'recorder' ? 'me' : 'opponent'),
  declined_by: ({ match, role }) => declinedBy(match, role),
};

// Semicolons are quoted too, since many countries' spreadsheets split at them.
const OPTIONS = { escape_formulas: true, quoted_match: /[;\r\n]/, record_delimiter: 'windows' };

/** What makes Excel read accents as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

export const CSV_HEAD = BYTE_ORDER_MARK + stringify([Object.keys(COLUMNS)], OPTIONS);

const rowOf = (match, playerId) => {
  const role = roleOf(match, playerId);
  const view = { match, playerId, role, score: scoreFor(role, match) };
  return Object.values(COLUMNS).map(valueOf => valueOf(view));
};

export const csvLines = (matches, playerId) => {
  const rows = matches.map(match => rowOf(match, playerId));
  return stringify(rows, OPTIONS);
};
