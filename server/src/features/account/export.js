// Exports are written a page at a time, so a long career neither fills the memory nor holds up
// other requests.

import { setImmediate as nextTurn } from 'node:timers/promises';

import { CSV_HEAD, csvLines } from '../../../../rules/matchCsv.js';
import { timestamp } from '../../db/values.js';
import { queuedMailOf } from '../../mail/queue.js';
import { listBlocked } from '../../players/blocks.js';
import { feedbackOf } from '../feedback/feedback.js';
import { invitationsOf } from '../guests/invitations.js';
import { listLinks } from '../guests/links.js';
import { importsOf } from '../imports/past-imports.js';
import { alertPage } from '../inbox/alerts.js';
import { historyPage } from '../matches/history.js';
import { findProfile } from '../profile/profiles.js';
import { remindersSentTo } from '../reminders/mail.js';
import { selectVenuesAddedBy } from '../venues/venues.js';
import { requireAccount } from './accounts.js';
import { pendingAddressesOf } from './address.js';

// About a millisecond's work, which is all that another request waits for.
const PAGE_SIZE = 100;

async function* pagesOf(findPage, db, playerId) {
  let after;
  do {
    const page = await findPage(db, playerId, { limit: PAGE_SIZE, after });
    if (page.rows.length > 0) yield page.rows;
    after = page.after;
    // SQLite answers without leaving this turn of the event loop.
    await nextTurn();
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

const accountOf = async (db, id) => {
  const { email, email_confirmed_at, reminders, created_at } = await requireAccount(db, id);
  return { id, email, email_confirmed_at, reminders: Boolean(reminders), created_at };
};

/** The parts of the JSON export that are small enough to read whole, each as `(db, playerId)`. */
const SECTIONS = {
  account: accountOf,
  devices: (db, id) =>
    db.selectFrom('tokens').select('used_at').where('player_id', '=', id).execute(),
  pending_addresses: pendingAddressesOf,
  queued_mail: queuedMailOf,
  reminders: remindersSentTo,
  profile: findProfile,
  venues: (db, id) => selectVenuesAddedBy(db, id).select('created_at').execute(),
  blocks: listBlocked,
  feedback: feedbackOf,
  imports: importsOf,
  invitations: invitationsOf,
  guest_links: listLinks,
};

async function* everythingAsJson(db, playerId) {
  const head = { exported_at: timestamp() };
  for (const [name, read] of Object.entries(SECTIONS)) head[name] = await read(db, playerId);
  yield `${JSON.stringify(head).slice(0, -1)},"matches":`;
  yield* jsonArray(pagesOf(historyPage, db, playerId), String);
  yield ',"alerts":';
  yield* jsonArray(pagesOf(alertPage, db, playerId), JSON.stringify);
  yield '}';
}

async function* matchesAsCsv(db, playerId) {
  yield CSV_HEAD;
  for await (const texts of pagesOf(historyPage, db, playerId)) {
    yield csvLines(JSON.parse(`[${texts}]`), playerId);
  }
}

/** By format: the media type, and `write(db, playerId)`, which yields the file's text. */
export const EXPORTS = new Map([
  ['json', { type: 'application/json', write: everythingAsJson }],
  ['csv', { type: 'text/csv', write: matchesAsCsv }],
]);
