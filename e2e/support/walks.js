// Every screen and sheet, in walks. A stop's name begins with the component that it shows, and its
// step leads there from the stop before.

import { ok, signUpPlayer } from '../../server/test/support/players.js';
import { seedCareer, seedVenues } from '../../server/test/support/seed.js';
import { TODAY } from './calendar.js';
import * as moves from './moves.js';
import { loseSignal } from './network.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';
const LONG_VENUE = 'Abbeydale Park Rackets, Fitness and Real Tennis Club of the West Riding';

/** A step that taps each of these in turn, and waits for the last. */
const tapping =
  (...names) =>
  async phone => {
    for (const name of names.slice(0, -1)) await phone.tap(name);
    await phone
      .text(names.at(-1))
      .or(phone.control(names.at(-1)))
      .first()
      .waitFor();
  };

const inOrder =
  (...steps) =>
  async phone => {
    for (const step of steps) await step(phone);
  };

const typing = (field, value) => phone => phone.type(field, value);

const opening = words => async phone => {
  await phone.open();
  await phone.tap('Not Validated');
  await moves.openMatch(phone, words);
};

/** A player with a career, and a match in every state. */
const busyPlayer = async ({ server: { db }, players }) => {
  const [maya, tom, long, leaver, stranger, ...namesakes] = await players(
    'Maya Lind',
    'Tom Berg',
    LONG_NAME,
    'Lee Vernon',
    'Stan Ger',
    { name: 'Omar Haddad', country: 'EG' },
    { name: 'Omar Haddad', country: 'AE' },
  );
  const venues = await seedVenues(db, [
    { name: 'Riverside Squash Club', city: 'Leeds', country: 'GB', lat: 53.8, lng: -1.5 },
    { name: LONG_VENUE, city: 'Sheffield', country: 'GB' },
  ]);
  await seedCareer(db, { player: maya, opponents: [tom, ...namesakes], venues, count: 30 });
  const at = index => ({ venue_id: venues[index].id, played_on: TODAY });
  for (let count = 0; count < 5; count += 1) {
    await namesakes[1].approve(await namesakes[0].record(namesakes[1], at(0)));
    await tom.record(maya, { ...at(0), played_on: `2020-01-1${count}` });
  }
  await leaver.record(maya, at(0));
  await ok(leaver.delete('/account'));
  await ok(maya.put(`/blocks/${stranger.id}`, {}));
  await maya.record('Omar', at(0));
  const note = 'We ran out of court time in the fourth game, so it stands at two each.';
  const proposal = { ...at(1), recorder_games: 2, opponent_games: 2, note };
  await tom.correct(await maya.record(tom, at(0)), proposal);
  await long.record(maya, at(1));
  return maya;
};

const signedOut = {
  stops: {
    SignInScreen: moves.atSignIn,
    'SignInScreen, signing up with errors': tapping('Sign up', 'Create account', /is required/),
    PrivacyScreen: tapping('Privacy', 'What is stored'),
    ResetPasswordScreen: tapping('Back', 'Sign in', 'Reset password', 'Send code'),
    'ResetPasswordScreen, with a code': inOrder(
      typing('E-mail', 'maya@example.com'),
      tapping('Send code', 'Set password and sign in', /^Enter the 8-digit code/),
    ),
  },
};

const newcomer = {
  player: ({ server }) => signUpPlayer(server.url, { name: null }),
  stops: {
    'ProfileScreen, setting up': tapping('Save profile', 'Choose a country.'),
    CountryField: tapping(/^Country:/, 'Albania'),
    'VenueSheet, empty': tapping('Close', /^Home venue/, /^No venues yet/),
    'AddVenueScreen, with errors': tapping('Venue not listed', 'Save venue', 'City is required.'),
    'DeleteAccountScreen, before a profile': tapping('Back', 'Delete account', 'Erased for good'),
  },
};

const firstDay = {
  player: async ({ players }) => (await players('Maya Lind'))[0],
  stops: {
    'HomeScreen, empty': tapping('Record your first match'),
    'InboxScreen, empty': tapping('Inbox', 'No alerts yet'),
    'RecordMatchScreen, with errors': tapping('Back', 'Record match', 'Save', /^Enter a score/),
    'VenuesScreen, empty': tapping('Back', 'Venues', 'No venues yet'),
    'StatisticsScreen, empty': tapping('Statistics', 'Record a match'),
    'CommunityScreen, empty': tapping('Community', 'Nothing to show for this period'),
    'BlockedScreen, empty': tapping('Settings', /^Blocked players/, 'Nobody is blocked'),
    'MatchDetailScreen, gone': inOrder(phone => phone.open('match/gone'), tapping('Back to Home')),
  },
};

