/** The screen on which a match that waits for the player gets its answer. */
export const answerRoute = ({ id, status }) => [
  status === 'disputed' ? 'ReviewCorrection' : 'MatchDetail',
  { id },
];

/** The screen that asks about one pair of twins. */
export const twinRoute = ({ own, theirs }) => [
  'MatchDetail',
  { id: (theirs.status === 'approved' ? own : theirs).id },
];

/** Where the open questions about twins get their answers: one by itself, or many in a list. */
export const twinsRoute = pairs => (pairs.length === 1 ? twinRoute(pairs[0]) : ['SettleTwins']);

/** The screen that asks one of `selectQuestions`. */
export const questionRoute = ({ match, pair }) => (pair ? twinRoute(pair) : answerRoute(match));
