import { rivalOf } from '../../../rules/matches';
import { selectUnread } from '../../src/data/alerts/alertsSlice';
import { selectProfile } from '../../src/data/session/sessionSlice';
import { selectApprovedOnly } from '../../src/features/statistics/statisticsSlice';
import { saveToken } from '../../src/services/tokenStorage';
import { device } from '../device';
import format1 from '../fixtures/phone-format-1.json';
import { openStore } from '../support/phone';

// A fixture is what a release really left on a phone. It is never rewritten: a new format adds one.
test('a phone that stored format 1 opens whole', async () => {
  device.storage = new Map(Object.entries(format1.storage));
  await saveToken(format1.keychain);
  const phone = await openStore('http://127.0.0.1');
  const state = phone.getState();
  const me = selectProfile(state);

  expect(me).toMatchObject({ display_name: 'Ana Roy', email: 'ana@example.com' });
  expect([selectUnread(state), selectApprovedOnly(state)]).toEqual([2, true]);
  expect(phone.outbox().map(({ kind }) => kind)).toEqual(['match', 'venue', 'match', 'deletion']);

  const lines = phone
    .timeline()
    .map(match =>
      [
        match.played_on,
        rivalOf(match, me.id).display_name,
        `${match.recorder_games}-${match.opponent_games}`,
        match.venue.city,
        match.held?.code ?? (match.unsent ? 'unsent' : match.status),
        ...match.corrections.map(({ note }) => note),
      ].join(', '),
    );
  expect(lines).toEqual([
    '2024-05-04, Cas Wu, 3-0, York, unsent',
    '2024-05-03, Ben Kalvø, 3-0, Leeds, opponent_unavailable',
    '2024-05-02, Ben Kalvø, 3-1, Leeds, pending',
    '2024-05-01, Ben Kalvø, 3-2, Leeds, approved, It went to five.',
    '2024-04-01, Deleted player, 3-1, Leeds, approved',
    '1985-03-14, Uncle Ray, 3-1, Leeds, pending',
  ]);
  await phone.flush();
});
