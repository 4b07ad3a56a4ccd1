import { rivalOf, roleOf } from '../../../../rules/matches';
import { formatDay } from '../../utils/days';
import { resultPhrase } from '../../utils/matchText';

export const ALERT_KINDS = {
  new_result: {
    title: 'New result to confirm',
    many: 'new results to confirm',
    icon: 'clipboard-check-outline',
  },
  correction: {
    title: 'Correction suggested',
    many: 'corrections suggested',
    icon: 'swap-horizontal',
  },
  approved: { title: 'Result approved', many: 'results approved', icon: 'check-decagram' },
  rejected: { title: 'Correction rejected', many: 'corrections rejected', icon: 'close-circle' },
};

/** An alert holds no words of its own, so it always shows today's names and score. */
export const describeAlert = (kind, match, me) => {
  const name = rivalOf(match, me).display_name;
  const day = formatDay(match.played_on);
  if (kind === 'correction') return `${name} suggested a change to your match of ${day}.`;
  if (kind === 'rejected') return `${name} kept their version of your match of ${day}.`;
  return `${resultPhrase(roleOf(match, me), match, name)} on ${day}.`;
};
