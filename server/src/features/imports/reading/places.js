import { guestKey } from '../../../../../rules/guests.js';
import { characterCount, fold, tidyLine } from '../../../../../rules/text.js';
import { NO_VENUE } from '../../../../../rules/venues.js';
import { digest } from '../../../db/values.js';
import { Problem, quoted } from './problem.js';

const ROLES = ['venue', 'city', 'country'];
const MAX_LENGTH = 80;
const KEY_LENGTH = 10;
const NOWHERE = ['home', 'away', 'h', 'a', 'na', 'tbc', 'tba', 'unknown', fold(NO_VENUE.name)];

const readPlace = (name, city, country) => {
  if (!fold(name) || (NOWHERE.includes(fold(name)) && !city)) return null;
  const long = [name, city].find(text => characterCount(text) > MAX_LENGTH);
  if (long)
    throw new Problem(
      `${quoted(long)} is too long for a venue. Shorten it to ${MAX_LENGTH} characters.`,
    );
  const code = /^[a-z]{2}$/i.test(country) ? country.toUpperCase().replace('UK', 'GB') : '';
  // Spellings of a venue are one on the same terms as a guest's.
  const key = digest(JSON.stringify([guestKey(name), guestKey(city), code])).slice(0, KEY_LENGTH);
  return { key, name, city: fold(city) && city, country: code };
};

/** Returns `row => place`: the venue as the file writes it, with a `key` of its own, or null. */
export const createPlaceReader = ({ cell, oncePer }) =>
  oncePer(ROLES, row => readPlace(...ROLES.map(role => tidyLine(cell(row, role).toWellFormed()))));
