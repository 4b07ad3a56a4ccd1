// What a player can read off the screens.

import assert from 'node:assert/strict';

import { eventually } from './waiting.js';

export const SAVE_FAILED = "Couldn't save — try again";

export const labelsOf = locator => locator.evaluateAll(nodes => nodes.map(node => node.ariaLabel));

export const matchCards = phone => phone.role('button', /^You (beat|lost|drew) /);

/** Waits until Home lists exactly these matches, each given as a pattern for its card. */
export const listsMatches = (phone, patterns) =>
  eventually(async () => {
    const cards = await labelsOf(matchCards(phone));
    assert.equal(cards.length, patterns.length, `Home lists:\n${cards.join('\n')}`);
    cards.forEach((card, index) => assert.match(card, patterns[index]));
  });

/** Waits for each number beside its label: a score by player, or the totals of Statistics. */
export const showsFigures = async (phone, figures) => {
  for (const [label, figure] of Object.entries(figures)) {
    await phone.role('group', `${label}: ${figure}`).waitFor();
  }
};

/** The rows of the open sheet whose labels fit. */
export const sheetRows = (phone, name) =>
  phone.page.getByRole('dialog').getByRole('button', { name });
