import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { contentStyle } from '../../../components/ScreenContainer';
import SegmentedControl from '../../../components/SegmentedControl';
import Text from '../../../components/Text';
import { filtersChanged, selectFilters } from '../../../data/filters/filtersSlice';
import { spacing } from '../../../theme';
import FilterButtons from '../../filters/components/FilterButtons';
import { filterPhrase } from '../../filters/filterPhrase';
import {
  approvedOnlySet,
  selectApprovedOnly,
  selectStatistics,
  selectYears,
} from '../statisticsSlice';
import CountingNotes from './CountingNotes';
import HeadToHead from './HeadToHead';
import MonthlyChart from './MonthlyChart';
import RecentForm from './RecentForm';
import Rivalry from './Rivalry';
import Totals from './Totals';
import YearlyChart from './YearlyChart';

// The monthly chart, with the header and the tab bar.
const ROOM_FOR_MONTHS = 480;

const SCOPES = [
  [false, 'All'],
  [true, 'Approved only'],
];

/** The numbers and charts of the matches that the filters leave. */
const Figures = ({ onChooseFilter }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const approvedOnly = useSelector(selectApprovedOnly);
  const statistics = useSelector(selectStatistics);
  const years = useSelector(selectYears);
  const { year, rival, names } = useSelector(selectFilters);
  const windowHeight = useWindowDimensions().height;
  const scroller = useRef(null);
  const aboveMonths = useRef(null);
  const isYearFromChart = useRef(false);
  useScrollToTop(scroller);
  useEffect(() => {
    scroller.current.scrollTo({ y: 0, animated: false });
  }, [rival]);

  // A year tapped in the chart brings its months, which are beneath that, into view.
  useEffect(() => {
    if (!isYearFromChart.current) return;
    isYearFromChart.current = false;
    aboveMonths.current.measure((x, y, width, height) =>
      scroller.current?.scrollTo({ y: height - Math.max(0, windowHeight - ROOM_FOR_MONTHS) }),
    );
  }, [year, windowHeight]);

  const chooseYear = chosen => {
    isYearFromChart.current = true;
    dispatch(filtersChanged({ year: chosen }));
  };

  const listMatches = () => {
    dispatch(filtersChanged({ status: approvedOnly ? 'validated' : 'all' }));
    navigation.navigate('Home');
  };

  const hasMatches = statistics.played > 0;
  return (
    <ScrollView ref={scroller} contentContainerStyle={contentStyle}>
      <View ref={aboveMonths} collapsable={false} style={styles.aboveMonths}>
        <View style={styles.controls}>
          <SegmentedControl
            label="Matches counted"
            options={SCOPES}
            value={approvedOnly}
            onChange={scope => dispatch(approvedOnlySet(scope))}
          />
          <FilterButtons onChoose={onChooseFilter} />
        </View>
        <CountingNotes />
        {!hasMatches && (
          <Text kind="detail" tone="muted">
            {`No ${approvedOnly ? 'approved ' : ''}matches${filterPhrase(names) || ' yet'}.`}
          </Text>
        )}
        {hasMatches && rival && (
          <Rivalry name={names.rival} statistics={statistics} onListMatches={listMatches} />
        )}
        <Totals statistics={statistics} />
        {hasMatches && <RecentForm statistics={statistics} />}
        {years.length > 0 && (
          <YearlyChart
            years={years}
            chosen={year}
            onChoose={chooseYear}
            onListYears={() => onChooseFilter('year')}
          />
        )}
      </View>
      {hasMatches && (
        <MonthlyChart key={statistics.lastMonth} year={year} statistics={statistics} />
      )}
      {hasMatches && !rival && (
        <HeadToHead
          rows={statistics.headToHead}
          onOpen={key => dispatch(filtersChanged({ rival: key }))}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  aboveMonths: { gap: spacing[12] },
  controls: { gap: spacing[8], marginBottom: -spacing[4] },
});

export default memo(Figures);
