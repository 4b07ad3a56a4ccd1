// The steps that walks are made of.

import * as moves from './moves.js';

/** A step that taps each of these in turn, and waits for the last. */
export const tapping =
  (...names) =>
  async phone => {
    for (const name of names.slice(0, -1)) await phone.tap(name);
    await phone
      .text(names.at(-1))
      .or(phone.control(names.at(-1)))
      .first()
      .waitFor();
  };

export const inOrder =
  (...steps) =>
  async phone => {
    for (const step of steps) await step(phone);
  };

export const typing = (field, value) => phone => phone.type(field, value);

export const opening = words => async phone => {
  await phone.open();
  await phone.tap('Not Validated');
  await moves.openMatch(phone, words);
};
