import { latestSavedCode } from '../../server/test/support/mail.js';
import { clientFor, ok, PASSWORD } from '../../server/test/support/players.js';

const CONFIRM = /^POST \/account\/email\/confirm$/;

const profileOf = player => ok(player.get('/profile'));

const enterCode = async ({ phone, server }) => {
  await phone.tap('Send code');
  await phone.field('Code').waitFor();
  const code = await latestSavedCode(server.dataDir);
  await phone.type('Code', code);
  return { request: CONFIRM, typed: { Code: code } };
};

const openSetting = async ({ phone, open }, row, typed = {}) => {
  await open();
  await phone.tap('Settings');
  await phone.tap(row);
  for (const [field, value] of Object.entries(typed)) await phone.type(field, value);
};

export default {
  'Confirm the e-mail address': async scene => {
    await openSetting(scene, /^Reminders by e-mail/);
    return {
      ...(await enterCode(scene)),
      send: 'Confirm',
      done: 'On, for results that wait unread',
      timesDone: async () => (await profileOf(scene.me)).email_confirmed,
    };
  },

  'Change the e-mail address': async scene => {
    const email = 'maya@example.com';
    await openSetting(scene, /^Change e-mail/, {
      'New e-mail': email,
      'Current password': PASSWORD,
    });
    return {
      ...(await enterCode(scene)),
      send: 'Change e-mail',
      done: `Change e-mail, ${email}`,
      timesDone: async () => (await profileOf(scene.me)).email === email,
    };
  },

  'Change the password': async scene => {
    const values = { email: scene.me.email, password: 'a new start' };
    const typed = { 'Current password': PASSWORD, 'New password': values.password };
    await openSetting(scene, 'Change password', typed);
    return {
      request: /^POST \/account\/password$/,
      typed,
      send: 'Change password',
      done: 'Your password is changed.',
      timesDone: async () =>
        (await clientFor(scene.server.url).post('/auth/signin', values)).status === 200,
    };
  },

  'Turn reminders off': async ({ phone, open, me, server }) => {
    await ok(me.post('/account/email'));
    await ok(me.post('/account/email/confirm', { code: await latestSavedCode(server.dataDir) }));
    await open();
    await phone.tap('Settings');
    return {
      request: /^PUT \/account\/reminders$/,
      send: /^Reminders by e-mail, On/,
      done: 'Off',
      timesDone: async () => !(await profileOf(me)).reminders,
    };
  },
};
