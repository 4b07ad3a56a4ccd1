/** The screen on which a match that waits for the player gets its answer. */
export const answerRoute = ({ id, status }) => [
  status === 'disputed' ? 'ReviewCorrection' : 'MatchDetail',
  { id },
];
