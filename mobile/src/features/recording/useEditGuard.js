import { useState } from 'react';
import { useSelector } from 'react-redux';

import { may } from '../../../../rules/actions';
import Notice from '../../components/Notice';
import { selectOffline } from '../../data/connection/connectionSlice';
import { standingSentence } from '../../utils/matchText';
import MatchNews from './components/MatchNews';
import { entryOf, ownChanges } from './entry';

// An unsent match that reaches the server becomes its first version, unchanged.
const versionOf = match => match.version ?? 1;

/**
 * What stands in the way of a form that edits or corrects a match. A newer version is shown first,
 * and the form then takes from it whatever the player has left alone. Its own save is no news.
 */
export const useEditGuard = ({ action, form, match, me, busy }) => {
  const offline = useSelector(selectOffline);
  const [seen, setSeen] = useState(match);

  const acknowledge = () => {
    const values = form.getValues();
    const { id, ...latest } = entryOf(match, me);
    form.reset({ ...form.formState.defaultValues, ...latest });
    form.reset({ ...values, ...latest, ...ownChanges(seen, values) }, { keepDefaultValues: true });
    setSeen(match);
  };

  if (busy) return {};
  if (!match.unsent && !may(action, match, me)) {
    return {
      disabledReason: `This can no longer be saved. ${standingSentence(match, me)}`,
    };
  }
  if (versionOf(seen) !== versionOf(match)) {
    const notice = (
      <Notice
        title="This match has changed"
        message={standingSentence(match, me)}
        action={{ label: 'I have seen the change', onPress: acknowledge }}
      >
        <MatchNews seen={seen} match={match} me={me} />
      </Notice>
    );
    return { notice, disabledReason: 'Look at what changed first.' };
  }
  return offline && !match.unsent ? { disabledReason: 'This needs a connection.' } : {};
};
