import {
  acceptanceSchema,
  approvalSchema,
  bulkApprovalSchema,
  correctionSchema,
  newMatchSchema,
  rematchSchema,
  twinPairsSchema,
  versionSchema,
} from '../../../../rules/schemas/matches.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { pathId } from '../../http/input.js';
import { withAccountLocked } from '../../players/locks.js';
import { markMatchRead } from '../inbox/alerts.js';
import { approveMatch } from './approval.js';
import { approveMatches, settleTwins } from './bulk.js';
import {
  acceptCorrection,
  rejectCorrection,
  suggestCorrection,
  withdrawCorrection,
} from './corrections.js';
import { declineMatch, keepMatch, undeclineMatch } from './declining.js';
import { requireMatch } from './guards.js';
import { deleteMatch, editMatch, recordMatch } from './recording.js';
import { markRematch } from './twins.js';

const sendSaved = (reply, { match, isNew }) =>
  reply
    .code(isNew ? 201 : 200)
    .type('application/json; charset=utf-8')
    .send(match);

const versionOf = request => validate(versionSchema, request.body).version;

export const matchRoutes = (app, { db, settings }) => {
  app.post('/matches', async ({ player, body }, reply) =>
    sendSaved(reply, await recordMatch(db, player.id, validate(newMatchSchema, body), settings)),
  );

  app.get('/matches/:id', async request => requireMatch(db, pathId(request), request.player.id));

  app.patch('/matches/:id', async request =>
    editMatch(db, request.player.id, pathId(request), versionOf(request), request.body, settings),
  );

  app.delete('/matches/:id', async (request, reply) => {
    await deleteMatch(db, request.player.id, pathId(request));
    return reply.code(204).send();
  });

  app.post('/matches/:id/approve', async request => {
    const matchId = pathId(request);
    const { version, ...aboutTwins } = validate(approvalSchema, request.body);
    return approveMatch(db, request.player.id, matchId, version, aboutTwins);
  });

  app.post('/matches/approve', async ({ player, body }) =>
    approveMatches(db, player.id, validate(bulkApprovalSchema, body).matches),
  );

  app.post('/matches/settle', async ({ player, body }) =>
    settleTwins(db, player.id, validate(twinPairsSchema, body).pairs),
  );

  app.post('/matches/:id/rematch', async request => {
    const matchId = pathId(request);
    const { distinct_from } = validate(rematchSchema, request.body);
    return markRematch(db, request.player.id, matchId, distinct_from);
  });

  app.post('/matches/:id/corrections', async (request, reply) => {
    const matchId = pathId(request);
    const proposal = validate(correctionSchema, request.body);
    return sendSaved(reply, await suggestCorrection(db, request.player.id, matchId, proposal));
  });

  app.post('/corrections/:id/accept', async request =>
    acceptCorrection(
      db,
      request.player.id,
      pathId(request),
      validate(acceptanceSchema, request.body),
    ),
  );

  app.post('/corrections/:id/reject', async request =>
    rejectCorrection(db, request.player.id, pathId(request)),
  );

  app.delete('/corrections/:id', async request =>
    withdrawCorrection(db, request.player.id, pathId(request)),
  );

  app.post('/matches/:id/keep', async request => keepMatch(db, request.player.id, pathId(request)));

  app.post('/matches/:id/decline', async request =>
    declineMatch(db, request.player.id, pathId(request)),
  );

  app.delete('/matches/:id/decline', async request =>
    undeclineMatch(db, request.player.id, pathId(request)),
  );

  app.post('/matches/:id/read', async (request, reply) => {
    const playerId = request.player.id;
    const match = await requireMatch(db, pathId(request), playerId);
    await withAccountLocked(db, playerId, trx => markMatchRead(trx, playerId, match.id));
    return reply.code(204).send();
  });
};
