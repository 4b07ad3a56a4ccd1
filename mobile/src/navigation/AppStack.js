import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { OfflineContext } from '../components/OfflineBanner';
import { useAnnouncement } from '../components/useAnnouncement';
import { selectOffline } from '../data/connection/connectionSlice';
import { useSyncLoop } from '../data/sync/useSyncLoop';
import { onNotificationTap } from '../services/notifications';
import { navigationTheme } from '../theme';
import { guardScreen } from './guardScreen';
import { linkingFrom } from './linking';
import { screensOf, selectStage } from './screens';
import { topScreenOnly } from './topScreenOnly';
import { useLinks } from './useLinks';
import { useWholeApp } from './useWholeApp';

const Stack = createNativeStackNavigator();

const StageScreens = memo(function StageScreens({ stage }) {
  return (
    <Stack.Navigator
      UNSTABLE_router={topScreenOnly}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Group navigationKey={stage}>
        {screensOf(stage).map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            // Another match is another screen, with nothing carried over from the last.
            getId={({ params }) => params?.id}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
});

// On its own, so that it starts after the first screen, and the outbox's changes render nothing else.
const SyncLoop = () => {
  useSyncLoop();
  return null;
};

const AppStack = () => {
  const navigation = useNavigationContainerRef();
  const stage = useSelector(selectStage);
  const offline = useSelector(selectOffline) && stage !== 'signedOut';
  const [linking] = useState(() => linkingFrom(screensOf(stage)[0].name));
  const [ready, setReady] = useState(false);

  useLinks(navigation, ready);
  useWholeApp(navigation, ready);
  useAnnouncement(offline && 'Offline');

  useEffect(() => {
    if (!ready || stage !== 'player') return undefined;
    return onNotificationTap(({ matchId: id }) =>
      id
        ? navigation.navigate('MatchDetail', { id }, { pop: true })
        : navigation.navigate('Inbox', undefined, { pop: true }),
    );
  }, [navigation, ready, stage]);

  return (
    <OfflineContext value={offline}>
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        linking={linking}
        documentTitle={{ enabled: false }}
        onReady={() => setReady(true)}
      >
        <StageScreens stage={stage} />
      </NavigationContainer>
      {ready && <SyncLoop />}
    </OfflineContext>
  );
};

export default AppStack;
