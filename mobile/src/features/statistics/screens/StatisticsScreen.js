import { useState } from 'react';
import { useSelector } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScreenContainer from '../../../components/ScreenContainer';
import { selectHistoryComplete } from '../../../data/history/historySlice';
import AppliedFilters from '../../filters/components/AppliedFilters';
import FilterPicker from '../../filters/components/FilterPicker';
import HistoryLoading from '../../matches/components/HistoryLoading';
import CountingNotes from '../components/CountingNotes';
import Figures from '../components/Figures';
import ShareStatistics from '../components/ShareStatistics';
import { selectTotals } from '../statisticsSlice';

const StatisticsScreen = ({ navigation }) => {
  const hasMatches = useSelector(state => selectTotals(state).played > 0);
  const complete = useSelector(selectHistoryComplete);
  const [choosing, setChoosing] = useState(null);

  // Totals of half a career would be wrong ones.
  if (!complete || !hasMatches) {
    return (
      <Screen root inTabs title="Statistics">
        <CountingNotes />
        {complete ? (
          <EmptyState
            icon="chart-bar"
            title="Stats appear after your first match."
            action={{ label: 'Record a match', onPress: () => navigation.navigate('RecordMatch') }}
          />
        ) : (
          <HistoryLoading />
        )}
      </Screen>
    );
  }

  return (
    <ScreenContainer root title="Statistics" action={<ShareStatistics />}>
      <AppliedFilters />
      <Figures onChooseFilter={setChoosing} />
      {choosing && <FilterPicker name={choosing} onClose={() => setChoosing(null)} />}
    </ScreenContainer>
  );
};

export default StatisticsScreen;
