import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { isFrozen } from '../../../../../rules/actions';
import { rivalOf, roleOf } from '../../../../../rules/matches';
import Notice from '../../../components/Notice';
import { selectTwins } from '../../../data/timeline/twins';

const explain = (match, me) => {
  const name = rivalOf(match, me).display_name;
  const recorded = roleOf(match, me) === 'recorder';
  if (match.held) return { tone: 'danger', title: 'Not sent', message: match.held.message };
  if (match.unsent)
    return { tone: 'muted', message: 'It will be sent as soon as there is a connection.' };
  if (match.status === 'approved') return null;
  if (isFrozen(match)) {
    return {
      tone: 'muted',
      message:
        'The other player deleted their account, so this match can no longer be confirmed. It stays in your record.',
    };
  }
  if (match.declined) {
    return {
      message: recorded
        ? `${name} says they didn't play this. Changing it asks them again. If it is right as it is, they can undo that under Declined on their Home.`
        : "You said you didn't play this. It is left out of your list and statistics.",
    };
  }
  if (!recorded && match.corrections.at(-1)?.state === 'rejected') {
    return {
      message: `${name} did not take your correction. Approve their version or suggest another.`,
    };
  }
  return null;
};

/** Why a match stands as it does, when its status alone would leave the player wondering. */
const MatchNotices = ({ match, me }) => {
  const navigation = useNavigation();
  const twinId = useSelector(state => selectTwins(state).get(match.id));
  const explanation = explain(match, me);
  return (
    <>
      {explanation && <Notice {...explanation} />}
      {twinId && (
        <Notice
          title="Recorded by both of you?"
          message="You each recorded a match against the other that day. If it is the same one, validate one record and delete or decline the other."
          action={{
            label: 'Open the other record',
            onPress: () => navigation.replace('MatchDetail', { id: twinId }),
          }}
        />
      )}
    </>
  );
};

export default MatchNotices;
