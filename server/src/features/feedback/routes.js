import { feedbackSchema } from '../../../../rules/schemas/feedback.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { perHour } from '../../http/limits.js';
import { saveFeedback } from './feedback.js';

export const feedbackRoutes = (app, { db, settings }) => {
  app.post('/feedback', { config: { rateLimit: perHour(30) } }, async ({ player, body }, reply) => {
    const { feedback, isNew } = await saveFeedback(db, player.id, validate(feedbackSchema, body));
    return reply.code(isNew ? 201 : 200).send(feedback);
  });

  // Open, since someone who cannot sign in needs it most.
  app.get('/contact', { config: { access: 'open' } }, async () => ({ contact: settings.contact }));
};
