// A browser moves its own content clear of the keyboard. Plain views do here, and they keep
// Reanimated out of the bundle.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from 'react-native';

export const KeyboardProvider = ({ children }) => children;
