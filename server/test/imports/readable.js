// Files as people keep them. Each holds the same two matches of Ann Archer's: on 4 March 1985 she beat
// Zoë Müller 3-1, and on 14 March she lost 2-3 to Tom Reed.

import iconv from 'iconv-lite';

import { workbook } from './files.js';

export const BOTH_MATCHES = ['1985-03-04 Zoë Müller 3-1', '1985-03-14 Tom Reed 2-3'];

const [FOURTH, FOURTEENTH] = [new Date('1985-03-04'), new Date('1985-03-14')];

const scored = (headings, win, loss) =>
  `Date,Opponent,${headings}\n1985-03-04,Zoë Müller,${win}\n1985-03-14,Tom Reed,${loss}`;

const dated = (first, second) =>
  `Date;Opponent;Score\n${first};Zoë Müller;3-1\n${second};Tom Reed;2-3`;

const each = (make, lists) =>
  Object.fromEntries(lists.map(list => [list.join(' | '), make(...list)]));

export const PERSONAL_SHEETS = {
  ...each(scored, [
    ['Result', 'Won 3-1', 'Lost 3-2'],
    ['Result', '3-1 W', '2-3 (L)'],
    ['Result', 'won by 3 games to 1', 'lost 3 to 2'],
    ['Score', '3 x 1', '2 − 3'],
    ['Score', "'3-1", '="2-3"'],
    ['Score', '３－１', '２：３'],
    ['Score (them-me)', '1-3', '3-2'],
    ['Score', '"3-1 (11-9, 8-11, 11-5, 12-10) 48m"', '9-11 11-4 11-7 6-11 12-14 (2-3)'],
    ['Score', '"11-10 (3-1), 8-11, 11-5, 11-2"', '15-9 14-17 15-12 8-15 14-15'],
    ['Score', '11-09/08-11/11-05/11-02', '9:11 11:4 11:7 6:11 2:11'],
    ['W/L,Games,Scores', 'W,3-1,11-9 8-11 11-5 11-2', 'L,3-2,11-9 4-11 7-11 11-6 11-2'],
    ['Game 1,Game 2,Game 3,Game 4,Game 5', '9-1,2-9,9-3,9-4,', '9-1,2-9,9-3,4-9,8-10'],
    ['G1,G2,G3,G4,G5', '9-1,2-9,9-3,9-4,0-0', '9-1,2-9,9-3,4-9,8-10'],
    ['Score,,,,', '9-1,2-9,9-3,9-4,-', '9-1,2-9,9-3,4-9,8-10'],
    ['Score,', '3,1', '2,3'],
    ['For,Against', '3,1', '2,3'],
    ['Against,For', '1,3', '3,2'],
    ['Me,Them', '3.0,1.0', '2.0,3.0'],
    ['Won,Lost,Points', '3,1,6', '2,3,3'],
    ['Score,Opponent score', '3,1', '2,3'],
    ['Score,Points', '3-1,5-2', '2-3,3-4'],
    ['Outcome,Score', '✓,3-1', '✗,3-2'],
    ['Result,Score', 'Y,3-1', 'N,3-2'],
    ['Score,Notes', '3 v 1,Lost my serve', '3-2,lost'],
    [
      'G1 me,G1 opp,G2 me,G2 opp,G3 me,G3 opp,G4 me,G4 opp,G5 me,G5 opp',
      '9,1,2,9,9,0,9,4,,',
      '9,1,2,9,9,3,4,9,8,10',
    ],
    ['Won?,Score', 'Yes,3-1', 'No,3-2'],
    ['Won,Lost,Score', 'x,,3-1', ',x,3-2'],
    ['Win,Loss,Score', '1,0,3-1', '0,1,3-2'],
    ['How did it go,Score', 'W,3-1', 'L,3-2'],
    ['Status,Score', 'Won,3-1', 'Lost,3-2'],
    ['Winner,Score', 'Me,3-1', 'Tom,3-2'],
    ['Winner,Score', 'Ann,3-1', 'Tom Reed,2-3'],
    ['Score,Court,Notes', '3-1,2,She has just retired from teaching', '2-3,4,"Close,\nand long"'],
  ]),
  ...each(dated, [
    ['Monday, March 4, 1985', 'Thursday, March 14, 1985'],
    ['3/4/1985 7:30:00 PM', '3/14/1985 18:05'],
    ['1985-03-04T23:30:00-05:00', '1985-03-14 00:00:00'],
    ['19850304', '19850314'],
    ['04. Mrz 85', 'Donnerstag, 14. März 1985'],
    ['4 mars 1985', 'jeu. 14 mars 85'],
    ['lunes, 4 de marzo de 1985', '14-mar-85'],
    ['segunda-feira, 4 de março de 1985', '14/mar./85'],
    ['4 mrt 1985', '14 maart 1985'],
    ['4 marca 1985 r.', '14.III.1985'],
    ['4 марта 1985 г.', '14. 3. 1985'],
    ['1985年3月4日', '1985. 03. 14.'],
    ['٤ مارس ١٩٨٥', '١٤/٣/١٩٨٥'],
  ]),
  'German Excel': iconv.encode(
    'Datum;Gegner;S/N;Ergebnis\r\n04.03.1985;Zoë Müller;S;3:1\r\n14.03.1985;Tom Reed;N;3:2\r\n',
    'cp1252',
  ),
  'French LibreOffice, where D is a defeat':
    '"Date";"Adversaire";"Résultat";"Score"\n04/03/85;"Zoë Müller";"V";"3/1"\n14/03/85;"Tom Reed";"D";"3/2"',
  'Spanish Google Sheets':
    'Fecha,Rival,Resultado,Marcador\r\n4/3/1985,Zoë Müller,G,3 a 1\r\n14/3/1985,Tom Reed,P,3 a 2',
  'Dutch Numbers, where V is a defeat':
    'Tabel 1\nDatum;Tegenstander;W/V;Uitslag\n04-03-1985;Zoë Müller;W;3-1\n14-03-1985;Tom Reed;V;3-2\n;;;',
  'Chinese headings':
    '\uFEFF日期,对手,结果,比分\n1985/3/4,Zoë Müller,胜,3:1\n1985/3/14,Tom Reed,负,3:2',
  "Excel's Unicode text": iconv.encode(
    scored('Score', '3-1', '2-3').replaceAll(',', '\t'),
    'utf16',
  ),
  'more commas than semicolons':
    'sep=;\nDate;Opponent;Score\nMar 4, 1985;Zoë Müller;9-1, 2-9, 9-3, 9-4\nMar 14, 1985;Tom Reed;9-1, 2-9, 9-3, 4-9, 5-9',
  'spaces around quoted cells':
    'Date, Opponent, Score\n"Mar 4, 1985", "Zoë Müller" , "3-1"\n"Mar 14, 1985", "Tom Reed", 2-3',
  'details above the table': `Player,Ann Archer,Date,2019-01-01\nClub,Old Mill\n\n${scored('Score', '3-1', '2-3')}`,
  'headings on two rows':
    'Date,Opponent,Games,\n,,Me,Them\n1985-03-04,Zoë Müller,3,1\n1985-03-14,Tom Reed,2,3',
  'a second table in another order':
    'Date,Opponent,For,Against\n1985-03-04,Zoë Müller,3,1\n\nDate,Opponent,Against,For\n1985-03-14,Tom Reed,3,2',
  'a date in three columns':
    'Year,Month,Day,Name,Score\n1985,3,4,Zoë Müller,3-1\n1985,March,14,Tom Reed,2-3',
  'a column of years':
    'Year,Date,Day,Opponent,Score\n1985,4 Mar,Mon,Zoë Müller,3-1\n1985,14 Mar,Thu,Tom Reed,2-3',
  'a name in two columns':
    'Date,First name,Surname,Score\n1985-03-04,Zoë,Müller,3-1\n1985-03-14,Tom,Reed,2-3',
  'a form with a timestamp':
    'Timestamp,Date played,Opponent,Score\n1/2/2020 10:00:00,1985-03-04,Zoë Müller,3-1\n1/2/2020 10:01:00,1985-03-14,Tom Reed,2-3',
  "a professional's record":
    'Date,Tournament,Round,Player,Opponent,Country,W/L,Score\n04 Mar 1985,Open,QF,A. Archer,[3] Zoë Müller,GER,W,"11-9, 8-11, 11-5, 11-2 (41m)"\n14 Mar 1985,Open,SF,A. Archer,Tom Reed [9/16],ENG,L,"11-9, 4-11, 7-11, 11-6, 11-2 (77m)"',
  'a sheet for each season, after a cover': workbook({
    About: [['My squash'], ['Kept since 1985']],
    Spring: [
      [],
      [null, 'Date', 'Opponent', 'Won', 'Score'],
      [null, FOURTH, 'Zoë Müller', true, '3-1'],
    ],
    Summer: [
      ['Opponent', 'Date', 'For', 'Against'],
      ['Tom Reed', new Date('1985-03-14T19:30Z'), 2, 3],
    ],
    Summary: [
      ['Opponent', 'Played', 'Won', 'Lost'],
      ['Tom Reed', 1, 0, 1],
    ],
  }),
};

