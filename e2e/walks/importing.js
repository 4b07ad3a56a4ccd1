import { chooseFile } from '../support/files.js';
import { inOrder, tapping } from '../support/steps.js';

const CLUB_SHEET = `Played on,Host,Visitor,Games,Venue
03/04/1985,Ray Holt,Maximiliane Featherstonehaugh,3-1,Old Mill
05/06/1985,Tom Reed,Ray Holt,3-0,Riverside Squash Club
05/07/1985,Tom Reed,Ray Holt,2-2,
05/08/1985,Tom Reed,Ray Holt,1-3,
05/09/1985,Tom Reed,Ray Holt,03-Jan,
05/10/1985,Ray Holt,Zoë Müller,w/o,
05/11/1985,Tom Reed,Zoë Müller,3-0,`;

const choosing = content => phone => chooseFile(phone, content, { name: 'Club ladder 1985.csv' });

export default {
  player: async ({ players }) => {
    const [ray] = await players('Ray Holt');
    await ray.addVenue();
    return ray;
  },
  stops: {
    ImportScreen: tapping('Settings', /^Import matches/, 'Choose a file'),
    'ImportScreen, refused': inOrder(choosing('%PDF-1.7'), tapping(/was not read$/)),
    'ImportScreen, columns': inOrder(choosing(CLUB_SHEET), tapping('Which column is which?')),
    ColumnSheet: tapping(/^Host/, 'What is in Host?'),
    'ImportScreen, name': tapping(
      /^First player/,
      /^Visitor/,
      /^Opponent,/,
      'Show the preview',
      /^Ray Holt/,
    ),
    'ImportScreen, dates': tapping(/^Ray Holt/, 'Which day is 03/04/1985?'),
    'ImportScreen, preview': tapping(/^3 April 1985/, '4 matches to add'),
    RowsSheet: tapping(/^2 rows with a problem/, /marks a walkover/),
    'ImportScreen, venues': tapping('Close', /^Venues, /, 'Back to the preview'),
    'ImportScreen, done': tapping('Back', 'Import 4 matches', /^Imported 4/),
  },
};
