// A match's history in words, for the player who reads it.

import { changedFields, RESULT_FIELDS } from '../../../../rules/matches';

const nameOf = (player, me) => (player.id === me ? 'you' : player.display_name);

/** The edits and corrections of a match in the order in which they were made. */
export const stepsOf = ({ corrections, edits }) => {
  const editsAfter = count => edits.filter(edit => edit.corrections_before === count);
  return [
    ...editsAfter(0),
    ...corrections.flatMap((correction, index) => [correction, ...editsAfter(index + 1)]),
  ];
};

export const isCorrection = step => 'state' in step;

/** True where the edit that closed a correction made the very changes that it asked for. */
export const isTakenUp = (match, correction) => {
  const steps = stepsOf(match);
  const edit = correction.closed_by === 'edit' && steps[steps.indexOf(correction) + 1];
  return Boolean(edit) && changedFields(correction, edit, RESULT_FIELDS).length === 0;
};

const ENDINGS = {
  review: 'Rejected',
  withdrawal: 'Withdrawn',
  edit: 'Overtaken by an edit',
  approval: 'Overtaken by an approval',
  decline: 'Overtaken by a decline',
  deletion: 'Closed when an account was deleted',
};

/** How a correction stands. Release 0.1.0 did not store what closed one without a review. */
export const endingOf = (match, correction) => {
  if (correction.state === 'open') return 'Waiting for review';
  if (correction.state === 'accepted') return 'Accepted';
  if (isTakenUp(match, correction)) return 'Taken up in an edit';
  return ENDINGS[correction.closed_by] ?? 'Closed';
};

export const recordedBy = (match, me) => `Recorded by ${nameOf(match.recorder, me)}`;

export const headingOf = (match, step, me) =>
  isCorrection(step)
    ? `${endingOf(match, step)} · suggested by ${nameOf(match.opponent, me)}`
    : `Edited by ${nameOf(match.recorder, me)}`;

/** The opponent's answer as it stands, unless an accepted correction has told it already. */
export const answerOf = (match, me) => {
  if (match.declined) return `Declined by ${nameOf(match.opponent, me)}`;
  if (match.status !== 'approved' || match.corrections.at(-1)?.state === 'accepted') return null;
  return `Approved by ${nameOf(match.opponent, me)}`;
};
