import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ListSkeleton from '../../../components/ListSkeleton';
import ScreenContainer, { contentStyle } from '../../../components/ScreenContainer';
import { readAlerts } from '../../../data/alerts/alertThunks';
import { selectOffline, selectStuck } from '../../../data/connection/connectionSlice';
import { selectHistory } from '../../../data/history/historySlice';
import { useSaving } from '../../../data/requests/useSaving';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { useRefresh } from '../../../data/sync/useRefresh';
import { selectApprovable, SMALLEST_BULK } from '../../../data/timeline/approvable';
import { spacing } from '../../../theme';
import { alertRows } from '../alertRows';
import AlertCard from '../components/AlertCard';
import { useAlertPages } from '../useAlertPages';

const InboxScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const me = useSelector(selectPlayerId);
  // Not the timeline: an alert tells of what the server holds, and never of an unsent change.
  const matches = useSelector(selectHistory);
  const { alerts, unread, next, stale, loadOlder } = useAlertPages();
  const offline = useSelector(selectOffline);
  const stuck = useSelector(selectStuck);
  const offersBulk = useSelector(selectApprovable).length >= SMALLEST_BULK;
  const refreshProps = useRefresh();
  const paging = useSaving({ failure: "Couldn't load — try again" });
  const [opened, setOpened] = useState([]);
  const rows = useMemo(
    () => alertRows({ alerts, next }, matches, me, opened),
    [alerts, next, matches, me, opened],
  );

  const press = ({ key, batch, open, match }) => {
    if (!batch) navigation.navigate('MatchDetail', { id: match.id });
    else setOpened(open ? opened.filter(other => other !== key) : [...opened, key]);
  };

  const nothing = () => {
    if (!stale) {
      return (
        <EmptyState
          icon="bell-outline"
          title="No alerts yet"
          message="Results to confirm, corrections and approvals arrive here."
        />
      );
    }
    if (!stuck) return <ListSkeleton />;
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Couldn't load your alerts"
        action={{ label: 'Try again', kind: 'outline', onPress: refreshProps.onRefresh }}
      />
    );
  };

  return (
    <ScreenContainer title="Inbox">
      <FlatList
        data={rows}
        renderItem={({ item }) => <AlertCard row={item} me={me} onPress={() => press(item)} />}
        windowSize={5}
        contentContainerStyle={[
          contentStyle,
          styles.content,
          { paddingBottom: insets.bottom + spacing[16] },
        ]}
        ListHeaderComponent={
          <>
            {offersBulk && (
              <Button
                kind="outline"
                label="Approve several at once"
                onPress={() => navigation.navigate('ApproveMany')}
                style={styles.bulk}
              />
            )}
            {unread > 1 && (
              <Button kind="link" label="Mark all as read" onPress={() => dispatch(readAlerts())} />
            )}
          </>
        }
        ListEmptyComponent={nothing()}
        ListFooterComponent={
          next && (
            <Button
              kind="link"
              label="Show older alerts"
              busy={Boolean(paging.saving)}
              disabled={offline}
              onPress={() => paging.save(loadOlder)}
            />
          )
        }
        {...refreshProps}
      />
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({ content: { gap: 0 }, bulk: { marginBottom: spacing[8] } });

export default InboxScreen;
