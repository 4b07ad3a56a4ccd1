import { remindersSchema } from '../../../../rules/schemas/account.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { ASKING_PAGE, DEAD_LINK_PAGE, PAGE_HEADERS, STOPPED_PAGE } from './pages.js';
import { findSubscription, setReminders } from './subscription.js';

/** One-click unsubscribing (RFC 8058). Only a POST acts, since mail scanners open every link. */
const unsubscribeRoutes = async (app, { db }) => {
  // Mail providers send a form here, in either encoding, and it says nothing that the link does not.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => done(null));

  app.route({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:key',
    config: { access: 'open' },
    handler: async ({ method, params }, reply) => {
      const subscription = await findSubscription(db, params.key);
      if (subscription && method === 'POST') await setReminders(db, subscription.id, false);
      reply.headers(PAGE_HEADERS);
      if (!subscription) return reply.code(404).send(DEAD_LINK_PAGE);
      return subscription.reminders && method !== 'POST' ? ASKING_PAGE : STOPPED_PAGE;
    },
  });
};

export const reminderRoutes = (app, { db }) => {
  app.put('/account/reminders', { config: { access: 'account' } }, async (request, reply) => {
    await setReminders(db, request.player.id, validate(remindersSchema, request.body).reminders);
    return reply.code(204).send();
  });

  app.register(unsubscribeRoutes, { db });
};
