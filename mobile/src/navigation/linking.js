import { LINKING, openedAt } from '../services/links';
import { SCREENS } from './screens';

const DELETE_ACCOUNT = 'delete-account';

/** The addresses of the browser build. Back from any of them leads to `firstScreen`. */
export const linkingFrom = firstScreen => ({
  ...LINKING,
  config: {
    path: LINKING.path,
    initialRouteName: firstScreen,
    screens: {
      ...Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])),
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
    },
  },
});

/** Whether the app was opened at the published address for deleting an account. */
export const openedToDelete = () => openedAt() === DELETE_ACCOUNT;
