import { useSelector } from 'react-redux';

import { isFrozen } from '../../../../../rules/actions';
import { openCorrectionOf, rivalOf, roleOf } from '../../../../../rules/matches';
import Notice from '../../../components/Notice';
import { areDistinct, selectAllTwins } from '../../../data/timeline/twins';
import { differences, resultPhrase } from '../../../utils/matchText';
import UnsentNotice from '../../outbox/components/UnsentNotice';
import { isTakenUp, stepsOf } from '../history';

/** How the opponent's correction stands, while that is the last thing to have happened. */
const explainCorrection = (match, me) => {
  const name = match.recorder.display_name;
  const open = openCorrectionOf(match);
  if (open) {
    const suggested = differences(match, open.previous, open, me).map(({ to }) => to);
    return { tone: 'muted', title: 'You suggested', message: suggested.join('\n') };
  }
  const steps = stepsOf(match);
  if (steps.at(-1)?.closed_by === 'review') {
    return {
      message: `${name} did not take your correction. Approve their version or suggest another.`,
    };
  }
  if (steps.at(-2)?.closed_by !== 'edit') return null;
  return isTakenUp(match, steps.at(-2))
    ? { tone: 'good', message: `${name} changed the match to what you suggested.` }
    : { message: `${name} edited the match after your correction. Approve it or suggest another.` };
};

const explain = (match, me) => {
  const name = rivalOf(match, me).display_name;
  const recorded = roleOf(match, me) === 'recorder';
  if (match.unsent || match.status === 'approved') return null;
  if (match.declined && !recorded) {
    return { message: 'You declined this. It is left out of your list and statistics.' };
  }
  if (isFrozen(match)) {
    return {
      tone: 'muted',
      message:
        'The other player deleted their account, so this match can no longer be confirmed. It stays in your record.',
    };
  }
  if (match.kept) {
    return { tone: 'muted', message: `${name} declined this, and you kept it in your own record.` };
  }
  if (match.declined) {
    return {
      title: `${name} says they didn't play this`,
      message:
        'Edit it to ask again, or to name someone else. Unless you delete it, it counts in your own statistics as Not Validated.',
    };
  }
  return recorded ? null : explainCorrection(match, me);
};

/** Why a match stands as it does, when its status alone would leave the player wondering. */
const MatchNotices = ({ match, me }) => {
  const twins = useSelector(selectAllTwins).get(match.id);
  const other = match.status !== 'approved' && twins?.find(twin => areDistinct(match, twin));
  const explanation = explain(match, me);
  return (
    <>
      {match.unsent && <UnsentNotice match={match} me={me} />}
      {explanation && <Notice {...explanation} />}
      {other && (
        <Notice
          tone={match.opponent_id === me ? 'waiting' : 'muted'}
          message={`One of you said that you played twice that day. In the other match, ${resultPhrase(roleOf(other, me), other, rivalOf(other, me).display_name, 'you')}.`}
        />
      )}
    </>
  );
};

export default MatchNotices;
