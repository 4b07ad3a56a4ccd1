import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { OfflineContext } from '../components/OfflineBanner';
import { useAnnouncement } from '../components/useAnnouncement';
import { selectOffline } from '../data/connection/connectionSlice';
import { selectPlayerId, selectProfile } from '../data/session/sessionSlice';
import { useSyncLoop } from '../data/sync/useSyncLoop';
import { onNotificationTap } from '../services/notifications';
import { navigationTheme } from '../theme';
import { guardScreen } from './guardScreen';
import { linkingFrom, openedToDelete } from './linking';
import { screensOf } from './screens';
import { topScreenOnly } from './topScreenOnly';
import { useNewReleases } from './useNewReleases';

const Stack = createNativeStackNavigator();

const selectStage = state => {
  if (!selectPlayerId(state)) return 'signedOut';
  return selectProfile(state) ? 'player' : 'newcomer';
};

const AppStack = () => {
  const navigation = useNavigationContainerRef();
  const stage = useSelector(selectStage);
  const offline = useSelector(selectOffline) && stage !== 'signedOut';
  const [linking] = useState(() => linkingFrom(screensOf(stage)[0].name));
  const [ready, setReady] = useState(false);
  // The link for deleting an account leads through sign-in, and then on to its screen.
  const [cameToDelete, setCameToDelete] = useState(openedToDelete() && stage === 'signedOut');

  useSyncLoop();
  useNewReleases(navigation);
  useAnnouncement(offline && 'Offline');

  useEffect(() => {
    if (!ready || !cameToDelete || stage === 'signedOut') return undefined;
    // The navigator takes on the stage's screens just after this effect.
    const timer = setTimeout(() => {
      setCameToDelete(false);
      navigation.navigate('DeleteAccount');
    });
    return () => clearTimeout(timer);
  }, [navigation, ready, cameToDelete, stage]);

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
                initialParams={name === 'SignIn' && cameToDelete ? { toDelete: true } : undefined}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </OfflineContext>
  );
};

export default AppStack;
