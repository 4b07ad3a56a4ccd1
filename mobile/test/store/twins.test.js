import fc from 'fast-check';

import { may } from '../../../rules/actions';
import { openCorrectionOf } from '../../../rules/matches';
import { resultOf, signUpPlayer } from '../../../server/test/support/players';
import { ApiError } from '../../src/api/ApiError';
import { approveMany, settleTwins } from '../../src/data/matches/bulkThunks';
import {
  acceptCorrection,
  approveMatch,
  rejectCorrection,
  suggestCorrection,
} from '../../src/data/matches/matchThunks';
import {
  answerPlayedTwice,
  answerSameMatch,
  suggestOwnVersion,
} from '../../src/data/matches/twinThunks';
import { saveMatch } from '../../src/data/sending/sendingThunks';
import { refresh } from '../../src/data/sync/syncThunks';
import { selectApprovable } from '../../src/data/timeline/approvable';
import { selectWaiting } from '../../src/data/timeline/timeline';
import { rematchOf, sameDayMatches, selectTwinPairs } from '../../src/data/timeline/twins';
import { newEntry, opponentFields } from '../../src/features/recording/entry';
import { openOtherPhone } from '../support/otherPhone';
import { serverForFile } from '../support/server';

const server = serverForFile();

const FAULTS = ['lost', 'reply_lost', 'reply_as_504', 'portal', 500, 502];

// Each player types a real match into one of their phones, or not at all, and may get it wrong.
const realMatch = fc.record({
  day: fc.nat(1),
  games: fc.nat(1),
  copies: fc.constantFrom([0, 2], [1, 2], [2, 0], [2, 1], [0], [2]),
  slip: fc.nat(1),
});

const step = fc.record({
  move: fc.constantFrom('record', 'record', 'sync', 'sync', 'answer', 'answer', 'answer'),
  phone: fc.nat(2),
  pick: fc.nat(999),
  fault: fc.constantFrom(...FAULTS, ...FAULTS.map(() => null), null, null),
  writesOnly: fc.boolean(),
});

/** Every answer that an honest player could give from what one phone shows, however stale. */
const answersOn = (phone, isSame) => {
  const state = phone.getState();
  const me = phone.player.id;
  const validatedBeside = match =>
    sameDayMatches(phone.timeline(), match, me).filter(({ status }) => status === 'approved');
  const answers = [];

  const pairs = selectTwinPairs(state);
  for (const pair of pairs) {
    const { own, theirs } = pair;
    if (!isSame(own, theirs)) {
      answers.push(['twice', answerPlayedTwice(pair)]);
      continue;
    }
    const aboutTwins = rematchOf(validatedBeside(theirs));
    answers.push(['same', answerSameMatch({ ...pair, aboutTwins })]);
    const differs =
      own.recorder_games !== theirs.opponent_games || own.opponent_games !== theirs.recorder_games;
    if (differs && own.status !== 'approved' && may('correct', theirs, me)) {
      answers.push(['suggest', suggestOwnVersion(pair)]);
    }
  }
  const alike = pairs.filter(
    pair => pair.alike && !pair.own.unsent && isSame(pair.own, pair.theirs),
  );
  if (alike.length > 0) answers.push(['settle', settleTwins(alike)]);

  for (const match of selectWaiting(state)) {
    const validated = validatedBeside(match);
    if (match.declined || validated.some(other => isSame(match, other))) continue;
    const aboutTwins = rematchOf(validated);
    const review = { matchId: match.id, id: openCorrectionOf(match)?.id, aboutTwins };
    if (match.corrections.length === 0) {
      const correction = {
        ...resultOf(match),
        version: match.version,
        recorder_games: 2,
        opponent_games: 2,
      };
      answers.push(['correct', suggestCorrection({ matchId: match.id, ...correction })]);
    }
    if (review.id) {
      answers.push(['accept', acceptCorrection(review)], ['reject', rejectCorrection(review)]);
    } else {
      answers.push([
        'approve',
        approveMatch({ id: match.id, version: match.version, ...aboutTwins }),
      ]);
    }
  }
  const approvable = selectApprovable(state);
  if (approvable.length > 0) answers.push(['many', approveMany(approvable)]);
  return answers;
};

test('each real match ends validated once, whoever records and answers, in any order', async () => {
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map(name => signUpPlayer(server.url, { name })),
  );
  const venue = await ana.addVenue();
  const phones = [];
  for (const [player, rival] of [
    [ana, ben],
    [ana, ben],
    [ben, ana],
  ]) {
    phones.push({ ...(await openOtherPhone(server.signal.url, player)), player, rival });
  }
  const realMatchOf = new Map();
  const isSame = (a, b) => realMatchOf.get(a.id) === realMatchOf.get(b.id);
  const given = new Set();
  let year = 1950;

  const entriesOf = ({ day, games, copies, slip }, index) =>
    copies.map(on => {
      const phone = phones[on];
      const entry = {
        ...newEntry(phone.player.id, { venue }),
        ...opponentFields({ id: phone.rival.id, display_name: phone.rival.name }),
        played_on: `${year}-06-1${day}`,
        recorder_games: phone.player === ana ? 3 : games + slip,
        opponent_games: phone.player === ana ? games : 3,
      };
      realMatchOf.set(entry.id, `${year} ${index}`);
      return { phone, entry };
    });

  // A form that could not save stays open, and is saved later.
  const record = async forms => {
    if (forms.length === 0) return;
    await forms[0].phone.run(saveMatch({ entry: forms[0].entry }));
    forms.shift();
  };

  const answer = async (phone, pick) => {
    const answers = answersOn(phone, isSame);
    if (answers.length === 0) return false;
    const [name, action] = answers[pick % answers.length];
    await phone.run(action);
    given.add(name);
    return true;
  };

  const finish = async picks => {
    for (let turn = 0, idle = 0; idle < 2 * phones.length; turn += 1) {
      expect(turn).toBeLessThan(200);
      const phone = phones[turn % phones.length];
      await phone.catchUp();
      idle = (await answer(phone, picks[turn % picks.length] + turn)) ? 0 : idle + 1;
    }
  };

  const play = async (played, steps) => {
    year += 1;
    const forms = played.flatMap(entriesOf);
    for (const { move, phone, pick, fault, writesOnly } of steps) {
      server.signal.set(request => (writesOnly && request.startsWith('GET') ? null : fault));
      const moves = {
        record: () => record(forms),
        sync: () => phones[phone].run(refresh()),
        answer: () => answer(phones[phone], pick),
      };
      await moves[move]().catch(error => expect(error).toBeInstanceOf(ApiError));
    }
    server.signal.clear();
    while (forms.length > 0) await record(forms);
    await finish(steps.map(({ pick }) => pick));

    const onServer = await ana.matches();
    expect(onServer.map(({ id, status }) => `${realMatchOf.get(id)} ${status}`).sort()).toEqual(
      [...new Set(realMatchOf.values())].map(real => `${real} approved`).sort(),
    );
    for (const phone of phones) expect(phone.timeline()).toEqual(onServer);
  };

  const played = fc.array(realMatch, { minLength: 2, maxLength: 4 });
  const steps = fc.array(step, { minLength: 30, maxLength: 45 });
  await fc.assert(fc.asyncProperty(played, steps, play), {
    seed: 20270107,
    numRuns: 20,
    endOnFailure: true,
  });
  expect([...given].sort().join(' ')).toBe(
    'accept approve correct many reject same settle suggest twice',
  );
});
