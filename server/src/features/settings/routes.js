import { blockSchema, validate } from '../../../../rules/schemas.js';
import { pathId } from '../../http/input.js';
import { blockPlayer, unblockPlayer } from './blocking.js';
import { listBlocked } from './blocks.js';

export const settingsRoutes = (app, { db }) => {
  app.get('/blocks', async ({ player }) => ({ players: await listBlocked(db, player.id) }));

  app.put('/blocks/:id', async (request, reply) => {
    const declinePending = validate(blockSchema, request.body).decline_pending;
    await blockPlayer(db, request.player.id, pathId(request), { declinePending });
    return reply.code(204).send();
  });

  app.delete('/blocks/:id', async (request, reply) => {
    await unblockPlayer(db, request.player.id, pathId(request));
    return reply.code(204).send();
  });
};
