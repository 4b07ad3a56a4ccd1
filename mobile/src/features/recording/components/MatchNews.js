import { openCorrectionOf, rivalKey, rivalOf } from '../../../../../rules/matches';
import Text from '../../../components/Text';
import { differences } from '../../../utils/matchText';
import Changes from '../../matches/components/Changes';

const opponentChange = (before, after, me) => {
  if (rivalKey(before, me) === rivalKey(after, me)) return [];
  const [from, to] = [before, after].map(match => rivalOf(match, me).display_name);
  return [{ label: 'Opponent', from, to }];
};

/** All that saving over `match` would undo, for a player who has only `seen` an earlier version. */
const MatchNews = ({ seen, match, me, verb = 'Now' }) => {
  const correction = openCorrectionOf(match);
  const name = rivalOf(match, me).display_name;
  const changes = [...opponentChange(seen, match, me), ...differences(match, seen, match, me)];
  return (
    <>
      <Changes changes={changes} verb={verb} />
      {match.declined && match.recorder_id === me && (
        <Text kind="label">{`${name} says they didn't play this.`}</Text>
      )}
      {correction && match.recorder_id === me && (
        <>
          <Text kind="label">{`${name} suggested a correction.`}</Text>
          <Changes
            changes={differences(match, correction.previous, correction, me)}
            verb="Suggested"
          />
          {correction.note ? <Text kind="detail">{`“${correction.note}”`}</Text> : null}
        </>
      )}
    </>
  );
};

export default MatchNews;
