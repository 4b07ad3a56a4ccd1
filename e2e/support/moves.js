// What players do, step by step on the screens.

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { PASSWORD } from '../../server/test/support/players.js';
import { eventually } from './waiting.js';

export { PASSWORD };

export const atHome = phone => phone.role('button', 'Record match').waitFor();

/** A first launch opens on "Sign up", and a later one on "Sign in". */
export const switchTo = async (phone, mode) => {
  const choice = phone.role('tab', mode);
  if ((await choice.getAttribute('aria-selected')) !== 'true') await phone.tap(choice);
};

export const submitSignIn = async (phone, { email, password = PASSWORD }) => {
  await switchTo(phone, 'Sign in');
  await phone.type('E-mail', email);
  await phone.type('Password', password);
  await phone.tap(phone.role('button', 'Sign in'));
};

export const signIn = async (phone, player) => {
  await submitSignIn(phone, player);
  await atHome(phone);
};

export const chooseCountry = async (phone, country) => {
  await phone.tap(/^Country:/);
  await phone.type('Search countries', country);
  await phone.tap(country);
};

export const createAccount = async (phone, email) => {
  await switchTo(phone, 'Sign up');
  await phone.type('E-mail', email);
  await phone.type('Password', PASSWORD);
  await phone.tap('Create account');
};

export const signUp = async (phone, { email, name, country }) => {
  await createAccount(phone, email);
  await phone.type('Display name', name);
  if (country) await chooseCountry(phone, country);
  await phone.tap('Save profile');
  await atHome(phone);
};

export const chooseOpponent = async (phone, name) => {
  await phone.tap(/^(Choose opponent|Opponent:)/);
  await phone.type('Search players by name', name);
  await phone.tap(phone.page.getByRole('dialog').getByRole('button', { name }).first());
};

export const chooseGuest = async (phone, name) => {
  await phone.tap(/^(Choose opponent|Opponent:)/);
  await phone.tap('Not on the app');
  await phone.type('Their name', name);
  await phone.tap('Use this name');
};

export const chooseVenue = async (phone, name) => {
  await phone.tap(/^Venue:/);
  await phone.type('Search by name or city', name);
  await phone.tap(phone.page.getByRole('dialog').getByRole('button', { name }).first());
};

export const addVenue = async (phone, { name, city }) => {
  await phone.tap(/^Venue:/);
  await phone.tap('Venue not listed');
  await phone.type('Name', name);
  await phone.type('City', city);
  await phone.tap('Save venue');
  await phone.control(`Venue: ${name}, ${city}`).waitFor();
};

export const typeDate = async (phone, typed) => {
  await phone.tap(/^Date:/);
  await phone.type('Type a date', typed);
  await phone.tap(/^Use /);
};

/** Sets any score with the steppers. */
export const stepScore = async (phone, mine, theirs) => {
  for (const [side, wanted] of [
    ['My games', mine],
    ['Their games', theirs],
  ]) {
    const shown = Number((await phone.role('group', side).innerText()).match(/\d/)[0]);
    for (let step = 0; step < Math.abs(wanted - shown); step += 1) {
      await phone.tap(`${side}: one ${wanted > shown ? 'more' : 'fewer'}`);
    }
  }
};

/** Scrolls the list under the pointer until it has drawn the row. */
export const scrollTo = (phone, row) =>
  eventually(async () => {
    await phone.page.mouse.wheel(0, phone.page.viewportSize().height / 2);
    assert.equal(await row.count(), 1);
  });

export const goBack = phone => phone.tap('Back');

/** Fills in Record match, or one of its kin, with whichever parts are given. */
export const enterResult = async (phone, { opponent, guest, venue, date, score }) => {
  if (opponent) await chooseOpponent(phone, opponent);
  if (guest) await chooseGuest(phone, guest);
  if (venue) await (venue.city ? addVenue : chooseVenue)(phone, venue);
  if (date) await typeDate(phone, date);
  if (score) await stepScore(phone, ...score);
};

export const atMatch = phone => phone.sees('Recorded by');

/** From Home to the new match's own screen. */
export const recordMatch = async (phone, result) => {
  await phone.tap('Record match');
  await enterResult(phone, result);
  await phone.tap('Save');
  await atMatch(phone);
};

/** Opens the match on Home whose card begins with these words, such as "You beat Tom Berg 3-1". */
export const openMatch = async (phone, words) => {
  await phone.tap(phone.page.getByRole('button', { name: words }).first());
  await atMatch(phone);
};

export const suggestCorrection = async (phone, { note, ...result }) => {
  await phone.tap('Suggest correction');
  await enterResult(phone, result);
  if (note) await phone.type('Note (optional)', note);
  await phone.tap('Send correction');
  await phone.sees(/^Disputed · waiting for /);
};

export const openGuests = async phone => {
  await phone.tap('Settings');
  await phone.tap(/^Guests/);
};

export const atSignIn = phone => phone.role('tab', 'Sign in').waitFor();

export const signOut = async phone => {
  await phone.tap('Settings');
  await phone.offers(/^Sign out/);
  const hasUnsent = await phone.control(/^Sign out, .* unsent/).isVisible();
  await phone.tap(/^Sign out/);
  if (hasUnsent) await phone.tap('Keep and sign out');
  await atSignIn(phone);
};

/** From the Delete account screen to the last tap. */
export const confirmDeletion = async phone => {
  await phone.tap('Delete my account');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete for good');
};

export const openDeleteAccount = async phone => {
  await phone.tap('Settings');
  await phone.tap('Delete account');
};

export const deleteAccount = async phone => {
  await openDeleteAccount(phone);
  await confirmDeletion(phone);
  await phone.sees('Your account has been deleted');
};

/** Taps an export, and returns the text of the file that it hands over. */
export const exportFile = async (phone, name) => {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(name)]);
  return readFile(await download.path(), 'utf8');
};
