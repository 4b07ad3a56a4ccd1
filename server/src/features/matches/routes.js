import { linkSchema } from '../../../../rules/schemas/guests.js';
import { correctionSchema, matchSchema, versionSchema } from '../../../../rules/schemas/matches.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { pathId } from '../../http/input.js';
import { cursorFor, pageRequest } from '../../http/paging.js';
import { withAccountLocked } from '../../players/locks.js';
import { countUnread, markMatchRead } from '../inbox/alerts.js';
import {
  approveMatch,
  declineMatch,
  reviewCorrection,
  suggestCorrection,
  undeclineMatch,
} from './confirmation.js';
import { changesSince, syncValue } from './feed.js';
import { requireMatch } from './guards.js';
import { HISTORY_CURSOR, historyPage } from './history.js';
import { jsonWithMatches } from './match-json.js';
import { deleteMatch, editMatch, linkMatches, recordMatch } from './recording.js';

const sendSaved = (reply, { match, isNew }) => reply.code(isNew ? 201 : 200).send(match);

const versionOf = request => validate(versionSchema, request.body).version;

export const matchRoutes = (app, { db, epoch }) => {
  // `player.seq` was read with the token, before the page, so the feed repeats rather than skips.
  const listJson = async (player, query) => {
    const { rows, after } = await historyPage(db, player.id, pageRequest(query, HISTORY_CURSOR));
    return jsonWithMatches(rows, { next: cursorFor(after), sync: syncValue(epoch, player.seq) });
  };

  const feedJson = async (player, { since }) => {
    const { matches, removed, sync, more } = await changesSince(db, epoch, player, since);
    const unread = await countUnread(db, player.id);
    return jsonWithMatches(matches, { removed, sync, more, unread });
  };

  app.get('/matches', async ({ player, query }, reply) => {
    reply.type('application/json; charset=utf-8');
    return query.since === undefined ? listJson(player, query) : feedJson(player, query);
  });

  app.post('/matches', async ({ player, body }, reply) =>
    sendSaved(reply, await recordMatch(db, player.id, validate(matchSchema, body))),
  );

  app.post('/matches/link', async ({ player, body }) => {
    const { opponent_id, match_ids } = validate(linkSchema, body);
    return { linked: await linkMatches(db, player.id, opponent_id, match_ids) };
  });

  app.get('/matches/:id', async request => requireMatch(db, pathId(request), request.player.id));

  app.patch('/matches/:id', async request =>
    editMatch(db, request.player.id, pathId(request), versionOf(request), request.body),
  );

  app.delete('/matches/:id', async (request, reply) => {
    await deleteMatch(db, request.player.id, pathId(request));
    return reply.code(204).send();
  });

  app.post('/matches/:id/approve', async request =>
    approveMatch(db, request.player.id, pathId(request), versionOf(request)),
  );

  app.post('/matches/:id/corrections', async (request, reply) => {
    const matchId = pathId(request);
    const proposal = validate(correctionSchema, request.body);
    return sendSaved(reply, await suggestCorrection(db, request.player.id, matchId, proposal));
  });

  for (const action of ['accept', 'reject']) {
    app.post(`/corrections/:id/${action}`, async request =>
      reviewCorrection(db, request.player.id, pathId(request), action),
    );
  }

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
