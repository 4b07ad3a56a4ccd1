import { blockSchema } from '../../../../rules/schemas/blocks.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { pathId } from '../../http/input.js';
import { listBlocked } from '../../players/blocks.js';
import { blockPlayer, unblockPlayer } from './blocking.js';

export const blockRoutes = (app, { db }) => {
  app.get('/blocks', async ({ player }) => ({ players: await listBlocked(db, player.id) }));

  app.put('/blocks/:id', async (request, reply) => {
    const declinePending = validate(blockSchema, request.body).decline_pending;
    const block = using =>
      blockPlayer(using, request.player.id, pathId(request), { declinePending });
    await (declinePending ? db.longWrite(block) : block(db));
    return reply.code(204).send();
  });

  app.delete('/blocks/:id', async (request, reply) => {
    await unblockPlayer(db, request.player.id, pathId(request));
    return reply.code(204).send();
  });
};
