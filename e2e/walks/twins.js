import { LONG_NAME, LONG_VENUE } from '../support/busy-player.js';
import { inOrder, tapping } from '../support/steps.js';
import { bothRecord } from '../support/twins.js';

const player = async ({ players }) => {
  const [maya, tom, long] = await players('Maya Lind', 'Tom Berg', LONG_NAME);
  const venue_id = (await long.addVenue({ name: LONG_VENUE })).id;
  await bothRecord(maya, tom, { day: 10 });
  await bothRecord(maya, tom, { day: 11, recorder_games: 2 });
  await maya.approve((await bothRecord(maya, long, { day: 12, venue_id })).tomsCopy, {});
  for (const day of [21, 22, 23]) await tom.record(maya, { played_on: `2019-05-${day}` });

  const corrected = await tom.correct(await maya.record(tom), { opponent_games: 2 });
  const edited = await maya.edit(corrected, { opponent_games: 2 });
  await tom.decline(await tom.withdraw(await tom.correct(edited, { played_on: '2024-05-03' })));
  return maya;
};

const at = path => phone => phone.open(path);

export default {
  player,
  stops: {
    'MatchDetailScreen, declined': tapping(/^Tom Berg declined/, 'Keep it in my record'),
    ApproveManyScreen: inOrder(at('confirm'), tapping('Approve 3 results')),
    'ApproveManyScreen, done': tapping('Approve 3 results', 'Back to Home'),
    SettleTwinsScreen: inOrder(at('recorded-by-both'), tapping('Same match for these 2')),
    'MatchDetailScreen, twins that differ': tapping(/^Open: .*scores differ/, 'We played twice'),
    'MatchDetailScreen, a validated twin': tapping('Back', /^Open: .*12 Jun/, 'We played twice'),
    'MatchDetailScreen, a rematch': tapping('We played twice', /^One of you said/),
  },
};
