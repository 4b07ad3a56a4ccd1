/** Every kind of alert, with its words for one and for several. One that `asks` wants an answer. */
export const ALERT_KINDS = {
  new_result: { title: 'New result to confirm', many: 'new results to confirm', asks: true },
  correction: { title: 'Correction suggested', many: 'corrections suggested', asks: true },
  approved: { title: 'Result approved', many: 'results approved', asks: false },
  rejected: { title: 'Correction rejected', many: 'corrections rejected', asks: true },
};

const UNKNOWN_KIND = { title: 'Match update', many: 'match updates', asks: false };

export const isAlertKind = kind => Object.keys(ALERT_KINDS).includes(kind);

/** A phone may be older than its server, and so meet a kind that is not listed. */
export const alertKindOf = ({ kind }) => (isAlertKind(kind) ? ALERT_KINDS[kind] : UNKNOWN_KIND);

/** What an alert keeps of its match, as that stood when the alert was raised. */
export const ALERT_RESULT_FIELDS = ['played_on', 'recorder_games', 'opponent_games'];
