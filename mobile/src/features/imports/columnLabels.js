export const NOT_USED = 'Not used';

/** For each of COLUMN_ROLES: its name, and a hint where the name is not enough. */
export const COLUMN_LABELS = {
  date: ['Date'],
  opponent: ['Opponent', "In a club's sheet, the second player"],
  score: ['Score', 'Like 3-1, or 11-9, 11-4, 11-7'],
  result: ['Won or lost', 'W, L or D'],
  my_games: ['My games', "In a club's sheet, the first player's"],
  their_games: ['Their games', "In a club's sheet, the second player's"],
  venue: ['Venue'],
  city: ["Venue's city"],
  country: ["Venue's country"],
  player: ['First player', "In a club's sheet"],
  winner: ["Winner's name"],
  loser: ["Loser's name"],
  winner_games: ["Winner's games"],
  loser_games: ["Loser's games"],
  reversed_score: ['Score, their games first'],
  game: ['Points of one game', 'Like 11-9'],
  won: ['Did I win?', 'Yes or no'],
  my_points: ['My points in one game'],
  their_points: ['Their points in one game'],
  first_name: ["Opponent's first name", 'Where the surname has its own column'],
  day: ['Day of the month'],
  month: ['Month'],
  year: ['Year'],
  note: ['Notes', 'Checked for walkovers and retirements, and not kept'],
  declined_by: ['Declined by', "In this app's export"],
};

const letterOf = index =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** A column's heading, or failing that its letter in a spreadsheet. */
export const columnName = ({ heading }, index) => heading || `Column ${letterOf(index)}`;
