import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { yearOf } from '../../../../../rules/statistics';
import IconButton from '../../../components/IconButton';
import LiveText from '../../../components/LiveText';
import ScreenContainer, { contentStyle } from '../../../components/ScreenContainer';
import Text from '../../../components/Text';
import { selectOffline, selectSyncFailed } from '../../../data/connection/connectionSlice';
import { hasFilters } from '../../../data/filters/applyFilters';
import { selectFilters, selectStatusFilter } from '../../../data/filters/filtersSlice';
import { selectHistoryComplete } from '../../../data/history/historySlice';
import { selectProfile } from '../../../data/session/sessionSlice';
import { useRefresh } from '../../../data/sync/useRefresh';
import { selectTimeline } from '../../../data/timeline/timeline';
import { selectTwins } from '../../../data/timeline/twins';
import { colors, radius, spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';
import { formatNumber, joinDetails, matchCount } from '../../../utils/words';
import ConfirmEmailOffer from '../../account/components/ConfirmEmailOffer';
import AppliedFilters from '../../filters/components/AppliedFilters';
import FilterButtons from '../../filters/components/FilterButtons';
import InboxBell from '../../inbox/components/InboxBell';
import HeldNotices from '../../outbox/components/HeldNotices';
import { selectTotals } from '../../statistics/statisticsSlice';
import MatchCard from '../components/MatchCard';
import NoMatches from '../components/NoMatches';
import StatusFilter from '../components/StatusFilter';
import WaitingForYou from '../components/WaitingForYou';
import { selectListedMatches } from '../listedMatches';

const BUTTON_SIZE = 56;

// "El Amir" and "Dr Rao" are not greeted by their first word.
const givenName = name => name.match(/^\S{3,}/)?.[0] ?? name;

const selectSummary = state => {
  const { played, wins } = selectTotals(state);
  if (selectSyncFailed(state) && !selectOffline(state)) return "Couldn't refresh. Trying again…";
  if (!selectHistoryComplete(state)) return played ? `Loading… ${matchCount(played)} so far` : null;
  return played ? joinDetails(matchCount(played), `${formatNumber(wins)} won`) : null;
};

/** Is handed its `FilterPicker`, since searching needs tables that would slow the app's opening. */
const HomeScreen = ({ navigation, FilterPicker }) => {
  const { id: me, display_name } = useSelector(selectProfile);
  const summary = useSelector(selectSummary);
  const matches = useSelector(selectListedMatches);
  const twins = useSelector(selectTwins);
  const filters = useSelector(selectFilters);
  const status = useSelector(selectStatusFilter);
  const hasMatches = useSelector(state => selectTimeline(state).length > 0);
  const largeText = useLargeText();
  const refreshProps = useRefresh();
  const [choosing, setChoosing] = useState(null);
  const list = useRef(null);
  useScrollToTop(list);

  const open = useCallback(id => navigation.navigate('MatchDetail', { id }), [navigation]);
  const narrowed = hasFilters(filters);
  const filtered = status !== 'all' || narrowed;

  const renderMatch = ({ item, index }) => (
    <View style={styles.item}>
      {!matches[index - 1]?.played_on.startsWith(yearOf(item.played_on)) && (
        <Text role="heading" aria-level={2} kind="overline" tone="muted">
          {yearOf(item.played_on)}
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
      subtitle={narrowed && largeText ? null : summary}
      action={<InboxBell />}
    >
      <AppliedFilters />
      <FlatList
        // Another filter makes another list: it starts at its top, and with a few rows.
        key={[filters.year, filters.rival, filters.venue].join()}
        ref={list}
        data={matches}
        renderItem={renderMatch}
        initialNumToRender={5}
        maxToRenderPerBatch={6}
        windowSize={5}
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={
          <View style={styles.top}>
            <HeldNotices />
            <WaitingForYou listed={status === 'waiting' && !narrowed} />
            {!narrowed && <ConfirmEmailOffer />}
            {hasMatches && (
              <View>
                <StatusFilter />
                <FilterButtons onChoose={setChoosing} />
              </View>
            )}
            {filtered && matches.length > 0 && (
              <LiveText spokenAtOnce kind="detail" tone="muted">
                {`Showing ${matchCount(matches.length)}`}
              </LiveText>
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
      {choosing && <FilterPicker name={choosing} onClose={() => setChoosing(null)} />}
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
