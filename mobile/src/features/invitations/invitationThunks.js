import { invitationChecked } from '../../data/launch/pendingLinkSlice';
import { syncHistory } from '../../data/sync/historySync';
import { selectWaiting } from '../../data/timeline/timeline';
import { selectTwinPairs } from '../../data/timeline/twins';
import { thunk } from '../../utils/thunk';

/** Resolves to the server's reply, with the inviter's results that are `waiting`, and their `twins`. */
export const acceptInvitation = thunk('invitations/accept', async (token, tools) => {
  const reply = await tools.api.guests.acceptInvitation(token).catch(error => {
    if (error.code === 'not_found') tools.dispatch(invitationChecked({ token, dead: true }));
    throw error;
  });
  await tools.dispatch(syncHistory());
  const waiting = selectWaiting(tools.getState()).filter(
    ({ recorder_id }) => recorder_id === reply.inviter_id,
  );
  const twins = selectTwinPairs(tools.getState()).filter(
    ({ theirs }) => theirs.recorder_id === reply.inviter_id,
  );
  return { ...reply, waiting, twins };
});
