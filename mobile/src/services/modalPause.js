import { Platform } from 'react-native';

/** iOS refuses to present a modal while it is still dismissing another, and never tries again. */
export const PAUSE_BETWEEN_MODALS_MS = Platform.OS === 'ios' ? 250 : 0;
