import { guestKey } from '../../../../rules/guests';
import { rivalKey } from '../../../../rules/matches';
import { MAX_LINKED_AT_ONCE } from '../../../../rules/schemas/guests';
import { selectHistory } from '../../data/history/historySlice';
import { selectOutbox } from '../../data/outbox/outboxSlice';
import { nameRemembered } from '../../data/players/playersSlice';
import { findOut } from '../../data/requests/findOut';
import { enqueue } from '../../data/sending/queue';
import { sendOutbox } from '../../data/sending/sendingThunks';
import { syncHistory } from '../../data/sync/historySync';
import { thunk } from '../../utils/thunk';
import { selectLinks, unsentOfLink } from './guestList';
import { loadHandovers, selectHandovers } from './handoversSlice';

const storedAgainst = (state, name) => {
  const key = rivalKey({ guest_name: name });
  return selectHistory(state).filter(match => rivalKey(match) === key);
};

const catchUp = ({ dispatch }) =>
  Promise.all([syncHistory, loadHandovers].map(read => dispatch(read()).unwrap()));

/** Makes a change whose effect is then read back. It stands even if that reading fails. */
const change = async (tools, write, selectDone) => {
  const reply = await findOut(tools, write, { refresh: () => catchUp(tools), selectDone });
  await Promise.allSettled([catchUp(tools)]);
  return reply;
};

/** Gives another opponent to matches that could not be sent first. */
const readdress = (tools, items, opponent) =>
  enqueue(
    tools,
    items.map(item => ({
      ...item,
      body: { ...item.body, opponent_id: null, guest_name: null, ...opponent },
      linkedFrom: opponent.opponent_id && item.body.guest_name,
      revised: true,
      earlier: [...(item.earlier ?? []), item.body],
    })),
  );

const unsentAgainst = ({ getState }, name) =>
  selectOutbox(getState()).filter(
    ({ body }) => body?.guest_name && guestKey(body.guest_name) === guestKey(name),
  );

export const renameGuest = thunk('guests/rename', async (body, tools) => {
  const { guest_name: name, new_name: newName } = body;
  await tools.dispatch(sendOutbox());
  await change(
    tools,
    () => tools.api.guests.rename(body),
    state => storedAgainst(state, name).every(({ guest_name }) => guest_name === newName),
  );
  await readdress(tools, unsentAgainst(tools, name), { guest_name: newName });
});

/** Resolves to `{ linked, full }`: how many went to the player, and whether room ran out. */
export const linkGuest = thunk('guests/link', async ({ name, player, ids }, tools) => {
  const chosen = new Set(ids);
  const linkInBatches = async () => {
    let total = 0;
    for (let start = 0; start < ids.length; start += MAX_LINKED_AT_ONCE) {
      const { linked, remaining } = await tools.api.guests.link({
        guest_name: name,
        opponent_id: player.id,
        match_ids: ids.slice(start, start + MAX_LINKED_AT_ONCE),
      });
      total += linked;
      if (remaining > 0) return { linked: total, full: true };
    }
    return { linked: total };
  };
  const selectDone = state => {
    const stored = selectHistory(state).filter(({ id }) => chosen.has(id));
    const isDone = stored.length > 0 && stored.every(match => match.opponent_id === player.id);
    return isDone && { linked: stored.length };
  };

  await tools.dispatch(sendOutbox());
  const { linked, full } = await change(tools, linkInBatches, selectDone);
  const unsent = full ? [] : unsentAgainst(tools, name).filter(({ id }) => chosen.has(id));
  if (unsent.length > 0) tools.dispatch(nameRemembered(player));
  await readdress(tools, unsent, { opponent_id: player.id });
  return { linked: linked + unsent.length, full };
});

/** Resolves to the number of matches that came back. */
export const undoLink = thunk('guests/undoLink', async (link, tools) => {
  const { guest_name, player_id } = link;
  const unsent = unsentOfLink(selectOutbox(tools.getState()), link);
  await readdress(tools, unsent, { guest_name });

  const before = storedAgainst(tools.getState(), guest_name).length;
  const selectReturned = state => Math.max(0, storedAgainst(state, guest_name).length - before);
  const unlinked = await change(
    tools,
    async () => (await tools.api.guests.unlink({ guest_name, opponent_id: player_id })).unlinked,
    selectReturned,
  );
  // The reply to a repeated request counts none.
  return Math.max(unlinked, selectReturned(tools.getState())) + unsent.length;
});

/** Resolves to the token of a new invitation. */
export const inviteGuest = thunk('guests/invite', async (name, { api, dispatch }) => {
  await dispatch(sendOutbox());
  const { token } = await api.guests.invite(name).finally(() => {
    dispatch(loadHandovers());
  });
  return token;
});

/** Resolves to the player who accepted the invitation first, if anyone did. */
export const revokeInvitation = thunk('guests/revoke', async (name, tools) => {
  const isOfGuest = ({ guest_name }) => guestKey(guest_name) === guestKey(name);
  const lastAccepted = () =>
    selectLinks(tools.getState()).find(link => link.invited && isOfGuest(link));
  const before = lastAccepted();
  await change(
    tools,
    () => tools.api.guests.revokeInvitation(name),
    state => !selectHandovers(state).invitations.some(isOfGuest),
  );
  const after = lastAccepted();
  return after && after.linked_at !== before?.linked_at ? after.player : null;
});