const recording = {
  player: busyPlayer,
  stops: {
    HomeScreen: tapping(/^Tom Berg recorded 5 results/),
    OpponentFilterSheet: tapping('Filter by opponent', /^Omar, Not on the app/),
    'HomeScreen, filtered': tapping(/^Tom Berg, /, /^Showing /),
    RecordMatchScreen: tapping(/^Stop filtering/, 'Record match', LONG_NAME, 'I won 3-2', 'Save'),
    OpponentSheet: inOrder(
      tapping(/^Opponent:/, 'Not on the app'),
      typing('Search players by name', 'Omar'),
      tapping(/United Arab Emirates/),
    ),
    GuestSheet: tapping('Not on the app', 'Use this name'),
    VenueSheet: tapping('Close', /^Venue:/, 'Show nearest first'),
    DateSheet: inOrder(
      tapping('Close', /^Date:/, 'Open the calendar', 'Today'),
      typing('Type a date', '3/9/1985'),
      tapping(/^That can be read two ways/),
    ),
    'ConfirmSheet, the same match': tapping('Close', 'Save', 'Open that match'),
    'ConfirmSheet, leaving': tapping('Cancel', 'Back', 'Keep editing'),
    'MatchDetailScreen, not synced': inOrder(
      tapping('Keep editing', 'Save'),
      loseSignal,
      tapping('Save', 'Save as another match', 'Discard'),
    ),
    'HomeScreen, offline': tapping('Back', 'Offline'),
  },
};

const answering = {
  player: busyPlayer,
  stops: {
    InboxScreen: tapping(/^Inbox, /, /new results to confirm, From Tom/, /^Correction suggested/),
    'MatchDetailScreen, to confirm': tapping(/^New result to confirm.*Maximiliana/, 'Approve'),
    'ConfirmSheet, declining': tapping("I didn't play this", 'Decline'),
    'ConfirmSheet, blocking': tapping('Cancel', `Block ${LONG_NAME}`, 'Only block'),
    SuggestCorrectionScreen: tapping('Cancel', 'Suggest correction', 'Send correction'),
    'MatchDetailScreen, disputed': opening('Disputed'),
    ReviewCorrectionScreen: tapping('Review correction', 'Accept'),
    EditMatchScreen: tapping('Back', 'Edit', 'Edit match'),
    'ConfirmSheet, deleting': tapping('Back', 'Delete', 'Delete match'),
    'MatchDetailScreen, frozen': opening('Deleted player'),
    'MatchDetailScreen, a guest': opening('not on the app'),
    'OpponentSheet, linking': tapping(/^They joined/, /Egypt/),
    'ConfirmSheet, linking': tapping(/Egypt/, 'Link this match'),
  },
};

const tabs = {
  player: busyPlayer,
  stops: {
    VenuesScreen: tapping('Venues', LONG_VENUE),
    AddVenueScreen: inOrder(
      tapping('Add venue', 'Save venue'),
      typing('Name', 'riverside squashclub'),
      typing('City', 'Leeds'),
    ),
    'ConfirmSheet, a similar venue': tapping('Save venue', 'Save anyway'),
    StatisticsScreen: tapping('Use the listed venue', 'Statistics', 'Head-to-head'),
    CommunityScreen: tapping('Community', 'Egypt'),
    SettingsScreen: tapping('Settings', 'Delete account'),
    ProfileScreen: tapping(/Edit profile$/, 'Save profile'),
    BlockedScreen: tapping('Back', /^Blocked players/, 'Unblock Stan Ger'),
    FeedbackScreen: tapping('Back', /^Feedback/, 'Send feedback', 'Message is required.'),
    DeleteAccountScreen: tapping('Back', 'Delete account', 'What others keep'),
    ConfirmDeletion: tapping('Delete my account', 'Keep my account'),
  },
};

/** Each walk has `stops`, and may have a `player(scene)` to sign in as first. */
export const WALKS = {
  'signed out': signedOut,
  'setting up': newcomer,
  'on the first day': firstDay,
  'recording a match': recording,
  'answering matches': answering,
  'through the tabs': tabs,
};
