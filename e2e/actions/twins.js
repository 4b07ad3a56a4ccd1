import { bothRecord } from '../support/twins.js';

const countApprovals = async player =>
  (await player.alerts()).filter(({ kind }) => kind === 'approved').length;

const openAt = async ({ phone, open }, path) => {
  await open();
  await phone.sees('Waiting for you');
  await phone.open(path);
};

const openTwins = async (scene, toms) => {
  const { tomsCopy } = await bothRecord(scene.me, scene.rival, toms);
  await openAt(scene, `match/${tomsCopy.id}`);
  return () => scene.me.match(tomsCopy);
};

export default {
  'Answer "Same match"': async scene => {
    await openTwins(scene);
    return {
      request: /^POST .*\/approve$/,
      send: 'Same match',
      done: 'Approved by both players',
      timesDone: () => countApprovals(scene.rival),
    };
  },

  'Answer "We played twice"': async scene => {
    const theirs = await openTwins(scene);
    return {
      request: /^POST .*\/rematch$/,
      send: 'We played twice',
      done: /^One of you said that you played twice/,
      timesDone: async () => (await theirs()).distinct_from.length,
    };
  },

  "Answer with one's own twin as a correction": async scene => {
    const theirs = await openTwins(scene, { recorder_games: 2 });
    return {
      request: /^POST .*\/corrections$/,
      send: 'Suggest mine as a correction',
      done: 'Disputed · waiting for Tom Berg',
      timesDone: async () => (await theirs()).corrections.length,
    };
  },

  'Answer many twins': async scene => {
    for (const day of [10, 11]) await bothRecord(scene.me, scene.rival, { day });
    await openAt(scene, 'recorded-by-both');
    return {
      request: /^POST \/matches\/settle$/,
      send: 'Same match for these 2',
      done: '2 validated',
      timesDone: async () => (await countApprovals(scene.rival)) / 2,
    };
  },

  'Answer many results': async scene => {
    for (const day of [10, 11]) await scene.rival.record(scene.me, { played_on: `2019-06-${day}` });
    await openAt(scene, 'confirm');
    return {
      request: /^POST \/matches\/approve$/,
      send: 'Approve 2 results',
      done: '2 validated',
      timesDone: async () => (await countApprovals(scene.rival)) / 2,
    };
  },

  'Withdraw a correction': async scene => {
    const match = await scene.me.correct(await scene.rival.record(scene.me));
    await scene.rival.record(scene.me, { played_on: '2019-06-10' });
    await openAt(scene, `match/${match.id}`);
    return {
      request: /^DELETE \/corrections\//,
      send: 'Withdraw correction',
      done: /^Withdrawn · suggested by you/,
      timesDone: async () => (await scene.me.match(match)).version - match.version,
    };
  },

  'Keep a declined match': async scene => {
    const match = await scene.rival.decline(await scene.me.record(scene.rival));
    await openAt(scene, `match/${match.id}`);
    return {
      request: /^POST .*\/keep$/,
      send: 'Keep it in my record',
      done: /and you kept it/,
      timesDone: async () => (await scene.me.match(match)).kept,
    };
  },
};
