import { useDispatch, useSelector } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import Text from '../../../components/Text';
import { filtersChanged } from '../../../data/filters/filtersSlice';
import { selectHistoryComplete } from '../../../data/history/historySlice';
import { selectUnsentCount } from '../../../data/outbox/outboxSlice';
import { unsentCount } from '../../../utils/words';
import HistoryLoading from '../../matches/components/HistoryLoading';
import HeadToHead from '../components/HeadToHead';
import MonthlyChart from '../components/MonthlyChart';
import Totals from '../components/Totals';
import {
  approvedOnlySet,
  selectApprovedOnly,
  selectStatistics,
  selectTotals,
} from '../statisticsSlice';

const SCOPES = [
  [false, 'All'],
  [true, 'Approved only'],
];

const StatisticsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const approvedOnly = useSelector(selectApprovedOnly);
  const statistics = useSelector(state => selectStatistics(state, approvedOnly));
  const hasMatches = useSelector(state => selectTotals(state).played > 0);
  const complete = useSelector(selectHistoryComplete);
  const unsent = useSelector(selectUnsentCount);

  const openMatches = rival => {
    dispatch(filtersChanged({ rival, status: approvedOnly ? 'validated' : 'all' }));
    navigation.navigate('Home');
  };

  const content = () => {
    // Totals of half a career would be wrong ones.
    if (!complete) return <HistoryLoading />;
    if (!hasMatches) {
      return (
        <EmptyState
          icon="chart-bar"
          title="Stats appear after your first match."
          action={{ label: 'Record a match', onPress: () => navigation.navigate('RecordMatch') }}
        />
      );
    }
    return (
      <>
        <SegmentedControl
          label="Matches counted"
          options={SCOPES}
          value={approvedOnly}
          onChange={scope => dispatch(approvedOnlySet(scope))}
        />
        <Totals statistics={statistics} />
        {statistics.played > 0 && (
          <>
            <MonthlyChart key={statistics.lastMonth} statistics={statistics} />
            <HeadToHead rows={statistics.headToHead} onOpen={openMatches} />
          </>
        )}
      </>
    );
  };

  return (
    <Screen root inTabs title="Statistics">
      {unsent > 0 && (
        <Text kind="detail" tone="muted">
          {`Not counted yet: ${unsentCount(unsent)}.`}
        </Text>
      )}
      {content()}
    </Screen>
  );
};

export default StatisticsScreen;
