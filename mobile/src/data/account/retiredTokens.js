// Signing out works with no signal. The token is then put aside, for nothing but telling the server.

import { readRetiredTokens, saveRetiredTokens } from '../../services/tokenStorage';
import { createMutex } from '../../utils/mutex';
import { thunk } from '../../utils/thunk';

const inTurn = createMutex();

const update = change => inTurn(async () => saveRetiredTokens(change(await readRetiredTokens())));

export const retireToken = token => update(tokens => [...tokens, token]);

/** Resolves to whether none is left. */
export const revokeRetiredTokens = thunk('account/revoke', async (_, { api }) => {
  try {
    for (const token of await readRetiredTokens()) {
      await api.auth.signOut(token).catch(error => {
        const isAlreadyDead = error.refused && error.status === 401;
        if (!isAlreadyDead) throw error;
      });
      await update(tokens => tokens.filter(other => other !== token));
    }
    return true;
  } catch {
    // No signal, or a locked keychain. Either passes.
    return false;
  }
});
