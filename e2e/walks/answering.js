import { busyPlayer, LONG_NAME } from '../support/busy-player.js';
import { opening, tapping } from '../support/steps.js';

export default {
  player: busyPlayer,
  stops: {
    InboxScreen: tapping(/^Inbox, /, /new results to confirm, From Tom/, /^Correction suggested/),
    'MatchDetailScreen, to confirm': tapping(/^New result to confirm.*Maximiliana/, 'Approve'),
    'ConfirmSheet, declining': tapping("I didn't play this", 'Decline'),
    'ConfirmSheet, blocking': tapping('Cancel', `Block ${LONG_NAME}`, 'Only block'),
    SuggestCorrectionScreen: tapping('Cancel', 'Suggest correction', 'Send correction'),
    'MatchDetailScreen, disputed': opening('Disputed'),
    ReviewCorrectionScreen: tapping('Review correction', 'Accept'),
    EditMatchScreen: tapping('Back', 'Edit', 'Edit match'),
    'ConfirmSheet, deleting': tapping('Back', 'Delete', 'Delete match'),
    'MatchDetailScreen, frozen': opening('Deleted player'),
    'MatchDetailScreen, a guest': opening('not on the app'),
    'OpponentSheet, linking': tapping(/^They joined/, /Egypt/),
    'ConfirmSheet, linking': tapping(/Egypt/, 'Link this match'),
  },
};
