import { feedbackSchema } from '../../../../rules/schemas/feedback.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { perHour } from '../../http/limits.js';
import { saveFeedback } from './feedback.js';

export const feedbackRoutes = (app, { db }) => {
  app.post('/feedback', { config: { rateLimit: perHour(30) } }, async ({ player, body }, reply) =>
    reply.code(201).send(await saveFeedback(db, player.id, validate(feedbackSchema, body))),
  );
};
