import { getPathFromState, getStateFromPath } from '@react-navigation/native';

import { ADDRESS_BAR } from '../services/links';
import { SCREENS } from './screens';

const STACK_PATHS = Object.fromEntries(SCREENS.map(({ name, path }) => [name, path]));

const PATHS = {
  ...STACK_PATHS,
  // What was typed at Sign-in stays out of the browser's history.
  ResetPassword: { path: STACK_PATHS.ResetPassword, stringify: { email: () => undefined } },
  Tabs: {
    path: '',
    screens: {
      Home: '',
      Venues: 'venues',
      Statistics: 'statistics',
      Community: 'community',
      Settings: 'settings',
    },
  },
};

/** The addresses of the browser build. Back from any of them leads to `firstScreen`. */
export const linkingFrom = firstScreen => ({
  ...ADDRESS_BAR,
  config: { path: ADDRESS_BAR.path, initialRouteName: firstScreen, screens: PATHS },
  // Home keeps its closing slash, without which it lies outside the service worker's scope.
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/^\/\w+(?=\?|$)/, '$&/'),
});

/** Where a link leads, as `{ screen, params }` and an invitation's `token`, or null. */
export const destinationOf = link => {
  const [path, fragment = ''] = link.split('#');
  const route = path && getStateFromPath(path, { screens: PATHS })?.routes[0];
  if (!route) return null;
  if (route.state) return { screen: route.name, params: { screen: route.state.routes[0].name } };
  // A message may have put a full stop or a bracket after the token.
  const token = route.name === 'Invitation' ? /^[\w-]*/.exec(fragment)[0] : undefined;
  return token === '' ? null : { screen: route.name, params: route.params, token };
};
