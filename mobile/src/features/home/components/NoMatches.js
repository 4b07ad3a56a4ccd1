import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { filtersCleared, selectStatusFilter } from '../../../data/filters/filtersSlice';
import { selectHistoryComplete } from '../../../data/history/historySlice';
import { selectQuestions } from '../../../data/timeline/questions';
import { spacing } from '../../../theme';
import HistoryLoading from '../../matches/components/HistoryLoading';

/** Why Home's list is empty, and what to do next. */
const NoMatches = ({ filtered }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const complete = useSelector(selectHistoryComplete);
  const allAnswered = useSelector(
    state => selectStatusFilter(state) === 'waiting' && selectQuestions(state).length === 0,
  );

  if (!complete) return <HistoryLoading />;
  return filtered ? (
    <EmptyState
      icon="filter-outline"
      title={allAnswered ? 'Nothing is waiting for you' : 'No matches fit these filters'}
      action={{
        label: 'Show all matches',
        kind: 'outline',
        onPress: () => dispatch(filtersCleared()),
      }}
    />
  ) : (
    <View>
      <EmptyState
        icon="racquetball"
        title="No matches yet — record your first"
        action={{
          label: 'Record your first match',
          onPress: () => navigation.navigate('RecordMatch'),
        }}
      />
      <Button
        kind="link"
        label="Import from a spreadsheet"
        onPress={() => navigation.navigate('Import')}
        style={styles.importLink}
      />
    </View>
  );
};

const styles = StyleSheet.create({ importLink: { marginTop: -spacing[24] } });

export default NoMatches;
