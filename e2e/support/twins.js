const JUNE = '2019-06-';

/** Maya and Tom have each recorded Maya's 3-1 on the `day` of one June. `toms` alters his copy. */
export const bothRecord = async (maya, tom, { day = 10, ...toms } = {}) => {
  const played_on = JUNE + day;
  const mayasCopy = await maya.record(tom, { played_on });
  const { venue_id } = mayasCopy;
  const mirrored = { played_on, venue_id, recorder_games: 1, opponent_games: 3, ...toms };
  return { mayasCopy, tomsCopy: await tom.record(maya, mirrored) };
};

export const statusesOf = async player =>
  (await player.matches()).map(({ status, declined }) => (declined ? 'declined' : status)).sort();
