import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ScreenContainer, { contentStyle } from '../../../components/ScreenContainer';
import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { selectHistoryComplete } from '../../../data/history/historySlice';
import { spacing } from '../../../theme';
import { goHome } from '../../../utils/goHome';
import { formatNumber, joinDetails } from '../../../utils/words';
import HistoryLoading from '../../matches/components/HistoryLoading';
import { useAnswering } from '../useAnswering';
import ChecklistRow from './ChecklistRow';

const FIRST_ROWS = 12;

/**
 * A screen that gives one answer to many `items`, each with an `id`. It holds them as they were
 * when it opened, so nothing joins or changes under the player's thumb. `describe(item)` gives a
 * row's `{ title, subtitle, route }`, and `standingOf(item)` how it stands now: `{ done }`,
 * `{ leftOut }` with the reason, or `{}`. `action(items)` answers those that are ticked.
 */
const Checklist = ({ title, intro, empty, items, describe, standingOf, labelFor, action }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const complete = useSelector(selectHistoryComplete);
  const { answer, saving, stateOf, sentence } = useAnswering();
  const [shown, setShown] = useState([]);
  const [unticked, setUnticked] = useState(new Set());
  if (complete && shown.length === 0 && items.length > 0) setShown(items);

  const rows = shown.map(item => ({ item, ...standingOf(item) }));
  const open = rows.filter(({ done, leftOut }) => !done && !leftOut).map(({ item }) => item);
  const ticked = open.filter(({ id }) => !unticked.has(id));
  const counted = (field, words) => {
    const count = rows.filter(row => row[field]).length;
    return count > 0 && `${formatNumber(count)} ${words}`;
  };
  const summary = joinDetails(counted('done', 'validated'), counted('leftOut', 'left out'));
  useAnnouncement(summary);

  const shownIds = new Set(shown.map(({ id }) => id));
  const arrivals = items.filter(({ id }) => !shownIds.has(id));
  const toggle = id => {
    const next = new Set(unticked);
    if (!next.delete(id)) next.add(id);
    setUnticked(next);
  };
  const home = () => goHome(navigation);

  if (shown.length === 0) {
    return (
      <ScreenContainer title={title}>
        <View style={contentStyle}>
          {complete ? (
            <EmptyState
              icon="clipboard-check-outline"
              title={empty}
              action={{ label: 'Back to Home', onPress: home }}
            />
          ) : (
            <HistoryLoading />
          )}
        </View>
      </ScreenContainer>
    );
  }

  const header = (
    <View>
      {rows.some(({ done }) => !done) && (
        <Text tone="muted">
          {summary && ticked.length === 0 ? 'Open a match to answer it by itself.' : intro}
        </Text>
      )}
      {arrivals.length > 0 && (
        <Button
          kind="link"
          label={`Show ${formatNumber(arrivals.length)} more`}
          onPress={() => setShown([...arrivals, ...shown])}
        />
      )}
      {open.length > 1 && (
        <Button
          kind="link"
          label={ticked.length > 0 ? 'Untick all' : 'Tick all'}
          disabled={Boolean(saving)}
          onPress={() => setUnticked(ticked.length > 0 ? shownIds : new Set())}
          style={styles.tickAll}
        />
      )}
    </View>
  );

  return (
    <ScreenContainer title={title}>
      <FlatList
        // What still needs the player is not buried under what is done.
        data={[...rows.filter(({ done }) => !done), ...rows.filter(({ done }) => done)]}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: { item, ...standing } }) => (
          <ChecklistRow
            {...describe(item)}
            {...standing}
            ticked={!unticked.has(item.id)}
            onToggle={() => saving || toggle(item.id)}
          />
        )}
        ListHeaderComponent={header}
        initialNumToRender={FIRST_ROWS}
        windowSize={5}
        contentContainerStyle={[contentStyle, styles.content]}
      />
      <View style={[styles.bar, { paddingBottom: insets.bottom + spacing[12] }]}>
        <ActionBar sentence={ticked.length > 0 ? sentence(summary) : summary}>
          {ticked.length > 0 ? (
            <Button
              {...stateOf('all')}
              label={labelFor(ticked.length)}
              onPress={() => answer('all', action(ticked))}
            />
          ) : (
            <Button kind="outline" label="Back to Home" onPress={home} />
          )}
        </ActionBar>
      </View>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  content: { gap: 0 },
  tickAll: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  bar: { paddingHorizontal: spacing[16] },
});

export default Checklist;
