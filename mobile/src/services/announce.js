import { AccessibilityInfo } from 'react-native';

// Queued, so that VoiceOver's reading of a new screen does not cut it short.
export const announce = message =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
