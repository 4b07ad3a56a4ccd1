import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ListSkeleton from '../../../components/ListSkeleton';
import ScreenContainer, { contentStyle } from '../../../components/ScreenContainer';
import { readAllAlerts } from '../../../data/alerts/alertThunks';
import { selectOffline, selectStuck } from '../../../data/connection/connectionSlice';
import { useSaving } from '../../../data/requests/useSaving';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { poll } from '../../../data/sync/syncThunks';
import { useRefresh } from '../../../data/sync/useRefresh';
import { selectTimeline } from '../../../data/timeline/timeline';
import { spacing } from '../../../theme';
import { alertRows } from '../alertRows';
import AlertCard from '../components/AlertCard';
import { useAlertPages } from '../useAlertPages';

const InboxScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const me = useSelector(selectPlayerId);
  const matches = useSelector(selectTimeline);
  const { alerts, unread, next, stale, loadOlder } = useAlertPages();
  const offline = useSelector(selectOffline);
  const stuck = useSelector(selectStuck);
  const refreshProps = useRefresh();
  const reading = useSaving();
  const paging = useSaving({ failure: "Couldn't load — try again" });
  const [opened, setOpened] = useState([]);

  useEffect(() => {
    dispatch(poll());
  }, [dispatch]);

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
        data={alertRows(alerts, matches, me, opened)}
        renderItem={({ item }) => <AlertCard row={item} me={me} onPress={() => press(item)} />}
        windowSize={5}
        contentContainerStyle={[
          contentStyle,
          styles.content,
          { paddingBottom: insets.bottom + spacing[16] },
        ]}
        ListHeaderComponent={
          unread > 1 && (
            <Button
              kind="link"
              label="Mark all as read"
              busy={Boolean(reading.saving)}
              disabled={offline}
              onPress={() => reading.save(() => dispatch(readAllAlerts()).unwrap())}
            />
          )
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

const styles = StyleSheet.create({ content: { gap: 0 } });

export default InboxScreen;
