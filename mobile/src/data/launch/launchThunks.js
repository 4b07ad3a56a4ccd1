import { thunk } from '../../utils/thunk';
import { invitationChecked, linkOpened } from './pendingLinkSlice';

export const keepLink = thunk('launch/keepLink', async (link, { dispatch, flushStorage }) => {
  dispatch(linkOpened({ ...link, openedAt: Date.now() }));
  await flushStorage();
});

export const checkInvitation = thunk('launch/checkInvitation', async ({ token }, tools) => {
  const { api, dispatch } = tools;
  try {
    dispatch(invitationChecked({ token, preview: await api.guests.previewInvitation(token) }));
  } catch (error) {
    if (error.code !== 'not_found') throw error;
    dispatch(invitationChecked({ token, dead: true }));
  }
});
