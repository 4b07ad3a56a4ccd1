import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import Notice from '../../../components/Notice';
import { useSaving } from '../../../data/requests/useSaving';
import { resendMatches } from '../../../data/sending/sendingThunks';
import { matchCount } from '../../../utils/words';

const RESTORED = 'It was restored from a backup, but this phone kept a copy.';

/** Offers to resend the outbox's `lost` items. Those that the player never approved go one by one. */
const LostMatchesNotice = ({ lost }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { save, saving } = useSaving();
  const title = `The server lost ${matchCount(lost.length)}`;
  const agreed = lost.filter(({ held }) => !held.unapproved).map(({ id }) => id);

  if (agreed.length === 0) {
    return (
      <Notice
        title={title}
        message={`${RESTORED} Check each result that you had not approved, then send or discard it.`}
        action={{
          label: 'Check the result',
          onPress: () => navigation.navigate('MatchDetail', { id: lost[0].id }),
        }}
      />
    );
  }
  return (
    <Notice
      title={title}
      message={`${RESTORED} Opponents on the app will be asked to confirm again.`}
      action={{
        label: 'Send again',
        busy: Boolean(saving),
        onPress: () => save(() => dispatch(resendMatches(agreed)).unwrap()),
      }}
    />
  );
};

export default LostMatchesNotice;
