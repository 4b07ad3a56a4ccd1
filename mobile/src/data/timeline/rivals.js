import { createSelector } from '@reduxjs/toolkit';

import { isDeclinedBy, rivalKey, rivalOf } from '../../../../rules/matches';
import { playerTag } from '../../../../rules/players';
import { fold } from '../../../../rules/text';
import { selectPlayerId } from '../session/sessionSlice';
import { selectTimeline } from './timeline';

/** Gives each of several people with one name something that tells them apart. */
export const withTags = people => {
  const names = people.map(({ display_name }) => fold(display_name));
  const uses = new Map();
  for (const name of names) uses.set(name, (uses.get(name) ?? 0) + 1);
  return people.map((person, index) => ({
    ...person,
    tag: uses.get(names[index]) > 1 && person.id ? playerTag(person.id) : null,
  }));
};

export const taggedName = ({ display_name, tag }) =>
  tag ? `${display_name} ${tag}` : display_name;

/** Everyone the player has played, the latest first, each with a `key` and a count `played`. */
export const selectRivals = createSelector([selectTimeline, selectPlayerId], (matches, me) => {
  const rivals = new Map();
  for (const match of matches) {
    if (isDeclinedBy(match, me)) continue;
    const key = rivalKey(match, me);
    if (!rivals.has(key)) rivals.set(key, { ...rivalOf(match, me), key, played: 0 });
    rivals.get(key).played += 1;
  }
  return withTags([...rivals.values()]);
});
