import { v4 as uuid } from 'uuid';

import { signUpPlayer } from '../../../server/test/support/players';
import { signOut } from '../../src/data/account/accountThunks';
import { exportRecord } from '../../src/data/account/exportThunks';
import { selectSendAgainAt } from '../../src/data/connection/connectionSlice';
import {
  discardMatch,
  saveMatch,
  saveVenue,
  sendOutbox,
} from '../../src/data/sending/sendingThunks';
import { poll } from '../../src/data/sync/syncThunks';
import { newEntry, opponentFields } from '../../src/features/recording/entry';
import { device } from '../device';
import { openStore } from '../support/phone';
import { serverForFile } from '../support/server';

const server = serverForFile();
let ana;
let ben;
let phone;
let entry;

beforeEach(async () => {
  ana = await signUpPlayer(server.url, { name: 'Ana Roy' });
  ben = await signUpPlayer(server.url, { name: 'Ben Oke' });
  phone = await openStore(server.signal.url, ana);
  await phone.catchUp();
  const kept = {
    venue: await ana.addVenue(),
    ...opponentFields({ id: ben.id, display_name: ben.name }),
  };
  entry = { ...newEntry(ana.id, kept), recorder_games: 3 };
});

afterEach(() => phone.flush());

const saveWithFault = async fault => {
  server.signal.set(() => fault);
  await phone.run(saveMatch({ entry }));
};
const reconnect = async () => {
  server.signal.clear();
  await phone.catchUp();
};
const revise = () => phone.run(saveMatch({ entry: { ...entry, opponent_games: 2 } }));

test.each(['lost', 'reply_lost', 'portal', 'text_portal', 'json_portal', 'redirect', 401])(
  'a send that ends %s stays queued and arrives once',
  async fault => {
    await saveWithFault(fault);
    expect(phone.timeline()).toMatchObject([{ unsent: true }]);
    phone = await openStore(server.signal.url);
    await reconnect();
    expect(phone.outbox()).toEqual([]);
    expect(await ben.matches()).toMatchObject([{ id: entry.id }]);
    expect(await ben.alerts()).toHaveLength(1);
  },
);

test('an edit follows a send that arrived unnoticed', async () => {
  await saveWithFault('reply_lost');
  await revise();
  await reconnect();
  expect(await ben.matches()).toMatchObject([{ opponent_games: 2, version: 2 }]);
});

test('an edit of a send that was approved meanwhile is held, and changes nothing', async () => {
  await saveWithFault('reply_lost');
  await ben.approve(await ben.match(entry));
  await revise();
  await reconnect();
  expect(phone.outbox()).toMatchObject([{ held: { code: 'already_approved' } }]);
  await phone.run(discardMatch(entry.id));
  expect(phone.timeline()).toMatchObject([{ status: 'approved', opponent_games: 0 }]);
});

test('a repeat never undoes what was changed on the server since', async () => {
  await saveWithFault('reply_lost');
  await ana.edit(await ana.match(entry), { opponent_games: 1 });
  await reconnect();
  expect(await ben.matches()).toMatchObject([{ opponent_games: 1 }]);
});

test('discarding a send that arrived unnoticed deletes it', async () => {
  await saveWithFault('reply_lost');
  await phone.run(discardMatch(entry.id));
  await reconnect();
  expect([await ben.matches(), phone.timeline(), phone.outbox()]).toEqual([[], [], []]);
});

test.each([404, 'json_portal'])(
  "a stranger's %s is no word that a discarded match is gone",
  async fault => {
    await saveWithFault('reply_lost');
    await phone.run(discardMatch(entry.id));
    server.signal.set(() => fault);
    await phone.catchUp();
    await reconnect();
    expect(await ben.matches()).toEqual([]);
  },
);

test('a refused edit leaves the queued match with its own opponent and name', async () => {
  const cas = await signUpPlayer(server.url, { name: 'Cas Wu', visibility: 'private' });
  await saveWithFault('lost');
  server.signal.set(request => request === 'POST /matches' && 503);
  await phone.catchUp();
  const edited = { ...entry, ...opponentFields({ id: cas.id, display_name: cas.name }) };
  server.signal.clear();
  await expect(phone.run(saveMatch({ entry: edited }))).rejects.toMatchObject({
    code: 'opponent_unavailable',
  });
  expect(phone.timeline()).toMatchObject([{ opponent: { id: ben.id, display_name: 'Ben Oke' } }]);
});

