import { selectUnsettledWrite, unsettledWriteSet } from '../session/sessionSlice';

// The player may already have waited out one whole timeout.
const QUICKLY = { timeout: 5000 };

/**
 * Runs a `write` that sets a password, and whose repeat the server would refuse with the code
 * `repeatMeets`. Once a reply to it has been lost, `tryPassword(options)` shows whether it went
 * through, and its result stands in for that reply.
 */
export const setPassword = async ({ dispatch, getState }, { write, repeatMeets, tryPassword }) => {
  try {
    const reply = await write();
    dispatch(unsettledWriteSet(null));
    return reply;
  } catch (error) {
    if (error.unknown) dispatch(unsettledWriteSet(repeatMeets));
    else if (!error.refused || error.code !== selectUnsettledWrite(getState())) throw error;

    const reply = await tryPassword(QUICKLY).catch(failure => {
      if (failure.refused) throw Object.assign(error, { seenWithout: true });
      throw error.unknown ? error : failure;
    });
    dispatch(unsettledWriteSet(null));
    return reply;
  }
};
