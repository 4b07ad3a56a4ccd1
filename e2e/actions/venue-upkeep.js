import { ok } from '../../server/test/support/players.js';

const NAME = 'Riverside Squash Club';
const MESSAGE = 'It is listed twice.';

const openVenue = async ({ phone, open, me }, action) => {
  await me.addVenue({ name: 'Riversdie Squash Club' });
  await open();
  for (const name of ['Venues', /^Riversdie/, action]) await phone.tap(name);
};

export default {
  'Correct a venue': async scene => {
    await openVenue(scene, 'Correct this venue');
    await scene.phone.type('Name', NAME);
    return {
      request: /^PATCH \/venues\//,
      send: 'Save venue',
      typed: { Name: NAME },
      done: `${NAME} was saved.`,
      timesDone: async () => (await ok(scene.me.get('/venues?q=riverside'))).venues.length,
    };
  },

  'Report a venue': async scene => {
    await openVenue(scene, 'Report this venue');
    await scene.phone.type('Message', MESSAGE);
    return {
      request: /^POST \/feedback$/,
      send: 'Send report',
      typed: { Message: MESSAGE },
      done: 'Thank you. Your report was sent.',
      timesDone: async () => (await ok(scene.me.get('/account'))).erased.feedback,
    };
  },
};
