import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import ScreenContainer, { contentStyle } from '../../../components/ScreenContainer';
import Text from '../../../components/Text';
import { selectOffline, selectSyncFailed } from '../../../data/connection/connectionSlice';
import {
  filtersChanged,
  selectFilteredMatches,
  selectFilters,
} from '../../../data/filters/filtersSlice';
import { selectHistoryComplete } from '../../../data/history/historySlice';
import { selectProfile } from '../../../data/session/sessionSlice';
import { useRefresh } from '../../../data/sync/useRefresh';
import { selectTimeline } from '../../../data/timeline/timeline';
import { selectTwins } from '../../../data/timeline/twins';
import { colors, radius, spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';
import { formatNumber, joinDetails, matchCount } from '../../../utils/words';
import Filters from '../../filters/components/Filters';
import OpponentFilterSheet from '../../filters/components/OpponentFilterSheet';
import InboxBell from '../../inbox/components/InboxBell';
import HeldNotices from '../../outbox/components/HeldNotices';
import { selectTotals } from '../../statistics/statisticsSlice';
import MatchCard from '../components/MatchCard';
import NoMatches from '../components/NoMatches';
import WaitingForYou from '../components/WaitingForYou';

const BUTTON_SIZE = 56;

const yearOf = match => match?.played_on.slice(0, 4);

// "El Amir" and "Dr Rao" are not greeted by their first word.
const givenName = name => name.match(/^\S{3,}/)?.[0] ?? name;

const selectSummary = state => {
  const { played, wins } = selectTotals(state);
  if (selectSyncFailed(state) && !selectOffline(state)) return "Couldn't refresh. Trying again…";
  if (!selectHistoryComplete(state)) return played ? `Loading… ${matchCount(played)} so far` : null;
  return played ? joinDetails(matchCount(played), `${formatNumber(wins)} won`) : null;
};

const HomeScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { id: me, display_name } = useSelector(selectProfile);
  const summary = useSelector(selectSummary);
  const matches = useSelector(selectFilteredMatches);
  const twins = useSelector(selectTwins);
  const filters = useSelector(selectFilters);
  const hasMatches = useSelector(state => selectTimeline(state).length > 0);
  const largeText = useLargeText();
  const refreshProps = useRefresh();
  const [choosingRival, setChoosingRival] = useState(false);
  const list = useRef(null);
  useScrollToTop(list);

  const open = useCallback(id => navigation.navigate('MatchDetail', { id }), [navigation]);
  const filtered = filters.status !== 'all' || Boolean(filters.rival);

  const filterBy = rival => {
    setChoosingRival(false);
    dispatch(filtersChanged({ rival }));
  };

  const renderMatch = ({ item, index }) => (
    <View style={styles.item}>
      {yearOf(item) !== yearOf(matches[index - 1]) && (
        <Text role="heading" aria-level={2} kind="overline" tone="muted">
          {yearOf(item)}
        </Text>
      )}
      <MatchCard
        match={item}
        me={me}
        hasTwin={twins.has(item.id)}
        largeText={largeText}
        onOpen={open}
      />
    </View>
  );

  return (
    <ScreenContainer
      root
      title={`Hi, ${givenName(display_name)}`}
      subtitle={summary}
      action={<InboxBell />}
    >
      <FlatList
        // Another opponent is another list: it starts at its top, and with a few rows.
        key={filters.rival}
        ref={list}
        data={matches}
        renderItem={renderMatch}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={
          <View style={styles.top}>
            <HeldNotices />
            {!filters.rival && filters.status !== 'waiting' && <WaitingForYou />}
            {hasMatches && <Filters onChooseRival={() => setChoosingRival(true)} />}
            {filtered && matches.length > 0 && (
              <Text aria-live="polite" kind="detail" tone="muted">
                {`Showing ${matchCount(matches.length)}`}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={<NoMatches filtered={filtered} />}
        {...refreshProps}
      />
      <IconButton
        icon="plus"
        size={28}
        tone="onAccent"
        label="Record match"
        onPress={() => navigation.navigate('RecordMatch')}
        style={styles.record}
      />
      {/* Beside the list and not in it, where the list would take over its scrolling and taps. */}
      {choosingRival && (
        <OpponentFilterSheet onPick={filterBy} onClose={() => setChoosingRival(false)} />
      )}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  // Rows carry their own spacing, since the list measures them and would not count a gap.
  content: { gap: 0, paddingBottom: BUTTON_SIZE + spacing[32] },
  top: { gap: spacing[8] },
  item: { gap: spacing[8], paddingTop: spacing[12] },
  record: {
    position: 'absolute',
    right: spacing[16],
    bottom: spacing[16],
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});

export default HomeScreen;
