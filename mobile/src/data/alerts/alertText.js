import { ALERT_RESULT_FIELDS, isAlertKind } from '../../../../rules/alerts';
import { changedFields, rivalOf, roleOf } from '../../../../rules/matches';
import { formatDay } from '../../utils/days';
import { resultPhrase } from '../../utils/matchText';

/**
 * An alert in a sentence. `match` is the server's copy. The day is the one that the alert was
 * raised for, and its score is told only while the match still has it.
 */
export const describeAlert = (alert, match, me) => {
  const name = rivalOf(match, me).display_name;
  // The oldest alerts kept no result.
  const day = alert.played_on && formatDay(alert.played_on);
  const yourMatch = day ? `your match of ${day}` : 'your match';
  if (alert.kind === 'correction') return `${name} suggested a change to ${yourMatch}.`;
  if (alert.kind === 'rejected') return `${name} kept their version of ${yourMatch}.`;

  const stands = changedFields(alert, match, ALERT_RESULT_FIELDS).length === 0;
  return stands && isAlertKind(alert.kind)
    ? `${resultPhrase(roleOf(match, me), alert, name)} on ${day}.`
    : `About ${yourMatch} with ${name}.`;
};
