/** Maya and Tom, who have one validated match behind them, so their pickers have something in them. */
export const regulars = async ({ players }) => {
  const [maya, tom] = await players('Maya Lind', 'Tom Berg');
  const first = await tom.approve(await maya.record(tom, { played_on: '2020-01-10' }));
  return { maya, tom, venue_id: first.venue_id };
};

/** The games of each match that a player has on the server, newest first, recorder's first. */
export const scoresOf = async player =>
  (await player.matches()).map(match => `${match.recorder_games}-${match.opponent_games}`);

export const alertKindsOf = async player => (await player.alerts()).map(({ kind }) => kind);
