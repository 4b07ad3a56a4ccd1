import { ok, signUpPlayer } from '../../server/test/support/players.js';
import * as moves from '../support/moves.js';

const profileOf = async player => (await player.get('/profile')).body;

const countRows = async ({ db }, table, column, value) =>
  (await db.selectFrom(table).select('id').where(column, '=', value).execute()).length;

export default {
  'Set up a profile': async ({ phone, server }) => {
    const newcomer = await signUpPlayer(server.url, { name: null });
    await moves.submitSignIn(phone, newcomer);
    await phone.type('Display name', 'Nia Obi');
    await moves.chooseCountry(phone, 'Nigeria');
    return {
      request: /^PUT \/profile/,
      send: 'Save profile',
      typed: { 'Display name': 'Nia Obi' },
      done: 'Record match',
      timesDone: async () => (await profileOf(newcomer)).display_name === 'Nia Obi',
    };
  },

  'Edit the profile': async ({ phone, open, me }) => {
    await open();
    await phone.tap('Settings');
    await phone.tap(/Edit profile$/);
    await phone.type('Region (optional)', 'Yorkshire');
    return {
      request: /^PATCH \/profile/,
      send: 'Save profile',
      typed: { 'Region (optional)': 'Yorkshire' },
      done: 'Record match',
      timesDone: async () => (await profileOf(me)).region === 'Yorkshire',
    };
  },

  'Go private': async ({ phone, open, me }) => {
    await open();
    await phone.tap('Settings');
    return {
      request: /^PATCH \/profile/,
      send: /^Private/,
      done: 'Visibility saved.',
      timesDone: async () => (await profileOf(me)).visibility === 'private',
    };
  },

  'Add a venue': async ({ phone, open, server }) => {
    await open();
    await phone.tap('Venues');
    await phone.tap('Add venue');
    await phone.type('Name', 'The Cellar');
    await phone.type('City', 'York');
    return {
      request: /^POST \/venues$/,
      send: 'Save venue',
      typed: { Name: 'The Cellar', City: 'York' },
      done: /^The Cellar (was added|is saved on this phone)/,
      inBackground: true,
      timesDone: () => countRows(server, 'venues', 'name', 'The Cellar'),
    };
  },

  'Send feedback': async ({ phone, open, server }) => {
    const message = 'The ball is too warm.';
    await open();
    await phone.tap('Settings');
    await phone.tap(/^Feedback/);
    await phone.tap('Question');
    await phone.type('Message', message);
    return {
      request: /^POST \/feedback/,
      send: 'Send feedback',
      typed: { Message: message },
      chosen: ['Question'],
      done: 'Thank you. Your feedback was sent.',
      timesDone: () => countRows(server, 'feedback', 'message', message),
    };
  },

  'Mark all alerts read': async ({ phone, open, me, rival }) => {
    for (const played_on of ['2024-05-04', '2024-05-05']) await rival.record(me, { played_on });
    await open();
    await phone.tap('Inbox, 2 unread');
    return {
      request: /^POST \/alerts\/read/,
      send: 'Mark all as read',
      done: 'Inbox',
      inBackground: true,
      timesDone: async () => (await ok(me.get('/alerts'))).unread === 0,
    };
  },
};
