import Row from '../../../components/Row';
import { formatDay } from '../../../utils/days';
import { resultPhrase } from '../../../utils/matchText';
import { joinDetails } from '../../../utils/words';

const placeInFile = ({ sheet, line }) => (sheet ? `${sheet}, line ${line}` : `Line ${line}`);

/** A row of the file as it was understood, or why it was not. */
const FileRow = ({ row }) => {
  const day = row.played_on && formatDay(row.played_on);
  if (row.state === 'problem' || row.state === 'skipped') {
    return (
      <Row
        accessible
        title={joinDetails(placeInFile(row), day, row.opponent)}
        subtitle={row.message}
      />
    );
  }
  const result = { recorder_games: row.my_games, opponent_games: row.their_games };
  return (
    <Row
      accessible
      title={resultPhrase('recorder', result, row.opponent)}
      subtitle={joinDetails(day, row.venue, placeInFile(row))}
    />
  );
};

export default FileRow;
