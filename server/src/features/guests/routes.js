import {
  guestLinkSchema,
  guestSchema,
  linkSchema,
  renameSchema,
  tokenSchema,
  unlinkSchema,
} from '../../../../rules/schemas/guests.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { perHour } from '../../http/limits.js';
import { withAccountLocked } from '../../players/locks.js';
import { acceptInvitation, createInvitation, previewInvitation } from './invitations.js';
import { linkGuest, linkMatches, unlinkGuest } from './linking.js';
import { listLinks } from './links.js';
import { listOpenInvitations, revokeInvitations } from './open-invitations.js';
import { renameGuest } from './renaming.js';

const limited = { config: { rateLimit: perHour(300) } };
// Counted by network address, behind which a whole club may be signing up.
const open = { config: { access: 'open', rateLimit: perHour(1000) } };

export const guestRoutes = (app, { db, settings }) => {
  /** The handler of a change that may cover a whole career. */
  const longWrite =
    (change, schema) =>
    async ({ player, body }) => {
      const request = validate(schema, body);
      return db.longWrite(lane => change(lane, player.id, request, settings));
    };

  app.post('/matches/link', longWrite(linkMatches, linkSchema));
  app.post('/guests/link', limited, longWrite(linkGuest, guestLinkSchema));
  app.post('/guests/unlink', limited, longWrite(unlinkGuest, unlinkSchema));
  app.post('/guests/rename', limited, longWrite(renameGuest, renameSchema));

  app.get('/guests/handovers', async ({ player }) => ({
    invitations: await listOpenInvitations(db, player.id),
    links: await listLinks(db, player.id),
  }));

  app.post('/invitations', limited, async ({ player, body }, reply) => {
    const { guest_name } = validate(guestSchema, body);
    return reply.code(201).send(await createInvitation(db, player.id, guest_name));
  });

  app.post('/invitations/revoke', async ({ player, body }, reply) => {
    const { guest_name } = validate(guestSchema, body);
    await withAccountLocked(db, player.id, trx => revokeInvitations(trx, player.id, guest_name));
    return reply.code(204).send();
  });

  app.post('/invitations/preview', open, async ({ body }) =>
    previewInvitation(db, validate(tokenSchema, body).token),
  );

  app.post('/invitations/accept', limited, longWrite(acceptInvitation, tokenSchema));
};
