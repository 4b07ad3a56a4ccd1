import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './src/components/ErrorBoundary';
import TapShield from './src/components/TapShield';
import ToastProvider from './src/features/toasts/components/ToastProvider';
import AppStack from './src/navigation/AppStack';
import StoreGate from './src/store/StoreGate';
import { colors, paperTheme } from './src/theme';

const App = () => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider theme={paperTheme}>
          <ErrorBoundary recovery="Try again">
            <StoreGate>
              <ToastProvider>
                <AppStack />
              </ToastProvider>
            </StoreGate>
          </ErrorBoundary>
          <TapShield />
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });

export default App;
