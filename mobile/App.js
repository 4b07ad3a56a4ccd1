import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import CrashBoundary from './src/components/CrashBoundary';
import Toast from './src/features/notices/Toast';
import AppStack from './src/navigation/AppStack';
import StoreGate from './src/store/StoreGate';
import { palette, paperTheme } from './src/theme';

const App = () => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider theme={paperTheme}>
          <CrashBoundary recovery="Try again">
            <StoreGate>
              <AppStack />
              <Toast />
            </StoreGate>
          </CrashBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: palette.page } });

export default App;
