import { guestKey } from '../../../../rules/guests.js';
import { digest } from '../../db/values.js';

/**
 * Enough of a name to tell one day's opponents apart. The name itself would stay on a linked match,
 * and outlive that player's account.
 */
export const nameHashOf = name => digest(guestKey(name)).slice(0, 4);
