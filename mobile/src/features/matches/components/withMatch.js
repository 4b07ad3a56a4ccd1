import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import Screen from '../../../components/Screen';
import { useKeptListed } from '../../../data/filters/useKeptListed';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { selectMatch } from '../../../data/timeline/timeline';
import { selectTwins } from '../../../data/timeline/twins';
import MissingMatch from './MissingMatch';

/**
 * Hands a screen the match that its route names, or shows why there is none. With `followsTwin`, a
 * copy that goes while it is shown gives way to the twin that stays.
 */
export const withMatch = (MatchScreen, { followsTwin = false } = {}) => {
  const WithMatch = ({ navigation, route }) => {
    const { id } = route.params;
    const me = useSelector(selectPlayerId);
    const named = useSelector(state => selectMatch(state, id));
    const twinId = useSelector(state => followsTwin && selectTwins(state).get(id));
    const [shown, setShown] = useState({});
    if (named && (shown.id !== id || shown.twinId !== twinId)) setShown({ id, twinId });

    const wasShown = shown.id === id;
    const twin = useSelector(state => !named && wasShown && selectMatch(state, shown.twinId));
    useEffect(() => {
      if (twin) navigation.setParams({ id: twin.id });
    }, [navigation, twin]);

    const match = named || twin;
    useKeptListed(match, me);
    if (match) return <MatchScreen key={match.id} match={match} me={me} navigation={navigation} />;
    return (
      <Screen title="Match">
        <MissingMatch key={id} wasShown={wasShown} />
      </Screen>
    );
  };
  return WithMatch;
};
