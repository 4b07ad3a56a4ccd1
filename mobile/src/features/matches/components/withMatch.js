import { useSelector } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import { selectHistoryComplete } from '../../../data/history/historySlice';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { selectMatch } from '../../../data/timeline/timeline';
import HistoryLoading from './HistoryLoading';

/** Hands a screen the match that its route names, or shows why there is none. */
export const withMatch = MatchScreen => {
  const WithMatch = ({ navigation, route }) => {
    const match = useSelector(state => selectMatch(state, route.params.id));
    const me = useSelector(selectPlayerId);
    const complete = useSelector(selectHistoryComplete);
    if (match) return <MatchScreen match={match} me={me} navigation={navigation} />;
    return (
      <Screen title="Match">
        {complete ? (
          <EmptyState
            icon="file-remove-outline"
            title="This match is no longer available"
            message="It was deleted, or now names another opponent."
            action={{ label: 'Back to Home', onPress: () => navigation.popToTop() }}
          />
        ) : (
          <HistoryLoading />
        )}
      </Screen>
    );
  };
  return WithMatch;
};
