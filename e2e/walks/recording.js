import { busyPlayer, LONG_NAME } from '../support/busy-player.js';
import { loseSignal } from '../support/network.js';
import { inOrder, tapping, typing } from '../support/steps.js';

export default {
  player: busyPlayer,
  stops: {
    HomeScreen: tapping(/^Tom Berg recorded 5 results/),
    OpponentFilterSheet: tapping('Filter by opponent', /^Omar, Not on the app/),
    'HomeScreen, filtered': tapping(/^Tom Berg, /, /^Showing /),
    RecordMatchScreen: tapping(/^Stop filtering/, 'Record match', LONG_NAME, 'I won 3-2', 'Save'),
    OpponentSheet: inOrder(
      tapping(/^Opponent:/, 'Not on the app'),
      typing('Search players by name', 'Omar'),
      tapping(/United Arab Emirates/),
    ),
    GuestSheet: tapping('Not on the app', 'Use this name'),
    VenueSheet: tapping('Close', /^Venue:/, 'Show nearest first'),
    DateSheet: inOrder(
      tapping('Close', /^Date:/, 'Open the calendar', 'Today'),
      typing('Type a date', '3/9/1985'),
      tapping(/^That can be read two ways/),
    ),
    'ConfirmSheet, the same match': tapping('Close', 'Save', 'Open that match'),
    'ConfirmSheet, leaving': tapping('Cancel', 'Back', 'Keep editing'),
    'MatchDetailScreen, not synced': inOrder(
      tapping('Keep editing', 'Save'),
      loseSignal,
      tapping('Save', 'Save as another match', 'Discard'),
    ),
    'HomeScreen, offline': tapping('Back', 'Offline'),
  },
};