const between = (headings, first, second) =>
  `Date,${headings}\n1985-03-04,${first}\n1985-03-14,${second}`;

export const CLUB_SHEETS = {
  ...each(between, [
    ['Player 1,Player 2,Score', 'Zoë Müller,Ann Archer,1-3', 'Tom Reed,ANN  ARCHER,3-2'],
    ['Home,Result,Away', 'Ann Archer,3 - 1,Zoë Müller', 'Tom Reed,3 - 2,Ann Archer'],
    ['Player A,Games,Player B,Games', 'Zoë Müller,1,Ann Archer,3', 'Ann Archer,2,Tom Reed,3'],
    ['Name,Score,Name,Score', 'Zoë Müller,1,Ann Archer,3', 'Ann Archer,2,Tom Reed,3'],
    [
      'Away player,Away games,Home player,Home games',
      'Zoë Müller,1,Ann Archer,3',
      'Ann Archer,2,Tom Reed,3',
    ],
    [
      'Player 1,Player 2,Winner,Score',
      'Zoë Müller,Ann Archer,Ann Archer,3-1',
      'Ann Archer,Tom Reed,Reed,2-3',
    ],
    [
      'Loser,Winner,Winner games,Loser games',
      'Zoë Müller,Ann Archer,3,1',
      'Ann Archer,Tom Reed,3,2',
    ],
    [
      'Winner,Loser,Score',
      '"Archer, Ann",Zoë Müller,9-1 2-9 9-3 9-4',
      'Tom Reed,"Archer, Ann",2-3',
    ],
    ['Player,,Opponent,Score', 'Ann Archer,bt,Zoë Müller,3-1', 'Ann Archer,lost to,Tom Reed,3-2'],
    ['Challenger,Defender,Score', 'Zoë Müller,Ann Archer,1-3', 'Ann Archer,Tom Reed,2-3'],
    [
      'Home team,Away team,String,Home player,Away player,Games,Points',
      'Mill 1,Park 2,1,Ann Archer,Zoë Müller,3-1,4-1',
      'Park 2,Mill 1,1,Tom Reed,Ann Archer,3-2,4-2',
    ],
  ]),
  'a box league workbook': workbook({
    'Box 1': [
      ['Spring boxes'],
      ['Date', 'Player 1', 'Score 1', 'Score 2', 'Player 2'],
      [FOURTH, 'Ann Archer', 3, 1, 'Zoë Müller'],
      [FOURTEENTH, 'Tom Reed', 3, 2, 'Ann Archer'],
    ],
  }),
};
