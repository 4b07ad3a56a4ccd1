import { thunk } from '../../utils/thunk';
import { sendOutbox } from '../sending/sendingThunks';
import { profileReceived, selectProfile } from '../session/sessionSlice';

/** The player's profile, or null before they have set one up. */
export const fetchProfile = api =>
  api.profile.get().catch(error => {
    if (error.code !== 'no_profile') throw error;
    return null;
  });

export const refreshProfile = thunk('profile/refresh', async (_, { api, dispatch, getState }) => {
  const held = selectProfile(getState());
  const profile = await fetchProfile(api);
  // A save that finished meanwhile is newer than this reply.
  if (selectProfile(getState()) === held) dispatch(profileReceived(profile));
});

export const saveProfile = thunk('profile/save', async (values, { api, dispatch }) => {
  const { display_name, country, region, home_venue_id, visibility } = values;
  const body = { display_name, country, region, home_venue_id, visibility };
  // The home venue may be a new one that still waits in the outbox.
  if (home_venue_id) await dispatch(sendOutbox());
  dispatch(profileReceived(await api.profile.save(body)));
});
