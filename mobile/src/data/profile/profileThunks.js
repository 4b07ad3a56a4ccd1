import { changedFields } from '../../../../rules/matches';
import { thunk } from '../../utils/thunk';
import { findOut } from '../requests/findOut';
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
  if (selectProfile(getState()) === held) dispatch(profileReceived(profile));
  // A save finished meanwhile, and there is no telling which of the two is newer.
  else await dispatch(refreshProfile()).unwrap();
});

/** Runs a write after which the profile holds `fields`, and looks there if its reply is lost. */
export const writeToProfile = (tools, fields, write) =>
  findOut(tools, write, {
    refresh: () => tools.dispatch(refreshProfile()).unwrap(),
    selectDone: state => {
      const profile = selectProfile(state);
      return profile && changedFields(profile, fields, Object.keys(fields)).length === 0;
    },
  });

/** Sends only these fields, so it never undoes what another phone has changed. */
export const saveProfile = thunk('profile/save', async (changes, tools) => {
  const { api, dispatch, getState } = tools;
  // The home venue may be a new one that still waits in the outbox.
  if (changes.home_venue_id) await dispatch(sendOutbox());
  const send = selectProfile(getState()) ? api.profile.change : api.profile.setUp;
  await writeToProfile(tools, changes, async () => dispatch(profileReceived(await send(changes))));
});
