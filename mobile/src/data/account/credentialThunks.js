import { thunk } from '../../utils/thunk';
import { refreshProfile, writeToProfile } from '../profile/profileThunks';
import { profileChanged } from '../session/sessionSlice';
import { setPassword } from './passwordWrites';

export const loadMailStatus = thunk(
  'account/mailStatus',
  async (_, { api }) => (await api.auth.mailStatus()).status,
);

export const requestResetCode = thunk('account/requestResetCode', (email, { api }) =>
  api.auth.requestReset(email),
);

/** Has a code mailed to a new address, given as `{ email, password }`, or else to the present one. */
export const requestEmailCode = thunk('account/requestEmailCode', (values, { api }) =>
  api.account.requestCode(values),
);

/** A code works once, so after a failure the profile is what tells whether an earlier try got in. */
export const confirmEmail = thunk('account/confirmEmail', async ({ code, selectDone }, tools) => {
  const { api, dispatch, getState } = tools;
  try {
    dispatch(profileChanged(await api.account.confirmEmail(code)));
  } catch (error) {
    if (!error.unanswered) await dispatch(refreshProfile());
    if (!selectDone(getState())) throw error;
  }
});

export const changePassword = thunk('account/changePassword', (values, tools) => {
  const { changePassword: change } = tools.api.account;
  return setPassword(tools, {
    write: () => change(values),
    repeatMeets: 'wrong_credentials',
    tryPassword: options => change({ ...values, password: values.new_password }, options),
  });
});

export const setReminders = thunk('account/setReminders', (reminders, tools) =>
  writeToProfile(tools, { reminders }, async () => {
    await tools.api.account.setReminders(reminders);
    tools.dispatch(profileChanged({ reminders }));
  }),
);
