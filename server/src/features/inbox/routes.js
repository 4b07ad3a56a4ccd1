import { readSchema } from '../../../../rules/schemas/alerts.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { pathId } from '../../http/input.js';
import { cursorFor, pageRequest } from '../../http/paging.js';
import { Refusal } from '../../http/refusal.js';
import { withAccountLocked } from '../../players/locks.js';
import { ALERT_CURSOR, alertPage, countUnread, markAlertRead, markRead } from './alerts.js';

export const inboxRoutes = (app, { db }) => {
  app.get('/alerts', async ({ player, query }) => {
    const { rows, after } = await alertPage(db, player.id, pageRequest(query, ALERT_CURSOR));
    return { alerts: rows, unread: await countUnread(db, player.id), next: cursorFor(after) };
  });

  app.post('/alerts/read', async ({ player, body }, reply) => {
    const read = validate(readSchema, body);
    await withAccountLocked(db, player.id, trx => markRead(trx, player.id, read));
    return reply.code(204).send();
  });

  app.post('/alerts/:id/read', async (request, reply) => {
    const [playerId, alertId] = [request.player.id, pathId(request)];
    const isFound = await withAccountLocked(db, playerId, trx =>
      markAlertRead(trx, playerId, alertId),
    );
    if (!isFound) throw new Refusal('not_found');
    return reply.code(204).send();
  });
};
