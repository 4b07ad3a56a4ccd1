import { codeIn, savedMails } from '../../server/test/support/mail.js';
import { clientFor, ok, PASSWORD } from '../../server/test/support/players.js';
import * as moves from '../support/moves.js';
import { eventually } from '../support/waiting.js';

const NEW_PASSWORD = 'a tight length';

const typeAll = async (phone, typed) => {
  for (const [field, value] of Object.entries(typed)) await phone.type(field, value);
  return typed;
};

const canSignIn = async (server, email, password) =>
  (await clientFor(server.url).post('/auth/signin', { email, password })).status === 200;

export default {
  'Sign up': async ({ phone, server }) => {
    const email = 'newcomer@example.com';
    await phone.tap('Sign up');
    return {
      request: /^POST \/auth\/signup/,
      typed: await typeAll(phone, { 'E-mail': email, Password: PASSWORD }),
      send: 'Create account',
      done: 'Set up your profile',
      timesDone: () => canSignIn(server, email, PASSWORD),
    };
  },

  'Reset the password': async ({ phone, server, me: { email } }) => {
    await ok(clientFor(server.url).post('/auth/reset', { email }));
    const code = await eventually(async () => codeIn((await savedMails(server.dataDir))[0]));
    await moves.switchTo(phone, 'Sign in');
    await phone.tap('Reset password');
    await phone.tap('I already have a code');
    return {
      request: /^POST \/auth\/reset/,
      typed: await typeAll(phone, { 'E-mail': email, Code: code, 'New password': NEW_PASSWORD }),
      send: 'Set password and sign in',
      done: 'Record match',
      timesDone: () => canSignIn(server, email, NEW_PASSWORD),
    };
  },

  'Delete the account': async ({ phone, open, me }) => {
    await open();
    await moves.openDeleteAccount(phone);
    await phone.tap('Delete my account');
    return {
      request: /^DELETE \/account$/,
      typed: await typeAll(phone, { 'Type DELETE to confirm': 'DELETE' }),
      send: 'Delete for good',
      done: 'Your account has been deleted',
      timesDone: async () => (await me.get('/profile')).status === 401,
    };
  },
};
