import { LINKING, openedAt } from '../services/links';

const DELETE_ACCOUNT = 'delete-account';

/** The addresses of the browser build. Back from any of them leads to `firstScreen`. */
export const linkingFrom = firstScreen => ({
  ...LINKING,
  config: {
    path: LINKING.path,
    initialRouteName: firstScreen,
    screens: {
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
      SignIn: 'sign-in',
      ResetPassword: 'reset-password',
      ProfileSetup: 'welcome',
      EditProfile: 'profile',
      RecordMatch: 'record',
      MatchDetail: 'match/:id',
      EditMatch: 'match/:id/edit',
      SuggestCorrection: 'match/:id/correct',
      ReviewCorrection: 'match/:id/review',
      Inbox: 'inbox',
      AddVenue: 'add-venue',
      Blocked: 'blocked',
      Feedback: 'feedback',
      Privacy: 'privacy',
      DeleteAccount: DELETE_ACCOUNT,
    },
  },
});

/** Whether the app was opened at the published address for deleting an account. */
export const openedToDelete = () => openedAt() === DELETE_ACCOUNT;
