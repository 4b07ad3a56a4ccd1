// The charts refuse to load without a gradient library, though ours draw no gradient.
export { View as default, View as LinearGradient } from 'react-native';