test('a save that fails after its form was left stays queued', async () => {
  server.signal.set(() => 500);
  await phone.run(saveMatch({ entry, isFormOpen: () => false }));
  await reconnect();
  expect(await ben.matches()).toHaveLength(1);
});

test('an export is enough to learn that the account is gone, and the queue goes with it', async () => {
  await saveWithFault('lost');
  await ana.delete('/account');
  server.signal.clear();
  await phone.dispatch(exportRecord('csv'));
  await phone.flush();
  expect([...device.storage.values()].join()).not.toContain(ana.id);
});

test.each([404, 429, 503])('a %i in the background is retried, but not at once', async status => {
  await saveWithFault('lost');
  let sends = 0;
  server.signal.set(request => request === 'POST /matches' && (sends += 1) && status);
  await phone.catchUp();
  const soFar = sends;
  await phone.run(poll());
  expect(soFar).toBeGreaterThan(0);
  expect(sends).toBe(soFar);
  await reconnect();
  expect(await ben.matches()).toHaveLength(1);
});

test('a second edit follows a first whose reply was lost', async () => {
  await saveWithFault('reply_lost');
  await revise();
  server.signal.set(request => request.startsWith('PATCH') && 'reply_as_504');
  await phone.catchUp();
  server.signal.clear();
  await phone.run(saveMatch({ entry: { ...entry, opponent_games: 1 } }));
  expect(await ben.matches()).toMatchObject([{ opponent_games: 1, version: 3 }]);
});

test('a match waits behind its own new venue, and is not refused for want of it', async () => {
  const venue = { id: uuid(), name: 'The Cellar', city: 'York', country: 'GB' };
  server.signal.set(request => request === 'POST /venues' && 500);
  await phone.run(saveVenue({ ...venue, forMatch: true }));
  await phone.run(saveMatch({ entry: { ...entry, venue, venue_id: venue.id } }));
  expect(phone.outbox().map(({ held }) => held)).toEqual([undefined, undefined]);
  await reconnect();
  expect(await ben.matches()).toMatchObject([{ venue: { name: 'The Cellar' } }]);
});

test('phones retry at different moments, and within 20 seconds', async () => {
  await saveWithFault('lost');
  server.signal.set(request => request === 'POST /matches' && 503);
  await phone.catchUp();
  const waits = [];
  for (let tries = 0; tries < 24; tries += 1) {
    await phone.run(sendOutbox());
    waits.push(selectSendAgainAt(phone.getState()) - Date.now());
  }
  const longest = waits.slice(4);
  expect(Math.max(...longest)).toBeLessThanOrEqual(20000);
  expect(Math.max(...longest) - Math.min(...longest)).toBeGreaterThan(2000);
});

test('a bug while sending is reported, and the match is kept', async () => {
  await saveWithFault('lost');
  const bug = new TypeError('undefined is not a function');
  const api = phone.dispatch((dispatch, getState, extras) => extras.api);
  jest.spyOn(api.matches, 'record').mockRejectedValue(bug);
  await reconnect();
  expect(device.crashes).toEqual([bug]);
  expect(phone.timeline()).toMatchObject([{ unsent: true, held: undefined }]);
});

test('a send that leaves while the sign-in is ending is not held as refused', async () => {
  await saveWithFault('lost');
  server.signal.clear();
  phone.dispatch((dispatch, getState, { api }) => api.setToken(null));
  await phone.catchUp();
  expect(phone.outbox().map(({ held }) => held)).toEqual([undefined]);
});

test('signing out keeps the queue, with no names, and nobody else sends it', async () => {
  await saveWithFault('lost');
  await phone.run(signOut());
  expect([...device.storage.values()].join()).not.toMatch(/Ana Roy|Ben Oke/);

  server.signal.clear();
  phone = await openStore(server.signal.url, await signUpPlayer(server.url));
  await phone.catchUp();
  expect([phone.timeline(), await ben.matches()]).toEqual([[], []]);
  await phone.run(signOut());

  phone = await openStore(server.signal.url, ana);
  await phone.catchUp();
  expect(await ben.matches()).toMatchObject([{ recorder_id: ana.id }]);
});

test('an item that cannot be read is left as it is, and hides no other', async () => {
  device.storage.set('outbox/1/damaged', '{"id":');
  await saveWithFault('lost');
  phone = await openStore(server.signal.url);
  await reconnect();
  expect(await ben.matches()).toHaveLength(1);
  expect(device.storage.get('outbox/1/damaged')).toBe('{"id":');
});
