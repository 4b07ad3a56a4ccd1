import { guestKey } from '../../../../../rules/guests.js';
import { FORMER_PLAYER } from '../../../../../rules/imports.js';
import { DELETED_PLAYER } from '../../../../../rules/players.js';
import { guestSchema } from '../../../../../rules/schemas/guests.js';
import { validate } from '../../../../../rules/schemas/validate.js';
import { tidyLine } from '../../../../../rules/text.js';
import { attempt, Problem, quoted, shortened } from './problem.js';
import { refuseRetirement, refuseWalkover } from './scores.js';

// "[3]" or "[9/16]", which would make one professional a new guest in each tournament.
const SEEDING = /\[(\d+(\/\d+)?|q|wc|ll)\]|\(\d+(\/\d+)?\)(?=.)/gi;
const VERSUS = /^\s*(v|vs)\.? /;
const RESULT_IN_NAME =
  /^(beat|bt|def|lost to|drew with)\.? |^(Beat|Lost to) |\(([WL]|[Ww]on|[Ll]ost)\)$/;
const NOBODY = /^(\P{L}*|n\/a|tb[acd]|ditto|same|none|null|nan|#[a-z/0]+[!?]?)$/iu;
const REMARK = /\(([^()]*)\)$|^(bye|w\/o|walkover)$/i;

const requireGuestName = (name, isExport) => {
  if (!name || (!isExport && NOBODY.test(name))) {
    throw new Problem("There is no opponent. Add the opponent's name.");
  }
  if (!isExport) {
    const [remark = ''] = REMARK.exec(name) ?? [];
    refuseWalkover(remark);
    refuseRetirement(remark);
    if (RESULT_IN_NAME.test(name)) {
      throw new Problem(`${quoted(name)} holds a result. Move that to a column of its own.`);
    }
    if (name.includes('\uFFFD')) {
      throw new Problem(
        `Letters of ${quoted(name)} were lost. Save the file as .xlsx or CSV UTF-8.`,
      );
    }
  }
  try {
    validate(guestSchema, { guest_name: name });
  } catch ({ errors: [reason] }) {
    throw new Problem(`${reason} Change the opponent ${quoted(name)}.`);
  }
};

/**
 * A person in a cell: `{ name, key, problem }`, with a problem if they could not be a guest. The
 * names in the app's own export are taken as they stand.
 */
export const readName = (text, isExport) => {
  const written = tidyLine(isExport ? text : text.replace(SEEDING, '').replace(VERSUS, ''));
  const name = written === DELETED_PLAYER ? FORMER_PLAYER : written;
  const problem = attempt(() => requireGuestName(name, isExport));
  return { name: problem ? shortened(name) : name, key: guestKey(name), problem };
};
